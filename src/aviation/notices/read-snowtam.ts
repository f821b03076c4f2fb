import { foldText } from '@/aviation/feeds/message-text';
import { readMonthTime } from '@/aviation/feeds/message-time';
import type { Notice } from '@/aviation/notices/notice-schema';
import { shortLivedNotice } from '@/aviation/notices/short-lived-notice';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';

// Throws a Refusal when its aerodrome or its time can't be read.
export function readSnowtam(text: string, now: Instant): Notice {
  const folded = foldText(text);
  // SNOWTAM 0042 ESSA, or else the heading SWES0042 ESSA
  const [, number = null, named] =
    /\bSNOWTAM(?: (\d{1,4})\b)?(?: (?:A\) ?)?([A-Z][A-Z0-9]{3})\b)?/.exec(folded) ?? [];
  const location = named ?? /^SW[A-Z]{2} ?\d{4} ([A-Z]{4})\b/.exec(folded)?.[1];
  if (!location) throw new Refusal('it names no aerodrome');

  // Each runway has its own time of assessment, and the newest dates the message.
  const assessments =
    folded.slice(folded.indexOf('SNOWTAM')).match(/\b\d{8}(?= (?:C\)|RWY|\d\d[LCR]?\b))/g) ?? [];
  const validFrom = assessments
    .flatMap((digits) => readMonthTime(digits, now) ?? [])
    .sort()
    .pop();
  if (!validFrom) throw new Refusal('it has no runway with a time of assessment such as 01100530');

  return shortLivedNotice({ type: 'SNOWTAM', location, number, text, validFrom });
}
