import { z } from 'zod';

import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import {
  instantSchema,
  minutesAfter,
  minutesBetween,
  type Instant,
  type TimeWindow,
} from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { isOnStand, tripLogOf } from '@/core/records/trip/trip-log';
import type { FlightTimes, Timing } from '@/core/review/review-types';

const MARGIN_MINUTES = 60;
// Where the plan gives no time, every time up to these is judged.
const LONGEST_DIVERSION_MINUTES = 60;
const LONGEST_FLIGHT_MINUTES = 18 * 60;

// So that a late flight's briefing is not judged again every minute
const OVERDUE_STEP_MINUTES = 5;

export const plannedTimesSchema = z.object({
  offBlockUtc: instantSchema,
  takeoffUtc: instantSchema,
  isReroute: z.boolean(),
});
type PlannedTimes = z.infer<typeof plannedTimesSchema>;

export function plannedTimesOf({ plan, header, waypoints }: PlanDocument): PlannedTimes {
  const offBlockUtc = plan.estimated.offBlockUtc ?? header.etdUtc;
  const takeoffUtc = plan.estimated.takeoffUtc ?? waypoints[0]?.etoUtc ?? offBlockUtc;
  return { offBlockUtc, takeoffUtc, isReroute: plan.isReroute };
}

// How late a flight that is still on its stand must be by now, rounded up
function minutesOverdue({ offBlockUtc, isReroute }: PlannedTimes, now: Instant): number {
  const minutes = isReroute ? 0 : Math.max(0, minutesBetween(offBlockUtc, now));
  return Math.ceil(minutes / OVERDUE_STEP_MINUTES) * OVERDUE_STEP_MINUTES;
}

export function timingOf(
  planned: PlannedTimes,
  entries: readonly Entry[],
  now: Instant,
): Required<Omit<Timing, 'delayMinutes'>> {
  const log = tripLogOf(entries);
  const overdueMinutes = isOnStand(log) ? minutesOverdue(planned, now) : 0;
  return { offBlockUtc: log.offBlockUtc, takeoffUtc: log.takeoffUtc, overdueMinutes };
}

export function shiftOf(planned: PlannedTimes, timing: Timing): Pick<FlightTimes, 'basis' | 'shiftMinutes'> {
  const { basis, minutes } = latenessOf(timing, planned.offBlockUtc, planned.takeoffUtc);
  // A plan made in flight already counts from the actual departure.
  return { basis, shiftMinutes: planned.isReroute && basis !== 'delay' ? 0 : minutes };
}

export function flightTimesOf(revision: PlanDocument, timing: Timing): FlightTimes {
  const planned = plannedTimesOf(revision);
  const landing = plannedLanding(revision) ?? minutesAfter(planned.takeoffUtc, LONGEST_FLIGHT_MINUTES);
  const { basis, shiftMinutes } = shiftOf(planned, timing);
  return {
    offBlockUtc: timing.offBlockUtc ?? minutesAfter(planned.offBlockUtc, shiftMinutes),
    takeoffUtc: minutesAfter(planned.takeoffUtc, shiftMinutes),
    landingUtc: minutesAfter(landing, shiftMinutes),
    basis,
    shiftMinutes,
    hasLeft: planned.isReroute || basis === 'offBlock' || basis === 'takeoff',
  };
}

export function shiftWindow({ fromUtc, toUtc }: TimeWindow, minutes: number): TimeWindow {
  return { fromUtc: minutesAfter(fromUtc, minutes), toUtc: minutesAfter(toUtc, minutes) };
}

// The plan's own period for the airfield, and never less than an hour either side of our arrival
export function windowOfUse(airfield: Airfield, revision: PlanDocument, times: FlightTimes): TimeWindow {
  const usual = usualWindow(airfield, revision, times);
  if (!airfield.suitablePeriod) return usual;
  const period = shiftWindow(airfield.suitablePeriod, times.shiftMinutes);
  if (airfield.role === 'enroute' && period.fromUtc <= period.toUtc) {
    return periodsHaveMargins(revision) ? period : around(period.fromUtc, period.toUtc);
  }
  return {
    fromUtc: period.fromUtc < usual.fromUtc ? period.fromUtc : usual.fromUtc,
    toUtc: period.toUtc > usual.toUtc ? period.toUtc : usual.toUtc,
  };
}

// Some planners give the bare earliest and latest arrival. The destination has only one, so its period tells.
function periodsHaveMargins({ airfields }: PlanDocument): boolean {
  const period = airfields.find(({ role }) => role === 'dest')?.suitablePeriod;
  return Boolean(period && minutesBetween(period.fromUtc, period.toUtc) >= 2 * MARGIN_MINUTES);
}

// From an hour before we would use the airfield to an hour after
function usualWindow(airfield: Airfield, revision: PlanDocument, times: FlightTimes): TimeWindow {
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

function plannedLanding({ plan, waypoints, header }: PlanDocument): Instant | null {
  return plan.estimated.landingUtc ?? waypoints[waypoints.length - 1]?.etoUtc ?? header.staUtc;
}

function latenessOf(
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
