import { chunk, compact, difference, uniq, zip } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { OpsAnswers } from '@/core/api/ops-answers';
import { filedKindOf, type FiledKind } from '@/core/api/ops-messages';
import type { OpsRequest } from '@/core/api/ops-requests';
import { quotedIdOf } from '@/core/aviation/notices/ids';

import type { Backend } from '../backend/backend';
import { dataOf, readEach } from '../backend/queries';
import { noteChanges } from '../briefing/message-cache';
import {
  COLLECTION_OF,
  messageCollection,
  messagesInForce,
  setCounter,
  type StoredMessage,
} from '../briefing/message-store';
import {
  faaCodeOf,
  hasLaterSet,
  icaosByCode,
  placeReference,
  readPlaces,
  updatePlace,
  type RoutePlace,
} from '../briefing/place-store';

// Sets take effect in the order in which they began, however their calls overlap.

const PLACES_AT_ONCE = 10;

// A set for PHOG also speaks for what is filed under OGG.
async function withFaaCodes(db: Firestore, places: string[]): Promise<RoutePlace[]> {
  const records = await readPlaces(db, places);
  return uniq(places).map((icao) => ({
    icao,
    codes: compact([icao, faaCodeOf({ icao, iata: records.get(icao)?.faaCode ?? null })]),
  }));
}

async function inForceAt(
  { db, now }: Backend,
  kind: FiledKind,
  codes: string[],
  transaction?: Transaction,
): Promise<QueryDocumentSnapshot<StoredMessage>[]> {
  const inForce = await messagesInForce(
    messageCollection(db, COLLECTION_OF[kind]),
    codes,
    now(),
    transaction,
  );
  return inForce.filter((stored) => stored.get('filedKind') === kind);
}

export async function beginSet(
  backend: Backend,
  { kinds, places }: OpsRequest<'beginSet'>,
): Promise<OpsAnswers['beginSet']> {
  const { db } = backend;
  const setNumber = await db.runTransaction(async (transaction) => {
    const lastNumber = ((await transaction.get(setCounter(db))).data()?.lastNumber ?? 0) + 1;
    transaction.set(setCounter(db), { lastNumber });
    return lastNumber;
  });
  const placeByCode = icaosByCode(await withFaaCodes(db, places));
  const found = await Promise.all(
    uniq(kinds.map(filedKindOf)).map((kind) => inForceAt(backend, kind, [...placeByCode.keys()])),
  );
  const inForce = found.flat().map((stored) => {
    const { place } = stored.data();
    return { id: stored.id, place: placeByCode.get(place) ?? place };
  });
  return { setNumber, inForce };
}

// Gives how many it withdrew.
function completePlace(
  backend: Backend,
  { codes }: RoutePlace,
  { setNumber, kind, kept }: OpsRequest<'completeSet'>,
): Promise<number | 'outdated'> {
  const { db } = backend;
  const filedKind = filedKindOf(kind);
  const collection = messageCollection(db, COLLECTION_OF[filedKind]);
  const keptIds = kept.filter(({ place }) => codes.includes(place)).map(({ id }) => id);

  return db.runTransaction(async (transaction) => {
    const records = await readPlaces(db, codes, transaction);
    if (codes.every((code) => hasLaterSet(records.get(code), filedKind, setNumber))) return 0;

    const inForce = await inForceAt(backend, filedKind, codes, transaction);
    const missingIds = difference(
      keptIds,
      inForce.map(({ id }) => id),
    );
    const missing = await readEach(
      transaction,
      missingIds.map((id) => collection.doc(quotedIdOf(id))),
    );
    // The set is older than a replacement that it does not know of, and would withdraw it.
    if (dataOf(missing).some(({ item }) => item === null)) return 'outdated';

    const withdrawn = inForce.filter(
      (stored) => !keptIds.includes(stored.id) && (stored.data().setNumber ?? 0) < setNumber,
    );
    // Deleted and not marked, so a message that one run of a feed dropped can come back with the next.
    for (const { ref } of withdrawn) transaction.delete(ref);
    noteChanges(
      db,
      transaction,
      records,
      withdrawn.map((stored) => ({ place: stored.get('place'), reference: stored.ref })),
    );

    const feeds = { [filedKind]: { publishedUtc: backend.now(), isComplete: true, setNumber } };
    for (const code of codes) {
      updatePlace(
        transaction,
        placeReference(db, code),
        feeds,
        withdrawn.map((stored) => stored.get('item')),
      );
    }
    return withdrawn.length;
  });
}

// The messages in `kept` are all that was in force at these places when the set began.
export async function completeSet(
  backend: Backend,
  request: OpsRequest<'completeSet'>,
): Promise<OpsAnswers['completeSet']> {
  const answer: OpsAnswers['completeSet'] = { withdrawnCount: 0, outdatedPlaces: [] };
  for (const places of chunk(await withFaaCodes(backend.db, request.places), PLACES_AT_ONCE)) {
    const results = await Promise.all(places.map((place) => completePlace(backend, place, request)));
    for (const [{ icao }, result] of zip(places, results)) {
      if (result === 'outdated') answer.outdatedPlaces.push(icao);
      else answer.withdrawnCount += result;
    }
  }
  return answer;
}
