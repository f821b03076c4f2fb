import { POUND_KG, type MassUnit } from '@/core/aviation/mass';

// Wider than weather or a shortcut explains, and well inside a dropped digit or the wrong unit
const FAR_SHARE = 0.25;

type Mistake = 'otherUnit' | 'missingDigit' | 'extraDigit';

export type FarFromPlan = { kg: number; plannedKg: number; unit: MassUnit; mistake: Mistake | 'unknown' };

// Each with what it multiplies the true mass by
function usualMistakes(unit: MassUnit): { name: Mistake; factor: number }[] {
  return [
    { name: 'otherUnit', factor: unit === 'kg' ? 1 / POUND_KG : POUND_KG },
    { name: 'missingDigit', factor: 0.1 },
    { name: 'extraDigit', factor: 10 },
  ];
}

function isNear(kg: number, expectedKg: number): boolean {
  return Math.abs(kg - expectedKg) <= expectedKg * FAR_SHARE;
}

// Fuel that is known to be carried over the plan's makes a figure no less likely.
export function farFromPlan(
  kg: number | null,
  plannedKg: number | null,
  unit: MassUnit,
  extraKg: number = 0,
): FarFromPlan | null {
  if (kg === null || plannedKg === null) return null;
  if (isNear(kg, plannedKg) || isNear(kg, plannedKg + extraKg)) return null;
  const likely = usualMistakes(unit).find(({ factor }) => isNear(kg / factor, plannedKg + extraKg));
  return { kg, plannedKg, unit, mistake: likely?.name ?? 'unknown' };
}
