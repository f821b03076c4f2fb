import { chunk } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';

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

// !ABC 01/023 ABC: who numbered it, the number, and the place. Its ICAO number or its part may come between.
export const FAA_HEADING =
  /^!? ?([A-Z0-9]{3,5}) (\d{1,2}\/\d{3,5}|[A-Z]\d{4}\/\d\d) (?:\([A-Z]\d{4}\/\d\d\) |PART \d+ OF \d+ )?([A-Z0-9]{3,4})\b ?/;

// Item C without the volcano's catalogue number
export function volcanoOf(text: string): string | null {
  const name = /^\D+/.exec(letteredItems(foldText(text)).C ?? '')?.[0].trim();
  return name && !/^(?:NIL|UNKNOWN)/.test(name) ? name : null;
}
