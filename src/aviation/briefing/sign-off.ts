import { z } from 'zod';

import { missingPartsOf, PART_NAMES, type PartStatuses } from '@/aviation/briefing/parts';
import { signatureFields } from '@/aviation/entries/briefing-bodies';
import type { BodyOf, Entry, EntryOf } from '@/aviation/entries/entry-schema';
import { entriesOfKind } from '@/aviation/entries/merge';
import { signOffBy } from '@/aviation/flight/flight-state';
import { savedRecalcs } from '@/aviation/fuel/recalculate';
import { formatTime } from '@/aviation/time/format';

export const CREW_ROLES = ['Captain', 'First officer'];

export const signOffFormSchema = z.object({
  name: z.string().trim().pipe(signatureFields.name),
  crewRole: signatureFields.crewRole,
  isReviewed: z.boolean().refine(Boolean, 'Tick this once you have reviewed the briefing'),
});
export type Signature = z.infer<typeof signOffFormSchema>;

// What a sign-off says of the briefing, besides the version of each item
export type SignedBasis = Pick<BodyOf<'signOff'>, 'revisionId' | 'recalcId' | 'staleParts' | 'missingParts'>;

export function signedBasis(revisionId: string, entries: readonly Entry[], parts: PartStatuses): SignedBasis {
  return {
    revisionId,
    recalcId: savedRecalcs(entries, revisionId)[0]?.id ?? null,
    staleParts: PART_NAMES.filter((name) => parts[name].fetchedUtc !== null && parts[name].isStale),
    missingParts: missingPartsOf(parts),
  };
}

// Oldest first
export function crewSignOffs(entries: readonly Entry[], revisionId: string): EntryOf<'signOff'>[] {
  return entriesOfKind(entries, 'signOff').filter((entry) => entry.revisionId === revisionId);
}

// Where signing stands for one pilot. Another pilot's signature never reads as their own.
export function describeSignOffs(entries: readonly Entry[], pilotId: string, revisionId: string): string {
  const own = signOffBy(entries, pilotId, revisionId);
  if (own) return `Signed ${formatTime(own.madeUtc)} as ${own.crewRole.toLowerCase()}`;
  const hasSignedEarlierPlan = entriesOfKind(entries, 'signOff').some(({ ownerId }) => ownerId === pilotId);
  if (hasSignedEarlierPlan) return 'You have not signed the new plan';
  const [other] = crewSignOffs(entries, revisionId);
  if (!other) return 'Not signed';
  return `Not signed by you · ${other.crewRole.toLowerCase()} signed ${formatTime(other.madeUtc)}`;
}
