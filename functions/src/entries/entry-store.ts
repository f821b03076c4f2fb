import { isEqual, omit } from 'es-toolkit';
import {
  Filter,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  entrySchema,
  readableEntries,
  type Entry,
  type EntryKind,
  type EntryOf,
} from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';

import { readRequest } from '../backend/access';
import { dataOf } from '../backend/queries';

export function uploadsIn(db: Firestore): CollectionReference {
  return db.collection('uploads');
}

// By its crew alone, so that an outsider's uploads cost the flight nothing. Only they know a joined import's id.
export function uploadsFor(db: Firestore, { id, everCrewIds, joinedIds }: Flight): Query {
  const byCrew = Filter.and(Filter.where('flightId', '==', id), Filter.where('ownerId', 'in', everCrewIds));
  return uploadsIn(db).where(
    joinedIds.length > 0 ? Filter.or(byCrew, Filter.where('flightId', 'in', joinedIds)) : byCrew,
  );
}

export async function closesOf(db: Firestore, transaction: Transaction, flight: Flight): Promise<Entry[]> {
  if (flight.everCrewIds.length === 0) return [];
  const { docs } = await transaction.get(uploadsFor(db, flight).where('kind', '==', 'close'));
  return readableEntries(dataOf(docs));
}

// A format-1 sign-off can run to hundreds of kilobytes, and only their own phone compares it.
export function withoutSignedItems(entry: Entry): Entry {
  return entry.kind === 'signOff' ? omit(entry, ['itemsJson']) : entry;
}

export function holdsOtherEntry(stored: DocumentSnapshot, entry: Entry): boolean {
  return stored.exists && !isEqual(entrySchema.safeParse(stored.data()).data, entry);
}

// An entry that a function acts on. Its id is the job's id.
export type JobEntry<Kind extends EntryKind> = EntryOf<Kind> & { flightId: string };

export function readJobEntry<Kind extends EntryKind>(
  data: unknown,
  kind: Kind,
  callerId: string,
): JobEntry<Kind> {
  const entry = readRequest(entrySchema, data);
  if (entry.kind !== kind || entry.flightId === null) {
    throw new HttpsError('invalid-argument', `The job must be a flight's ${kind} entry.`);
  }
  if (entry.ownerId !== callerId) {
    throw new HttpsError('permission-denied', 'You can send only your own entries.');
  }
  return entry as JobEntry<Kind>;
}

export async function isJobStored(db: Firestore, transaction: Transaction, job: Entry): Promise<boolean> {
  const stored = await transaction.get(uploadsIn(db).doc(job.id));
  if (holdsOtherEntry(stored, job)) {
    throw new HttpsError('failed-precondition', 'The ground already holds another entry with this id.');
  }
  return stored.exists;
}
