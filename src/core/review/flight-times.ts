import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesBetween, type Instant, type TimeWindow } from '@/core/aviation/time';
import type { FlightTimes, Timing } from '@/core/review/review-types';

const MARGIN_MINUTES = 60;
// Where the plan gives no time, every time up to these is judged.
const LONGEST_DIVERSION_MINUTES = 60;
const LONGEST_FLIGHT_MINUTES = 18 * 60;

// So that a late flight's briefing is not judged again every minute
const OVERDUE_STEP_MINUTES = 5;

// How late a flight that is still on its stand must be by now, rounded up
export function minutesOverdue(revision: PlanDocument, now: Instant): number {
  const minutes = revision.plan.isReroute ? 0 : Math.max(0, minutesBetween(plannedOffBlock(revision), now));
  return Math.ceil(minutes / OVERDUE_STEP_MINUTES) * OVERDUE_STEP_MINUTES;
}

export function flightTimesOf(revision: PlanDocument, timing: Timing): FlightTimes {
  const { estimated } = revision.plan;
  const offBlock = plannedOffBlock(revision);
  const takeoff = estimated.takeoffUtc ?? revision.waypoints[0]?.etoUtc ?? offBlock;
  const landing = plannedLanding(revision) ?? minutesAfter(takeoff, LONGEST_FLIGHT_MINUTES);

  const { basis, minutes } = shiftOf(timing, offBlock, takeoff);
  // A plan made in flight already counts from the actual departure.
  const shiftMinutes = revision.plan.isReroute && basis !== 'delay' ? 0 : minutes;
  return {
    offBlockUtc: timing.offBlockUtc ?? minutesAfter(offBlock, shiftMinutes),
    takeoffUtc: minutesAfter(takeoff, shiftMinutes),
    landingUtc: minutesAfter(landing, shiftMinutes),
    basis,
    shiftMinutes,
  };
}

// From an hour before we would use the airfield to an hour after
export function windowOfUse(airfield: Airfield, revision: PlanDocument, times: FlightTimes): TimeWindow {
  const { takeoffUtc, landingUtc } = times;
  if (airfield.role === 'dep') return around(takeoffUtc, takeoffUtc);
  if (airfield.isTakeoffAlternate) return afterDiversion(takeoffUtc, airfield);
  if (airfield.role === 'enroute' || !plannedLanding(revision)) return windowOfFlight(times);
  return airfield.role === 'alt' ? afterDiversion(landingUtc, airfield) : around(landingUtc, landingUtc);
}

// For FIRs and en-route airfields, which the plan gives no times for
export function windowOfFlight({ takeoffUtc, landingUtc }: FlightTimes): TimeWindow {
  return around(takeoffUtc, landingUtc);
}

function plannedOffBlock({ plan, header }: PlanDocument): Instant {
  return plan.estimated.offBlockUtc ?? header.etdUtc;
}

function plannedLanding({ plan, waypoints, header }: PlanDocument): Instant | null {
  return plan.estimated.landingUtc ?? waypoints[waypoints.length - 1]?.etoUtc ?? header.staUtc;
}

function shiftOf(
  timing: Timing,
  offBlock: Instant,
  takeoff: Instant,
): { basis: FlightTimes['basis']; minutes: number } {
  const { takeoffUtc, offBlockUtc, delayMinutes = 0, overdueMinutes = 0 } = timing;
  if (takeoffUtc) return { basis: 'takeoff', minutes: minutesBetween(takeoff, takeoffUtc) };
  if (offBlockUtc) return { basis: 'offBlock', minutes: minutesBetween(offBlock, offBlockUtc) };
  if (overdueMinutes > delayMinutes) return { basis: 'overdue', minutes: overdueMinutes };
  return { basis: delayMinutes === 0 ? 'plan' : 'delay', minutes: delayMinutes };
}

function afterDiversion(start: Instant, { diversionMinutes }: Airfield): TimeWindow {
  return around(
    minutesAfter(start, diversionMinutes ?? 0),
    minutesAfter(start, diversionMinutes ?? LONGEST_DIVERSION_MINUTES),
  );
}

function around(first: Instant, last: Instant): TimeWindow {
  return { fromUtc: minutesAfter(first, -MARGIN_MINUTES), toUtc: minutesAfter(last, MARGIN_MINUTES) };
}
