import { chunk } from 'es-toolkit';

type LetteredItems = Partial<Record<string, string>>;

// "A) ESSA B) 2701101200" -> { A: 'ESSA', B: '2701101200' }.
// The first of each letter counts, since the free text may have a lettered list of its own.
export function letteredItems(folded: string): LetteredItems {
  const items: LetteredItems = {};
  for (const [letter = '', value = ''] of chunk(folded.split(/([A-KQ])\)/).slice(1), 2)) {
    items[letter] ??= value.trim();
  }
  return items;
}
