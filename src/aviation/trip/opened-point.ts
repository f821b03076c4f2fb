import type { Entry } from '@/aviation/entries/entry-schema';
import type { PlanDocument } from '@/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/aviation/time/instant';
import { likelyDayStart } from '@/aviation/trip/likely-day';
import { navLogOf } from '@/aviation/trip/nav-log';
import { tripPoints, type TripPoint } from '@/aviation/trip/trip-points';

export type OpenedPoint = {
  point: TripPoint;
  // What the time field starts with
  startingUtc: Instant | null;
  dayStartUtc: Instant;
};

type Trip = { offBlockPlan: PlanDocument; newestPlan: PlanDocument; entries: readonly Entry[] };

// A point as its form opens: a waypoint as the NavLog shows it, or else one of the log's four.
export function openPoint(
  { offBlockPlan, newestPlan, entries }: Trip,
  pointKey: string,
  now: Instant,
): OpenedPoint | null {
  const waypoint = navLogOf(newestPlan, entries).find(({ key }) => key === pointKey);
  const document = waypoint ? newestPlan : offBlockPlan;
  const points = tripPoints(document, entries);
  const point = waypoint ?? points.find(({ place }) => place === pointKey);
  if (!point) return null;

  // The log's own times are never filled in, or typing the fuel would record off-block early.
  const isOverhead = waypoint?.status === 'next' || waypoint?.status === 'ahead';
  return {
    point,
    startingUtc: isOverhead ? cutToMinute(now) : point.actualUtc,
    dayStartUtc: likelyDayStart(points, point, document.flight.etdUtc),
  };
}
