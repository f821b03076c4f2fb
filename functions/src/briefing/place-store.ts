import { compact, uniq } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { filedKindOf, placeSchema, type FiledKind } from '@/core/api/ops-messages';
import type { Coverage, FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { icaoSchema } from '@/core/aviation/codes';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, type Instant } from '@/core/aviation/time';

import { readEach } from '../backend/queries';
import type { MessageCollection } from './message-store';

// The United States and its territories
const FAA_AIRFIELD = /^(K|P|T[IJ]|NST)/;

// A message of these kinds can come and go within this time, so an older set says nothing about now.
const SET_LASTS_HOURS: Partial<Record<FiledKind, number>> = { SIGMET: 6, SNOWTAM: 8, ASHTAM: 24, NOTAM: 24 };

type FeedRecord = {
  // The last message, even an unchanged one
  heardUtc?: Instant;
  // The last complete set. Without `isComplete`, it is format 1's time of the last message.
  publishedUtc?: Instant;
  isComplete?: boolean;
  setNumber?: number;
};

// What the ground has published for one airfield or FIR
export type PlaceRecord = {
  faaCode?: string;
  // Every FIR that the Q-lines of its NOTAMs have named
  firs?: string[];
  feeds?: Partial<Record<FiledKind, FeedRecord>>;
  // The latest changes to its messages, oldest first
  changes?: Partial<Record<MessageCollection, { stamp: string; ids: string[] }[]>>;
};

// A place on a route, and every code that its messages may be filed under
export type RoutePlace = { icao: string; codes: string[] };

export function placeReference(db: Firestore, code: string): DocumentReference<PlaceRecord> {
  return db.collection('places').doc(code);
}

// KJFK is JFK, but only the plan can say that PHOG is OGG. Elsewhere the three-letter code must
// not be used: to the FAA, MAN is an airfield in Idaho and not Manchester.
export function faaCodeOf({ icao, iata }: Pick<Airfield, 'icao' | 'iata'>): string | null {
  if (!FAA_AIRFIELD.test(icao)) return null;
  return placeSchema.safeParse(icao.startsWith('K') ? icao.slice(1) : iata).data ?? null;
}

export function icaosByCode(places: RoutePlace[]): Map<string, string> {
  return new Map(places.flatMap(({ icao, codes }) => codes.map((code) => [code, icao])));
}

export async function readPlaces(
  db: Firestore,
  codes: string[],
  transaction?: Transaction,
): Promise<Map<string, PlaceRecord>> {
  const references = uniq(codes).map((code) => placeReference(db, code));
  return new Map(
    (await readEach(transaction ?? db, references)).map((stored) => [stored.id, stored.data() ?? {}]),
  );
}

export function hasLaterSet(record: PlaceRecord | undefined, kind: FiledKind, setNumber: number): boolean {
  return (record?.feeds?.[kind]?.setNumber ?? 0) > setNumber;
}

// A Q-line says EGXX for "several FIRs of this state", which is not a FIR.
const qLineSchema = z.object({
  location: z.string(),
  fir: icaoSchema.refine((code) => !code.endsWith('XX')),
});

// `items` are stored messages of any kind.
export function firsNamedIn(items: unknown[]): string[] {
  return uniq(items.flatMap((item) => qLineSchema.safeParse(item).data?.fir ?? []));
}

// The FIRs that `items` name stay on record, so that a FIR's SIGMETs outlast the NOTAM that named it.
export function updatePlace(
  transaction: Transaction,
  place: DocumentReference<PlaceRecord>,
  feeds: PlaceRecord['feeds'],
  items: unknown[],
): void {
  const firs = firsNamedIn(items);
  const update = firs.length > 0 ? { feeds, firs: FieldValue.arrayUnion(...firs) } : { feeds };
  transaction.set(place, update, { merge: true });
}

function latest(times: (Instant | undefined)[]): Instant | null {
  return compact(times).sort().at(-1) ?? null;
}

// A list of notices is as old as its last complete set, whatever single messages came after.
function ageOf(feeds: FeedRecord[], kind: FiledKind, now: Instant): Omit<Coverage, 'place' | 'kind'> {
  const completeUtc = latest(
    feeds.map(({ isComplete, publishedUtc }) => (isComplete ? publishedUtc : undefined)),
  );
  const hours = SET_LASTS_HOURS[kind];
  if (!completeUtc || !hours) {
    const publishedUtc = latest(feeds.flatMap((feed) => [feed.heardUtc, feed.publishedUtc]));
    return { publishedUtc, isComplete: completeUtc !== null };
  }
  const hasExpired = now > minutesAfter(completeUtc, hours * 60);
  return { publishedUtc: completeUtc, isComplete: !hasExpired, ...(hasExpired && { hasExpired }) };
}

export function coverageOf(
  records: Map<string, PlaceRecord>,
  places: RoutePlace[],
  kinds: FeedKind[],
  now: Instant,
): Coverage[] {
  return places.flatMap(({ icao, codes }) =>
    kinds.map((kind) => {
      const filedKind = filedKindOf(kind);
      const feeds = codes.flatMap((code) => records.get(code)?.feeds?.[filedKind] ?? []);
      return { place: icao, kind, ...ageOf(feeds, filedKind, now) };
    }),
  );
}
