import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { filedKindOf, placeSchema, type FiledKind } from '@/core/api/ops-messages';
import type { Coverage, FeedKind } from '@/core/aviation/briefing/briefing-schema';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';

import { readEach } from '../backend/queries';

// The United States and its territories
const FAA_AIRFIELD = /^(K|P|T[IJ]|NST)/;

// What the ground has published for one airfield or FIR
export type PlaceRecord = {
  faaCode?: string;
  feeds?: Partial<Record<FiledKind, { publishedUtc: Instant; isComplete?: boolean }>>;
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

export async function readPlaces(db: Firestore, codes: string[]): Promise<Map<string, PlaceRecord>> {
  const references = codes.map((code) => placeReference(db, code));
  return new Map((await readEach(db, references)).map((stored) => [stored.id, stored.data() ?? {}]));
}

export function coverageOf(
  records: Map<string, PlaceRecord>,
  places: RoutePlace[],
  kinds: FeedKind[],
): Coverage[] {
  return places.flatMap(({ icao, codes }) =>
    kinds.map((kind) => {
      const feeds = codes.flatMap((code) => records.get(code)?.feeds?.[filedKindOf(kind)] ?? []);
      const times = feeds.map(({ publishedUtc }) => publishedUtc).sort();
      return {
        place: icao,
        kind,
        publishedUtc: times.at(-1) ?? null,
        isComplete: feeds.some(({ isComplete }) => isComplete),
      };
    }),
  );
}
