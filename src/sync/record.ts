import { without } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import { entrySchema, type Entry, type EntryBody } from '@/core/records/entries/entry-schema';
import { opsNoticesInForce } from '@/core/records/entries/personal';
import { entryError } from '@/core/records/flight/entry-checks';
import { flightStatusOf } from '@/store/flight-status';
import { entityIdOf } from '@/store/outbox-store';
import type { SyncContext } from '@/sync/sync-context';

// Entries that are saved together are checked together, so several times can change date at once.
function checkRules({ services, stores }: SyncContext, entry: Entry, savedWith: Entry[]): void {
  const { pilot, flights, entries, company } = stores;
  const flight = entry.flightId ? flights.get(entry.flightId) : null;
  const error = entryError(entry, {
    pilotId: pilot.id,
    entries: [...entries.of(entityIdOf(entry)), ...savedWith],
    isClosed: flight !== null && flightStatusOf(stores, flight).state === 'closed',
    countUnreadNotices: () =>
      opsNoticesInForce(company.opsNotices(), entries.of(pilot.id), services.now()).filter(
        ({ isRead }) => !isRead,
      ).length,
  });
  if (error) throw new Refusal(error);
}

// Checks and numbers what the pilot wants to record, and saves nothing.
export function makeEntries(context: SyncContext, flightId: string | null, bodies: EntryBody[]): Entry[] {
  const { services, stores } = context;
  const madeUtc = services.now();
  // The clock alone is not enough: it can be set back, and the other pilot's can be ahead.
  const firstSequence = Math.max(Date.parse(madeUtc), stores.entries.highestSequence() + 1);
  const entries = bodies.map((body, position) => ({
    ...body,
    id: services.newId(),
    ownerId: stores.pilot.id,
    ownerName: stores.pilot.name,
    flightId,
    madeUtc,
    sequence: firstSequence + position,
  }));
  for (const entry of entries) checkRules(context, entry, without(entries, entry));
  return entries.map((entry) => entrySchema.parse(entry));
}

// Once this returns, the entries are on the phone and queued. Otherwise it throws a Refusal.
export function record(context: SyncContext, flightId: string | null, bodies: EntryBody[]): Entry[] {
  const entries = makeEntries(context, flightId, bodies);
  entries.forEach(context.stores.outbox.add);
  return entries;
}
