import { minutesLate, type Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatMinutes, formatSpan } from '@/core/aviation/time-format';
import type { TimeFieldName } from '@/core/records/entries/trip-bodies';
import { isLogPoint, nameInSentence, type TripPoint } from '@/core/records/trip/trip-points';

// More than two clocks differ by
const MAX_MINUTES_AHEAD = 15;
// Taxi out and in together, with a long wait for de-icing
const MAX_GROUND_MINUTES = 4 * 60;

// A time that is allowed, but is more likely a mistake
export type UnlikelyTime =
  | { why: 'ahead'; label: string; minutes: number }
  | { why: 'backwards'; label: string; earlierLabel: string; earlierUtc: Instant }
  | { why: 'longBlock'; blockMinutes: number; airMinutes: number };

// `recordedUtc` is when the pilot entered it.
export type PointTime = Pick<TripPoint, 'key' | 'id' | 'label' | 'plannedUtc' | 'actualUtc'> & {
  recordedUtc: Instant | null;
};

export function pointTimes(points: readonly TripPoint[]): PointTime[] {
  return points.map((point) => ({ ...point, recordedUtc: point.timeEntry?.madeUtc ?? null }));
}

function aheadOfClock({ label, actualUtc, recordedUtc }: PointTime): UnlikelyTime[] {
  const minutes = minutesLate(recordedUtc, actualUtc) ?? 0;
  return minutes > MAX_MINUTES_AHEAD ? [{ why: 'ahead', label, minutes }] : [];
}

// The order of the Log's own four is a rule, and has its own flag.
function backwards(point: PointTime, earlier: PointTime | undefined): UnlikelyTime[] {
  if (!point.actualUtc || !earlier?.actualUtc || point.actualUtc >= earlier.actualUtc) return [];
  if (isLogPoint(point) && isLogPoint(earlier)) return [];
  const earlierLabel = nameInSentence(earlier);
  return [{ why: 'backwards', label: point.label, earlierLabel, earlierUtc: earlier.actualUtc }];
}

function longBlock(points: readonly PointTime[]): UnlikelyTime[] {
  const timeAt = (id: TimeFieldName, which: 'plannedUtc' | 'actualUtc'): Instant | null =>
    points.find((point) => point.id === id)?.[which] ?? null;
  const blockMinutes = minutesLate(timeAt('offBlockUtc', 'actualUtc'), timeAt('onBlockUtc', 'actualUtc'));
  const airMinutes =
    minutesLate(timeAt('takeoffUtc', 'actualUtc'), timeAt('landingUtc', 'actualUtc')) ??
    minutesLate(timeAt('takeoffUtc', 'plannedUtc'), timeAt('landingUtc', 'plannedUtc'));
  if (blockMinutes === null || airMinutes === null || airMinutes < 0) return [];
  return blockMinutes - airMinutes > MAX_GROUND_MINUTES
    ? [{ why: 'longBlock', blockMinutes, airMinutes }]
    : [];
}

// `points` are in flying order.
export function unlikelyTimes(points: readonly PointTime[]): UnlikelyTime[] {
  const recorded = points.filter(({ actualUtc }) => actualUtc);
  return [
    ...recorded.flatMap(aheadOfClock),
    ...recorded.flatMap((point, index) => backwards(point, recorded[index - 1])),
    ...longBlock(points),
  ];
}

export function describeUnlikelyTime(time: UnlikelyTime): string {
  switch (time.why) {
    case 'ahead':
      return `${time.label} is entered ${formatSpan(time.minutes)} ahead of the clock`;
    case 'backwards':
      return `${time.label} is timed before ${time.earlierLabel} (${formatDayAndTime(time.earlierUtc)})`;
    case 'longBlock':
      return `Block time is ${formatMinutes(time.blockMinutes)}, for ${formatMinutes(time.airMinutes)} in the air`;
  }
}
