import { checkFuel, type FuelCheck } from '@/core/aviation/fuel/fuel-check';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesLate, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { fuelTargets } from '@/core/records/trip/fuel-checks';
import { isDiverted, tripLogOf } from '@/core/records/trip/trip-log';
import {
  hasActual,
  isLogPoint,
  tripPoints,
  unmatchedPoints,
  type TripPoint,
} from '@/core/records/trip/trip-points';

export type NavLogRow = TripPoint & {
  // An unmatched row is an actual for a waypoint that the plan no longer has.
  status: 'recorded' | 'skipped' | 'next' | 'ahead' | 'unmatched';
  // Actual less estimated time
  differenceMinutes: number | null;
  // How late the flight was at the last time recorded before this row. Null until takeoff.
  runningLateMinutes: number | null;
  fuelCheck: FuelCheck | null;
};

export function revisedEstimate({ plannedUtc, runningLateMinutes }: NavLogRow): Instant | null {
  return plannedUtc === null || runningLateMinutes === null
    ? null
    : minutesAfter(plannedUtc, runningLateMinutes);
}

// The gate and the two runways are waypoints too. What the log says of them is not asked for twice.
function filledFromLog(waypoint: TripPoint, neighbours: (TripPoint | undefined)[]): TripPoint {
  const twin = neighbours.find(
    (point) => point?.plannedUtc && isLogPoint(point) && point.plannedUtc === waypoint.plannedUtc,
  );
  if (!twin) return waypoint;
  return {
    ...waypoint,
    actualUtc: waypoint.actualUtc ?? twin.actualUtc,
    actualKg: waypoint.actualKg ?? twin.actualKg,
  };
}

function filledPoints(document: PlanDocument, entries: readonly Entry[]): TripPoint[] {
  const points = tripPoints(document, entries);
  const landedElsewhere = isDiverted(tripLogOf(entries), document.header.destIcao);
  return points.map((point, index) => {
    const neighbours = [points[index - 1], landedElsewhere ? undefined : points[index + 1]];
    return isLogPoint(point) ? point : filledFromLog(point, neighbours);
  });
}

function plannedRows(document: PlanDocument, entries: readonly Entry[]): NavLogRow[] {
  const points = filledPoints(document, entries);
  const targets = fuelTargets(document);
  const takeoffIndex = points.findIndex(({ id }) => id === 'takeoffUtc');
  const reachedIndex = points.findLastIndex(hasActual);
  const nextIndex = points.findIndex((point, index) => index > reachedIndex && !isLogPoint(point));

  function statusOf(point: TripPoint, index: number): NavLogRow['status'] {
    if (hasActual(point)) return 'recorded';
    if (index < reachedIndex) return 'skipped';
    return index === nextIndex ? 'next' : 'ahead';
  }

  const rows: NavLogRow[] = [];
  let runningLateMinutes: number | null = null;
  for (const [index, point] of points.entries()) {
    if (!isLogPoint(point)) {
      rows.push({
        ...point,
        status: statusOf(point, index),
        differenceMinutes: minutesLate(point.plannedUtc, point.actualUtc),
        runningLateMinutes,
        fuelCheck: checkFuel(point, targets),
      });
    }
    // A time on the ground says little about the time over a waypoint.
    if (index >= takeoffIndex) {
      runningLateMinutes = minutesLate(point.plannedUtc, point.actualUtc) ?? runningLateMinutes;
    }
  }
  return rows;
}

function unmatchedRows(document: PlanDocument, entries: readonly Entry[]): NavLogRow[] {
  return unmatchedPoints(document, entries).map((point) => ({
    ...point,
    status: 'unmatched',
    differenceMinutes: null,
    runningLateMinutes: null,
    fuelCheck: null,
  }));
}

// Unmatched actuals come first, since they were flown before this plan came.
export function navLogOf(document: PlanDocument, entries: readonly Entry[]): NavLogRow[] {
  return [...unmatchedRows(document, entries), ...plannedRows(document, entries)];
}
