import { utc } from '@date-fns/utc';
import { minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { difference, minBy } from 'es-toolkit';
import { z } from 'zod';

import { formatCount } from '@/core/aviation/figures';
import { minutesAfter, minutesBetween, minutesLate, type Instant } from '@/core/aviation/time';
import { formatFullInstant } from '@/core/aviation/time-format';
import { areADayApart, mergedOrderError } from '@/core/records/trip/time-order';
import { isLogPoint, type TripPoint } from '@/core/records/trip/trip-points';
import {
  describeUnlikelyTime,
  pointTimes,
  unlikelyTimes,
  type PointTime,
} from '@/core/records/trip/unlikely-times';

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

const HALF_A_DAY_MINUTES = 12 * 60;

// A flight can leave most of a day late, but only a little early.
export const MOST_MINUTES_EARLY = 3 * 60;

// The point's planned time, shifted by how late the closest recorded time was
function expectedTime(points: readonly TripPoint[], { plannedUtc }: TripPoint): Instant | null {
  const recorded = points.flatMap((other) => {
    const lateMinutes = minutesLate(other.plannedUtc, other.actualUtc);
    const apartMinutes = minutesLate(other.plannedUtc, plannedUtc);
    return lateMinutes === null || apartMinutes === null ? [] : { lateMinutes, apartMinutes };
  });
  const closest = minBy(recorded, ({ apartMinutes }) => Math.abs(apartMinutes));
  return plannedUtc && closest ? minutesAfter(plannedUtc, closest.lateMinutes) : null;
}

// Four typed digits carry no date. This is the start of the 24 hours that they most likely fall in.
export function likelyDayStart(
  points: readonly TripPoint[],
  point: TripPoint,
  scheduledUtc: Instant,
): Instant {
  const expectedUtc = point.actualUtc ?? expectedTime(points, point);
  if (expectedUtc) return minutesAfter(expectedUtc, -HALF_A_DAY_MINUTES);

  const firstRecordedUtc = points.find(({ actualUtc }) => actualUtc)?.actualUtc;
  return minutesAfter(point.plannedUtc ?? firstRecordedUtc ?? scheduledUtc, -MOST_MINUTES_EARLY);
}

export type Redating = { point: TripPoint; fromUtc: Instant; toUtc: Instant };

// A typed time takes its date from the plan, which is wrong for a plan that is flown on another day.
// Once a new time shows that, the others move by whole days to their own side of it. Where that would put
// them out of order there is no move to offer, and the new time is refused.
export function redatingsFor(points: readonly TripPoint[], pointKey: string, newUtc: Instant): Redating[] {
  const position = points.findIndex(({ key }) => key === pointKey);
  if (position < 0) return [];
  const redatings = points.flatMap((point, index) => {
    const fromUtc = point.actualUtc;
    if (index === position || fromUtc === null || !areADayApart(fromUtc, newUtc)) return [];
    const daysApart = minutesBetween(fromUtc, newUtc) / minutesInDay;
    const days = index < position ? Math.floor(daysApart) : Math.ceil(daysApart);
    return { point, fromUtc, toUtc: minutesAfter(fromUtc, days * minutesInDay) };
  });

  const moved = points.filter(isLogPoint).map((point) => {
    if (point.key === pointKey) return [point.key, newUtc];
    return [point.key, redatings.find((redating) => redating.point === point)?.toUtc ?? point.actualUtc];
  });
  return mergedOrderError(Object.fromEntries(moved)) ? [] : redatings;
}

export function describeRedatings([first, ...others]: readonly Redating[]): string | null {
  if (!first) return null;
  const recorded = `${first.point.label} is recorded at ${formatFullInstant(first.fromUtc)}`;
  const along = others.length > 0 ? `, and ${formatCount(others.length, 'other time')} with it` : '';
  return `${recorded}, a day or more from this time. Saving moves it to ${formatFullInstant(first.toUtc)}${along}.`;
}

// What would be unlikely with this time recorded, that is not so already. Null when there is nothing to ask.
export function timeWarning(
  points: readonly TripPoint[],
  pointKey: string,
  newUtc: Instant,
  now: Instant,
): string | null {
  const redatings = redatingsFor(points, pointKey, newUtc);
  const before = pointTimes(points);
  const after = before.map((time) => {
    const actualUtc =
      time.key === pointKey ? newUtc : redatings.find(({ point }) => point.key === time.key)?.toUtc;
    return actualUtc ? { ...time, actualUtc, recordedUtc: now } : time;
  });
  const sentences = (times: PointTime[]): string[] =>
    unlikelyTimes(times).map((time) => `${describeUnlikelyTime(time)}.`);
  return difference(sentences(after), sentences(before)).join(' ') || null;
}
