import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { kgAsTyped } from '@/aviation/figures/typed-kg';
import { fuelOnBoardSlip } from '@/aviation/fuel/fuel-slips';
import { clockAsTyped } from '@/aviation/time/typed-time';
import { openPoint, type OpenedPoint } from '@/aviation/trip/opened-point';
import { inTimeOrder, pointChanges, pointFormSchema, type PointActuals } from '@/aviation/trip/point-form';
import { tripPoints } from '@/aviation/trip/trip-points';
import { FormFrame } from '@/components/form-frame';
import { useServices } from '@/store/hooks/use-phone';
import { PointFields } from '@/trip/forms/point-fields';
import { WaypointGone } from '@/trip/forms/waypoint-gone';
import { useOpenTrip } from '@/trip/use-open-trip';
import type { PointField } from '@/trip/use-trip-routes';

function OpenedPointForm({ opened, focus }: { opened: OpenedPoint; focus: PointField }): ReactNode {
  const { header, offBlockPlan, revision, entries, record } = useOpenTrip();
  const { point, startingUtc } = opened;
  const schema = pointFormSchema(opened);
  const form = useForm({
    resolver: zodResolver(schema.superRefine(inTimeOrder(point, entries))),
    defaultValues: { time: clockAsTyped(startingUtc), dayShift: 0, fuel: kgAsTyped(point.actualKg) },
  });

  function save(actuals: PointActuals): void {
    record(...pointChanges(point, actuals, revision.revisionId));
  }

  function slipIn({ actualKg }: PointActuals): string | null {
    if (actualKg === null || actualKg === point.actualKg) return null;
    // A plan that was made in flight knows nothing of the departure.
    const isDeparture = point.place === 'offBlockUtc' || point.place === 'takeoffUtc';
    const points = tripPoints(isDeparture ? offBlockPlan : revision, entries);
    return fuelOnBoardSlip(points, point.key, actualKg, revision.plan.tankCapacityKg);
  }

  const clearing = {
    label: 'Clear time and fuel',
    question: 'Clear what was recorded here?',
    confirmLabel: 'Clear',
    onDelete: () => save({ actualUtc: null, actualKg: null }),
  };

  return (
    <FormFrame
      title={point.label}
      subtitle={header.flightNumber}
      form={form}
      saveLabel="Save"
      doubt={slipIn}
      onSave={save}
      deletion={point.timeEntry || point.fuelEntry ? clearing : undefined}
    >
      <PointFields point={point} form={form} schema={schema} focus={focus} />
    </FormFrame>
  );
}

// Records the time and the fuel at one of the log's four points, or over a waypoint.
export function PointForm(): ReactNode {
  const { pointKey, focus } = useLocalSearchParams<{ pointKey: string; focus: PointField }>();
  const { offBlockPlan, revision: newestPlan, entries } = useOpenTrip();
  const services = useServices();
  // Held as it was, so what the other pilot's phone sends meanwhile is not taken for a change made here.
  const [opened] = useState(() => openPoint({ offBlockPlan, newestPlan, entries }, pointKey, services.now()));

  return opened ? <OpenedPointForm opened={opened} focus={focus} /> : <WaypointGone />;
}
