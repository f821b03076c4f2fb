import { minus } from '@/core/aviation/figures';
import { reserveLimits, type FuelLimit } from '@/core/aviation/fuel/fuel-check';
import { takeoffFuelOf } from '@/core/aviation/fuel/recalculate';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { Airfield, FlightPlan } from '@/core/aviation/plan/plan-schema';

export function plannedLandingFuel(plan: FlightPlan): number | null {
  return minus(takeoffFuelOf(plan), plan.tripFuelKg);
}

// `spareKg` is what is left above `limit` on landing. Below zero, the airfield is out of reach.
export type Reach = { neededKg: number; spareKg: number; limit: FuelLimit };

// Null when a figure is missing.
export function reachWith(onBoardKg: number | null, burnKg: number | null, plan: FlightPlan): Reach | null {
  const [limit] = reserveLimits(plan);
  if (!limit || onBoardKg === null || burnKg === null) return null;
  const neededKg = burnKg + limit.kg;
  return { neededKg, spareKg: onBoardKg - neededKg, limit };
}

// For a diversion from the destination with the planned fuel
export function alternateReach(alternate: Airfield, plan: FlightPlan): Reach | null {
  if (!isDestinationAlternate(alternate)) return null;
  return reachWith(plannedLandingFuel(plan), alternate.diversionFuelKg, plan);
}
