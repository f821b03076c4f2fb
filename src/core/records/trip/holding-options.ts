import { minus } from '@/core/aviation/figures';
import { reachWith, type Reach } from '@/core/aviation/fuel/alternate-reach';
import { holdingMinutes } from '@/core/aviation/fuel/holding';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import {
  minutesAfter,
  minutesBetween,
  minutesLate,
  type Instant,
  type TimeWindow,
} from '@/core/aviation/time';
import type { FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { areADayApart } from '@/core/records/trip/time-order';
import { isLogPoint } from '@/core/records/trip/trip-points';

// Holding where the flight is bound, and then landing at this airfield
export type HoldingOption = {
  icao: string;
  // Null for staying
  alternate: Airfield | null;
  reach: Reach | null;
  // Negative when it is out of reach, or the time to leave has passed
  minutesLeft: number | null;
  leaveUtc: Instant | null;
  // From going there at once, to an hour after getting there last
  window: TimeWindow | null;
};

// A later waypoint may show the flight running late, but the fuel burns from the time of its check.
function holdingStart({ points, check, etaUtc }: FuelOutlook): Instant | null {
  const lateMinutes =
    check && !isLogPoint(check.point) ? minutesLate(check.point.plannedUtc, check.checkedUtc) : null;
  const plannedUtc = points.find(({ id }) => id === 'landingUtc')?.plannedUtc;
  if (!etaUtc || !plannedUtc || lateMinutes === null) return etaUtc;
  const byCheckUtc = minutesAfter(plannedUtc, lateMinutes);
  return byCheckUtc < etaUtc ? byCheckUtc : etaUtc;
}

// Each alternate, and then staying. `now` is null on the ground, where no holding is being used up.
export function holdingOptions(
  { plan, airfields }: PlanDocument,
  outlook: FuelOutlook,
  now: Instant | null,
): HoldingOption[] {
  const startUtc = holdingStart(outlook);
  const heldMinutes =
    startUtc && now && !areADayApart(startUtc, now) ? Math.max(minutesBetween(startUtc, now), 0) : 0;
  const alternates = outlook.isDiverted ? [] : airfields.filter(isDestinationAlternate);

  return [...alternates, null].map((alternate) => {
    const reach = reachWith(outlook.landingKg, alternate ? alternate.diversionFuelKg : 0, plan);
    const minutes = holdingMinutes(reach?.spareKg ?? null, plan);
    const arrivalUtc = startUtc && minutesAfter(startUtc, heldMinutes + (alternate?.diversionMinutes ?? 0));
    const minutesLeft = minus(minutes, heldMinutes);
    return {
      icao: alternate?.icao ?? outlook.icao,
      alternate,
      reach,
      minutesLeft,
      leaveUtc: startUtc && minutes !== null && minutes >= 0 ? minutesAfter(startUtc, minutes) : null,
      window: arrivalUtc
        ? { fromUtc: arrivalUtc, toUtc: minutesAfter(arrivalUtc, Math.max(minutesLeft ?? 0, 0) + 60) }
        : null,
    };
  });
}
