import { compact, zip } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { leastBlockFuel } from '@/core/aviation/fuel/block-range';
import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import { checkLimits, type LimitCheck } from '@/core/aviation/fuel/limits';
import { farFromPlan, type FarFromPlan } from '@/core/aviation/fuel/plausibility';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import { correctedForWeight } from '@/core/aviation/fuel/weight-correction';
import { formatMass, massOver, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors, positionName } from '@/core/aviation/plan/plan-wording';

export function describeFarFromPlan(far: FarFromPlan | null): string | null {
  if (!far) return null;
  const { kg, plannedKg, unit, mistake } = far;
  const questions: Record<FarFromPlan['mistake'], string> = {
    otherUnit: unit === 'kg' ? ' Is it in pounds?' : ' Is it in kg?',
    missingDigit: ' Is a digit missing?',
    extraDigit: ' Is there a digit too many?',
    unknown: '',
  };
  return `${formatMass(kg, unit)} is far from the planned ${formatMass(plannedKg, unit)}.${questions[mistake]}`;
}

function describeExcess({ name, label, limitLabel, spareKg }: LimitCheck, unit: MassUnit): string {
  const excess = formatMass(minus(0, spareKg), unit);
  return name === 'margin'
    ? `Fuel is ${excess} short of ${limitLabel}`
    : `${label} is ${excess} above ${limitLabel}`;
}

// A limit can be exceeded by the plain sums, or only once the burn is corrected for weight.
export function limitWarnings(figures: LoadFigures, plan: FlightPlan): string[] {
  const corrected = checkLimits(correctedForWeight(figures, plan)?.figures ?? figures, plan);
  return zip(checkLimits(figures, plan), corrected).flatMap(([plain, estimate]) => {
    if (plain.isExceeded) return describeExcess(plain, plan.massUnit);
    return estimate.isExceeded ? `${describeExcess(estimate, plan.massUnit)}, once corrected for weight` : [];
  });
}

// What may be wrong with a load that is inside every limit. These stay with it once it is saved.
export function loadCautions(figures: LoadFigures, plan: FlightPlan): string[] {
  const zfwWarning = describeFarFromPlan(farFromPlan(figures.zfwKg, plan.zfwKg, plan.massUnit));
  if (zfwWarning) return [`Zero fuel weight: ${zfwWarning}`];

  const least = leastBlockFuel(figures, plan);
  const shortKg = least && figures.blockFuelKg !== null ? massOver(least.kg, figures.blockFuelKg) : 0;
  return compact([
    least?.position &&
      shortKg > 0 &&
      `Fuel is ${formatMass(shortKg, plan.massUnit)} short of what ${positionName(least.position)} needs`,
    correctedForWeight(figures, plan)?.needsNewPlan &&
      'Takeoff weight is over 5% from the plan’s. Ask for a new plan.',
  ]);
}

// Why a result may be wrong although it is inside every limit
export function recalcCautions(figures: LoadFigures, { plan, waypoints }: PlanDocument): string[] {
  return compact([
    ...loadCautions(figures, plan),
    plan.isReroute &&
      `This plan’s trip fuel starts in flight at ${waypoints[0]?.ident}. As block fuel, enter the fuel on board there.`,
    ...describeSumErrors(plan).map((error) => `The plan does not add up. ${error}`),
  ]);
}

// "Below final reserve (1,100 kg)"
export function describeShortfall({ name, kg }: FuelLimit, unit: MassUnit): string {
  return `Below ${name} (${formatMass(kg, unit)})`;
}

export function describeShortfalls(limits: FuelLimit[], unit: MassUnit): string | null {
  return limits.map((limit) => describeShortfall(limit, unit)).join('. ') || null;
}

export function describeCorrection(figures: LoadFigures, plan: FlightPlan): string {
  const corrected = correctedForWeight(figures, plan);
  if (!corrected) return 'Trip fuel is the plan’s and is not corrected for weight.';
  return `Corrected for weight, trip fuel is about ${formatMass(corrected.tripFuelKg, plan.massUnit)} and the margin ${formatMass(corrected.figures.marginKg, plan.massUnit)}.`;
}
