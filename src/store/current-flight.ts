import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { FlightStatus } from '@/store/flight-status';

// A flight this far past its STD that never left is no longer waited for.
const LONGEST_DELAY_MINUTES = 21 * 60;

// Here and below, `statuses` are earliest first.
export function flightsToFly(statuses: FlightStatus[], now: Instant): FlightStatus[] {
  const earliest = minutesAfter(now, -LONGEST_DELAY_MINUTES);
  const assigned = statuses.filter(({ flight, isReassigned }) => !flight.isCancelled && !isReassigned);
  // Once a later flight has been flown, an overdue one was dropped and not delayed.
  const lastFlown = assigned.findLastIndex(({ state, header }) => state === 'closed' && header.etdUtc <= now);
  return assigned.filter(({ state, header }, position) => {
    if (state === 'closed' || state === 'inProgress') return state === 'inProgress';
    return header.etdUtc >= earliest && position > lastFlown;
  });
}

// The flight in progress, or else the next one
export function currentFlight(statuses: FlightStatus[], now: Instant): FlightStatus | null {
  const toFly = flightsToFly(statuses, now);
  return toFly.findLast(({ state }) => state === 'inProgress') ?? toFly[0] ?? null;
}
