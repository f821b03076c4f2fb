import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { Segments } from '@/components/segments';
import { describeFarFromPlan } from '@/core/aviation/fuel/fuel-wording';
import { farFromPlan } from '@/core/aviation/fuel/plausibility';
import { formatMass, massAsTyped } from '@/core/aviation/mass';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { FUEL_LABELS, JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { plannedLog } from '@/core/records/trip/trip-log';
import { densityUnit, VOLUME_UNITS } from '@/core/records/trip/uplift';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import {
  fuelTotalsAsTyped,
  fuelTotalsChanges,
  fuelTotalsFormSchema,
  type FuelTotals,
  type TypedFuelTotals,
} from '@/trip/forms/fuel-totals';
import { tankWarning, upliftWarning } from '@/trip/forms/fuel-warnings';
import { useLastSector } from '@/trip/forms/use-last-sector';
import { useTripAsOpened } from '@/trip/use-open-trip';
import { useFocusedField } from '@/trip/use-trip-routes';

function LastSectorOffer({ onUse }: { onUse: (kg: number) => void }): ReactNode {
  const sector = useLastSector();
  const unit = useMassUnit();
  if (!sector) return null;
  const { flightNumber, onBlockUtc, fobOnBlockKg } = sector;
  return (
    <View className="-mt-2 flex-row items-center gap-3">
      <AppText
        variant="small"
        tone="quiet"
        className="flex-1"
      >{`Left after your ${flightNumber}, ${formatDayAndTime(onBlockUtc)}`}</AppText>
      <Button
        isCompact
        variant="soft"
        label={`Use ${formatMass(fobOnBlockKg, unit)}`}
        onPress={() => onUse(fobOnBlockKg)}
      />
    </View>
  );
}

export function FuelTotalsForm(): ReactNode {
  const { header, log, offBlockPlan, record } = useTripAsOpened();
  const focus = useFocusedField();
  const unit = useMassUnit();
  const form = useForm<TypedFuelTotals, unknown, FuelTotals>({
    resolver: (typed, ...rest) => zodResolver(fuelTotalsFormSchema(log, typed.measure, unit))(typed, ...rest),
    defaultValues: fuelTotalsAsTyped(log, unit),
  });
  const { control } = form;
  const [measure, uplift, density] = useWatch({ control, name: ['measure', 'uplift', 'density'] });
  const typedKg = fuelTotalsFormSchema(log, measure, unit).safeParse({
    ...fuelTotalsAsTyped(log, unit),
    measure,
    uplift,
    density,
  }).data?.upliftKg;
  const { gaugeUsedKg } = logFigures(log);
  const gaugeFigure = gaugeUsedKg === null ? '' : `, which is ${formatMass(gaugeUsedKg, unit)}`;

  function fuelWarning(saved: FuelTotals): string | null {
    const changed = (field: 'fobBeforeUpliftKg' | 'upliftKg' | 'fuelUsedKg'): number | null =>
      saved[field] === log[field] ? null : saved[field];
    return (
      tankWarning(changed('fobBeforeUpliftKg'), offBlockPlan.plan) ??
      tankWarning(changed('upliftKg'), offBlockPlan.plan) ??
      upliftWarning(saved.upliftVolume ? null : changed('upliftKg'), log.fobOffBlockKg, unit) ??
      describeFarFromPlan(farFromPlan(changed('fuelUsedKg'), plannedLog(offBlockPlan).fuelUsedKg, unit))
    );
  }

  return (
    <FormFrame
      title="Uplift and fuel used"
      subtitle={header.flightNumber}
      form={form}
      saveLabel="Save"
      plausibilityWarning={fuelWarning}
      onSave={(saved) => record(...fuelTotalsChanges(log, saved))}
    >
      <FormInput
        control={control}
        name="fobBeforeUpliftKg"
        autoFocus={focus === 'fobBeforeUpliftKg'}
        label={FUEL_LABELS.fobBeforeUpliftKg}
        unit={unit}
        isFigure
      />
      <LastSectorOffer
        onUse={(kg) =>
          form.setValue('fobBeforeUpliftKg', massAsTyped(kg, unit), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <Segments
        label="Uplift measured in"
        options={[
          { value: 'mass', label: `Mass, ${unit}` },
          { value: 'litres', label: 'Litres' },
          { value: 'usGallons', label: 'US gallons' },
        ]}
        value={measure}
        onChange={(chosen) => {
          form.setValue('measure', chosen, { shouldDirty: true });
          form.clearErrors();
        }}
      />
      <FormInput
        control={control}
        name="uplift"
        autoFocus={focus === 'upliftKg'}
        label={FUEL_LABELS.upliftKg}
        hint={measure === 'mass' ? 'Enter 0 if no fuel was taken.' : undefined}
        unit={measure === 'mass' ? unit : VOLUME_UNITS[measure].symbol}
        isFigure
      />
      {measure !== 'mass' && (
        <FormInput
          control={control}
          name="density"
          label="Density"
          hint={typedKg ? `The uplift is ${formatMass(typedKg, unit)}.` : undefined}
          unit={densityUnit(measure)}
          isFigure
          keyboardType="decimal-pad"
        />
      )}
      <FormInput
        control={control}
        name="upliftReceipt"
        label={JOURNEY_LABELS.upliftReceipt}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="fuelUsedKg"
        autoFocus={focus === 'fuelUsedKg'}
        label={FUEL_LABELS.fuelUsedKg}
        hint={`Leave blank to use off-block less on-block fuel${gaugeFigure}.`}
        unit={unit}
        isFigure
      />
    </FormFrame>
  );
}
