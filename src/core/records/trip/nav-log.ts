import { dropWhile, memoize, pick } from 'es-toolkit';

import type { FuelCheck } from '@/core/aviation/fuel/fuel-check';
import type { FlightHeader, PlanRevision } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesLate, type Instant } from '@/core/aviation/time';
import { isFormat1, type Entry } from '@/core/records/entries/entry-schema';
import { waypointKey } from '@/core/records/entries/trip-bodies';
import { burnsAlong, type Burn } from '@/core/records/trip/burn';
import { checkFuelAt, currentTargets, fuelTargets } from '@/core/records/trip/fuel-checks';
import { isDiverted, tripLogOf, type TripLog } from '@/core/records/trip/trip-log';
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
  // Why the flight left a skipped waypoint out, where that is known
  leftBy: 'direct' | 'diversion' | null;
  // Actual less estimated time
  differenceMinutes: number | null;
  // How late the flight was at the last time recorded before this row. Null until takeoff.
  runningLateMinutes: number | null;
  fuelCheck: FuelCheck | null;
  burns: Burn[];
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

function withLogTwins(points: TripPoint[], { depIcao, destIcao }: FlightHeader, log: TripLog): TripPoint[] {
  return points.map((point, index) => {
    if (isLogPoint(point)) return point;
    const twin =
      asLogPoint(point, points[index - 1], depIcao) ??
      asLogPoint(point, points[index + 1], log.arrivalIcao ?? destIcao);
    const isOldArrival = twin && isArrival(twin) && isDiverted(log, destIcao) && !point.isOnDiversion;
    return twin && !isOldArrival ? twin : point;
  });
}

// For each point, what took the flight past it
function waysLeft(points: TripPoint[], hasDiverted: boolean): NavLogRow['leftBy'][] {
  const bypassed = points.flatMap(({ directFrom }, target) => {
    const first = directFrom ? points.findIndex(({ key }) => key === waypointKey(directFrom)) : -1;
    return first < 0 ? [] : points.slice(first, target);
  });
  const lastOnRoute = points.findLastIndex(
    (point) => hasActual(point) && !point.isOnDiversion && !isArrival(point),
  );
  return points.map((point, index) => {
    if (hasActual(point) || !point.waypoint) return null;
    if (bypassed.includes(point)) return 'direct';
    return hasDiverted && !point.isOnDiversion && index > lastOnRoute ? 'diversion' : null;
  });
}

function plannedRows(document: PlanRevision, entries: readonly Entry[]): NavLogRow[] {
  const log = tripLogOf(entries);
  const recorded = tripPoints(document, entries);
  const points = withLogTwins(recorded, document.header, log);
  const leftBy = waysLeft(points, isDiverted(log, document.header.destIcao));
  const burns = burnsAlong(recorded);
  const [routeTargets, onwardTargets] = [fuelTargets(document), currentTargets(document, entries)];

  const takeoffIndex = points.findIndex(({ id }) => id === 'takeoffUtc');
  const reachedIndex = Math.max(points.findLastIndex(hasActual), leftBy.lastIndexOf('direct'));
  const nextIndex = points.findIndex(
    ({ waypoint }, index) => index > reachedIndex && waypoint && !leftBy[index],
  );

  function statusOf(point: TripPoint, index: number): NavLogRow['status'] {
    if (hasActual(point)) return 'recorded';
    if (index < reachedIndex || leftBy[index]) return 'skipped';
    return index === nextIndex ? 'next' : 'ahead';
  }

  const rows: NavLogRow[] = [];
  let runningLateMinutes: number | null = null;
  for (const [index, point] of points.entries()) {
    if (point.waypoint) {
      rows.push({
        ...point,
        status: statusOf(point, index),
        leftBy: leftBy[index] ?? null,
        differenceMinutes: minutesLate(point.plannedUtc, point.actualUtc),
        runningLateMinutes,
        fuelCheck: checkFuelAt(point, point.isOnDiversion ? onwardTargets : routeTargets),
        burns: burns.get(point.key) ?? [],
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
    leftBy: null,
    differenceMinutes: null,
    runningLateMinutes: null,
    fuelCheck: null,
    burns: [],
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

// What a direct to this row would bypass now. Those that the clock says are behind were only not logged.
export function rowsBypassed(rows: readonly NavLogRow[], targetKey: string, now: Instant): NavLogRow[] {
  const toCome = rows.filter((row) => (row.status === 'next' || row.status === 'ahead') && !isLogPoint(row));
  const before = toCome.slice(
    0,
    Math.max(
      toCome.findIndex(({ key }) => key === targetKey),
      0,
    ),
  );
  const notPassed = dropWhile(before, (row) => (revisedEstimate(row) ?? now) < now);
  return notPassed.length > 0 ? notPassed : before;
}
