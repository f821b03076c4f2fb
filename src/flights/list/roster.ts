import { minutesInDay } from 'date-fns/constants';
import { groupBy, partition } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { FlightStanding } from '@/store/flight-status';

// A flight this far past its STD that never left is no longer taken for the next one.
const LONGEST_DELAY_MINUTES = 6 * 60;

export const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;
export type Filter = (typeof FILTERS)[number]['value'];

export type RosterItem =
  { kind: 'day'; key: string; dayUtc: Instant } | { kind: 'flight'; key: string; standing: FlightStanding };

// Midnight at the start of the instant's UTC day
export function dayOf(instant: Instant): Instant {
  return `${instant.slice(0, 10)}T00:00:00.000Z`;
}

function isToFly({ flight, state, isReassigned }: FlightStanding): boolean {
  return state !== 'closed' && !flight.isCancelled && !isReassigned;
}

// The flight in progress, or else the next one. Here and below, `standings` are earliest first.
export function currentFlight(standings: FlightStanding[], now: Instant): FlightStanding | null {
  const earliest = minutesAfter(now, -LONGEST_DELAY_MINUTES);
  const toFly = standings.filter(isToFly);
  const inProgress = toFly.filter(({ state }) => state === 'inProgress').at(-1);
  return inProgress ?? toFly.find(({ header }) => header.etdUtc >= earliest) ?? null;
}

// A duty can cross midnight UTC, so the day runs on for 24 hours from now.
export function openFlightsOfDay(standings: FlightStanding[], now: Instant): FlightStanding[] {
  const from = dayOf(minutesAfter(now, -LONGEST_DELAY_MINUTES));
  const until = minutesAfter(now, minutesInDay);
  return standings
    .filter(isToFly)
    .filter(
      ({ state, header }) => state === 'inProgress' || (header.etdUtc >= from && header.etdUtc < until),
    );
}

export function passesFilter({ state }: FlightStanding, filter: Filter): boolean {
  return filter === 'all' || (filter === 'closed') === (state === 'closed');
}

// Today and the days ahead come first, then history from yesterday back.
export function rosterItems(standings: FlightStanding[], today: Instant): RosterItem[] {
  const days = Object.entries(groupBy(standings, ({ header }) => dayOf(header.etdUtc)));
  const [ahead, past] = partition(days, ([dayUtc]) => dayUtc >= today);
  return [...ahead, ...past.reverse()].flatMap(([dayUtc, flights]): RosterItem[] => [
    { kind: 'day', key: dayUtc, dayUtc },
    ...flights.map((standing): RosterItem => ({ kind: 'flight', key: standing.flight.id, standing })),
  ]);
}
