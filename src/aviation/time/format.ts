import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { minutesBetween, type Instant } from '@/aviation/time/instant';

const MINUTES_IN_DAY = 1440;

// 10:15Z
export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm'Z'", { in: utc });
}

// Thu 7 Jan
export function formatDay(instant: Instant): string {
  return format(instant, 'EEE d MMM', { in: utc });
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

// "just now", "12 min ago", "3 h 05 ago", "2 days ago"
export function formatAge(then: Instant, now: Instant): string {
  const minutes = minutesBetween(then, now);
  if (minutes < 1) return 'just now';
  if (minutes < 2 * MINUTES_IN_DAY) return `${formatMinutes(minutes)} ago`;
  return `${Math.floor(minutes / MINUTES_IN_DAY)} days ago`;
}
