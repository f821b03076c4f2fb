import { mapValues, sortBy } from 'es-toolkit';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { SignedParts } from '@/core/api/ops-archive-calls';
import type { Coverage } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';

import { dataOf } from '../backend/queries';
import { versionOf, type Part } from '../briefing/part-answer';
import { flightsIn } from './flight-store';

// A part's version names only its items. To show a briefing as it was signed, the archive also needs when each
// part was fetched, and whether an empty list then meant "none in force".

type Gathering = {
  pilotId: string;
  gatheredUtc: Instant;
  parts: Record<PartName, { version: string; coverage: Coverage[] } | null>;
};

function gatheringsOf(db: Firestore, flightId: string): CollectionReference<Gathering> {
  return flightsIn(db).doc(flightId).collection('gatherings') as CollectionReference<Gathering>;
}

export async function keepGathering(
  db: Firestore,
  { flightId, pilotId, gatheredUtc }: Omit<Gathering, 'parts'> & { flightId: string },
  gathered: Record<PartName, Part<unknown> | null>,
): Promise<void> {
  const parts = mapValues(
    gathered,
    (part) => part && { version: versionOf(part.items), coverage: part.coverage },
  );
  await gatheringsOf(db, flightId).add({ pilotId, gatheredUtc, parts });
}

export async function signedFetches(
  db: Firestore,
  flight: Flight,
  signOff: EntryOf<'signOff'>,
): Promise<SignedParts['fetches']> {
  const answers = await Promise.all(
    flightIdsOf(flight).map((id) => gatheringsOf(db, id).where('pilotId', '==', signOff.ownerId).get()),
  );
  const gatherings = sortBy(dataOf(answers.flatMap(({ docs }) => docs)), ['gatheredUtc']);
  return mapValues(signOff.partVersions ?? {}, (version, name) => {
    const alike = gatherings.filter(({ parts }) => parts[name]?.version === version);
    // A phone whose clock is slow signs before any of them.
    const last = alike.findLast(({ gatheredUtc }) => gatheredUtc <= signOff.madeUtc) ?? alike[0];
    return last && { fetchedUtc: last.gatheredUtc, coverage: last.parts[name]?.coverage ?? [] };
  });
}
