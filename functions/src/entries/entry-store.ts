import { isEqual } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { entrySchema, type Entry, type EntryKind, type EntryOf } from '@/core/records/entries/entry-schema';

import { readRequest } from '../backend/access';

export function uploadsIn(db: Firestore): CollectionReference {
  return db.collection('uploads');
}

// Notes are private, and drawings are large, so they are not even read. isSharedKind decides for the rest.
export function sharedUploadsIn(db: Firestore): Query {
  return uploadsIn(db).where('kind', '!=', 'note');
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
