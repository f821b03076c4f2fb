import { uniqBy } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { MessageOutcome } from '@/core/api/ops-feed-calls';
import { filingOf, type FeedMessage, type FiledKind } from '@/core/api/ops-messages';
import type { OpsRequest } from '@/core/api/ops-requests';
import { quotedIdOf } from '@/core/aviation/notices/ids';
import type { Instant } from '@/core/aviation/time';

import type { Backend } from '../backend/backend';
import { readEach, whereIn } from '../backend/queries';
import { COLLECTION_OF, messageCollection } from '../briefing/message-store';
import { placeReference, type PlaceRecord } from '../briefing/place-store';
import { decideMessage } from './decide-message';

// Recorded even when nothing changed, so that a phone can tell a quiet feed from a dead one.
function recordHeard(
  db: Firestore,
  transaction: Transaction,
  heard: { place: string; filedKind: FiledKind }[],
  now: Instant,
): void {
  const feedsByPlace = new Map<string, PlaceRecord['feeds']>();
  for (const { place, filedKind } of heard) {
    feedsByPlace.set(place, { ...feedsByPlace.get(place), [filedKind]: { publishedUtc: now } });
  }
  for (const [place, feeds] of feedsByPlace) {
    transaction.set(placeReference(db, place), { feeds }, { merge: true });
  }
}

// A withdrawal takes the place of one document. These are the others that share its number.
async function sharingWithdrawnNumbers(
  db: Firestore,
  transaction: Transaction,
  messages: FeedMessage[],
): Promise<DocumentReference[]> {
  const withdrawals = messages.filter(({ kind }) => kind === 'withdrawal').map(filingOf);
  const searches = (['notices', 'sigmets'] as const).map((name) => {
    const ids = withdrawals.filter(({ filedKind }) => COLLECTION_OF[filedKind] === name).map(({ id }) => id);
    return whereIn(messageCollection(db, name), 'quotedId', ids, transaction);
  });
  return (await Promise.all(searches)).flat().map(({ ref }) => ref);
}

export function publishMessages(
  backend: Backend,
  { messages }: OpsRequest<'publishMessages'>,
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

  return db.runTransaction(async (transaction) => {
    const stored = await readEach(transaction, references);
    const existing = new Map(stored.map((document) => [document.ref.path, document.data()]));
    for (const sharing of await sharingWithdrawnNumbers(db, transaction, messages))
      transaction.delete(sharing);

    const outcomes = filings.map(({ message, own, quoted }): MessageOutcome => {
      const isWithdrawn = withdrawnNow.has(quoted.path) || existing.get(quoted.path)?.item === null;
      if (isWithdrawn && message.kind !== 'withdrawal') return 'withdrawn';
      const { outcome, replacement } = decideMessage(message, existing.get(own.path), now);
      if (replacement) {
        existing.set(own.path, replacement);
        transaction.set(own, replacement);
      }
      return outcome;
    });
    const heard = filings.filter((_, index) => outcomes[index] !== 'postdated');
    recordHeard(db, transaction, heard, now);
    return outcomes;
  });
}
