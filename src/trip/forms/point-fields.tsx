import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { FormInput } from '@/components/form-input';
import { ifGiven, minus } from '@/core/aviation/figures';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import { formatLevel } from '@/core/aviation/plan/leg-wording';
import { minutesLate } from '@/core/aviation/time';
import { formatLateness, formatTime } from '@/core/aviation/time-format';
import { orderedFuelAt } from '@/core/records/flight/recalculations';
import { isLogPoint, type TripPoint } from '@/core/records/trip/trip-points';
import { useFuelOrder, useMassUnit } from '@/store/hooks/use-open-flight';
import { DayStepper } from '@/trip/forms/day-stepper';
import type { PointActuals, TypedPoint } from '@/trip/forms/point-entries';
import type { PointField } from '@/trip/use-trip-routes';

type PointFieldsProps = {
  point: TripPoint;
  form: UseFormReturn<TypedPoint, unknown, PointActuals>;
  schema: z.ZodType<PointActuals, TypedPoint>;
  focus: PointField;
};

// "Plan 11:00Z · −4 min"
function planHint(
  planned: string | null,
  difference: string | null,
  source: string = 'Plan',
): string | undefined {
  if (planned === null) return undefined;
  return difference === null ? `${source} ${planned}` : `${source} ${planned} · ${difference}`;
}

export function PointFields({ point, form, schema, focus }: PointFieldsProps): ReactNode {
  const { control, setValue } = form;
  const unit = useMassUnit();
  const { plannedUtc, waypoint } = point;
  const orderedKg = orderedFuelAt(point, useFuelOrder());
  const plannedKg = orderedKg ?? point.plannedKg;
  const [time, dayShift, fuel] = useWatch({ control, name: ['time', 'dayShift', 'fuel'] });
  // Each is read alone, so a half-typed one does not take the other's difference away.
  const typedUtc = schema.safeParse({ time, dayShift, fuel: '' }).data?.actualUtc ?? null;
  const typedKg = schema.safeParse({ time: '', dayShift, fuel }).data?.actualKg ?? null;
  const lateMinutes = minutesLate(plannedUtc, typedUtc);
  const overPlanKg = minus(typedKg, plannedKg);

  function stepDay(days: number): void {
    setValue('dayShift', dayShift + days, { shouldDirty: true });
    form.clearErrors('time');
  }

  return (
    <>
      <FormInput
        control={control}
        name="time"
        label="Actual time (UTC)"
        placeholder="HHMM"
        isFigure
        selectTextOnFocus
        autoFocus={focus === 'time'}
        hint={planHint(
          plannedUtc && formatTime(plannedUtc),
          lateMinutes === null ? null : formatLateness(lateMinutes),
        )}
        trailing={typedUtc && <DayStepper day={typedUtc} onStep={stepDay} />}
      />
      <FormInput
        control={control}
        name="fuel"
        label="Fuel on board"
        unit={unit}
        isFigure
        selectTextOnFocus
        autoFocus={focus === 'fuel'}
        hint={planHint(
          plannedKg === null ? null : formatMass(plannedKg, unit),
          overPlanKg === null ? null : formatMassDifference(overPlanKg, unit),
          orderedKg === null ? 'Plan' : 'Order',
        )}
      />
      {!isLogPoint(point) && (
        <FormInput
          control={control}
          name="level"
          label="Level flown"
          unit="FL"
          isFigure
          selectTextOnFocus
          hint={planHint(ifGiven(waypoint?.flightLevel ?? null, formatLevel), null)}
        />
      )}
    </>
  );
}
