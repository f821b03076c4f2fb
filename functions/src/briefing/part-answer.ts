import type { PartAnswer, PartVersions } from '@/core/api/crew-calls';
import type { Coverage } from '@/core/aviation/briefing/briefing-schema';

import { jsonDigest } from '../backend/digest';

export type Part<Item> = { items: Item[]; coverage: Coverage[] };

export async function withoutCoverage<Item>(items: Promise<Item[]>): Promise<Part<Item>> {
  return { items: await items, coverage: [] };
}

// Leaves out what the phone already has.
export function answerPart<Item>(part: Part<Item> | null, known: PartVersions | undefined): PartAnswer<Item> {
  if (!part) return null;
  const versions = { items: jsonDigest(part.items), coverage: jsonDigest(part.coverage) };
  return {
    versions,
    items: versions.items === known?.items ? null : part.items,
    coverage: versions.coverage === known?.coverage ? null : part.coverage,
  };
}
