import { recalculate, type Load } from '@/core/aviation/fuel/recalculate';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';

export function recalcBody(load: Load, revision: PlanRevision): BodyOf<'recalc'> {
  return { kind: 'recalc', revisionId: revision.revisionId, ...recalculate(load, revision.plan) };
}

// Both pilots' recalculations, newest first. Each belongs to the revision whose trip fuel it used.
export function savedRecalcs(entries: readonly Entry[], revisionId: string): EntryOf<'recalc'>[] {
  return entriesOfKind(entries, 'recalc')
    .filter((entry) => entry.revisionId === revisionId)
    .reverse();
}
