import { partition } from 'es-toolkit';

import { classifyNotice, type Classification } from '@/core/aviation/notices/classify-notice';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { isScheduledIn } from '@/core/aviation/notices/schedule';
import { firmEndOf } from '@/core/aviation/notices/validity';
import type { TimeWindow } from '@/core/aviation/time';
import { formatDayAndTime } from '@/core/aviation/time-format';

export type RankedNotice = Classification & {
  notice: Notice;
  // "Starts 8 Jan 22:00Z", "Outside its hours". Null when it is in force around our time.
  whyNotInForce: string | null;
};

// Each is worst first. Together they hold every notice.
export type NoticeGroups = { inForce: RankedNotice[]; notInForce: RankedNotice[] };

// An airfield with two roles has two windows, and a notice in force in either counts.
export function rankNotices(notices: Notice[], windows: TimeWindow[]): NoticeGroups {
  const ranked = notices
    .map((notice): RankedNotice => {
      const reasons = windows.map((window) => whyNotInForce(notice, window));
      return {
        ...classifyNotice(notice),
        notice,
        whyNotInForce: reasons.includes(null) ? null : (reasons[0] ?? null),
      };
    })
    .sort((first, second) => first.rank - second.rank || first.order - second.order);
  const [inForce, notInForce] = partition(ranked, (item) => item.whyNotInForce === null);
  return { inForce, notInForce };
}

export function isInForce(notice: Notice, window: TimeWindow): boolean {
  return whyNotInForce(notice, window) === null;
}

function whyNotInForce(notice: Notice, window: TimeWindow): string | null {
  // These report a state. It is the last that is known, even if the report runs out before we arrive.
  if (notice.type === 'SNOWTAM' || notice.type === 'ASHTAM') return null;
  if (notice.validFrom > window.toUtc) return `Starts ${formatDayAndTime(notice.validFrom)}`;
  const end = firmEndOf(notice);
  if (end !== null && end <= window.fromUtc) return `Only until ${formatDayAndTime(end)}`;
  return notice.schedule === null || isScheduledIn(notice.schedule, window) ? null : 'Outside its hours';
}
