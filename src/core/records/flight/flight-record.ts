import { z } from 'zod';

import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { idSchema } from '@/core/aviation/codes';
import { flightHeaderSchema, planRevisionSchema, type FlightKey } from '@/core/aviation/plan/plan-schema';
import { instantSchema } from '@/core/aviation/time';
import { planFactsSchema } from '@/core/records/entries/entry-schema';
import { isNoticeInForce } from '@/core/records/entries/personal';
import { FORMAT, migrate } from '@/core/records/flight/migrations';

const revisionSummarySchema = z.object({
  revisionId: idSchema,
  issuedUtc: instantSchema,
  // Set when a pilot replaced the plan of a flight that is not theirs: only they fly this revision.
  onlyForId: idSchema.nullable(),
  header: flightHeaderSchema,
  // Null for a format-1 revision, until the flight's plans next change
  facts: planFactsSchema.nullable().default(null),
});
export type RevisionSummary = z.infer<typeof revisionSummarySchema>;

export const reasonSchema = z
  .string()
  .trim()
  .min(1, 'Give a reason')
  .max(500, 'Keep the reason to 500 characters');

const reopeningSchema = z.object({
  id: idSchema,
  reason: reasonSchema,
  byEmail: z.string(),
  reopenedUtc: instantSchema,
});
export type Reopening = z.infer<typeof reopeningSchema>;

// A document in `flights`. Its header fields are those of the owner's newest revision.
// The state is not stored: it is worked out from the entries.
export const flightRecordSchema = flightHeaderSchema.extend({
  id: idSchema,
  format: z.int(),
  // The pilot who imported the flight, or null when ops published it
  ownerId: idSchema.nullable(),
  crewIds: z.array(idSchema),
  // Everyone who is or was on the crew
  everCrewIds: z.array(idSchema),
  // By pilot, such as "Captain". A pilot whom ops gave no role is left out.
  crewRoles: z.record(idSchema, z.string()).default({}),
  // As on each pilot's account when they were put on the flight
  crewNames: z.record(idSchema, z.string()).default({}),
  // When each of the former crew was taken off
  removals: z.array(z.object({ pilotId: idSchema, removedUtc: instantSchema })),
  // Pilots' imports of this same flight, whose entries are now its own
  joinedIds: z.array(idSchema),
  // Set on such an import, which from then on only points to the flight
  joinedToId: idSchema.nullable(),
  // Oldest first
  reopenings: z.array(reopeningSchema),
  // Only then do entries in format 1 count after a close or a removal, so a hand-made one can't pose as old.
  beganInFormat1: z.boolean(),
  // Oldest first
  revisions: z.array(revisionSummarySchema).min(1),
  // For this crew alone. Ended ones and earlier wordings stay, since a pilot may have signed for them.
  opsNotices: z.array(opsNoticeSchema).default([]),
  isCancelled: z.boolean(),
  // When the ground received the close that counts
  receivedUtc: instantSchema.nullable(),
  lastUpdatedUtc: instantSchema,
});
export type Flight = z.infer<typeof flightRecordSchema>;

// For what comes out of storage, in whichever format it went in
export const storedFlightSchema = z.preprocess((stored) => migrate('flight', stored), flightRecordSchema);
export const storedPlanSchema = z.preprocess((stored) => migrate('plan', stored), planRevisionSchema);

export function newFlight(id: string, ownerId: string | null, first: RevisionSummary): Flight {
  const crewIds = ownerId ? [ownerId] : [];
  return {
    ...first.header,
    id,
    format: FORMAT,
    ownerId,
    crewIds,
    everCrewIds: crewIds,
    crewRoles: {},
    crewNames: {},
    removals: [],
    joinedIds: [],
    joinedToId: null,
    reopenings: [],
    beganInFormat1: false,
    revisions: [first],
    opsNotices: [],
    isCancelled: false,
    receivedUtc: null,
    lastUpdatedUtc: first.issuedUtc,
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

// Every id that one of the flight's entries may carry
export function flightIdsOf({ id, joinedIds }: Flight): string[] {
  return [id, ...joinedIds];
}

// The company's notices and the flight's own. Those that had ended when the ground last saved the flight are
// left out, so that a withdrawal does not wait for a phone's clock.
export function opsNoticesFor(
  flight: Pick<Flight, 'opsNotices' | 'lastUpdatedUtc'>,
  company: OpsNotice[],
): OpsNotice[] {
  const own = flight.opsNotices.filter((notice) => isNoticeInForce(notice, flight.lastUpdatedUtc));
  return own.length > 0 ? [...own, ...company] : company;
}
