import { isNotNil, sum } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import type { SumError } from '@/core/aviation/plan/plan-schema';

export type Mass = number | null;

export type Masses = {
  zfwKg: Mass;
  towKg: Mass;
  lwKg: Mass;
  blockFuelKg: Mass;
  taxiFuelKg: Mass;
  takeoffFuelKg: Mass;
  tripFuelKg: Mass;
  reserveFuelKg: Mass;
  extraFuelKg: Mass;
};

// The longest sum has eight figures, and a planner may have rounded each by half a kilogram.
const TOLERANCE_KG = 4;

// With one figure missing there is no result.
export function plus(...masses: Mass[]): Mass {
  return masses.every(isNotNil) ? sum(masses) : null;
}

function takeoffFuelOf({ takeoffFuelKg, blockFuelKg, taxiFuelKg }: Masses): Mass {
  return takeoffFuelKg ?? minus(blockFuelKg, taxiFuelKg);
}

function listedFuelOf({ tripFuelKg, reserveFuelKg, extraFuelKg }: Masses): Mass {
  return plus(tripFuelKg, reserveFuelKg, extraFuelKg ?? 0);
}

export function isAllFuelExplained(masses: Masses): boolean {
  const unexplainedKg = minus(takeoffFuelOf(masses), listedFuelOf(masses));
  return unexplainedKg !== null && Math.abs(unexplainedKg) <= TOLERANCE_KG;
}

function errorOf(sum: SumError['sum'], statedKg: Mass, workedKg: Mass): SumError[] {
  if (statedKg === null || workedKg === null) return [];
  return Math.abs(statedKg - workedKg) > TOLERANCE_KG ? [{ sum, statedKg, workedKg }] : [];
}

// These hold in any sound plan, so a failure is the best sign of a producer that is being misread.
export function sumErrorsOf(masses: Masses): SumError[] {
  const { zfwKg, towKg, lwKg, blockFuelKg, taxiFuelKg, tripFuelKg } = masses;
  const takeoffFuelKg = takeoffFuelOf(masses);
  return [
    ...errorOf('blockFuel', blockFuelKg, plus(takeoffFuelKg, taxiFuelKg)),
    ...errorOf('takeoffFuel', takeoffFuelKg, listedFuelOf(masses)),
    ...errorOf('takeoffWeight', towKg, plus(zfwKg, takeoffFuelKg)),
    ...errorOf('landingWeight', lwKg, minus(towKg, tripFuelKg)),
  ];
}
