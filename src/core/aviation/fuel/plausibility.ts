// Wider than weather or a shortcut explains, and well inside a dropped digit or pounds for kg
const FAR_SHARE = 0.25;
const POUNDS_IN_A_KG = 2.2046;

const USUAL_MISTAKES = [
  { name: 'otherUnit', factor: POUNDS_IN_A_KG },
  { name: 'missingDigit', factor: 0.1 },
  { name: 'extraDigit', factor: 10 },
] as const;

export type FarFromPlan = {
  kg: number;
  plannedKg: number;
  mistake: (typeof USUAL_MISTAKES)[number]['name'] | 'unknown';
};

function isNear(kg: number, expectedKg: number): boolean {
  return Math.abs(kg - expectedKg) <= expectedKg * FAR_SHARE;
}

// Fuel that is known to be carried over the plan's makes a figure no less likely.
export function farFromPlan(
  kg: number | null,
  plannedKg: number | null,
  extraKg: number = 0,
): FarFromPlan | null {
  if (kg === null || plannedKg === null) return null;
  if (isNear(kg, plannedKg) || isNear(kg, plannedKg + extraKg)) return null;
  const likely = USUAL_MISTAKES.find(({ factor }) => isNear(kg / factor, plannedKg + extraKg));
  return { kg, plannedKg, mistake: likely?.name ?? 'unknown' };
}
