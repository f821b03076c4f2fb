import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';

export type SkippedEntry = { id: string | null; pilotId: string | null; reason: string };

// What can still be told about an entry that is otherwise unreadable
const knownText = idSchema.nullable().catch(null);
const originSchema = z.object({ id: knownText, ownerId: knownText }).catch({ id: null, ownerId: null });

// The crew's shared entries, and those of theirs that can't be read
export function readUploads(
  flight: Flight,
  rawEntries: readonly unknown[],
): { entries: Entry[]; skipped: SkippedEntry[] } {
  const entries: Entry[] = [];
  const skipped: SkippedEntry[] = [];
  for (const raw of rawEntries) {
    const { id, ownerId } = originSchema.parse(raw);
    if (ownerId !== null && !flight.everCrewIds.includes(ownerId)) continue;

    const { data: entry, error } = entrySchema.safeParse(raw);
    if (error) {
      const reason = error.issues
        .slice(0, 3)
        .map(({ path, message }) => [...path, message].join(': '))
        .join('; ');
      skipped.push({ id, pilotId: ownerId, reason });
    } else if (entry.flightId && flightIdsOf(flight).includes(entry.flightId) && isSharedKind(entry.kind)) {
      entries.push(entry);
    }
  }
  return { entries: uniqBy(entries, ({ id }) => id), skipped };
}
