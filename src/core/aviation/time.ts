import { utc } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

// Always written as 2027-01-07T10:15:00.000Z, so instants compare and sort as text.
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = z.infer<typeof instantSchema>;

// 10:15:42 -> 10:15:00
export function cutToMinute(instant: Instant): Instant {
  return startOfMinute(instant, { in: utc }).toISOString();
}

export function minutesAfter(instant: Instant, minutes: number): Instant {
  return addMinutes(instant, minutes, { in: utc }).toISOString();
}

// Negative when `to` is the earlier one.
export function minutesBetween(from: Instant, to: Instant): number {
  return differenceInMinutes(to, from);
}

// Negative when early, and null when either time is missing
export function minutesLate(plannedUtc: Instant | null, actualUtc: Instant | null): number | null {
  return plannedUtc === null || actualUtc === null ? null : minutesBetween(plannedUtc, actualUtc);
}

export type TimeWindow = { fromUtc: Instant; toUtc: Instant };

// Something that starts in the window's last minute counts. A null end is no end.
export function touches(window: TimeWindow, from: Instant, to: Instant | null): boolean {
  return from <= window.toUtc && (to === null || to > window.fromUtc);
}
