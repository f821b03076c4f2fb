import { sortBy } from 'es-toolkit';

import type { Entry } from '@/core/records/entries/entry-schema';
import { allFields } from '@/core/records/entries/merge';

// What pilots recorded for one field unaware of each other. The first is the one that the report uses.
export type Disagreement = [used: Entry, ...others: Entry[]];

// In the order that each field was first recorded
export function disagreementsIn(entries: readonly Entry[]): Disagreement[] {
  const disputed = allFields(entries).filter(({ rivals }) => rivals.length > 0);
  return sortBy(disputed, [(field) => field.entries[0]?.sequence, ({ standing }) => standing.id]).map(
    ({ standing, rivals }) => [standing, ...rivals],
  );
}
