import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { describeFarFromPlan } from '@/core/aviation/fuel/fuel-wording';
import { farFromPlan } from '@/core/aviation/fuel/plausibility';
import { formatMass, massAsTyped } from '@/core/aviation/mass';
import { FUEL_LABELS } from '@/core/records/entries/trip-bodies';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { plannedLog } from '@/core/records/trip/trip-log';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { tankWarning, upliftWarning } from '@/trip/forms/fuel-warnings';
import { fuelTotalsChanges, fuelTotalsFormSchema, type FuelTotals } from '@/trip/forms/log-forms';
import { useTripAsOpened } from '@/trip/use-open-trip';

export function FuelTotalsForm(): ReactNode {
  const { header, log, offBlockPlan, record } = useTripAsOpened();
  const unit = useMassUnit();
  const form = useForm({
    resolver: zodResolver(fuelTotalsFormSchema(log, unit)),
    defaultValues: {
      upliftKg: massAsTyped(log.upliftKg, unit),
      fuelUsedKg: massAsTyped(log.fuelUsedKg, unit),
    },
  });
  const { gaugeUsedKg } = logFigures(log);
  const gaugeFigure = gaugeUsedKg === null ? '' : `, which is ${formatMass(gaugeUsedKg, unit)}`;

  function fuelWarning(saved: FuelTotals): string | null {
    const upliftKg = saved.upliftKg === log.upliftKg ? null : saved.upliftKg;
    const usedKg = saved.fuelUsedKg === log.fuelUsedKg ? null : saved.fuelUsedKg;
    return (
      tankWarning(upliftKg, offBlockPlan.plan) ??
      upliftWarning(upliftKg, log.fobOffBlockKg, unit) ??
      describeFarFromPlan(farFromPlan(usedKg, plannedLog(offBlockPlan).fuelUsedKg, unit))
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
        control={form.control}
        name="upliftKg"
        label={FUEL_LABELS.upliftKg}
        hint="Enter 0 if no fuel was taken."
        unit={unit}
        isFigure
        autoFocus={log.upliftKg === null}
      />
      <FormInput
        control={form.control}
        name="fuelUsedKg"
        label={FUEL_LABELS.fuelUsedKg}
        hint={`Leave blank to use off-block less on-block fuel${gaugeFigure}.`}
        unit={unit}
        isFigure
      />
    </FormFrame>
  );
}
