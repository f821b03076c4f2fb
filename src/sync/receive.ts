import { CallFailure } from '@/core/api/call-failure';
import type { CrewUpdates, EntryPage, FlightUpdate } from '@/core/api/crew-calls';
import { rawEntrySchema, type RawEntry } from '@/core/records/entries/entry-schema';
import type { Flight, RevisionSummary } from '@/core/records/flight/flight-record';
import { revisionsInUse } from '@/core/records/flight/off-block-revision';
import { factsOf, mainRevisionId, needsRereading } from '@/core/records/flight/revisions';
import type { PilotStores } from '@/store/pilot-stores';
import { receiveCompanyParts } from '@/sync/earlier-snapshot';
import { entriesOfFlight } from '@/sync/record';
import type { SyncContext } from '@/sync/sync-context';

// An import or a close is finished only by its own answer, which brings the flight up to date.
function awaitsAnswer({ outbox }: PilotStores, { id, kind }: RawEntry): boolean {
  return (kind === 'import' || kind === 'close') && outbox.jobs().some((job) => job.id === id);
}

// The cursor is stored last, so a kill before it only means that the page comes again.
export function receiveEntries(stores: PilotStores, entityId: string, page: EntryPage): void {
  const entries = page.entries.flatMap((value) => rawEntrySchema.safeParse(value).data ?? []);
  stores.entries.markSynced(entries.filter((entry) => !awaitsAnswer(stores, entry)));
  if (stores.cursors.entries.get(entityId) !== page.cursor)
    stores.cursors.entries.save(entityId, page.cursor);
}

// A flight that is still to be flown also gains the places that ops add, and what a better reader finds.
function hasPlan({ plans }: PilotStores, flight: Flight, { revisionId, facts }: RevisionSummary): boolean {
  if (!plans.has(flight.id, revisionId)) return false;
  if (flight.receivedUtc) return true;
  const revision = plans.get(flight.id, revisionId);
  if (!revision || needsRereading(revision)) return false;
  return !facts || (factsOf(revision)?.placeCount ?? 0) >= facts.placeCount;
}

// The pilot may go offline the next moment, and must not lose the briefing or a draft of the flight that they imported.
function takeOverImport({ briefings, drafts }: PilotStores, flight: Flight, importedId: string): void {
  const { lastUpdatedUtc, briefedRevisionId } = briefings.statusOf(importedId);
  if ((lastUpdatedUtc ?? '') > (briefings.statusOf(flight.id).lastUpdatedUtc ?? '')) {
    briefings.copy(importedId, flight.id);
    briefings.changeStatus(flight.id, {
      briefedRevisionId: briefedRevisionId && mainRevisionId(flight, briefedRevisionId),
    });
  }
  for (const draftId of drafts.ids().filter((id) => id.startsWith(`${importedId}/`))) {
    drafts.save(draftId.replace(importedId, flight.id), drafts.get(draftId) ?? '');
    drafts.remove(draftId);
  }
}

// The plans come first, so the list never shows a flight that can't be opened.
export async function receiveFlight({ api, stores }: SyncContext, flight: Flight): Promise<void> {
  for (const summary of revisionsInUse(flight, entriesOfFlight(stores, flight))) {
    if (!hasPlan(stores, flight, summary))
      stores.plans.save(await api.getPlan(flight.id, summary.revisionId));
  }
  for (const importedId of flight.joinedIds) takeOverImport(stores, flight, importedId);
  stores.flights.save(flight);
}

// False when the flight failed for a reason of its own, which must not stop the others.
async function receiveUpdate(
  context: SyncContext,
  askedId: string,
  update: FlightUpdate | null | undefined,
): Promise<boolean> {
  const flight = update?.flight ?? context.stores.flights.groundCopy(askedId);
  if (!update || !flight) return false;
  try {
    receiveEntries(context.stores, flight.id, update.crewEntries);
    await receiveFlight(context, flight);
  } catch (error) {
    if (!(error instanceof CallFailure) || !['broken', 'refused'].includes(error.kind)) throw error;
    context.services.log.write('A flight was not fetched', error);
    return false;
  }
  return !update.crewEntries.hasMore || (await fetchFlights(context, [flight.id])) === 0;
}

// Brings these flights, their entries, the ops notices and the company's minima. Tells how many flights failed.
export async function fetchFlights(context: SyncContext, flightIds: string[]): Promise<number> {
  const { flights, cursors, company } = context.stores;
  const updates = await context.api.fetchCrewUpdates({
    known: company.known(),
    flights: flightIds.map((flightId) => ({
      flightId,
      knownUpdatedUtc: flights.groundCopy(flightId)?.lastUpdatedUtc ?? null,
      knownEntries: cursors.entries.get(flightId),
    })),
    own: null,
  });
  // Ops notices come before a flight, so that nobody can sign for it without them.
  receiveRequiredParts(context, updates);
  const received = await Promise.all(
    flightIds.map((id, position) => receiveUpdate(context, id, updates.flights[position])),
  );
  return received.filter((isReceived) => !isReceived).length;
}

function receiveRequiredParts(context: SyncContext, updates: CrewUpdates): void {
  receiveCompanyParts(context, updates);
  if (!updates.opsNotices) throw new CallFailure('broken', 'The ops notices did not arrive. Try again.');
}

// Read marks and minima, also from the pilot's other phone. A pilot with no flights gets the ops notices this way.
export async function fetchOwnEntries(context: SyncContext): Promise<void> {
  const { pilot, cursors, company } = context.stores;
  const updates = await context.api.fetchCrewUpdates({
    known: company.known(),
    flights: [],
    own: { knownEntries: cursors.entries.get(pilot.id) },
  });
  receiveRequiredParts(context, updates);
  if (updates.ownEntries) receiveEntries(context.stores, pilot.id, updates.ownEntries);
  if (updates.ownEntries?.hasMore) await fetchOwnEntries(context);
}
