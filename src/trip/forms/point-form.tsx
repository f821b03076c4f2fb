import { zodResolver } from '@hookform/resolvers/zod';
import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormFrame } from '@/components/form-frame';
import { PageFrame } from '@/components/page-frame';
import { BlankState } from '@/components/states';
import { massAsTyped } from '@/core/aviation/mass';
import { orderedFuelAt } from '@/core/records/flight/recalculations';
import { hasActual, tripPoints } from '@/core/records/trip/trip-points';
import { useServices } from '@/store/hooks/use-app';
import { useFuelOrder } from '@/store/hooks/use-open-flight';
import { DifferenceBanners } from '@/trip/flag-banners';
import { DirectButton } from '@/trip/forms/direct-button';
import { fuelOnBoardWarning } from '@/trip/forms/fuel-warnings';
import { LegCard } from '@/trip/forms/leg-card';
import {
  inTimeOrder,
  openPoint,
  pointChanges,
  pointFormSchema,
  redatingBodies,
  redatingsOnSave,
  type OpenedPoint,
  type PointActuals,
} from '@/trip/forms/point-entries';
import { PointFields } from '@/trip/forms/point-fields';
import { clockAsTyped, describeRedatings, timeWarning } from '@/trip/forms/typed-time';
import { useOpenTrip, useTripAsOpened } from '@/trip/use-open-trip';
import type { PointField } from '@/trip/use-trip-routes';
import { goBack } from '@/utils/go-back';

function OpenedPointForm({ opened, focus }: { opened: OpenedPoint; focus: PointField }): ReactNode {
  const { header, offBlockPlan, revision, entries, record } = useTripAsOpened();
  const { now } = useServices();
  const order = useFuelOrder();
  const { point, startingUtc, revisionId } = opened;
  const points = tripPoints(revision, entries);
  const schema = pointFormSchema(opened);
  const form = useForm({
    resolver: zodResolver(schema.superRefine(inTimeOrder(point, points, entries))),
    defaultValues: {
      time: clockAsTyped(startingUtc),
      dayShift: 0,
      fuel: massAsTyped(point.actualKg, opened.unit),
      level: String(point.actualLevel ?? ''),
    },
  });

  function save(actuals: PointActuals): void {
    const redatings = redatingsOnSave(point, actuals, points);
    record(...pointChanges(point, actuals, revisionId), ...redatingBodies(redatings, revisionId));
  }

  function fuelWarning({ actualKg }: PointActuals): string | null {
    if (actualKg === null || actualKg === point.actualKg) return null;
    // A plan that was made in flight knows nothing of the departure.
    const isDeparture = point.id === 'offBlockUtc' || point.id === 'takeoffUtc';
    const planned = isDeparture
      ? tripPoints(offBlockPlan, entries).map((one) => ({
          ...one,
          plannedKg: orderedFuelAt(one, order) ?? one.plannedKg,
        }))
      : points;
    return fuelOnBoardWarning(planned, point.key, actualKg, revision.plan);
  }

  function warningsAbout(actuals: PointActuals): string | null {
    const redating = describeRedatings(redatingsOnSave(point, actuals, points));
    const { actualUtc } = actuals;
    const unlikely =
      actualUtc && actualUtc !== point.actualUtc && timeWarning(points, point.key, actualUtc, now());
    return compact([redating, unlikely, fuelWarning(actuals)]).join('\n\n') || null;
  }

  const clearing = {
    label: 'Clear time and fuel',
    question: 'Clear what was recorded here?',
    confirmLabel: 'Clear',
    onDelete: () => save({ actualUtc: null, actualKg: null, actualLevel: null }),
  };

  return (
    <FormFrame
      title={point.label}
      subtitle={header.flightNumber}
      form={form}
      saveLabel="Save"
      plausibilityWarning={warningsAbout}
      onSave={save}
      deletion={hasActual(point) ? clearing : undefined}
    >
      <DifferenceBanners about={[point.timeEntry, point.fuelEntry]} />
      <DirectButton point={point} />
      <PointFields point={point} form={form} schema={schema} focus={focus} />
      <LegCard waypoint={opened.waypoint} />
    </FormFrame>
  );
}

// Records the time and the fuel at one of the log's four points, or over a waypoint.
export function PointForm(): ReactNode {
  const { pointKey, focus } = useLocalSearchParams<{ pointKey: string; focus: PointField }>();
  const trip = useOpenTrip();
  const services = useServices();

  const [opened] = useState(() => openPoint(trip, pointKey, services.now()));

  return opened ? <OpenedPointForm opened={opened} focus={focus} /> : <WaypointGone />;
}

function WaypointGone(): ReactNode {
  return (
    <PageFrame isModal title="Waypoint">
      <BlankState
        icon="map-pin"
        title="This waypoint is no longer in the plan"
        action={{ label: 'Back to the flight', variant: 'soft', onPress: goBack }}
      />
    </PageFrame>
  );
}
