import type { Firestore } from 'firebase-admin/firestore';

import type { CrewEntries } from '@/core/api/crew-calls';
import { PROTOCOL } from '@/core/api/protocol';
import type { Flight } from '@/core/records/flight/flight-record';
import { countedEntries } from '@/core/records/report/counted-entries';

import { sharedUploadsIn } from './entry-store';

// Entries and past crew are only ever added, so their counts make a version that costs one read.
// A newer server can read entries that the last one could not.
function entriesVersion(flight: Flight, uploadCount: number): string {
  return `${PROTOCOL}.${uploadCount}.${flight.everCrewIds.length}`;
}

export async function crewEntriesOf(
  db: Firestore,
  flight: Flight,
  known: string | null,
): Promise<CrewEntries> {
  const query = sharedUploadsIn(db).where('flightId', '==', flight.id);
  if (known !== null) {
    const { count } = (await query.count().get()).data();
    if (entriesVersion(flight, count) === known) return { version: known, entries: null };
  }
  const uploads = (await query.get()).docs.map((upload) => upload.data());
  return {
    version: entriesVersion(flight, uploads.length),
    entries: countedEntries(flight, uploads).entries,
  };
}
