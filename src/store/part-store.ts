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
import { createRecords, type Records } from '@/store/records';
import type { Storage } from '@/store/storage';

// The versions are stored with what they describe, so a lost part is never claimed as known.
type StoredPart<Item> = { versions: PartVersions; items: Item[]; coverage: Coverage[] };

export type PartStore<Item> = Records<StoredPart<Item>> & {
  // False when the part failed, which leaves the earlier copy.
  accept: (id: string, answer: PartAnswer<Item>) => boolean;
};

export function createPartStore<Item>(
  storage: Storage,
  storeName: StoreName,
  name: PartName,
  itemSchema: z.ZodType<Item>,
): PartStore<Item> {
  const schema = z.object({
    versions: partVersionsSchema,
    items: z.array(itemSchema),
    coverage: z.array(coverageSchema),
  });
  const records = createRecords<StoredPart<Item>>(storage, storeName, name, schema);

  function accept(id: string, answer: PartAnswer<Item>): boolean {
    if (!answer) return false;
    const { versions } = answer;
    const existing = records.read(id);
    // Another answer may have replaced the copy that this one calls unchanged.
    const items = existing?.versions.items === versions.items ? existing.items : answer.items;
    const coverage = existing?.versions.coverage === versions.coverage ? existing.coverage : answer.coverage;
    if (!items || !coverage) return false;
    if (items !== existing?.items || coverage !== existing.coverage)
      records.write(id, { versions, items, coverage });
    return true;
  }

  return { ...records, accept };
}

export function knownVersions(parts: Partial<Record<PartName, StoredPart<unknown> | null>>): KnownParts {
  return Object.fromEntries(
    Object.entries(parts).flatMap(([name, part]) => (part ? [[name, part.versions]] : [])),
  );
}
