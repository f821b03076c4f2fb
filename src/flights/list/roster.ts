import { minutesInDay } from 'date-fns/constants';
import { groupBy, partition } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';
import { flightsToFly } from '@/store/current-flight';
import type { FlightStatus } from '@/store/flight-status';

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

// A duty can cross midnight UTC, so the day runs on for 24 hours from now.
export function openFlightsOfDay(statuses: FlightStatus[], now: Instant): FlightStatus[] {
  return flightsToFly(statuses, now).filter(
    ({ state, header }) => state === 'inProgress' || header.etdUtc < minutesAfter(now, minutesInDay),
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
