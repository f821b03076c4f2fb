import { sortBy } from 'es-toolkit';

import type { Alert } from '@/core/aviation/alert';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import type { EventType, EventValue } from '@/core/records/entries/trip-bodies';

// The owner is whoever wrote the version that shows.
export type FlightEvent = EventValue & { id: string; ownerId: string; ownerName: string };

export const EVENT_ALERTS: Partial<Record<EventType, Alert>> = {
  mayday: 'warning',
  minimumFuel: 'caution',
  incident: 'caution',
  defect: 'caution',
};

// The flight's record, earliest first
export function eventsOf(entries: readonly Entry[]): FlightEvent[] {
  const events = [...standingEntries(entries, 'event').values()].flatMap(
    ({ eventId, value, ownerId, ownerName }) => (value ? { id: eventId, ...value, ownerId, ownerName } : []),
  );
  return sortBy(events, ['atUtc']);
}
