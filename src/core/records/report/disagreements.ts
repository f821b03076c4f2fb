import { groupBy, isEqual, uniqBy } from 'es-toolkit';

import { mergeKeyOf } from '@/core/records/entries/entry-kinds';
import type { Entry } from '@/core/records/entries/entry-schema';
import { compareEntries } from '@/core/records/entries/merge';

// Each pilot's last word on one field. The first is the one that the report uses.
export type Disagreement = [used: Entry, ...others: Entry[]];

export function disagreementsIn(entries: readonly Entry[]): Disagreement[] {
  const newestFirst = entries.filter((entry) => 'value' in entry).sort((a, b) => compareEntries(b, a));
  const byField = groupBy(newestFirst, (entry) => `${entry.kind} ${mergeKeyOf(entry)}`);
  return Object.values(byField)
    .reverse()
    .flatMap((field): Disagreement[] => {
      const [used, ...others] = uniqBy(field, ({ ownerId }) => ownerId);
      return used && others.some(({ value }) => !isEqual(value, used.value)) ? [[used, ...others]] : [];
    });
}
