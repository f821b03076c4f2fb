import { checkFuel, type FuelCheck, type FuelTargets } from '@/aviation/fuel/fuel-check';
import type { Instant } from '@/aviation/time/instant';
import type { TripPoint } from '@/aviation/trip/trip-points';

export type LatestFuelCheck = FuelCheck & { point: TripPoint; checkedUtc: Instant };

// The check that is furthest along the route, so correcting an earlier one does not make it look fresh.
export function latestFuelCheck(points: readonly TripPoint[], targets: FuelTargets): LatestFuelCheck | null {
  const point = points.findLast((candidate) => checkFuel(candidate, targets));
  const check = point && checkFuel(point, targets);
  const checkedUtc = point?.actualUtc ?? point?.fuelEntry?.madeUtc;
  return check && checkedUtc ? { ...check, point, checkedUtc } : null;
}
