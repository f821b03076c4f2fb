import { sortBy } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import type { FiledKind } from '@/core/api/ops-messages';
import type { Instant } from '@/core/aviation/time';

import { whereIn } from '../backend/queries';

// A real time, so that one range filter finds both what ends later and what never does.
export const NEVER: Instant = '9999-12-31T23:59:59.999Z';

export type StoredMessage = {
  place: string;
  filedKind: FiledKind;
  // The id that a cancellation names, where several messages share it
  quotedId: string | null;
  // Null marks a withdrawal. It stays, so that a late copy of its target is not taken in.
  item: unknown;
  endsUtc: Instant | null;
  // Firestore's time-to-live policy deletes the document after this.
  deleteAfter: Date | null;
  // The set that last brought it, or the last to have begun when it came alone. Only a later set withdraws it.
  setNumber?: number;
};

export type MessageCollection = 'weather' | 'notices' | 'sigmets';

export const COLLECTION_OF: Record<FiledKind, MessageCollection> = {
  METAR: 'weather',
  TAF: 'weather',
  NOTAM: 'notices',
  SNOWTAM: 'notices',
  ASHTAM: 'notices',
  SIGMET: 'sigmets',
};

export function messageCollection(
  db: Firestore,
  name: MessageCollection,
): CollectionReference<StoredMessage> {
  return db.collection(name) as CollectionReference<StoredMessage>;
}

// The index on place and end skips other places and ended messages, so neither costs a read.
export async function messagesInForce(
  collection: CollectionReference<StoredMessage>,
  places: string[],
  now: Instant,
  transaction?: Transaction,
): Promise<QueryDocumentSnapshot<StoredMessage>[]> {
  return sortBy(await whereIn(collection.where('endsUtc', '>', now), 'place', places, transaction), ['id']);
}

// Complete sets are numbered as they begin, since no two clocks agree on which of two runs was first.
export function setCounter(db: Firestore): DocumentReference<{ lastNumber?: number }> {
  return db.collection('counters').doc('completeSets');
}
