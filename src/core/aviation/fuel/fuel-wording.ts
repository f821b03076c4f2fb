import { compact } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import type { ReserveLimit } from '@/core/aviation/fuel/fuel-check';
import { checkLimits, type LimitCheck } from '@/core/aviation/fuel/limits';
import { farFromPlan, type FarFromPlan } from '@/core/aviation/fuel/plausibility';
import type { Load, LoadFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass } from '@/core/aviation/mass';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';

const MISTAKE_QUESTIONS: Record<FarFromPlan['mistake'], string> = {
  otherUnit: ' Is it in pounds?',
  missingDigit: ' Is a digit missing?',
  extraDigit: ' Is there a digit too many?',
  unknown: '',
};

export function describeFarFromPlan(far: FarFromPlan | null): string | null {
  if (!far) return null;
  return `${formatMass(far.kg)} is far from the planned ${formatMass(far.plannedKg)}.${MISTAKE_QUESTIONS[far.mistake]}`;
}

function describeExcess({ name, label, limitLabel, spareKg }: LimitCheck): string {
  const excess = formatMass(minus(0, spareKg));
  return name === 'margin'
    ? `Fuel is ${excess} short of ${limitLabel}`
    : `${label} is ${excess} above ${limitLabel}`;
}

export function limitWarnings(figures: LoadFigures, plan: FlightPlan): string[] {
  return checkLimits(figures, plan)
    .filter(({ isExceeded }) => isExceeded)
    .map(describeExcess);
}

// Why a result may be wrong although it is inside every limit
export function recalcCautions({ zfwKg }: Load, { plan, waypoints }: PlanDocument): string[] {
  const zfwWarning = describeFarFromPlan(farFromPlan(zfwKg, plan.zfwKg));
  return compact([
    zfwWarning && `Zero fuel weight: ${zfwWarning}`,
    plan.isReroute &&
      `This plan’s trip fuel starts in flight at ${waypoints[0]?.ident}. As block fuel, enter the fuel on board there.`,
    ...describeSumErrors(plan).map((error) => `The plan does not add up. ${error}`),
  ]);
}

// "Below final reserve (1,100 kg)"
export function describeShortfall({ name, kg }: ReserveLimit): string {
  return `Below ${name} (${formatMass(kg)})`;
}

export const TRIP_FUEL_CAVEAT = 'Trip fuel is the plan’s and is not corrected for weight.';
