import { millisecondsInDay } from 'date-fns/constants';
import { without } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { entrySchema, type Entry, type EntryBody } from '@/core/records/entries/entry-schema';
import { idsReplacedBy } from '@/core/records/entries/merge';
import { opsNoticesInForce } from '@/core/records/entries/personal';
import { closeBody, countEntries } from '@/core/records/flight/counting';
import { entryError } from '@/core/records/flight/entry-checks';
import { flightIdsOf, opsNoticesFor, type Flight } from '@/core/records/flight/flight-record';
import { flightStatusOf } from '@/store/flight-status';
import type { PilotStores } from '@/store/pilot-stores';
import type { SyncContext } from '@/sync/sync-context';

// A form names what it replaces itself, from the entries that it opened with. Otherwise it is what shows now.
export type NewEntry = EntryBody & { replaces?: string[] };

// The entries that count for a flight
export function entriesOfFlight({ entries }: PilotStores, flight: Flight): Entry[] {
  return countEntries(flight, entries.of(...flightIdsOf(flight))).counted;
}

// It follows a clock that was a little ahead, to keep entries in order, but never a wild one.
function nextSequence(earlier: Entry[], madeUtc: Instant): number {
  const clock = Date.parse(madeUtc);
  return earlier.reduce(
    (next, { sequence }) => (sequence < clock + millisecondsInDay ? Math.max(next, sequence + 1) : next),
    clock,
  );
}

// Checks and numbers what the pilot wants to record, and saves nothing.
export function makeEntries(
  { services, stores }: SyncContext,
  flightId: string | null,
  bodies: NewEntry[],
): Entry[] {
  const { pilot, flights, company } = stores;
  const madeUtc = services.now();
  const flight = flightId ? flights.get(flightId) : null;
  const earlier = flight ? entriesOfFlight(stores, flight) : stores.entries.of(flightId ?? pilot.id);
  const firstSequence = nextSequence(earlier, madeUtc);

  const entries = bodies.map((body, position) => ({
    replaces: idsReplacedBy(body, earlier),
    ...(flight && body.kind === 'close' ? closeBody(flight, earlier, madeUtc) : body),
    id: services.newId(),
    ownerId: pilot.id,
    ownerName: pilot.name,
    flightId: flight?.id ?? flightId,
    madeUtc,
    sequence: firstSequence + position,
  }));

  const circumstances = {
    pilotId: pilot.id,
    flight,
    isClosed: flight !== null && flightStatusOf(stores, flight).state === 'closed',
    countUnreadNotices: () => {
      const notices = flight ? opsNoticesFor(flight, company.opsNotices()) : company.opsNotices();
      return opsNoticesInForce(notices, stores.entries.of(pilot.id), madeUtc).filter(({ isRead }) => !isRead)
        .length;
    },
  };
  for (const entry of entries) {
    // Entries that are saved together are checked together, so several times can change date at once.
    const error = entryError(entry, { ...circumstances, entries: [...earlier, ...without(entries, entry)] });
    if (error) throw new Refusal(error);
  }
  return entries.map((entry) => entrySchema.parse(entry));
}

// Once this returns, the entries are on the phone and queued. Otherwise it throws a Refusal.
export function record(context: SyncContext, flightId: string | null, bodies: NewEntry[]): Entry[] {
  const entries = makeEntries(context, flightId, bodies);
  context.stores.outbox.add(entries);
  return entries;
}
