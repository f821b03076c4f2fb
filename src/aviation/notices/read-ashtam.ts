import { compact, uniq } from 'es-toolkit';

import { foldText } from '@/aviation/feeds/message-text';
import { readFullTime, readMonthTime } from '@/aviation/feeds/message-time';
import { firsInItemA } from '@/aviation/notices/ashtam-firs';
import { letteredItems } from '@/aviation/notices/lettered-items';
import type { Notice } from '@/aviation/notices/notice-schema';
import { shortLivedNotice } from '@/aviation/notices/short-lived-notice';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';

// One notice for each FIR. Throws a Refusal when its FIR or its time can't be read.
export function readAshtam(text: string, now: Instant): Notice[] {
  const folded = foldText(text);
  const [, headingFir, headingTime] = /^VA[A-Z]{2} ?\d{4} ([A-Z]{4}) (\d{8})\b/.exec(folded) ?? [];
  const items = letteredItems(folded);

  const firs = uniq(compact([headingFir, ...firsInItemA(items.A ?? '')]));
  if (firs.length === 0)
    throw new Refusal('neither its heading nor item A gives the four-letter code of its FIR');

  // Item B dates the eruption, which can be days before this message.
  const digits = headingTime ?? items.B?.replace(/\D/g, '') ?? '';
  const validFrom = readFullTime(digits) ?? readMonthTime(digits, now);
  if (!validFrom) throw new Refusal('its time (item B) is missing or is not a time such as 01100530');

  const number = /\bASHTAM ([\d/]+)/.exec(folded)?.[1] ?? null;
  return firs.map((location) => shortLivedNotice({ type: 'ASHTAM', location, number, text, validFrom }));
}

// Item C without the volcano's catalogue number
export function volcanoOf(text: string): string | null {
  const name = /^\D+/.exec(letteredItems(foldText(text)).C ?? '')?.[0].trim();
  return name && !/^(?:NIL|UNKNOWN)/.test(name) ? name : null;
}
