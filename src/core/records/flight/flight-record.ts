import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';
import { flightHeaderSchema, type FlightKey } from '@/core/aviation/plan/plan-schema';
import { instantSchema } from '@/core/aviation/time';
import type { EntryOf } from '@/core/records/entries/entry-schema';

const revisionSummarySchema = z.object({
  revisionId: idSchema,
  issuedUtc: instantSchema,
  // Set when a pilot replaced the plan of a flight that is not theirs: only they fly this revision.
  onlyForId: idSchema.nullable(),
  header: flightHeaderSchema,
});
export type RevisionSummary = z.infer<typeof revisionSummarySchema>;

// A document in `flights`. Its header fields are those of the owner's newest revision.
// The state is not stored: it is worked out from the entries.
export const flightRecordSchema = flightHeaderSchema.extend({
  id: idSchema,
  // The pilot who imported the flight, or null when ops published it
  ownerId: idSchema.nullable(),
  crewIds: z.array(idSchema),
  // Everyone who is or was on the crew, whose entries count
  everCrewIds: z.array(idSchema),
  // Oldest first
  revisions: z.array(revisionSummarySchema).min(1),
  isCancelled: z.boolean(),
  // When the ground received the first close
  receivedUtc: instantSchema.nullable(),
  lastUpdatedUtc: instantSchema,
});
export type Flight = z.infer<typeof flightRecordSchema>;

// The revisions that this pilot flies, oldest first. With null, those of the flight's owner.
export function revisionsFor(flight: Flight, pilotId: string | null): RevisionSummary[] {
  return flight.revisions.filter(({ onlyForId }) => onlyForId === null || onlyForId === pilotId);
}

export function currentRevision(flight: Flight, pilotId: string | null): RevisionSummary {
  const newest = revisionsFor(flight, pilotId).at(-1);
  if (!newest) throw new Error(`Flight ${flight.id} has no plan`);
  return newest;
}

export function withRevision(flight: Flight, summary: RevisionSummary): Flight {
  if (flight.revisions.some(({ revisionId }) => revisionId === summary.revisionId)) return flight;
  const revised = { ...flight, revisions: sortBy([...flight.revisions, summary], ['issuedUtc']) };
  return { ...revised, ...currentRevision(revised, null).header };
}

// The phone shows an import with this before it is sent, and the server stores the same result.
export function withImport(flight: Flight | null, flightId: string, entry: EntryOf<'import'>): Flight {
  const { id: revisionId, ownerId, issuedUtc, header } = entry;
  if (flight) {
    const onlyForId = flight.ownerId === ownerId ? null : ownerId;
    return withRevision(flight, { revisionId, issuedUtc, onlyForId, header });
  }
  return {
    ...header,
    id: flightId,
    ownerId,
    crewIds: [ownerId],
    everCrewIds: [ownerId],
    revisions: [{ revisionId, issuedUtc, onlyForId: null, header }],
    isCancelled: false,
    receivedUtc: null,
    lastUpdatedUtc: issuedUtc,
  };
}

// CK101_2027-01-15_EGPH_LPFR
export function opsFlightId({ flightNumber, date, depIcao, destIcao }: FlightKey): string {
  const safeNumber = flightNumber.replace(/[^A-Za-z0-9]/g, '-').slice(0, 32);
  return [safeNumber, date, depIcao, destIcao].join('_');
}

// A pilot who took such an id would own the flight that ops publish under it later.
export function isReservedForOps(id: string): boolean {
  return id.includes('_');
}
