import type { Alert } from '@/core/aviation/alert';
import { minus } from '@/core/aviation/figures';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

const SHORTEST_FINAL_RESERVE_MINUTES = 30;

// Fuel that should still be on board at landing
export type ReserveLimit = { level: Alert; name: string; kg: number };

// Lowest first. Empty when the plan gives no reserve.
export function reserveLimits({ reserveFuelKg, reserveParts }: FlightPlan): ReserveLimit[] {
  const { finalReserveKg, finalReserveMinutes } = reserveParts;
  const alternateKg = reserveParts.alternateKg ?? 0;

  if (finalReserveKg && (finalReserveMinutes ?? 0) >= SHORTEST_FINAL_RESERVE_MINUTES) {
    const warning: ReserveLimit = { level: 'warning', name: 'final reserve', kg: finalReserveKg };
    if (alternateKg === 0) return [warning];
    return [
      warning,
      { level: 'caution', name: 'alternate plus final reserve', kg: warning.kg + alternateKg },
    ];
  }

  // Some planners write the final reserve as contingency, and leave nothing or a token in its place.
  if (reserveFuelKg === null) return [];
  if (alternateKg === 0) return [{ level: 'warning', name: 'the whole reserve', kg: reserveFuelKg }];
  return [
    { level: 'warning', name: 'the reserve less alternate fuel', kg: reserveFuelKg - alternateKg },
    { level: 'caution', name: 'the whole reserve', kg: reserveFuelKg },
  ];
}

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
