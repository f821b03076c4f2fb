import { checkFuel, reserveLimits, type FuelCheck, type FuelTargets } from '@/core/aviation/fuel/fuel-check';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { plannedLog } from '@/core/records/trip/trip-log';
import { tripPoints, unmatchedPoints, type TripPoint } from '@/core/records/trip/trip-points';

export function fuelTargets(document: PlanDocument): FuelTargets {
  return { landingKg: plannedLog(document).fobLandingKg, limits: reserveLimits(document.plan) };
}

export type LatestFuelCheck = FuelCheck & { point: TripPoint; checkedUtc: Instant };

function readingTime({ actualUtc, fuelEntry }: TripPoint): Instant | null {
  return fuelEntry && (actualUtc ?? fuelEntry.madeUtc);
}

// The check that is furthest along the route, so correcting an earlier one does not make it look fresh.
export function latestFuelCheck(document: PlanDocument, entries: readonly Entry[]): LatestFuelCheck | null {
  const targets = fuelTargets(document);
  const point = tripPoints(document, entries).findLast((candidate) => checkFuel(candidate, targets));
  const check = point && checkFuel(point, targets);
  const checkedUtc = point && readingTime(point);
  if (!check || !checkedUtc) return null;

  // A later reading, at a waypoint that this plan dropped, may have shown far less fuel.
  const droppedReadings = unmatchedPoints(document, entries).flatMap((dropped) => readingTime(dropped) ?? []);
  const isOvertaken = point.id !== 'landingUtc' && droppedReadings.some((readUtc) => readUtc > checkedUtc);
  return isOvertaken ? null : { ...check, point, checkedUtc };
}
