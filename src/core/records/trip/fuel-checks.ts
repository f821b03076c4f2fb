import {
  checkFuel,
  reserveLimits,
  type FuelCheck,
  type FuelLimit,
  type FuelTargets,
} from '@/core/aviation/fuel/fuel-check';
import { massOver } from '@/core/aviation/mass';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { FUEL_LABELS } from '@/core/records/entries/trip-bodies';
import { diversionOf } from '@/core/records/trip/diversion';
import { plannedLog, tripLogOf } from '@/core/records/trip/trip-log';
import {
  isArrival,
  logPoints,
  nameInSentence,
  tripPoints,
  unmatchedPoints,
  type TripPoint,
} from '@/core/records/trip/trip-points';

export function fuelTargets(document: PlanDocument): FuelTargets {
  const { plan } = document;
  return {
    landingKg: plannedLog(document).fobLandingKg,
    limits: reserveLimits(plan),
    criticalPoints: plan.criticalPoints,
  };
}

// Once the flight has landed or diverted, it needs no fuel for an alternate.
function finalTargets({ limits }: FuelTargets, landingKg: number | null): FuelTargets {
  return { landingKg, limits: limits.filter(({ level }) => level === 'warning'), criticalPoints: [] };
}

// For wherever the flight is now bound
export function currentTargets(document: PlanDocument, entries: readonly Entry[]): FuelTargets {
  const diversion = diversionOf(document, entries);
  return diversion ? finalTargets(fuelTargets(document), diversion.landingKg) : fuelTargets(document);
}

export function checkFuelAt(point: TripPoint, targets: FuelTargets): FuelCheck | null {
  if (!isArrival(point)) return checkFuel(point, targets);
  const { landingKg } = targets;
  return checkFuel({ ...point, plannedKg: landingKg, minimumKg: null }, finalTargets(targets, landingKg));
}

export type ArrivalShortfall = { label: string; kg: number; limit: FuelLimit };

// The first of landing and on-block that had less than the final reserve
export function arrivalShortfall(document: PlanDocument, entries: readonly Entry[]): ArrivalShortfall | null {
  const limit = reserveLimits(document.plan).find(({ level }) => level === 'warning');
  const log = tripLogOf(entries);
  for (const field of ['fobLandingKg', 'fobOnBlockKg'] as const) {
    const kg = log[field];
    if (limit && kg !== null && massOver(kg, limit.kg) < 0) return { label: FUEL_LABELS[field], kg, limit };
  }
  return null;
}

export type LatestFuelCheck = FuelCheck & { point: TripPoint; checkedUtc: Instant };

function readingTime({ actualUtc, fuelEntry }: TripPoint): Instant | null {
  return fuelEntry && (actualUtc ?? fuelEntry.madeUtc);
}

// The check that is furthest along the route, so correcting an earlier one does not make it look fresh.
export function latestFuelCheck(document: PlanDocument, entries: readonly Entry[]): LatestFuelCheck | null {
  const targets = currentTargets(document, entries);
  const point = tripPoints(document, entries).findLast((candidate) => checkFuel(candidate, targets));
  // A waypoint's minimum is for going on to the destination.
  const minimumKg = diversionOf(document, entries) ? null : (point?.minimumKg ?? null);
  const check = point && checkFuelAt({ ...point, minimumKg }, targets);
  const checkedUtc = point && readingTime(point);
  if (!check || !checkedUtc) return null;

  // A later reading, at a waypoint that this plan dropped, may have shown far less fuel.
  const droppedReadings = unmatchedPoints(document, entries).flatMap((dropped) => readingTime(dropped) ?? []);
  const isOvertaken = point.id !== 'landingUtc' && droppedReadings.some((readUtc) => readUtc > checkedUtc);
  return isOvertaken ? null : { ...check, point, checkedUtc };
}

export type FuelShortfall = { label: string; limit: FuelLimit };

// Off-block and takeoff are judged by the plan that the flight left on.
export function departureShortfalls(offBlockPlan: PlanDocument, entries: readonly Entry[]): FuelShortfall[] {
  const targets = fuelTargets(offBlockPlan);
  return logPoints(offBlockPlan, entries)
    .filter((point) => !isArrival(point))
    .flatMap(
      (point) =>
        checkFuel(point, targets)?.shortfalls.map((limit) => ({ label: nameInSentence(point), limit })) ?? [],
    );
}
