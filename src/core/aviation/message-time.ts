import type { Instant } from '@/core/aviation/time';

// Plain date arithmetic, because this runs for every report and date-fns would take most of the time.
const HOUR_MS = 3_600_000;

// A SIGMET may be issued 12 hours ahead. Anything much later is last month's, and dating it in the
// future would let it beat every real report until then.
const MAX_HOURS_AHEAD = 18;

// DDhhmm -> the last such time that is at most `hoursAhead` after `from`. Null when there is none.
export function readDayTime(digits: string, from: Instant, hoursAhead = MAX_HOURS_AHEAD): Instant | null {
  const limit = new Date(Date.parse(from) + hoursAhead * HOUR_MS);
  // The 31st can be two months back.
  for (let monthsBack = 0; monthsBack <= 2; monthsBack++) {
    const time = timeInMonth(limit.getUTCFullYear(), limit.getUTCMonth() - monthsBack, digits);
    if (time !== null && time <= limit.getTime()) return new Date(time).toISOString();
  }
  return null;
}

// MMDDhhmm, by the same rule for the year
export function readMonthTime(digits: string, now: Instant): Instant | null {
  const limit = new Date(Date.parse(now) + MAX_HOURS_AHEAD * HOUR_MS);
  const candidates = [0, 1].map((yearsBack) =>
    readFullTime(String(limit.getUTCFullYear() - yearsBack).slice(2) + digits),
  );
  return candidates.find((time) => time !== null && time <= limit.toISOString()) ?? null;
}

// YYMMDDhhmm
export function readFullTime(digits: string): Instant | null {
  if (!/^\d\d(0[1-9]|1[0-2])\d{6}$/.test(digits)) return null;
  const year = 2000 + Number(digits.slice(0, 2));
  const time = timeInMonth(year, Number(digits.slice(2, 4)) - 1, digits.slice(4));
  return time === null ? null : new Date(time).toISOString();
}

// 2027-01-07T10:15:00.000Z -> 071015
export function dayTimeDigits(instant: Instant): string {
  return instant.slice(8, 10) + instant.slice(11, 13) + instant.slice(14, 16);
}

// Hour 24 is the end of the day.
function timeInMonth(year: number, monthIndex: number, digits: string): number | null {
  const day = Number(digits.slice(0, 2));
  const clock = Number(digits.slice(2));
  const exists = new Date(Date.UTC(year, monthIndex, day)).getUTCDate() === day;
  if (!exists || clock > 2400 || clock % 100 > 59) return null;
  return Date.UTC(year, monthIndex, day, Math.floor(clock / 100), clock % 100);
}
