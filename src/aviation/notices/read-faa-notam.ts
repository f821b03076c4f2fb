import { takeRightWhile } from 'es-toolkit';

import { foldText } from '@/aviation/feeds/message-text';
import { firOfCentre } from '@/aviation/notices/faa-centres';
import { noticeId } from '@/aviation/notices/ids';
import { readNotamPeriod } from '@/aviation/notices/notam-period';
import type { Notice } from '@/aviation/notices/notice-schema';
import { Refusal } from '@/aviation/refusal';

// !ABC 01/023 ABC: who numbered it, the number, and the place
const HEADING = /^! ?([A-Z0-9]{3,4}) (\d{1,2}\/\d{3,4}) (?:\([A-Z]\d{4}\/\d\d\) )?([A-Z0-9]{3,4})\b/;
const PERIOD = /\b(\d{10}) ?- ?(\d{10}(?: ?EST)?|PERM|UFN)\b/g;
const DAYS = /^(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN)\b/;
const HOURS = /^(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)$/;

// A NOTAM in FAA domestic form. An airfield keeps its three-letter code, since no rule turns OGG into
// PHOG. Throws a Refusal when its place or its times can't be read.
export function readFaaNotam(text: string): Notice {
  const folded = foldText(text);
  const [, issuer, serial, place] = HEADING.exec(folded) ?? [];
  if (!serial || !place) throw new Refusal('it does not start with a number and a place, as !ABC 01/023 ABC');
  const period = [...folded.matchAll(PERIOD)].pop();
  if (!period) throw new Refusal('it has no period such as 2701101200-2701101800');

  const fir = firOfCentre(place);
  const notice = {
    type: fir ? 'FIR_NOTAM' : 'NOTAM',
    location: fir ?? place,
    // Each issuer counts for itself.
    number: issuer === place ? serial : `${issuer} ${serial}`,
    text,
  } as const;
  return {
    id: noticeId(notice),
    ...notice,
    ...readNotamPeriod(period[1] ?? '', period[2] ?? ''),
    qCode: null,
    fir,
    schedule: scheduleAtEnd(folded.slice(0, period.index).trim()),
  };
}

// The hours stand just before the period: "... CLSD MON-FRI 2200-0500".
function scheduleAtEnd(body: string): string | null {
  const words = body.split(' ');
  const schedule = takeRightWhile(words, (word) => DAYS.test(word) || HOURS.test(word));
  // After EXC they are the hours when it does not apply, and after AND or a comma only some of them.
  const isWhole = !/^(?:EXC|EXCEPT|AND)$|,$/.test(words[words.length - schedule.length - 1] ?? '');
  return isWhole && DAYS.test(schedule[0] ?? '') ? schedule.join(' ') : null;
}
