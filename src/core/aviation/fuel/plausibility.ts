import { formatKg } from '@/core/aviation/mass';

// Wider than weather or a shortcut explains, and well inside a dropped digit or pounds for kg
const FAR_SHARE = 0.25;
const POUNDS_IN_A_KG = 2.2046;

const USUAL_MISTAKES = [
  { factor: POUNDS_IN_A_KG, question: ' Is it in pounds?' },
  { factor: 0.1, question: ' Is a digit missing?' },
  { factor: 10, question: ' Is there a digit too many?' },
];

function isNear(kg: number, expectedKg: number): boolean {
  return Math.abs(kg - expectedKg) <= expectedKg * FAR_SHARE;
}

// Fuel that is known to be carried over the plan's makes a figure no less likely.
export function farFromPlanWarning(
  kg: number | null,
  plannedKg: number | null,
  extraKg: number = 0,
): string | null {
  if (kg === null || plannedKg === null) return null;
  if (isNear(kg, plannedKg) || isNear(kg, plannedKg + extraKg)) return null;
  const likely = USUAL_MISTAKES.find(({ factor }) => isNear(kg / factor, plannedKg + extraKg));
  return `${formatKg(kg)} is far from the planned ${formatKg(plannedKg)}.${likely?.question ?? ''}`;
}
