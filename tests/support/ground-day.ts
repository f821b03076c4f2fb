import { mapValues, pick } from 'es-toolkit';

import { PART_NAMES } from '@/core/aviation/briefing/parts';
import type { EntryBody } from '@/core/records/entries/entry-schema';

import { callAs, storeDocument } from './ground';
import { entryBy, storedFlight } from './ground-trip';
import type { CAPTAIN } from './people';

type Pilot = typeof CAPTAIN;

export async function recordAs(pilot: Pilot, flightId: string | null, ...bodies: EntryBody[]) {
  const entries = bodies.map((body) => ({ replaces: [], ...entryBy(pilot, flightId, body) }));
  for (const entry of entries) await storeDocument(`uploads/${entry.id}`, entry);
  return entries;
}

export function fetchAs(pilot: Pilot, flightId: string) {
  return callAs(pilot, 'fetchTripData', { flightId });
}

// Update data, then Sign off
export async function signAs(pilot: Pilot, flightId: string) {
  const partVersions = mapValues(
    pick(await fetchAs(pilot, flightId), PART_NAMES),
    (part) => part.versions.items,
  );
  const { revisionId } = (await storedFlight(flightId)).revisions.at(-1);
  const basis = { revisionId, recalcId: null, staleParts: [], missingParts: [], partVersions };
  await recordAs(pilot, flightId, { kind: 'signOff', name: pilot.name, crewRole: 'Captain', ...basis });
}
