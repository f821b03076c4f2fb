import { takeRightWhile } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { notamId, noticeId } from '@/core/aviation/notices/ids';
import { FAA_HEADING } from '@/core/aviation/notices/notice-text';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import type { Feed } from '@/core/readers/messages/feed';
import { readNotamPeriod, startsOnReceipt } from '@/core/readers/messages/notam-period';
import { FAA_PERIOD, FAA_VALIDITY } from '@/core/readers/messages/notice-ends';

const MAINLAND_CENTRE = /^Z(?:AB|AK|AU|BW|DC|DV|FW|HU|ID|JX|KC|LA|LC|MA|ME|MP|NY|OA|OB|SE|TL|WY)$/;
const OTHER_CENTRES: Partial<Record<string, string>> = { ZAN: 'PAZA', ZHN: 'PHZH', ZSU: 'TJZS', ZUA: 'PGZU' };

// The FAA names a FIR by its control centre: ZNY is KZNY. Null for any other code, such as an airfield's.
export function firOfCentre(code: string): string | null {
  return MAINLAND_CENTRE.test(code) ? `K${code}` : (OTHER_CENTRES[code] ?? null);
}

// !ABC C01/023, !ABC 01/030 DEF CANCEL 01/023 or !FDC 7/1300 FDC CANCEL 7/1234 DEF
const CANCELLATION =
  /^!? ?(\w{3,4}) (?:C|[\d/]+ (?:(\w{3,4}) )?(?:CANCEL|CNL) )(\d{1,2}\/\d{3,4})(?: (\w{3,4})$)?/;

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
  const { start, end, body } = validityOf(text.toUpperCase());

  const fir = firOfCentre(place);
  const named = { type: fir ? 'FIR_NOTAM' : 'NOTAM', ...nameOf(issuer, serial, place), text } as const;
  const notice = {
    id: noticeId(named),
    ...named,
    ...readNotamPeriod(start, end, now),
    qCode: null,
    fir,
    schedule: scheduleAtEnd(foldText(body).replace(FAA_HEADING, '').trim()),
  };
  return { notices: [notice], withdrawals: [] };
}

// `body` is the text before the validity.
function validityOf(text: string): { start: string; end: string; body: string } {
  const validity = [...text.matchAll(new RegExp(FAA_VALIDITY, 'gm'))].pop();
  if (validity)
    return { start: validity[1] ?? '', end: validity[2] ?? '', body: text.slice(0, validity.index) };
  if (!FAA_PERIOD.test(text)) throw new Refusal('it has no period such as 2701101200-2701101800');
  // With times in its text alone, it holds from the earliest until it is withdrawn.
  const [earliest = ''] = (text.match(/\b\d{10}/g) ?? []).sort();
  return { start: startsOnReceipt(text) ? 'WIE' : earliest, end: '', body: '' };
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
