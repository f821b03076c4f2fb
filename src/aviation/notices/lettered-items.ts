import { chunk } from 'es-toolkit';

type LetteredItems = Partial<Record<string, string>>;

// Not the last letter of words in brackets, as in "(LOCAL TIME)"
const ITEM_LETTER = /([A-KQ])\)(?<! \([A-Z /]{2,40}\))/;

// "A) ESSA B) 2701101200" -> { A: 'ESSA', B: '2701101200' }. Free text may have a lettered list of its
// own, so the first of each letter counts, and reading stops at `freeTextLetter`.
export function letteredItems(folded: string, freeTextLetter?: string): LetteredItems {
  const items: LetteredItems = {};
  for (const [letter = '', value = ''] of chunk(folded.split(ITEM_LETTER).slice(1), 2)) {
    if (letter === freeTextLetter) break;
    items[letter] ??= value.trim();
  }
  return items;
}
