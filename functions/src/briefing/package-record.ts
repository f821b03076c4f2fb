import { mapValues, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { PartName } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';

import { flightsIn } from '../flights/flight-store';
import { keepGathering } from '../flights/gatherings';
import { versionOf, type Part } from './part-answer';

type PackageHeader = { flightId: string; pilotId: string; revisionId: string; gatheredUtc: Instant };
type PartRecord = { version: string; count: number; places: string[] };

// What was last gathered for one pilot of one flight. A part that failed is null.
export type PackageRecord = PackageHeader & { parts: Record<PartName, PartRecord | null> };

export function packageReference(
  db: Firestore,
  flightId: string,
  pilotId: string,
): DocumentReference<PackageRecord> {
  return flightsIn(db).doc(flightId).collection('packages').doc(pilotId) as DocumentReference<PackageRecord>;
}

function partRecord({ items, coverage }: Part<unknown>): PartRecord {
  return {
    version: versionOf(items),
    count: items.length,
    places: uniq(coverage.map(({ place }) => place)),
  };
}

export async function recordPackage(
  db: Firestore,
  header: PackageHeader,
  gathered: Record<PartName, Part<unknown> | null>,
): Promise<void> {
  const parts = mapValues(gathered, (part) => part && partRecord(part));
  await Promise.all([
    packageReference(db, header.flightId, header.pilotId).set({ ...header, parts }),
    keepGathering(db, header, gathered),
  ]);
}
