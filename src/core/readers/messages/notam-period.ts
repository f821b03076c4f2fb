import { readFullTime } from '@/core/aviation/message-time';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { Refusal } from '@/core/aviation/refusal';
import { cutToMinute, type Instant } from '@/core/aviation/time';

type Period = Pick<Notice, 'validFrom' | 'validTo' | 'isEndEstimated'>;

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
  if (validTo && validTo < validFrom) throw new Refusal('it ends before it starts');
  return { validFrom, validTo, isEndEstimated };
}

function readEnd(end: string): Instant | null {
  if (end === '' || /^(?:PERM|UFN)/.test(end)) return null;
  const validTo = readTime(end);
  if (!validTo) throw new Refusal('its end is neither PERM nor a time such as 2701101800');
  return validTo;
}

// Briefing offices also write 27/01/10 12:00 and 2027-01-10 12:00.
function readTime(written: string): Instant | null {
  const digits = written.replace(/\D/g, '');
  const hasCentury = digits.length === 12 && digits.startsWith('20');
  return readFullTime(hasCentury ? digits.slice(2) : digits);
}
