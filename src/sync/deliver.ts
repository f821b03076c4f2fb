import { CallFailure } from '@/core/api/call-failure';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entityIdOf } from '@/store/outbox-store';
import { fetchCrewUpdates, receiveFlight } from '@/sync/receive';
import type { SyncContext } from '@/sync/sync-context';

async function deliverImport(context: SyncContext, entry: EntryOf<'import'>): Promise<void> {
  const { pilot, plans, flights, entries } = context.stores;
  const xml = plans.importedXml(entry.id);
  const revision = plans.get(entityIdOf(entry), entry.id);
  if (!xml || !revision)
    throw new CallFailure('refused', 'The stored plan file is damaged. Import it again.');
  const flight = await context.api.sendImport(entry, xml);
  plans.save(revision);
  const shown = flights.get(flight.id);
  // A pilot who was taken off the flight can't read its newer plans, and keeps those that they have.
  if (shown && !flight.crewIds.includes(pilot.id)) flights.save({ ...flight, revisions: shown.revisions });
  else await receiveFlight(context, flight);
  entries.markSynced([entry]);
  plans.releaseImport(entry.id);
}

// The close carries the pilot's other entries, so the report is whole even if their own jobs failed.
async function deliverClose(context: SyncContext, close: EntryOf<'close'>): Promise<void> {
  const { flights, entries, outbox } = context.stores;
  const flightId = entityIdOf(close);
  const carried = entries
    .of(flightId)
    .filter(
      ({ id, ownerId, kind }) =>
        ownerId === close.ownerId && id !== close.id && kind !== 'note' && kind !== 'import',
    );
  const receivedUtc = await context.api.sendClose(close, carried);
  const flight = flights.groundCopy(flightId);
  if (flight) flights.save({ ...flight, receivedUtc });
  entries.markSynced([close]);
  // A job leaves the outbox only once the ground shows its entry. If asking fails, the next refresh asks.
  const hasJobsLeft = outbox.jobs().some(({ entityId }) => entityId === flightId);
  if (flight && hasJobsLeft)
    await fetchCrewUpdates(context, [flight]).catch((error: unknown) =>
      context.services.log.write('Entries were not read back after a close', error),
    );
}

// Sends one entry and takes it out of the outbox. Safe to repeat.
export async function deliver(context: SyncContext, entry: Entry): Promise<void> {
  if (entry.kind === 'import') return deliverImport(context, entry);
  if (entry.kind === 'close') return deliverClose(context, entry);
  await context.api.sendEntry(entry);
  context.stores.entries.markSynced([entry]);
}
