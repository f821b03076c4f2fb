import { minus } from '@/core/aviation/figures';
import { describeFarFromPlan } from '@/core/aviation/fuel/fuel-wording';
import { farFromPlan } from '@/core/aviation/fuel/plausibility';
import { formatMass } from '@/core/aviation/mass';
import { isLogPoint, type TripPoint } from '@/core/records/trip/trip-points';

export function tankWarning(kg: number | null, tankCapacityKg: number | null): string | null {
  if (kg === null || tankCapacityKg === null || kg <= tankCapacityKg) return null;
  return `${formatMass(kg)} is more than the tanks hold (${formatMass(tankCapacityKg)}).`;
}

export function upliftWarning(upliftKg: number | null, offBlockKg: number | null): string | null {
  if (upliftKg === null || offBlockKg === null || upliftKg <= offBlockKg) return null;
  return `${formatMass(upliftKg)} is more than the ${formatMass(offBlockKg)} at off-block. Is it in litres?`;
}

function riseWarning(kg: number, comparison: 'more' | 'less', other: TripPoint): string {
  const where = isLogPoint(other) ? other.label.toLowerCase() : other.label;
  return `${formatMass(kg)} is ${comparison} than the ${formatMass(other.actualKg)} at ${where}, so fuel would have risen.`;
}

// Why fuel on board at this point looks mistyped, or null when it is likely.
export function fuelOnBoardWarning(
  points: readonly TripPoint[],
  pointKey: string,
  kg: number,
  tankCapacityKg: number | null,
): string | null {
  const overTanks = tankWarning(kg, tankCapacityKg);
  const readings = points.filter(({ key, actualKg }) => key === pointKey || actualKg !== null);
  const index = readings.findIndex(({ key }) => key === pointKey);
  const [earlier, point, later] = [readings[index - 1], readings[index], readings[index + 1]];
  if (overTanks || !point) return overTanks;

  // A plan has no figure for on-block, where the one for landing is near enough.
  const plannedAt = point.id === 'onBlockUtc' ? points.find(({ id }) => id === 'landingUtc') : point;
  const extraKg = earlier && minus(earlier.actualKg, earlier.plannedKg);
  const far = farFromPlan(kg, plannedAt?.plannedKg ?? null, extraKg ?? 0);
  if (far) return describeFarFromPlan(far);
  if (earlier && kg > (earlier.actualKg ?? kg)) return riseWarning(kg, 'more', earlier);
  if (later && kg < (later.actualKg ?? kg)) return riseWarning(kg, 'less', later);
  return null;
}
