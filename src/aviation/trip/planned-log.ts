import { minus } from '@/aviation/figures/minus';
import type { PlanDocument } from '@/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/aviation/time/instant';
import type { LogFuel, LogTimes } from '@/aviation/trip/trip-log';

// A reroute gives the point where it starts as its off-block and takeoff, which they are not.
const UNKNOWN_TO_A_REROUTE = {
  offBlockUtc: null,
  takeoffUtc: null,
  fobOffBlockKg: null,
  fobTakeoffKg: null,
  fuelUsedKg: null,
};

function toMinute(instant: Instant | null | undefined): Instant | null {
  return instant ? cutToMinute(instant) : null;
}

// The log as it would read if the flight went exactly to plan. A plan has no figure for taxi-in or uplift.
export function plannedLog({ flight, plan, waypoints }: PlanDocument): LogTimes & LogFuel {
  const fobTakeoffKg = minus(plan.blockFuelKg, plan.taxiFuelKg);
  const fobLandingKg = minus(fobTakeoffKg, plan.tripFuelKg) ?? waypoints.at(-1)?.plannedFobKg ?? null;
  const planned = {
    offBlockUtc: toMinute(plan.estimated.offBlockUtc ?? flight.etdUtc),
    takeoffUtc: toMinute(plan.estimated.takeoffUtc ?? waypoints[0]?.etoUtc),
    landingUtc: toMinute(plan.estimated.landingUtc ?? waypoints.at(-1)?.etoUtc),
    onBlockUtc: toMinute(plan.estimated.onBlockUtc),
    fobOffBlockKg: plan.blockFuelKg,
    fobTakeoffKg,
    fobLandingKg,
    fobOnBlockKg: null,
    upliftKg: null,
    fuelUsedKg: minus(plan.blockFuelKg, fobLandingKg),
  };
  return plan.isReroute ? { ...planned, ...UNKNOWN_TO_A_REROUTE } : planned;
}
