import { compact } from 'es-toolkit';

import type { Alert } from '@/core/aviation/alert';
import { minus } from '@/core/aviation/figures';
import { fuelRequirements, type FuelRequirement } from '@/core/aviation/fuel/required-fuel';
import { massOver } from '@/core/aviation/mass';
import type { CriticalPoint } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { positionName } from '@/core/aviation/plan/plan-wording';

const SHORTEST_FINAL_RESERVE_MINUTES = 30;

// Fuel that should still be on board, at landing or on the way
export type FuelLimit = { level: Alert; name: string; kg: number };

// Lowest first. Empty when the plan gives no reserve.
export function reserveLimits({ reserveFuelKg, reserveParts }: FlightPlan): FuelLimit[] {
  const { finalReserveKg, finalReserveMinutes } = reserveParts;
  const alternateKg = reserveParts.alternateKg ?? 0;

  if (finalReserveKg && (finalReserveMinutes ?? 0) >= SHORTEST_FINAL_RESERVE_MINUTES) {
    const warning: FuelLimit = { level: 'warning', name: 'final reserve', kg: finalReserveKg };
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
  // The limits that it is below, worst first
  shortfalls: FuelLimit[];
};

export type FuelTargets = { landingKg: number | null; limits: FuelLimit[]; criticalPoints: CriticalPoint[] };

type FuelReading = { plannedKg: number | null; minimumKg: number | null; actualKg: number | null };

function requirementLimit(requirement: FuelRequirement, plannedKg: number): FuelLimit {
  const { kg } = requirement;
  if (requirement.kind === 'minimum') return { level: 'caution', name: 'the waypoint’s minimum', kg };
  const { position } = requirement;
  const need = position.plannedFobKg === plannedKg ? 'the critical fuel at' : 'the fuel needed for';
  return { level: 'caution', name: `${need} ${positionName(position)}`, kg };
}

// Null without both a reading and a planned figure to hold it against.
export function checkFuel(
  { plannedKg, minimumKg, actualKg }: FuelReading,
  targets: FuelTargets,
): FuelCheck | null {
  if (plannedKg === null || actualKg === null) return null;
  const differenceKg = massOver(actualKg, plannedKg);
  const onBoardKg = plannedKg + differenceKg;
  const burnToGoKg = minus(plannedKg, targets.landingKg);
  const expectedLandingKg = burnToGoKg === null ? null : onBoardKg - Math.max(burnToGoKg, 0);

  const reserve = targets.limits.find(({ kg }) => (expectedLandingKg ?? onBoardKg) < kg);
  const required = fuelRequirements({ plannedFobKg: plannedKg, minimumFobKg: minimumKg }, targets);
  const [minimum, etops] = (['minimum', 'etops'] as const).map((wanted) => {
    const highest = required.find(({ kind, kg }) => kind === wanted && onBoardKg < kg);
    return highest && requirementLimit(highest, plannedKg);
  });
  // A waypoint's minimum is mostly the reserve again, so one of the two is enough.
  return { differenceKg, expectedLandingKg, shortfalls: compact([reserve ?? minimum, etops]) };
}
