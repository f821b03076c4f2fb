import { chunk } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import type { OpsAnswers } from '@/core/api/ops-answers';
import { filedKindOf } from '@/core/api/ops-messages';
import type { OpsRequest } from '@/core/api/ops-requests';

import type { Backend } from '../backend/backend';
import { COLLECTION_OF, messageCollection, messagesInForce } from '../briefing/message-store';
import { faaCodeOf, placeReference, readPlaces } from '../briefing/place-store';

const WRITES_PER_BATCH = 500;

async function writeEach<Item>(
  db: Firestore,
  items: Item[],
  write: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const group of chunk(items, WRITES_PER_BATCH)) {
    const batch = db.batch();
    for (const item of group) write(batch, item);
    await batch.commit();
  }
}

// The messages in `keptIds` are all that is in force at these places, so the rest are withdrawn.
export async function completeSet(
  backend: Backend,
  { kind, places, keptIds }: OpsRequest<'completeSet'>,
): Promise<OpsAnswers['completeSet']> {
  const { db } = backend;
  const now = backend.now();
  const filedKind = filedKindOf(kind);
  const records = await readPlaces(db, places);
  const faaCodes = places.flatMap(
    (icao) => faaCodeOf({ icao, iata: records.get(icao)?.faaCode ?? null }) ?? [],
  );

  const kept = new Set(keptIds);
  const inForce = await messagesInForce(
    messageCollection(db, COLLECTION_OF[filedKind]),
    [...places, ...faaCodes],
    now,
  );
  const withdrawn = inForce.filter((stored) => stored.get('filedKind') === filedKind && !kept.has(stored.id));
  // Deleted and not marked, so a message that one run of a feed dropped can come back with the next.
  await writeEach(db, withdrawn, (batch, stored) => batch.delete(stored.ref));

  const feeds = { [filedKind]: { publishedUtc: now, isComplete: true } };
  await writeEach(db, places, (batch, place) =>
    batch.set(placeReference(db, place), { feeds }, { merge: true }),
  );
  return { withdrawnCount: withdrawn.length };
}
