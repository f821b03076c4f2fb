import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { MessageOutcome } from '@/aviation/protocol/ops-answers';
import { filingOf, type FiledKind } from '@/aviation/protocol/ops-messages';
import type { OpsRequest } from '@/aviation/protocol/ops-requests';
import type { Instant } from '@/aviation/time/instant';

import type { Backend } from '../backend/backend';
import { readEach } from '../backend/queries';
import { COLLECTION_OF, messagesIn } from '../briefing/message-store';
import { placeReference, type PlaceRecord } from '../briefing/place-store';
import { settleMessage } from './settle-message';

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

export function publishMessages(
  backend: Backend,
  { messages }: OpsRequest<'publishMessages'>,
): Promise<MessageOutcome[]> {
  const { db } = backend;
  const now = backend.now();
  const filings = messages.map((message) => {
    const filing = filingOf(message);
    return { ...filing, message, reference: messagesIn(db, COLLECTION_OF[filing.filedKind]).doc(filing.id) };
  });

  return db.runTransaction(async (transaction) => {
    const stored = await readEach(
      transaction,
      filings.map(({ reference }) => reference),
    );
    const held = new Map(stored.map((document) => [document.ref.path, document.data()]));

    const outcomes = filings.map(({ message, reference }) => {
      const { outcome, replacement } = settleMessage(message, held.get(reference.path), now);
      if (replacement) {
        held.set(reference.path, replacement);
        transaction.set(reference, replacement);
      }
      return outcome;
    });
    recordHeard(
      db,
      transaction,
      filings.filter((_, index) => outcomes[index] !== 'postdated'),
      now,
    );
    return outcomes;
  });
}
