import { minus } from '@/core/aviation/figures';
import { reserveLimits, type FuelLimit } from '@/core/aviation/fuel/fuel-check';
import { takeoffFuelOf } from '@/core/aviation/fuel/recalculate';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { Airfield, FlightPlan } from '@/core/aviation/plan/plan-schema';

export function plannedLandingFuel(plan: FlightPlan): number | null {
  return minus(takeoffFuelOf(plan), plan.tripFuelKg);
}

// What is left above `limit` on landing at the alternate. Below zero, it is out of reach.
type AlternateReach = { spareKg: number; limit: FuelLimit };

// For a diversion from the destination with the planned fuel. Null when a figure is missing.
export function alternateReach(alternate: Airfield, plan: FlightPlan): AlternateReach | null {
  const [limit] = reserveLimits(plan);
  const arrivalKg = minus(plannedLandingFuel(plan), alternate.diversionFuelKg);
  if (!isDestinationAlternate(alternate) || !limit || arrivalKg === null) return null;
  return { spareKg: arrivalKg - limit.kg, limit };
}
