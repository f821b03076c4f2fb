import { CallFailure } from '@/core/api/call-failure';
import { MAX_CARRIED_ENTRIES } from '@/core/api/crew-calls';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { jobsFor } from '@/store/entries-store';
import { entityIdOf } from '@/store/outbox-store';
import { fetchFlights, receiveFlight } from '@/sync/receive';
import type { SyncContext } from '@/sync/sync-context';

async function deliverImport(context: SyncContext, entry: EntryOf<'import'>): Promise<void> {
  const { plans, entries } = context.stores;
  const xml = plans.importedXml(entry.id);
  const revision = plans.get(entityIdOf(entry), entry.id);
  if (!xml || !revision)
    throw new CallFailure('refused', 'The stored plan file is damaged. Import it again.');
  const flight = await context.api.sendImport(entry, xml);
  plans.save({ ...revision, flightId: flight.id });
  await receiveFlight(context, flight);
  entries.markSynced([entry]);
  plans.releaseImport(entry.id);
}

// The close carries the pilot's unsent entries, so the report is whole even if their own jobs failed.
async function deliverClose(context: SyncContext, close: EntryOf<'close'>): Promise<void> {
  const { entries, outbox } = context.stores;
  const carried = jobsFor(outbox.jobs(), [entityIdOf(close)])
    .map(({ entry }) => entry)
    .filter(({ kind }) => isSharedKind(kind) && kind !== 'import' && kind !== 'close')
    .slice(0, MAX_CARRIED_ENTRIES);

  const flight = await context.api.sendClose(close, carried);
  await receiveFlight(context, flight);
  entries.markSynced([close]);

  // Their jobs leave the outbox only once the ground shows them. If asking fails, the next refresh asks.
  if (carried.length === 0) return;
  await fetchFlights(context, [flight.id]).catch((error: unknown) =>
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
