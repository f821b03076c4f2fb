import { chunk, compact, sortBy } from 'es-toolkit';
import type { DocumentData, Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { EntryPage } from '@/core/api/crew-calls';
import { PROTOCOL } from '@/core/api/protocol';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { readUploads } from '@/core/records/report/uploaded-entries';

import { digestOf, jsonDigest } from '../backend/digest';
import { dataOf, readEach } from '../backend/queries';
import { uploadsFor, uploadsIn, withoutSignedItems } from './entry-store';

// A page has to cross a slow link within one call's time. It stops after the entry that passes this.
const PAGE_CHARACTERS = 64_000;
const ENTRIES_PER_PAGE = 200;
// An entry can be a megabyte.
const ENTRIES_PER_READ = 20;

// Sorts as text, in the order that the ground stored them. A phone's clock can't give that order.
function arrivalOf({ createTime, id }: QueryDocumentSnapshot): string {
  return `${createTime.valueOf()}-${digestOf(id)}`;
}

// The uploads that came after the first `count`, the last of which was `arrival`. Entries are only ever added,
// so one count tells whether there are any. Null when the count shows that an earlier one was passed over.
async function arrivalsAfter(
  query: Query,
  count: number,
  arrival: string,
): Promise<QueryDocumentSnapshot[] | null> {
  const missing = (await query.count().get()).data().count - count;
  if (missing <= 0) return missing === 0 ? [] : null;

  const isNew = (upload: QueryDocumentSnapshot): boolean => arrivalOf(upload) > arrival;
  // They are the last that were made, unless a phone has sent some late.
  const latest = query.orderBy('sequence', 'desc').limit(missing);
  const { docs: lastMade } = await (missing > ENTRIES_PER_READ ? latest.select() : latest).get();
  const uploads = lastMade.every(isNew) ? lastMade : (await query.select().get()).docs.filter(isNew);
  return uploads.length < missing ? null : sortBy(uploads, [arrivalOf]);
}

// Many arrivals are found by name alone, and read only as a page has room.
async function contentsOf(db: Firestore, arrivals: QueryDocumentSnapshot[]): Promise<DocumentData[]> {
  const isWhole = arrivals.every((arrival) => arrival.get('id') !== undefined);
  return dataOf(
    isWhole
      ? arrivals
      : await readEach(
          db,
          arrivals.map(({ ref }) => ref),
        ),
  );
}

type EntrySource = {
  query: Query;
  // Changes when the same uploads would give this pilot other entries, and so starts the pages again
  scope: unknown;
  // Null for an upload that is not for this pilot
  entryFor: (upload: DocumentData) => unknown;
};

async function pageOf(db: Firestore, source: EntrySource, known: string | null): Promise<EntryPage> {
  const { query, scope, entryFor } = source;
  const version = jsonDigest([PROTOCOL, scope]);
  const [, knownCount = '0', knownArrival = ''] = known?.startsWith(version) ? known.split('/') : [];
  const arrivals = await arrivalsAfter(query, Number(knownCount), knownArrival);

  if (!arrivals) return pageOf(db, source, null);

  const entries: unknown[] = [];
  let characters = 0;
  for (const group of chunk(arrivals.slice(0, ENTRIES_PER_PAGE), ENTRIES_PER_READ)) {
    if (characters > PAGE_CHARACTERS) break;
    for (const upload of await contentsOf(db, group)) {
      if (characters > PAGE_CHARACTERS) break;
      entries.push(entryFor(upload));
      characters += JSON.stringify(entries.at(-1)).length;
    }
  }

  const last = arrivals[entries.length - 1];
  return {
    entries: compact(entries),
    cursor: [version, Number(knownCount) + entries.length, last ? arrivalOf(last) : knownArrival].join('/'),
    hasMore: entries.length < arrivals.length,
  };
}

// The pilot's own entries for the flight, and the shared ones of the rest of its crew
export function crewEntriesOf(
  db: Firestore,
  flight: Flight,
  pilotId: string,
  known: string | null,
): Promise<EntryPage> {
  function entryFor(upload: DocumentData): unknown {
    if (upload.ownerId === pilotId) return upload;
    return readUploads(flight, [upload]).entries.map(withoutSignedItems)[0] ?? null;
  }
  return pageOf(
    db,
    { query: uploadsFor(db, flight), scope: [flightIdsOf(flight), flight.everCrewIds], entryFor },
    known,
  );
}

// Read marks and minima
export function ownEntriesOf(db: Firestore, pilotId: string, known: string | null): Promise<EntryPage> {
  const query = uploadsIn(db).where('flightId', '==', null).where('ownerId', '==', pilotId);
  return pageOf(db, { query, scope: pilotId, entryFor: (upload) => upload }, known);
}
