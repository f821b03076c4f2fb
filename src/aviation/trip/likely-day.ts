import { minBy } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/aviation/time/instant';
import { minutesLate } from '@/aviation/trip/minutes-late';
import type { TripPoint } from '@/aviation/trip/trip-points';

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
