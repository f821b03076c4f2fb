import { attempt } from 'es-toolkit';
import type { CollectionReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { flightSeenBy } from '@/core/records/flight/flight-changes';
import { flightRecordSchema, type Flight } from '@/core/records/flight/flight-record';
import { migrate } from '@/core/records/flight/migrations';
import type { SkippedEntry } from '@/core/records/report/uploaded-entries';

import type { Backend } from '../backend/backend';
import { collectionOf } from '../backend/queries';

// `skippedAtClose` names the entries that came with a close and could not be stored.
const documentSchema = z.preprocess(
  (stored) => migrate('flight', stored),
  flightRecordSchema.extend({ skippedAtClose: z.array(z.custom<SkippedEntry>()).optional() }),
);
type StoredFlight = z.infer<typeof documentSchema>;

export function flightsIn(db: Firestore): CollectionReference<StoredFlight> {
  return collectionOf(db, 'flights', documentSchema);
}

// A phone keeps the copy with the later time, so it must rise even within one millisecond.
export function saveFlight(backend: Backend, transaction: Transaction, flight: StoredFlight): StoredFlight {
  const time = Math.max(Date.parse(backend.now()), Date.parse(flight.lastUpdatedUtc) + 1);
  const saved = { ...flight, lastUpdatedUtc: new Date(time).toISOString() };
  transaction.set(flightsIn(backend.db).doc(flight.id), saved);
  return saved;
}

// The same answer whether or not the flight exists, so ids can't be probed.
export function notAssigned(): HttpsError {
  return new HttpsError('permission-denied', 'This flight is not assigned to you.');
}

// An import that was joined to a flight of ops' gives that flight.
export async function readFlight(
  db: Firestore,
  flightId: string,
  transaction?: Transaction,
): Promise<StoredFlight | undefined> {
  const reference = flightsIn(db).doc(flightId);
  const flight = (await (transaction ? transaction.get(reference) : reference.get())).data();
  return flight?.joinedToId ? readFlight(db, flight.joinedToId, transaction) : flight;
}

export async function assignedFlight(db: Firestore, flightId: string, pilotId: string): Promise<Flight> {
  const flight = await readFlight(db, flightId);
  if (!flight?.crewIds.includes(pilotId)) throw notAssigned();
  return flight;
}

// For present and former crew alike
export function requireSeenBy(flight: Flight | undefined, pilotId: string): Flight {
  const seen = flight && flightSeenBy(flightRecordSchema.parse(flight), pilotId);
  if (!seen) throw notAssigned();
  return seen;
}

export function requireFlight(flight: StoredFlight | undefined, flightId: string): StoredFlight {
  if (!flight) throw new HttpsError('not-found', `There is no flight ${flightId}.`);
  return flight;
}

export function refuseIfClosed(flight: Flight): void {
  if (flight.receivedUtc) {
    throw new HttpsError(
      'failed-precondition',
      `${flight.id} is closed and can no longer be changed, unless you reopen it.`,
    );
  }
}

export function idAfterJoining(flight: DocumentSnapshot): string {
  return flight.get('joinedToId') ?? flight.id;
}

// Without imports that have joined another flight. One that can't be read must not hold up the rest.
export function readableFlights(documents: DocumentSnapshot<StoredFlight>[]): StoredFlight[] {
  return documents
    .flatMap((stored) => attempt(() => stored.data())[1] ?? [])
    .filter(({ joinedToId }) => !joinedToId);
}
