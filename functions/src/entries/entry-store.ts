import { isEqual } from 'es-toolkit';
import type { CollectionReference, DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';

import { entrySchema, type Entry } from '@/aviation/entries/entry-schema';

export function uploadsIn(db: Firestore): CollectionReference {
  return db.collection('uploads');
}

// Notes are private to their owner.
export function sharedUploadsIn(db: Firestore): Query {
  return uploadsIn(db).where('kind', '!=', 'note');
}

export function holdsOtherEntry(stored: DocumentSnapshot, entry: Entry): boolean {
  return stored.exists && !isEqual(entrySchema.safeParse(stored.data()).data, entry);
}
