import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { isSharedKind } from '@/core/records/entries/entry-kinds';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';

export type SkippedEntry = { id: string | null; pilotId: string | null; reason: string };

// What can still be told about an entry that is otherwise unreadable
const knownText = z.string().nullable().catch(null);
const originSchema = z.object({ id: knownText, ownerId: knownText }).catch({ id: null, ownerId: null });

// Any pilot can upload an entry that names any flight, so only those by its own crew are looked at.
export function countedEntries(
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
      const reason = error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
      skipped.push({ id, pilotId: ownerId, reason });
    } else if (entry.flightId === flight.id && isSharedKind(entry.kind)) {
      entries.push(entry);
    }
  }
  return { entries: uniqBy(entries, ({ id }) => id), skipped };
}
