import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { minimaSchema, type Minima } from '@/core/aviation/weather/minima';

// One document holds them all, so an update costs one read however many airfields have their own.
export function minimaReference(db: Firestore): DocumentReference {
  return db.collection('minima').doc('company');
}

export function minimaFrom(stored: DocumentSnapshot): Minima[] {
  return z.array(minimaSchema).parse(stored.get('entries') ?? []);
}

export async function companyMinima(db: Firestore): Promise<Minima[]> {
  return minimaFrom(await minimaReference(db).get());
}
