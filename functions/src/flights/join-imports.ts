import { difference, differenceBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { canJoin, withCloses, withJoined } from '@/core/records/flight/flight-changes';
import { opsFlightId, type Flight } from '@/core/records/flight/flight-record';

import { accountsById } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { closesOf } from '../entries/entry-store';
import { flightsIn, readableFlights, saveFlight } from './flight-store';
import { readPlanXml, readRevisions, revisionKeysOf, saveRevision, withPlanFacts } from './plan-store';

// With MAX_CREW, all that one query for a flight's entries can name
const MAX_JOINED = 10;

// The flights with this one's number and date that are not cancelled
export async function namesakesOf(
  db: Firestore,
  flight: Flight,
  transaction?: Transaction,
): Promise<Flight[]> {
  const query = flightsIn(db)
    .where('flightNumber', '==', flight.flightNumber)
    .where('date', '==', flight.date);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return readableFlights(docs).filter(({ isCancelled }) => !isCancelled);
}

// The same flight as pilots imported it for themselves
export function importsAmong(namesakes: Flight[], flight: Flight): Flight[] {
  return namesakes.filter((other) => other.ownerId && opsFlightId(other) === flight.id);
}

// The journey log names a pilot who recorded nothing too.
async function withCrewNames({ auth }: Backend, flight: Flight): Promise<Flight> {
  const accounts = await accountsById(auth, difference(flight.crewIds, Object.keys(flight.crewNames)));
  const names = Object.fromEntries([...accounts].map(([id, { name }]) => [id, name]));
  return { ...flight, crewNames: { ...flight.crewNames, ...names } };
}

// Saves a flight whose crew may have grown: their imports of it join it, and a close of theirs now counts.
// It reads before it writes, so a transaction's other writes come after it.
export async function saveWithCrew(
  backend: Backend,
  transaction: Transaction,
  flight: Flight,
  imports: Flight[],
): Promise<Flight> {
  const joining = imports
    .filter((imported) => canJoin(flight, imported))
    .slice(0, MAX_JOINED - flight.joinedIds.length);
  let joined = joining.length > 0 ? await withPlanFacts(backend, flight) : flight;
  for (const imported of joining)
    joined = withJoined(joined, await withPlanFacts(backend, imported), backend.now());
  const closes = await closesOf(backend.db, transaction, joined);

  for (const imported of joining) {
    const summaries = differenceBy(imported.revisions, flight.revisions, ({ revisionId }) => revisionId);
    for (const revision of await readRevisions(backend, revisionKeysOf(imported, summaries))) {
      await saveRevision(
        backend,
        transaction,
        { ...revision, flightId: flight.id },
        await readPlanXml(backend, revision),
      );
    }
    saveFlight(backend, transaction, { ...imported, joinedToId: flight.id });
  }
  const named = await withCrewNames(backend, joined);
  return saveFlight(backend, transaction, withCloses(named, closes, backend.now()));
}
