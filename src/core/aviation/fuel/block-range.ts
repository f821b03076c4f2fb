import { minBy, partition } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { checkLimits, type LimitCheck, type LimitName } from '@/core/aviation/fuel/limits';
import { takeoffFuelOf, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import { extraBurnShare, workedTakeoffWeight } from '@/core/aviation/fuel/weight-correction';
import { wholeMass } from '@/core/aviation/mass';
import type { CriticalPoint } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { plus } from '@/core/aviation/plan/sums';

// `position` is set when an ETOPS position needs more than trip and reserve.
type LeastBlockFuel = { kg: number; position: CriticalPoint | null };

// A lighter load earns no credit, so this never gives a margin below zero.
export function leastBlockFuel({ zfwKg, taxiFuelKg }: LoadFigures, plan: FlightPlan): LeastBlockFuel | null {
  const usualKg = plus(plan.tripFuelKg, plan.reserveFuelKg);
  if (usualKg === null || taxiFuelKg === null) return null;

  const [etops] = fuelRequirements({ plannedFobKg: takeoffFuelOf(plan), minimumFobKg: null }, plan);
  const neededKg = Math.max(usualKg, etops?.kg ?? 0);
  const heavierKg = Math.max(minus(plus(zfwKg, neededKg), workedTakeoffWeight(plan)) ?? 0, 0);
  // The fuel that carries the weight has to be carried too.
  const share = extraBurnShare(plan);
  const carryingKg = wholeMass((heavierKg * share) / (1 - share), plan.massUnit, Math.ceil);
  return {
    kg: taxiFuelKg + neededKg + carryingKg,
    position: etops?.kind === 'etops' && neededKg > usualKg ? etops.position : null,
  };
}

type MostBlockFuel = { kg: number; setBy: LimitCheck; unchecked: LimitCheck[] };

const RAISED_BY_FUEL: LimitName[] = ['tow', 'lw', 'tanks'];

export function mostBlockFuel(figures: LoadFigures, plan: FlightPlan): MostBlockFuel | null {
  const checks = checkLimits(figures, plan).filter(({ name }) => RAISED_BY_FUEL.includes(name));
  const [unchecked, checked] = partition(checks, ({ spareKg }) => spareKg === null);
  const setBy = minBy(checked, ({ spareKg }) => spareKg ?? Infinity);
  const kg = plus(figures.blockFuelKg, setBy?.spareKg ?? null);
  return setBy && kg !== null ? { kg: Math.max(kg, 0), setBy, unchecked } : null;
}
