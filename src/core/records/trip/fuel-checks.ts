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

// Once the flight is down it needs no alternate fuel, wherever it landed.
export function checkFuelAt(point: TripPoint, targets: FuelTargets): FuelCheck | null {
  if (!isArrival(point)) return checkFuel(point, targets);
  const limits = targets.limits.filter(({ level }) => level === 'warning');
  return checkFuel(
    { ...point, plannedKg: targets.landingKg, minimumKg: null },
    { ...targets, limits, criticalPoints: [] },
  );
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
  const targets = fuelTargets(document);
  const point = tripPoints(document, entries).findLast((candidate) => checkFuel(candidate, targets));
  const check = point && checkFuelAt(point, targets);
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
