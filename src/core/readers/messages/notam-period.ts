import { readFullTime } from '@/core/aviation/message-time';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { Refusal } from '@/core/aviation/refusal';
import { cutToMinute, type Instant } from '@/core/aviation/time';

type Period = Pick<Notice, 'validFrom' | 'validTo' | 'isEndEstimated'>;

const MAX_YEARS_AHEAD = 30;
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');

// 10 01 2027 12:00, 10/01/2027 12:00 or 10 JAN 2027 12:00
const DAY_FIRST = /^(\d\d?)[ /.-](\d\d|[A-Z]{3})[ /.-]\d\d(\d\d) (\d\d):?(\d\d)\b/;

const BULLETIN_TIME = String.raw`(?:\d{10}|\d{1,4}[ /.-]\w{2,3}[ /.-]\d{2,4} \d\d:?\d\d)(?: ?UTC|Z)?`;
const FROM_AND_TO = new RegExp(
  String.raw`\b(?:FROM|DU) ?: ?(${BULLETIN_TIME}|WIE) ?(?:C\) ?)?(?:TO|AU) ?: ?(${BULLETIN_TIME}(?: ?EST)?|\S+)`,
);

// A bulletin writes "FROM: … TO: …" or "DU: … AU: …" in place of items B and C.
export function periodInWords(folded: string): [start: string, end: string] | null {
  const [, start, end] = FROM_AND_TO.exec(folded) ?? [];
  return start && end ? [start, end] : null;
}

// WIE is "with immediate effect".
export function startsOnReceipt(text: string): boolean {
  return /\bWIE\b/i.test(text);
}

// ('2701101200', '2701101800EST'). EST means estimated, never Eastern time.
export function readNotamPeriod(start: string, end: string, now: Instant): Period {
  const validTo = readEnd(end);
  const isEndEstimated = validTo !== null && /EST|APRX/.test(end);
  if (startsOnReceipt(start)) {
    return { validFrom: validTo && validTo < now ? validTo : cutToMinute(now), validTo, isEndEstimated };
  }

  const validFrom = readTime(start);
  if (!validFrom) throw new Refusal('its start is missing or is not a time such as 2701101200');
  // Two digits name the year, and some notices that are still in force date from the last century.
  if (isFarAhead(validFrom, now) && (!validTo || isEndEstimated || !isFarAhead(validTo, now))) {
    return { validFrom: `19${validFrom.slice(2)}`, validTo, isEndEstimated };
  }
  if (validTo && validTo < validFrom) throw new Refusal('it ends before it starts');
  return { validFrom, validTo, isEndEstimated };
}

function isFarAhead(time: Instant, now: Instant): boolean {
  return Number(time.slice(0, 4)) - Number(now.slice(0, 4)) > MAX_YEARS_AHEAD;
}

function readEnd(end: string): Instant | null {
  if (end === '' || /^(?:PERM|UFN)/.test(end)) return null;
  const validTo = readTime(end);
  if (!validTo) throw new Refusal('its end is neither PERM nor a time such as 2701101800');
  return validTo;
}

// Briefing offices also write 27/01/10 12:00 and 2027-01-10 12:00.
function readTime(written: string): Instant | null {
  const [, day, month = '', year, hour, minute] = DAY_FIRST.exec(written) ?? [];
  if (day) {
    const monthNumber = String(MONTHS.indexOf(month) + 1 || month).padStart(2, '0');
    return readFullTime(`${year}${monthNumber}${day.padStart(2, '0')}${hour}${minute}`);
  }
  const digits = written.replace(/\D/g, '');
  const hasCentury = digits.length === 12 && digits.startsWith('20');
  return readFullTime(hasCentury ? digits.slice(2) : digits);
}
