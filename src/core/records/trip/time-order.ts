import { minutesInDay } from 'date-fns/constants';

import { minutesBetween, type Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import type { Entry } from '@/core/records/entries/entry-schema';
import { TIME_FIELDS, TIME_LABELS, type TimeFieldName } from '@/core/records/entries/trip-bodies';
import { tripLogOf, type LogTimes } from '@/core/records/trip/trip-log';

// No flight lasts a day, so one of two such times has the wrong date.
export function areADayApart(first: Instant, second: Instant): boolean {
  return Math.abs(minutesBetween(first, second)) >= minutesInDay;
}

export type OrderError = {
  field: TimeFieldName;
  relation: 'before' | 'after' | 'a day or more from';
  other: TimeFieldName;
  otherUtc: Instant;
};

function errorAgainst(times: LogTimes, field: TimeFieldName, value: Instant | null): OrderError | null {
  for (const other of TIME_FIELDS) {
    const otherUtc = times[other];
    if (other === field || otherUtc === null || value === null) continue;
    const clash = { field, other, otherUtc };
    const comesFirst = TIME_FIELDS.indexOf(other) < TIME_FIELDS.indexOf(field);
    if (areADayApart(value, otherUtc)) return { ...clash, relation: 'a day or more from' };
    if (comesFirst && value < otherUtc) return { ...clash, relation: 'before' };
    if (!comesFirst && value > otherUtc) return { ...clash, relation: 'after' };
  }
  return null;
}

// Why this time can't be recorded, or null when it runs in order with all the others.
export function timeOrderError(
  entries: readonly Entry[],
  field: TimeFieldName,
  value: Instant | null,
): OrderError | null {
  return errorAgainst(tripLogOf(entries), field, value);
}

// Two phones that were each in order can be out of order once their entries meet.
export function mergedOrderError(times: LogTimes): OrderError | null {
  return TIME_FIELDS.map((field) => errorAgainst(times, field, times[field])).find(Boolean) ?? null;
}

export function describeOrderError({ field, relation, other, otherUtc }: OrderError): string {
  const format = relation === 'a day or more from' ? formatFullInstant : formatDayAndTime;
  return `${TIME_LABELS[field]} can't be ${relation} ${TIME_LABELS[other].toLowerCase()} (${format(otherUtc)})`;
}
