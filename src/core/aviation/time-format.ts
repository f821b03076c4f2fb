import { utc } from '@date-fns/utc';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatFigure, formatSigned } from '@/core/aviation/figures';
import { minutesBetween, type Instant, type TimeWindow } from '@/core/aviation/time';

const COUNTED_IN_DAYS_FROM = 2 * minutesInDay;

// 10:15Z
export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm'Z'", { in: utc });
}

// Thu 7 Jan
export function formatDay(instant: Instant): string {
  return format(instant, 'EEE d MMM', { in: utc });
}

// Thu 7 Jan, or Thu 15 Jul 2021 when that is another year
export function formatDayFrom(instant: Instant, now: Instant): string {
  return isSameYear(instant, now, { in: utc })
    ? formatDay(instant)
    : format(instant, 'EEE d MMM yyyy', { in: utc });
}

// 7 Jan 10:15Z
export function formatDayAndTime(instant: Instant): string {
  return format(instant, "d MMM HH:mm'Z'", { in: utc });
}

// 7 Jan 2027 10:15Z
export function formatFullInstant(instant: Instant): string {
  return format(instant, "d MMM yyyy HH:mm'Z'", { in: utc });
}

// 45 -> "45 min", 185 -> "3 h 05"
export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}

// "12 min", "3 h 05", "2 days"
export function formatSpan(minutes: number): string {
  if (minutes < COUNTED_IN_DAYS_FROM) return formatMinutes(minutes);
  return `${formatFigure(Math.floor(minutes / minutesInDay))} days`;
}

// "−4 min", "+960 min", "+3 days"
export function formatLateness(minutes: number): string {
  if (Math.abs(minutes) < COUNTED_IN_DAYS_FROM) return `${formatSigned(minutes)} min`;
  return `${formatSigned(Math.trunc(minutes / minutesInDay))} days`;
}

// "just now", "12 min ago", "3 h 05 ago", "2 days ago"
export function formatAge(then: Instant, now: Instant): string {
  const minutes = minutesBetween(then, now);
  return minutes < 1 ? 'just now' : `${formatSpan(minutes)} ago`;
}

// 12:43–13:25Z
export function formatPeriod({ fromUtc, toUtc }: TimeWindow): string {
  const [from, to] = [formatTime(fromUtc), formatTime(toUtc)];
  return fromUtc === toUtc ? to : `${from.slice(0, -1)}–${to}`;
}
