import { CallFailure } from '@/core/api/call-failure';
import type { CrewEntries } from '@/core/api/crew-calls';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { revisionsFor, type Flight } from '@/core/records/flight/flight-record';
import type { PilotStores } from '@/store/pilot-stores';
import { asCallFailure, type SyncContext } from '@/sync/sync-context';

// An import or a close is finished only by its own answer, which brings the flight up to date.
function awaitsAnswer({ outbox }: PilotStores, { id, kind }: Entry): boolean {
  return (kind === 'import' || kind === 'close') && outbox.jobs().some((job) => job.id === id);
}

// An invalid entry is skipped, as the ground's report skips it.
export function receiveEntries(stores: PilotStores, received: unknown[]): void {
  const entries = received.flatMap((value) => entrySchema.safeParse(value).data ?? []);
  stores.entries.markSynced(entries.filter((entry) => !awaitsAnswer(stores, entry)));
}

export function receiveCrewEntries(stores: PilotStores, flightId: string, crew: CrewEntries): void {
  if (!crew.entries) return;
  receiveEntries(stores, crew.entries);
  stores.cursors.crewEntries.write(flightId, crew.version);
}

// The ops notices, the company's minima, and the crew's entries for these flights
export async function fetchCrewUpdates(
  { api, stores, services }: SyncContext,
  flights: Flight[],
): Promise<void> {
  const updates = await api.fetchCrewUpdates({
    known: stores.company.known(),
    flights: flights.map(({ id }) => ({ flightId: id, knownEntries: stores.cursors.crewEntries.read(id) })),
  });
  stores.company.accept(updates, services.now());
  for (const [flightId, crew] of Object.entries(updates.crewEntries))
    receiveCrewEntries(stores, flightId, crew);
  if (!updates.opsNotices) throw new CallFailure('unreachable', 'The ops notices did not arrive. Try again.');
}

// The plans come first, so the list never shows a flight that can't be opened.
export async function receiveFlight({ api, stores }: SyncContext, flight: Flight): Promise<void> {
  const { pilot, plans, flights } = stores;
  for (const { revisionId } of revisionsFor(flight, pilot.id)) {
    if (!plans.has(flight.id, revisionId)) plans.save(await api.getPlan(flight.id, revisionId));
  }
  flights.save(flight);
}

// The rules refuse the read once ops have taken the pilot off the flight, which is how the phone learns of it.
export async function rereadFlight(context: SyncContext, existing: Flight): Promise<void> {
  const { pilot, flights } = context.stores;
  try {
    await receiveFlight(context, await context.api.getFlight(existing.id));
  } catch (error) {
    if (asCallFailure(error).kind !== 'refused') throw error;
    flights.save({ ...existing, crewIds: existing.crewIds.filter((id) => id !== pilot.id) });
  }
}
