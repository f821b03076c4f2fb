import { zodResolver } from '@hookform/resolvers/zod';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormChips } from '@/components/chips';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { CREW_ROLES } from '@/core/records/flight/crew';
import { journeyChanges, journeyFormSchema } from '@/trip/forms/log-forms';
import { useTripAsOpened } from '@/trip/use-open-trip';
import { useFocusedField } from '@/trip/use-trip-routes';

const NATURES = ['Scheduled', 'Charter', 'Cargo', 'Positioning', 'Training', 'Test', 'Private'];

export function JourneyForm(): ReactNode {
  const { flight, header, offBlockPlan, log, record } = useTripAsOpened();
  const focus = useFocusedField();
  const roles = union(CREW_ROLES, Object.values(flight.crewRoles));
  const form = useForm({
    resolver: zodResolver(journeyFormSchema),
    defaultValues: {
      arrivalIcao: log.arrivalIcao ?? '',
      takeoffBy: log.takeoffBy,
      landingBy: log.landingBy,
      nature: log.nature,
      personsOnBoard: String(log.personsOnBoard ?? ''),
      otherCrew: log.otherCrew ?? '',
      extraFuelReason: log.extraFuelReason ?? '',
      remarks: log.remarks ?? '',
    },
  });

  return (
    <FormFrame
      title="Journey log"
      subtitle={header.flightNumber}
      form={form}
      saveLabel="Save"
      onSave={(saved) => record(...journeyChanges(log, saved))}
    >
      <FormInput
        control={form.control}
        name="arrivalIcao"
        autoFocus={focus === 'arrivalIcao'}
        label={JOURNEY_LABELS.arrivalIcao}
        hint={`Its ICAO code, if you did not land at ${offBlockPlan.header.destIcao}.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChips control={form.control} name="takeoffBy" label={JOURNEY_LABELS.takeoffBy} options={roles} />
      <FormChips control={form.control} name="landingBy" label={JOURNEY_LABELS.landingBy} options={roles} />
      <FormInput
        control={form.control}
        name="personsOnBoard"
        autoFocus={focus === 'personsOnBoard'}
        label={JOURNEY_LABELS.personsOnBoard}
        hint="Passengers, infants and crew."
        isFigure
      />
      <FormChips control={form.control} name="nature" label={JOURNEY_LABELS.nature} options={NATURES} />
      <FormInput
        control={form.control}
        name="otherCrew"
        autoFocus={focus === 'otherCrew'}
        label={JOURNEY_LABELS.otherCrew}
        hint="Cabin crew, and any pilot who does not use Chocks."
        autoCapitalize="words"
      />
      <FormInput
        control={form.control}
        name="extraFuelReason"
        autoFocus={focus === 'extraFuelReason'}
        label={JOURNEY_LABELS.extraFuelReason}
      />
      <FormInput
        control={form.control}
        name="remarks"
        autoFocus={focus === 'remarks'}
        label={JOURNEY_LABELS.remarks}
        hint="These go to the ground with the log."
        multiline
      />
    </FormFrame>
  );
}
