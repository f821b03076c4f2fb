import { minutesInDay } from 'date-fns/constants';
import { groupBy, partition } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';
import type { FlightStatus } from '@/store/flight-status';

// A flight this far past its STD that never left is no longer taken for the next one.
const LONGEST_DELAY_MINUTES = 6 * 60;

export const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;
export type Filter = (typeof FILTERS)[number]['value'];

export type RosterItem =
  { kind: 'day'; key: string; dayUtc: Instant } | { kind: 'flight'; key: string; status: FlightStatus };

// Midnight at the start of the instant's UTC day
export function dayOf(instant: Instant): Instant {
  return `${instant.slice(0, 10)}T00:00:00.000Z`;
}

function isToFly({ flight, state, isReassigned }: FlightStatus): boolean {
  return state !== 'closed' && !flight.isCancelled && !isReassigned;
}

// The flight in progress, or else the next one. Here and below, `statuses` are earliest first.
export function currentFlight(statuses: FlightStatus[], now: Instant): FlightStatus | null {
  const earliest = minutesAfter(now, -LONGEST_DELAY_MINUTES);
  const toFly = statuses.filter(isToFly);
  const inProgress = toFly.filter(({ state }) => state === 'inProgress').at(-1);
  return inProgress ?? toFly.find(({ header }) => header.etdUtc >= earliest) ?? null;
}

// A duty can cross midnight UTC, so the day runs on for 24 hours from now.
export function openFlightsOfDay(statuses: FlightStatus[], now: Instant): FlightStatus[] {
  const from = dayOf(minutesAfter(now, -LONGEST_DELAY_MINUTES));
  const until = minutesAfter(now, minutesInDay);
  return statuses
    .filter(isToFly)
    .filter(
      ({ state, header }) => state === 'inProgress' || (header.etdUtc >= from && header.etdUtc < until),
    );
}

export function passesFilter({ state }: FlightStatus, filter: Filter): boolean {
  if (filter === 'all') return true;
  const isClosed = state === 'closed';
  return filter === 'closed' ? isClosed : !isClosed;
}

// Today and the days ahead come first, then history from yesterday back.
export function rosterItems(statuses: FlightStatus[], today: Instant): RosterItem[] {
  const days = Object.entries(groupBy(statuses, ({ header }) => dayOf(header.etdUtc)));
  const [ahead, past] = partition(days, ([dayUtc]) => dayUtc >= today);
  return [...ahead, ...past.reverse()].flatMap(([dayUtc, flights]): RosterItem[] => [
    { kind: 'day', key: dayUtc, dayUtc },
    ...flights.map((status): RosterItem => ({ kind: 'flight', key: status.flight.id, status })),
  ]);
}
