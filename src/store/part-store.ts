import { z } from 'zod';

import {
  partVersionsSchema,
  type KnownParts,
  type PartAnswer,
  type PartVersions,
} from '@/core/api/crew-calls';
import { coverageSchema, type Coverage } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { StoreName } from '@/services/types';
import { createTable, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

// The versions are stored with what they describe, so a lost part is never claimed as known.
export type StoredPart<Item> = { versions: PartVersions; items: Item[]; coverage: Coverage[] };

export type PartTable<Item> = Table<StoredPart<Item>>;

export function createPartTable<Item>(
  storage: Storage,
  store: StoreName,
  name: PartName,
  itemSchema: z.ZodType<Item>,
): PartTable<Item> {
  const schema = z.object({
    versions: partVersionsSchema,
    items: z.array(itemSchema),
    coverage: z.array(coverageSchema),
  });
  return createTable<StoredPart<Item>>(storage, store, name, schema);
}

// False when the part failed, which leaves the earlier copy.
export function acceptPart<Item>(table: PartTable<Item>, id: string, answer: PartAnswer<Item>): boolean {
  if (!answer) return false;
  const { versions } = answer;
  const stored = table.get(id);
  // Another answer may have replaced the copy that this one calls unchanged.
  const items = stored?.versions.items === versions.items ? stored.items : answer.items;
  const coverage = stored?.versions.coverage === versions.coverage ? stored.coverage : answer.coverage;
  if (!items || !coverage) return false;
  if (items !== stored?.items || coverage !== stored.coverage) table.save(id, { versions, items, coverage });
  return true;
}

export function knownVersions(parts: Partial<Record<PartName, StoredPart<unknown> | null>>): KnownParts {
  return Object.fromEntries(
    Object.entries(parts).flatMap(([name, part]) => (part ? [[name, part.versions]] : [])),
  );
}

// For charts whose files have not all arrived. It matches no version of the ground's, so the whole list is sent again at the next update.
export const UNFINISHED = 'unfinished';
