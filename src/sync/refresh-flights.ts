import { chunk, orderBy } from 'es-toolkit';

import { minutesAfter } from '@/core/aviation/time';
import { fetchCrewUpdates, receiveEntries, receiveFlight, rereadFlight } from '@/sync/receive';
import { requireConnection, type SyncContext } from '@/sync/sync-context';

// A closed flight is asked about for a week, because the other pilot's entries can come late.
const RECENT_MINUTES = 7 * 24 * 60;

// Small enough that a new phone's first refresh answers each call well inside the time limit.
const FLIGHTS_PER_CALL = 10;

// Notes, read marks and minima, which no other call brings.
async function fetchOwnEntries({ api, stores }: SyncContext): Promise<void> {
  const cursor = stores.cursors.ownEntriesThrough;
  let page = await api.listOwnEntries(cursor.get());
  while (page.next) {
    receiveEntries(stores, page.entries);
    cursor.save(page.next);
    page = await api.listOwnEntries(page.next);
  }
}

// Brings the flight list up to date. What arrives before a failure is kept.
export async function refreshFlights(context: SyncContext): Promise<void> {
  const { pilot, flights, cursors } = context.stores;
  requireConnection(context);
  await context.confirmSession();
  cursors.forgetIfDamaged();

  const through = cursors.flightsThrough.get();
  const recent = await context.api.listFlights(through && minutesAfter(through, -RECENT_MINUTES));
  const recentIds = new Set(recent.map(({ id }) => id));
  const stillOpen = flights
    .all()
    .flatMap(({ id }) => flights.groundCopy(id) ?? [])
    .filter(
      (existing) =>
        !recentIds.has(existing.id) &&
        !existing.receivedUtc &&
        !existing.isCancelled &&
        existing.crewIds.includes(pilot.id),
    );

  const batches = chunk(orderBy([...recent, ...stillOpen], ['etdUtc'], ['desc']), FLIGHTS_PER_CALL);
  // A pilot with no flights still gets the ops notices, since they can import one and sign for it.
  for (const batch of batches.length > 0 ? batches : [[]]) {
    // Ops notices come before a flight, so that nobody can sign for it without them.
    await fetchCrewUpdates(context, batch);
    await Promise.all(
      batch.map((flight) =>
        recentIds.has(flight.id) ? receiveFlight(context, flight) : rereadFlight(context, flight),
      ),
    );
  }
  const newestChange = recent
    .map(({ lastUpdatedUtc }) => lastUpdatedUtc)
    .sort()
    .at(-1);
  if (newestChange) cursors.flightsThrough.save(newestChange);
  await fetchOwnEntries(context);
}
