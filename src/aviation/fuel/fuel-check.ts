import { minus } from '@/aviation/figures/minus';
import { reserveLimits, type ReserveLimit } from '@/aviation/fuel/landing-reserve';
import type { PlanDocument } from '@/aviation/plan/plan-schema';
import { plannedLog } from '@/aviation/trip/planned-log';

export type FuelCheck = {
  // Fuel on board less the plan's at this point
  differenceKg: number;
  // Fuel on board less the planned burn to go
  expectedLandingKg: number | null;
  // The lowest limit that the expected fuel is below
  shortOf: ReserveLimit | null;
};

export type FuelTargets = { landingKg: number | null; limits: ReserveLimit[] };

type FuelReading = { plannedKg: number | null; actualKg: number | null };

export function fuelTargets(document: PlanDocument): FuelTargets {
  return { landingKg: plannedLog(document).fobLandingKg, limits: reserveLimits(document.plan) };
}

// Null without both a reading and a planned figure to hold it against.
export function checkFuel({ plannedKg, actualKg }: FuelReading, targets: FuelTargets): FuelCheck | null {
  if (plannedKg === null || actualKg === null) return null;
  const differenceKg = actualKg - plannedKg;
  const burnToGoKg = minus(plannedKg, targets.landingKg);
  if (burnToGoKg === null) return { differenceKg, expectedLandingKg: null, shortOf: null };

  const expectedLandingKg = actualKg - Math.max(burnToGoKg, 0);
  const shortOf = targets.limits.find(({ kg }) => expectedLandingKg < kg) ?? null;
  return { differenceKg, expectedLandingKg, shortOf };
}
