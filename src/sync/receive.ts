import { CallFailure } from '@/core/api/call-failure';
import type { CrewEntries } from '@/core/api/crew-calls';
import { rawEntrySchema, type RawEntry } from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';
import { needsRereading, revisionsFor } from '@/core/records/flight/revisions';
import type { PilotStores } from '@/store/pilot-stores';
import { isRefused, type SyncContext } from '@/sync/sync-context';

// An import or a close is finished only by its own answer, which brings the flight up to date.
function awaitsAnswer({ outbox }: PilotStores, { id, kind }: RawEntry): boolean {
  return (kind === 'import' || kind === 'close') && outbox.jobs().some((job) => job.id === id);
}

export function receiveEntries(stores: PilotStores, received: unknown[]): void {
  const entries = received.flatMap((value) => rawEntrySchema.safeParse(value).data ?? []);
  stores.entries.markSynced(entries.filter((entry) => !awaitsAnswer(stores, entry)));
}

export function receiveCrewEntries(stores: PilotStores, flightId: string, crew: CrewEntries): void {
  if (!crew.entries) return;
  receiveEntries(stores, crew.entries);
  stores.cursors.crewEntries.save(flightId, crew.version);
}

// The ops notices, the company's minima, and the crew's entries for these flights
export async function fetchCrewUpdates(
  { api, stores, services }: SyncContext,
  flights: Flight[],
): Promise<void> {
  const updates = await api.fetchCrewUpdates({
    known: stores.company.known(),
    flights: flights.map(({ id }) => ({ flightId: id, knownEntries: stores.cursors.crewEntries.get(id) })),
  });
  stores.company.accept(updates, services.now());
  for (const [flightId, crew] of Object.entries(updates.crewEntries))
    receiveCrewEntries(stores, flightId, crew);
  if (!updates.opsNotices) throw new CallFailure('broken', 'The ops notices did not arrive. Try again.');
}

// A flight that is still to be flown also gains what a better reader finds in its plans.
function hasPlan({ plans }: PilotStores, flight: Flight, revisionId: string): boolean {
  if (!plans.has(flight.id, revisionId)) return false;
  if (flight.receivedUtc) return true;
  const revision = plans.get(flight.id, revisionId);
  return revision !== null && !needsRereading(revision);
}

// The plans come first, so the list never shows a flight that can't be opened.
export async function receiveFlight({ api, stores }: SyncContext, flight: Flight): Promise<void> {
  const { pilot, plans, flights } = stores;
  for (const { revisionId } of revisionsFor(flight, pilot.id)) {
    if (!hasPlan(stores, flight, revisionId)) plans.save(await api.getPlan(flight.id, revisionId));
  }
  flights.save(flight);
}

// The rules refuse the read once ops have taken the pilot off the flight, which is how the phone learns of it.
export async function rereadFlight(context: SyncContext, existing: Flight): Promise<void> {
  const { pilot, flights } = context.stores;
  try {
    await receiveFlight(context, await context.api.getFlight(existing.id));
  } catch (error) {
    if (!isRefused(error)) throw error;
    flights.save({ ...existing, crewIds: existing.crewIds.filter((id) => id !== pilot.id) });
  }
}
