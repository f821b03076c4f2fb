import { compact } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import type { FuelLimit } from '@/core/aviation/fuel/fuel-check';
import { checkLimits, type LimitCheck } from '@/core/aviation/fuel/limits';
import { farFromPlan, type FarFromPlan } from '@/core/aviation/fuel/plausibility';
import type { Load, LoadFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';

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

export function limitWarnings(figures: LoadFigures, plan: FlightPlan): string[] {
  return checkLimits(figures, plan)
    .filter(({ isExceeded }) => isExceeded)
    .map((check) => describeExcess(check, plan.massUnit));
}

// Why a result may be wrong although it is inside every limit
export function recalcCautions({ zfwKg }: Load, { plan, waypoints }: PlanDocument): string[] {
  const zfwWarning = describeFarFromPlan(farFromPlan(zfwKg, plan.zfwKg, plan.massUnit));
  return compact([
    zfwWarning && `Zero fuel weight: ${zfwWarning}`,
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

export const TRIP_FUEL_CAVEAT = 'Trip fuel is the plan’s and is not corrected for weight.';
