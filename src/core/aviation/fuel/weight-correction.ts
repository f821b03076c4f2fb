import { minus } from '@/core/aviation/figures';
import { takeoffFuelOf, type Load, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import { wholeMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { plus } from '@/core/aviation/plan/sums';

// The plan's rate holds only near its own takeoff weight.
const TRUSTED_SHARE = 0.05;

type WeightCorrection = { tripFuelKg: number; figures: LoadFigures; needsNewPlan: boolean };

// Worked out, not as stated, so that a plan's own load needs no correction where its sums are off.
export function workedTakeoffWeight(load: Pick<LoadFigures, keyof Load>): number | null {
  return plus(load.zfwKg, takeoffFuelOf(load));
}

// The share of added weight that is burnt to carry it
export function extraBurnShare({ extraBurnPerTonneKg }: FlightPlan): number {
  return (extraBurnPerTonneKg ?? 0) / 1000;
}

// An estimate. Null when the plan does not say how its burn changes with weight.
export function correctedForWeight(figures: LoadFigures, plan: FlightPlan): WeightCorrection | null {
  const plannedKg = workedTakeoffWeight(plan);
  const heavierKg = minus(workedTakeoffWeight(figures), plannedKg);
  if (!plan.extraBurnPerTonneKg || plan.tripFuelKg === null || plannedKg === null || heavierKg === null)
    return null;

  const share = heavierKg > 0 ? extraBurnShare(plan) : (plan.savedBurnPerTonneKg ?? 0) / 1000;
  const extraBurnKg = wholeMass(heavierKg * share, plan.massUnit);
  return {
    tripFuelKg: plan.tripFuelKg + extraBurnKg,
    figures: {
      ...figures,
      lwKg: minus(figures.lwKg, extraBurnKg),
      marginKg: minus(figures.marginKg, extraBurnKg),
    },
    needsNewPlan: Math.abs(heavierKg) > plannedKg * TRUSTED_SHARE,
  };
}
