import { dropWhile, isNotNil, memoize, pick } from 'es-toolkit';

import type { FuelCheck } from '@/core/aviation/fuel/fuel-check';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesLate, type Instant } from '@/core/aviation/time';
import { isFormat1, type Entry } from '@/core/records/entries/entry-schema';
import { checkFuelAt, fuelTargets } from '@/core/records/trip/fuel-checks';
import { isDiverted, tripLogOf } from '@/core/records/trip/trip-log';
import {
  hasActual,
  isArrival,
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
  // The plan that the row is compared with
  revisionId: string;
};

export function revisedEstimate({ plannedUtc, runningLateMinutes }: NavLogRow): Instant | null {
  return plannedUtc === null || runningLateMinutes === null
    ? null
    : minutesAfter(plannedUtc, runningLateMinutes);
}

// The gate and the two runways are waypoints too. Such a row and the Log's point are one value, so it takes
// that point's id and actuals.
function asLogPoint(
  waypoint: TripPoint,
  logged: TripPoint | undefined,
  airportIcao: string,
): TripPoint | null {
  if (!logged?.plannedUtc || !isLogPoint(logged)) return null;
  const isOnRunway = logged.id === 'takeoffUtc' || logged.id === 'landingUtc';
  const isAirport = isOnRunway && typeof waypoint.id !== 'string' && waypoint.id.ident === airportIcao;
  if (logged.plannedUtc !== waypoint.plannedUtc && !isAirport) return null;

  // Format 1 let the row have entries of its own, which stand until the Log's are next changed.
  const sourceOf = (entry: 'timeEntry' | 'fuelEntry'): TripPoint => {
    const loggedEntry = logged[entry];
    return waypoint[entry] && (!loggedEntry || isFormat1(loggedEntry)) ? waypoint : logged;
  };
  return {
    ...waypoint,
    id: logged.id,
    ...pick(sourceOf('timeEntry'), ['actualUtc', 'timeEntry']),
    ...pick(sourceOf('fuelEntry'), ['actualKg', 'fuelEntry']),
  };
}

function plannedRows(document: PlanRevision, entries: readonly Entry[]): NavLogRow[] {
  const { depIcao, destIcao } = document.header;
  const landedElsewhere = isDiverted(tripLogOf(entries), destIcao);
  const recorded = tripPoints(document, entries);
  const isRow = recorded.map((point) => !isLogPoint(point));
  const points = recorded.map((point, index) => {
    if (!isRow[index]) return point;
    const twin =
      asLogPoint(point, recorded[index - 1], depIcao) ?? asLogPoint(point, recorded[index + 1], destIcao);
    return twin && !(landedElsewhere && isArrival(twin)) ? twin : point;
  });
  const targets = fuelTargets(document);
  const takeoffIndex = points.findIndex(({ id }) => id === 'takeoffUtc');
  const reachedIndex = points.findLastIndex(hasActual);
  const nextIndex = points.findIndex((_, index) => index > reachedIndex && isRow[index]);

  function statusOf(point: TripPoint, index: number): NavLogRow['status'] {
    if (hasActual(point)) return 'recorded';
    if (index < reachedIndex) return 'skipped';
    return index === nextIndex ? 'next' : 'ahead';
  }

  const rows: NavLogRow[] = [];
  let runningLateMinutes: number | null = null;
  for (const [index, point] of points.entries()) {
    if (isRow[index]) {
      rows.push({
        ...point,
        status: statusOf(point, index),
        differenceMinutes: minutesLate(point.plannedUtc, point.actualUtc),
        runningLateMinutes,
        fuelCheck: checkFuelAt(point, targets),
        revisionId: document.revisionId,
      });
    }
    // A time on the ground says little about the time over a waypoint.
    if (index >= takeoffIndex) {
      runningLateMinutes = minutesLate(point.plannedUtc, point.actualUtc) ?? runningLateMinutes;
    }
  }
  return rows;
}

function unmatchedRows(document: PlanRevision, entries: readonly Entry[]): NavLogRow[] {
  return unmatchedPoints(document, entries).map((point) => ({
    ...point,
    status: 'unmatched',
    differenceMinutes: null,
    runningLateMinutes: null,
    fuelCheck: null,
    revisionId: document.revisionId,
  }));
}

// A waypoint that was recorded on an earlier plan is still compared with that plan.
function onPlanFlown(row: NavLogRow, rowsOf: (revisionId: string) => NavLogRow[]): NavLogRow {
  const entry = row.timeEntry ?? row.fuelEntry;
  const flownId =
    entry?.kind === 'waypointTime' || entry?.kind === 'waypointFuel' ? entry.revisionId : undefined;
  if (!flownId || flownId === row.revisionId) return row;
  const flown = rowsOf(flownId).find(({ key }) => key === row.key);
  return flown ? { ...flown, status: row.status } : row;
}

// Unmatched actuals come first, since they were flown before the newest plan came.
export function navLogOf(
  newest: PlanRevision,
  entries: readonly Entry[],
  revisions: readonly PlanRevision[] = [],
): NavLogRow[] {
  const rowsOf = memoize((revisionId: string) => {
    const revision = revisions.find((candidate) => candidate.revisionId === revisionId);
    return revision ? plannedRows(revision, entries) : [];
  });
  return [...unmatchedRows(newest, entries), ...plannedRows(newest, entries)].map((row) =>
    onPlanFlown(row, rowsOf),
  );
}

// The planned landing, moved by how late the flight was at the last time recorded since takeoff
export function estimatedLanding(points: readonly TripPoint[]): Instant | null {
  const landing = points.find(({ id }) => id === 'landingUtc');
  const lateness = dropWhile(points, ({ id }) => id !== 'takeoffUtc').map(({ plannedUtc, actualUtc }) =>
    minutesLate(plannedUtc, actualUtc),
  );
  return landing?.plannedUtc ? minutesAfter(landing.plannedUtc, lateness.findLast(isNotNil) ?? 0) : null;
}
