import { takeRightWhile } from 'es-toolkit';

import type { Feed } from '@/aviation/feeds/feed';
import { foldText } from '@/aviation/feeds/message-text';
import { firOfCentre } from '@/aviation/notices/faa-centres';
import { notamId, noticeId } from '@/aviation/notices/ids';
import { readNotamPeriod } from '@/aviation/notices/notam-period';
import { Refusal } from '@/aviation/refusal';
import type { Instant } from '@/aviation/time/instant';

// !ABC 01/023 ABC: who numbered it, the number, and the place. Its ICAO number or its part may come between.
export const FAA_HEADING =
  /^!? ?([A-Z0-9]{3,4}) (\d{1,2}\/\d{3,4}) (?:\([A-Z]\d{4}\/\d\d\) |PART \d+ OF \d+ )?([A-Z0-9]{3,4})\b ?/;
// !ABC C01/023, !ABC 01/030 DEF CANCEL 01/023 or !FDC 7/1300 FDC CANCEL 7/1234 DEF
const CANCELLATION =
  /^!? ?(\w{3,4}) (?:C|[\d/]+ (?:(\w{3,4}) )?(?:CANCEL|CNL) )(\d{1,2}\/\d{3,4})(?: (\w{3,4})$)?/;
const PERIOD = /\b(\d{10}|WIE) ?- ?(\d{10}(?: ?EST)?|PERM|UFN)\b/g;
const DAYS = /^(?:DLY|DAILY|MON|TUE|WED|THU|FRI|SAT|SUN)\b/;
const HOURS = /^(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)$/;

// A NOTAM in FAA domestic form. Throws a Refusal when its place or its times can't be read.
export function readFaaNotam(text: string, now: Instant): Pick<Feed, 'notices' | 'withdrawals'> {
  const folded = foldText(text);
  const [, canceller, placeBefore, cancelled, placeAfter] = CANCELLATION.exec(folded) ?? [];
  if (canceller && cancelled) {
    const { location, number } = nameOf(canceller, cancelled, placeAfter ?? placeBefore ?? canceller);
    return { notices: [], withdrawals: [{ kind: 'notice', targetId: notamId(location, number), location }] };
  }

  const [, issuer, serial, place] = FAA_HEADING.exec(folded) ?? [];
  if (!issuer || !serial || !place) {
    throw new Refusal('it does not start with a number and a place, as !ABC 01/023 ABC');
  }
  const period = [...folded.matchAll(PERIOD)].pop();
  if (!period) throw new Refusal('it has no period such as 2701101200-2701101800');

  const fir = firOfCentre(place);
  const named = { type: fir ? 'FIR_NOTAM' : 'NOTAM', ...nameOf(issuer, serial, place), text } as const;
  const notice = {
    id: noticeId(named),
    ...named,
    ...readNotamPeriod(period[1] ?? '', period[2] ?? '', now),
    qCode: null,
    fir,
    schedule: scheduleAtEnd(folded.slice(0, period.index).replace(FAA_HEADING, '').trim()),
  };
  return { notices: [notice], withdrawals: [] };
}

// An airfield keeps its three-letter code, since no rule turns OGG into PHOG. Each issuer counts for itself.
function nameOf(issuer: string, serial: string, place: string): { location: string; number: string } {
  return { location: firOfCentre(place) ?? place, number: issuer === place ? serial : `${issuer} ${serial}` };
}

// The hours stand just before the period: "... CLSD MON-FRI 2200-0500".
function scheduleAtEnd(body: string): string | null {
  const words = body.split(' ');
  const schedule = takeRightWhile(words, (word) => DAYS.test(word) || HOURS.test(word));
  const earlier = words.slice(0, words.length - schedule.length);
  // After EXC they are the hours when it does not apply. After other days or hours they are only some of them.
  const isException = /^EXC(?:EPT)?$/.test(earlier[earlier.length - 1] ?? '');
  const isOnlyPart = earlier.some((word) => DAYS.test(word) || HOURS.test(word.replace(',', '')));
  return DAYS.test(schedule[0] ?? '') && !isException && !isOnlyPart ? schedule.join(' ') : null;
}
