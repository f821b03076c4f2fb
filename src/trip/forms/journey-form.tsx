import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { journeyChanges, journeyFormSchema } from '@/trip/forms/log-forms';
import { useTripAsOpened } from '@/trip/use-open-trip';

export function JourneyForm(): ReactNode {
  const { header, offBlockPlan, log, record } = useTripAsOpened();
  const form = useForm({
    resolver: zodResolver(journeyFormSchema),
    defaultValues: {
      arrivalIcao: log.arrivalIcao ?? '',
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
        label={JOURNEY_LABELS.arrivalIcao}
        hint={`Its ICAO code, if you did not land at ${offBlockPlan.header.destIcao}.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormInput control={form.control} name="extraFuelReason" label={JOURNEY_LABELS.extraFuelReason} />
      <FormInput
        control={form.control}
        name="remarks"
        label={JOURNEY_LABELS.remarks}
        hint="These go to the ground with the log."
        multiline
      />
    </FormFrame>
  );
}
