import { compact, dropWhile, isNotNil } from 'es-toolkit';

import type { FuelTargets } from '@/core/aviation/fuel/fuel-check';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesBetween, minutesLate, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { burnsAlong, type Burn } from '@/core/records/trip/burn';
import { currentTargets, latestFuelCheck, type LatestFuelCheck } from '@/core/records/trip/fuel-checks';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { hasLanded, isDiverted, plannedLog, tripLogOf } from '@/core/records/trip/trip-log';
import { isAirborne, tripPoints, unmatchedPoints, type TripPoint } from '@/core/records/trip/trip-points';

// The planned landing, moved by how late the flight was at the last time recorded since takeoff
function estimatedLanding(points: readonly TripPoint[]): Instant | null {
  const landing = points.find(({ id }) => id === 'landingUtc');
  const lateness = dropWhile(points, ({ id }) => id !== 'takeoffUtc').map(({ plannedUtc, actualUtc }) =>
    minutesLate(plannedUtc, actualUtc),
  );
  return landing?.plannedUtc ? minutesAfter(landing.plannedUtc, lateness.findLast(isNotNil) ?? 0) : null;
}

// Where the flight is bound, and how its fuel stands for that
export type FuelOutlook = {
  icao: string;
  isDiverted: boolean;
  points: TripPoint[];
  targets: FuelTargets;
  check: LatestFuelCheck | null;
  // The newest plan has dropped the waypoint of the last check.
  needsNewCheck: boolean;
  burns: Burn[];
  // By the last check, or else as planned
  landingKg: number | null;
  etaUtc: Instant | null;
};

export function fuelOutlook(document: PlanDocument, entries: readonly Entry[]): FuelOutlook {
  const log = tripLogOf(entries);
  const { destIcao } = document.header;
  const points = tripPoints(document, entries);
  const targets = currentTargets(document, entries);
  const check = latestFuelCheck(document, entries);
  return {
    icao: log.arrivalIcao ?? destIcao,
    isDiverted: isDiverted(log, destIcao),
    points,
    targets,
    check,
    needsNewCheck: !check && !hasLanded(log) && unmatchedPoints(document, entries).length > 0,
    burns: (check && burnsAlong(points).get(check.point.key)) ?? [],
    landingKg: log.fobLandingKg ?? check?.expectedLandingKg ?? targets.landingKg,
    etaUtc: hasLanded(log) ? null : estimatedLanding(points),
  };
}

const LONG_FLIGHT_MINUTES = 180;

function checkIntervalMinutes(offBlockPlan: PlanDocument): number {
  return (logFigures(plannedLog(offBlockPlan)).airMinutes ?? 0) > LONG_FLIGHT_MINUTES ? 60 : 30;
}

// The clock starts at takeoff, and again at each check.
export function isCheckOverdue(
  offBlockPlan: PlanDocument,
  entries: readonly Entry[],
  check: LatestFuelCheck | null,
  now: Instant,
): boolean {
  const startUtc = compact([tripLogOf(entries).takeoffUtc, check?.checkedUtc])
    .sort()
    .at(-1);
  return (
    startUtc !== undefined &&
    isAirborne(entries) &&
    minutesBetween(startUtc, now) > checkIntervalMinutes(offBlockPlan)
  );
}
