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
