import { groupBy, isEqual, uniqBy } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { MessageOutcome } from '@/core/api/ops-feed-calls';
import { filingOf, type FeedMessage, type FiledKind } from '@/core/api/ops-messages';
import type { OpsRequest } from '@/core/api/ops-requests';
import { quotedIdOf } from '@/core/aviation/notices/ids';
import type { Instant } from '@/core/aviation/time';

import type { Backend } from '../backend/backend';
import { readEach, whereIn } from '../backend/queries';
import { noteChanges, type ChangedMessage } from '../briefing/message-cache';
import { COLLECTION_OF, messageCollection, setCounter, type StoredMessage } from '../briefing/message-store';
import { hasLaterSet, placeReference, readPlaces, updatePlace } from '../briefing/place-store';
import { decideMessage } from './decide-message';

// `items` are the message and whatever it took the place of.
type Heard = { place: string; filedKind: FiledKind; items: unknown[] };

// Recorded even when nothing changed, so that a phone can tell a quiet feed from a dead one.
function recordHeard(db: Firestore, transaction: Transaction, heard: Heard[], now: Instant): void {
  for (const [place, atPlace] of Object.entries(groupBy(heard, (message) => message.place))) {
    const feeds = Object.fromEntries(atPlace.map(({ filedKind }) => [filedKind, { heardUtc: now }]));
    const notams = atPlace.flatMap(({ filedKind, items }) => (filedKind === 'NOTAM' ? items : []));
    updatePlace(transaction, placeReference(db, place), feeds, notams);
  }
}

// A withdrawal takes the place of one document. These are the others that share its number.
async function sharingWithdrawnNumbers(
  db: Firestore,
  transaction: Transaction,
  messages: FeedMessage[],
): Promise<ChangedMessage[]> {
  const withdrawals = messages.filter(({ kind }) => kind === 'withdrawal').map(filingOf);
  const searches = (['notices', 'sigmets'] as const).map((name) => {
    const ids = withdrawals.filter(({ filedKind }) => COLLECTION_OF[filedKind] === name).map(({ id }) => id);
    return whereIn(messageCollection(db, name), 'quotedId', ids, transaction);
  });
  return (await Promise.all(searches))
    .flat()
    .map((stored) => ({ place: stored.get('place'), reference: stored.ref }));
}

export async function publishMessages(
  backend: Backend,
  { messages, setNumber: ownSet }: OpsRequest<'publishMessages'>,
): Promise<MessageOutcome[]> {
  const { db } = backend;
  const now = backend.now();
  const filings = messages.map((message) => {
    const filing = filingOf(message);
    const collection = messageCollection(db, COLLECTION_OF[filing.filedKind]);
    return {
      ...filing,
      message,
      own: collection.doc(filing.id),
      quoted: collection.doc(quotedIdOf(filing.id)),
    };
  });
  const references = uniqBy(
    filings.flatMap(({ own, quoted }) => [own, quoted]),
    ({ path }) => path,
  );
  const withdrawnNow = new Set(
    filings.filter(({ message }) => message.kind === 'withdrawal').map(({ own }) => own.path),
  );

  // A message that comes alone is safe from every set that has begun by now.
  const setNumber = ownSet ?? (await setCounter(db).get()).data()?.lastNumber ?? 0;
  const placesOfSet = ownSet ? filings.map(({ place }) => place) : [];

  return db.runTransaction(async (transaction) => {
    const places = await readPlaces(db, placesOfSet, transaction);
    const stored = await readEach(transaction, references);
    const existing = new Map(stored.map((document) => [document.ref.path, document.data()]));
    const deleted = await sharingWithdrawnNumbers(db, transaction, messages);
    const changed = [...deleted];
    const writes: [DocumentReference, StoredMessage][] = [];

    const heard = filings.map(({ message, own, ...filing }) => ({
      ...filing,
      items: [message.item, existing.get(own.path)?.item],
    }));

    const outcomes = filings.map(({ message, own, quoted, place, filedKind }): MessageOutcome => {
      const before = existing.get(own.path);
      if (message.kind !== 'withdrawal') {
        if (withdrawnNow.has(quoted.path) || existing.get(quoted.path)?.item === null) return 'withdrawn';
        if (hasLaterSet(places.get(place), filedKind, setNumber)) return before ? 'unchanged' : 'leftOut';
      }
      const { outcome, replacement } = decideMessage(message, before, now);
      // An unchanged notice is numbered too, or an earlier set that ends later would withdraw it.
      const kept =
        replacement ?? (outcome === 'unchanged' && message.kind !== 'weather' ? before : undefined);
      const after = kept && { ...kept, setNumber: Math.max(setNumber, before?.setNumber ?? 0) };
      if (after && !isEqual(after, before)) {
        existing.set(own.path, after);
        writes.push([own, after]);
        if (replacement) changed.push({ place, reference: own });
      }
      return outcome;
    });

    // Firestore takes a transaction's reads before its writes.
    noteChanges(
      db,
      transaction,
      await readPlaces(
        db,
        changed.map(({ place }) => place),
        transaction,
      ),
      changed,
    );
    for (const { reference } of deleted) transaction.delete(reference);
    for (const [reference, message] of writes) transaction.set(reference, message);
    recordHeard(
      db,
      transaction,
      heard.filter((_, index) => outcomes[index] !== 'postdated'),
      now,
    );
    return outcomes;
  });
}
