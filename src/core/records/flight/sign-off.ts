import { missingPartsOf, PART_NAMES, type PartStatuses } from '@/core/aviation/briefing/parts';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { savedRecalcs } from '@/core/records/flight/recalculations';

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

// Each pilot signs for themselves, and for one revision.
export function signOffBy(
  entries: readonly Entry[],
  pilotId: string,
  revisionId: string,
): EntryOf<'signOff'> | null {
  const signOffs = entriesOfKind(entries, 'signOff');
  return signOffs.find((entry) => entry.ownerId === pilotId && entry.revisionId === revisionId) ?? null;
}
