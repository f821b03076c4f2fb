import { attemptAsync } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entityIdOf } from '@/store/outbox-store';
import { fetchCrewUpdates, receiveFlight } from '@/sync/receive';
import type { Link } from '@/sync/sync-context';

async function deliverImport(link: Link, entry: EntryOf<'import'>): Promise<void> {
  const { pilot, plans, flights, entries } = link.stores;
  const xml = plans.importedXml(entry.id);
  const revision = plans.get(entityIdOf(entry), entry.id);
  if (!xml || !revision)
    throw new CallFailure('refused', 'The stored plan file is damaged. Import it again.');
  const flight = await link.ground.sendImport(entry, xml);
  plans.save(revision);
  const shown = flights.get(flight.id);
  // A pilot who was taken off the flight can't read its newer plans, and keeps those that they have.
  if (shown && !flight.crewIds.includes(pilot.id)) flights.save({ ...flight, revisions: shown.revisions });
  else await receiveFlight(link, flight);
  entries.settle([entry]);
  plans.releaseImport(entry.id);
}

// The close carries the pilot's other entries, so the report is whole even if their own jobs failed.
async function deliverClose(link: Link, close: EntryOf<'close'>): Promise<void> {
  const { flights, entries, outbox } = link.stores;
  const flightId = entityIdOf(close);
  const carried = entries
    .of(flightId)
    .filter(
      ({ id, ownerId, kind }) =>
        ownerId === close.ownerId && id !== close.id && kind !== 'note' && kind !== 'import',
    );
  const receivedUtc = await link.ground.sendClose(close, carried);
  const flight = flights.groundCopy(flightId);
  if (flight) flights.save({ ...flight, receivedUtc });
  entries.settle([close]);
  // A job leaves the outbox only once the ground shows its entry. If asking fails, the next refresh asks.
  const hasJobsLeft = outbox.jobs().some(({ entityId }) => entityId === flightId);
  if (flight && hasJobsLeft) await attemptAsync(() => fetchCrewUpdates(link, [flight]));
}

// Sends one entry and takes it out of the outbox. Safe to repeat.
export async function deliver(link: Link, entry: Entry): Promise<void> {
  if (entry.kind === 'import') return deliverImport(link, entry);
  if (entry.kind === 'close') return deliverClose(link, entry);
  await link.ground.sendEntry(entry);
  link.stores.entries.settle([entry]);
}
