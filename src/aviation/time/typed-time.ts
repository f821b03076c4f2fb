import { utc } from '@date-fns/utc';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { minutesAfter, type Instant } from '@/aviation/time/instant';

// Three digits are refused: 105 could be 0105, or 1005 with a digit dropped.
const CLOCK = /^([01]\d|2[0-3])[:. ]?([0-5]\d)\s*(?:Z|UTC)?$/i;

// "1015" or "10:15Z" -> 615 minutes into the UTC day. A blank field is null.
export const typedClockSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || CLOCK.test(text), 'Enter four digits, from 0000 to 2359')
  .transform((text) => {
    const match = CLOCK.exec(text);
    return match && Number(match[1]) * 60 + Number(match[2]);
  });

// What a field starts with: "1015", or "" for no time
export function clockAsTyped(instant: Instant | null): string {
  return instant === null ? '' : format(instant, 'HHmm', { in: utc });
}

// The first instant from `earliestUtc` on at which a UTC clock shows this time
export function nextTimeOfDay(minutesIntoDay: number, earliestUtc: Instant): Instant {
  const sameDay = minutesAfter(startOfDay(earliestUtc, { in: utc }).toISOString(), minutesIntoDay);
  return sameDay < earliestUtc ? minutesAfter(sameDay, minutesInDay) : sameDay;
}
