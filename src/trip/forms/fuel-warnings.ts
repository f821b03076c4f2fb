import { minus } from '@/core/aviation/figures';
import { describeFarFromPlan } from '@/core/aviation/fuel/fuel-wording';
import { farFromPlan } from '@/core/aviation/fuel/plausibility';
import { formatMass, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { nameInSentence, type TripPoint } from '@/core/records/trip/trip-points';

export function tankWarning(kg: number | null, { tankCapacityKg, massUnit }: FlightPlan): string | null {
  if (kg === null || tankCapacityKg === null || kg <= tankCapacityKg) return null;
  return `${formatMass(kg, massUnit)} is more than the tanks hold (${formatMass(tankCapacityKg, massUnit)}).`;
}

export function upliftWarning(
  upliftKg: number | null,
  offBlockKg: number | null,
  unit: MassUnit,
): string | null {
  if (upliftKg === null || offBlockKg === null || upliftKg <= offBlockKg) return null;
  return `${formatMass(upliftKg, unit)} is more than the ${formatMass(offBlockKg, unit)} at off-block.${unit === 'kg' ? ' Is it in litres?' : ''}`;
}

// Why fuel on board at this point looks mistyped, or null when it is likely.
export function fuelOnBoardWarning(
  points: readonly TripPoint[],
  pointKey: string,
  kg: number,
  plan: FlightPlan,
): string | null {
  const unit = plan.massUnit;
  const overTanks = tankWarning(kg, plan);
  const readings = points.filter(({ key, actualKg }) => key === pointKey || actualKg !== null);
  const index = readings.findIndex(({ key }) => key === pointKey);
  const [earlier, point, later] = [readings[index - 1], readings[index], readings[index + 1]];
  if (overTanks || !point) return overTanks;

  // A plan has no figure for on-block, where the one for landing is near enough.
  const plannedAt = point.id === 'onBlockUtc' ? points.find(({ id }) => id === 'landingUtc') : point;
  const extraKg = earlier && minus(earlier.actualKg, earlier.plannedKg);
  const far = farFromPlan(kg, plannedAt?.plannedKg ?? null, unit, extraKg ?? 0);
  if (far) return describeFarFromPlan(far);

  const riseWarning = (comparison: 'more' | 'less', other: TripPoint): string =>
    `${formatMass(kg, unit)} is ${comparison} than the ${formatMass(other.actualKg, unit)} at ${nameInSentence(other)}, so fuel would have risen.`;
  if (earlier && kg > (earlier.actualKg ?? kg)) return riseWarning('more', earlier);
  if (later && kg < (later.actualKg ?? kg)) return riseWarning('less', later);
  return null;
}
