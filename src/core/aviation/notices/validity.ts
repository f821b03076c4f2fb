import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';

// Null when only a replacement or a cancellation ends it.
export function firmEndOf(item: Notice | Sigmet): Instant | null {
  return 'isEndEstimated' in item && item.isEndEstimated ? null : item.validTo;
}

export function hasEnded(item: Notice | Sigmet, now: Instant): boolean {
  const end = firmEndOf(item);
  return end !== null && end <= now;
}

// "7 Jan 10:00Z to 9 Jan 18:00Z (estimated)"
export function describeValidity(item: Notice | Sigmet): string {
  const { validFrom, validTo } = item;
  if (validTo === null) return `From ${formatFullInstant(validFrom)}, no end`;
  const format = validFrom.slice(0, 4) === validTo.slice(0, 4) ? formatDayAndTime : formatFullInstant;
  return `${format(validFrom)} to ${format(validTo)}${firmEndOf(item) ? '' : ' (estimated)'}`;
}
