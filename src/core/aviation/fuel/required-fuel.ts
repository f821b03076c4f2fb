import { orderBy } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import type { CriticalPoint } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan, Waypoint } from '@/core/aviation/plan/plan-schema';

// Fuel that should be on board at a point of the route, and what it is for
export type FuelRequirement =
  { kind: 'minimum'; kg: number } | { kind: 'etops'; kg: number; position: CriticalPoint };

type PlannedFuel = Pick<Waypoint, 'plannedFobKg' | 'minimumFobKg'>;

// Planned fuel only falls, so it tells what is ahead. Names repeat, and neighbours can share a minute.
function etopsRequirement(plannedFobKg: number, position: CriticalPoint): FuelRequirement[] {
  const burnToThereKg = minus(plannedFobKg, position.plannedFobKg);
  if (burnToThereKg === null || burnToThereKg < 0 || position.criticalFuelKg === null) return [];
  return [{ kind: 'etops', kg: position.criticalFuelKg + burnToThereKg, position }];
}

// The point's minimum fuel, and what each ETOPS position ahead needs. The highest is first.
// None is above the planned fuel, so a flight that is on plan meets them all.
export function fuelRequirements(
  { plannedFobKg, minimumFobKg }: PlannedFuel,
  { criticalPoints }: Pick<FlightPlan, 'criticalPoints'>,
): FuelRequirement[] {
  const minimum: FuelRequirement[] = minimumFobKg === null ? [] : [{ kind: 'minimum', kg: minimumFobKg }];
  if (plannedFobKg === null) return minimum;

  const etops = criticalPoints.flatMap((position) => etopsRequirement(plannedFobKg, position));
  return orderBy([...minimum, ...etops], ['kg'], ['desc']).map((requirement) => ({
    ...requirement,
    kg: Math.min(requirement.kg, plannedFobKg),
  }));
}
