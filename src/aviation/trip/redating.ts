import { minutesInDay } from 'date-fns/constants';

import { formatCount } from '@/aviation/figures/format';
import { formatFullInstant } from '@/aviation/time/format';
import { minutesAfter, minutesBetween, type Instant } from '@/aviation/time/instant';
import { areADayApart } from '@/aviation/trip/time-order';
import type { TripPoint } from '@/aviation/trip/trip-points';

export type Redating = { point: TripPoint; fromUtc: Instant; toUtc: Instant };

// A typed time takes its date from the plan, which is wrong for a plan that is flown on another day.
// Once a new time shows that, the others move by whole days to their own side of it.
export function redatingsFor(points: readonly TripPoint[], pointKey: string, newUtc: Instant): Redating[] {
  const position = points.findIndex(({ key }) => key === pointKey);
  if (position < 0) return [];
  return points.flatMap((point, index) => {
    const fromUtc = point.actualUtc;
    if (index === position || fromUtc === null || !areADayApart(fromUtc, newUtc)) return [];
    const daysApart = minutesBetween(fromUtc, newUtc) / minutesInDay;
    const days = index < position ? Math.floor(daysApart) : Math.ceil(daysApart);
    return { point, fromUtc, toUtc: minutesAfter(fromUtc, days * minutesInDay) };
  });
}

export function describeRedatings([first, ...others]: readonly Redating[]): string | null {
  if (!first) return null;
  const recorded = `${first.point.label} is recorded at ${formatFullInstant(first.fromUtc)}`;
  const along = others.length > 0 ? `, and ${formatCount(others.length, 'other time')} with it` : '';
  return `${recorded}, a day or more from this time. Saving moves it to ${formatFullInstant(first.toUtc)}${along}.`;
}
