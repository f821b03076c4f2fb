import { randomUUID } from 'node:crypto';

import { groupBy, mapValues, sortBy, takeRightWhile, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Instant } from '@/core/aviation/time';

import { nullOnFailure, type Backend } from '../backend/backend';
import { readJson, saveJson } from '../backend/json-files';
import { readEach } from '../backend/queries';
import {
  messageCollection,
  messagesInForce,
  type MessageCollection,
  type StoredMessage,
} from './message-store';
import { placeReference, type PlaceRecord } from './place-store';

// A FIR can have 5,000 NOTAMs, and Firestore charges for each at every update. So a place's messages are cached in
// one file, and the place's own document names those that changed lately.

// Past this many, the place is read whole again.
const MAX_NAMED_CHANGES = 80;

export type CachedMessage = Pick<StoredMessage, 'place' | 'item' | 'endsUtc'> & { id: string };

type Cache = { stamp: string; readUtc: Instant; messages: CachedMessage[] };

export type ChangedMessage = { place: string; reference: DocumentReference };

// Every transaction that changes or deletes a message must call this, with the places as it read them.
export function noteChanges(
  db: Firestore,
  transaction: Transaction,
  records: Map<string, PlaceRecord>,
  changed: ChangedMessage[],
): void {
  for (const [place, atPlace] of Object.entries(groupBy(changed, (message) => message.place))) {
    const byCollection = groupBy(atPlace, ({ reference }) => reference.parent.id as MessageCollection);
    const changes = mapValues(byCollection, (messages, name) => {
      const stamp = randomUUID();
      const all = [
        ...(records.get(place)?.changes?.[name] ?? []),
        { stamp, ids: messages.map(({ reference }) => reference.id) },
      ];
      let count = 0;
      const recent = takeRightWhile(all, ({ ids }) => (count += ids.length) <= MAX_NAMED_CHANGES);
      return recent.length > 0 ? recent : [{ stamp, ids: [] }];
    });
    transaction.set(placeReference(db, place), { changes }, { merge: true });
  }
}

// The messages in force at one place, in the order of their ids. `record` must have been read before this is called.
export async function messagesAt(
  { db, files }: Backend,
  name: MessageCollection,
  place: string,
  record: PlaceRecord,
  now: Instant,
): Promise<CachedMessage[]> {
  const collection = messageCollection(db, name);
  const changes = record.changes?.[name] ?? [];
  const stamp = changes.at(-1)?.stamp;
  const file = `cache/${name}/${place}`;
  const cache = stamp ? await nullOnFailure(readJson<Cache>(files, file)) : null;
  const position = changes.findIndex((change) => change.stamp === cache?.stamp && cache.readUtc <= now);
  const changedIds = uniq(changes.slice(position + 1).flatMap(({ ids }) => ids));

  const kept = position < 0 ? [] : (cache?.messages.filter(({ id }) => !changedIds.includes(id)) ?? []);
  const read =
    position < 0
      ? await messagesInForce(collection, [place], now)
      : await readEach(
          db,
          changedIds.map((id) => collection.doc(id)),
        );
  const fresh = read.map((stored) => ({
    id: stored.id,
    place,
    item: stored.get('item'),
    endsUtc: stored.get('endsUtc'),
  }));
  const messages = sortBy(
    [...kept, ...fresh].filter(({ endsUtc }) => endsUtc && endsUtc > now),
    ['id'],
  );

  if (stamp && stamp !== cache?.stamp)
    await nullOnFailure(saveJson(files, file, { stamp, readUtc: now, messages } satisfies Cache));
  return messages;
}
