import { isNotNil, sum } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { formatKg } from '@/core/aviation/mass';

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

function errorOf(name: string, stated: Mass, formula: string, worked: Mass): string[] {
  if (stated === null || worked === null || Math.abs(stated - worked) <= TOLERANCE_KG) return [];
  return [`${name} is ${formatKg(stated)}, but ${formula} is ${formatKg(worked)}.`];
}

// These hold in any sound plan, so a failure is the best sign of a producer that is being misread.
export function sumErrorsOf(masses: Masses): string[] {
  const { zfwKg, towKg, lwKg, blockFuelKg, taxiFuelKg, tripFuelKg } = masses;
  const takeoffFuelKg = takeoffFuelOf(masses);
  return [
    ...errorOf('Block fuel', blockFuelKg, 'takeoff fuel plus taxi fuel', plus(takeoffFuelKg, taxiFuelKg)),
    ...errorOf(
      'Takeoff fuel',
      takeoffFuelKg,
      'the sum of trip, reserve and extra fuel',
      listedFuelOf(masses),
    ),
    ...errorOf('Takeoff weight', towKg, 'zero fuel weight plus takeoff fuel', plus(zfwKg, takeoffFuelKg)),
    ...errorOf('Landing weight', lwKg, 'takeoff weight less trip fuel', minus(towKg, tripFuelKg)),
  ];
}
