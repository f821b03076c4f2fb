import { uniq } from 'es-toolkit';

import { recalculate, type Load } from '@/core/aviation/fuel/recalculate';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { fieldsOf } from '@/core/records/entries/merge';

export function recalcBody(load: Load, revision: PlanRevision): BodyOf<'recalc'> {
  return { kind: 'recalc', revisionId: revision.revisionId, ...recalculate(load, revision.plan) };
}

// Both pilots' recalculations, newest first, so the first is the one that stands. Each belongs to the revision whose trip fuel it used.
export function savedRecalcs(entries: readonly Entry[], revisionId: string): EntryOf<'recalc'>[] {
  const field = fieldsOf(entries, 'recalc').get(revisionId);
  return field ? uniq([field.standing, ...field.entries.reverse()]) : [];
}
