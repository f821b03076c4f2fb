import { utc } from '@date-fns/utc';
import { isSameDay } from 'date-fns';

import type { Instant, TimeWindow } from '@/core/aviation/time';
import { formatDayAndTime, formatSpan, formatTime } from '@/core/aviation/time-format';
import type { Judgement, OwnMinima } from '@/core/aviation/weather/judgement';
import { midSentence } from '@/core/review/levels';
import type { FlightTimes } from '@/core/review/review-types';

// "by your lower minima, company red"
export function describeOwnMinima({ are, companyLabel }: OwnMinima): string {
  return `by your ${are} minima, company ${midSentence(companyLabel)}`;
}

// "1,200 m · by your lower minima, company amber"
export function describeReason({ reason, ownMinima }: Judgement): string {
  return ownMinima ? `${reason} · ${describeOwnMinima(ownMinima)}` : reason;
}

// "10:15Z", or "8 Jan 10:15Z" when that is not the day of `now`
export function formatTimeFrom(instant: Instant, now: Instant): string {
  return isSameDay(instant, now, { in: utc }) ? formatTime(instant) : formatDayAndTime(instant);
}

// "12:15Z to 14:15Z", "23:30Z to 8 Jan 01:30Z"
export function describeWindow({ fromUtc, toUtc }: TimeWindow, now: Instant): string {
  return `${formatTimeFrom(fromUtc, now)} to ${formatTimeFrom(toUtc, fromUtc)}`;
}

export function describeOverdue({ offBlockUtc, shiftMinutes }: FlightTimes): string {
  return `Judged for off-block at ${formatTime(offBlockUtc)}, ${formatSpan(shiftMinutes)} late`;
}
