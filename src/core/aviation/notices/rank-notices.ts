import { partition } from 'es-toolkit';

import { classifyNotice, type ClassifiedNotice } from '@/core/aviation/notices/classify-notice';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { runwayCodesOf } from '@/core/aviation/notices/runway-codes';
import { endsOf, otherEndOf } from '@/core/aviation/notices/runway-names';
import { isScheduledIn } from '@/core/aviation/notices/schedule';
import { firmEndOf } from '@/core/aviation/notices/validity';
import type { TimeWindow } from '@/core/aviation/time';
import { formatDayAndTime } from '@/core/aviation/time-format';

export type RankedNotice = ClassifiedNotice & {
  notice: Notice;
  // "Starts 8 Jan 22:00Z", "Outside its hours". Null when it is in force around our time.
  whyNotInForce: string | null;
  // The planned runway, when the notice is about it
  plannedRunway: string | null;
};

// Each is worst first. Together they hold every notice.
export type NoticeGroups = { inForce: RankedNotice[]; notInForce: RankedNotice[] };

// An airfield with two roles has two windows, and a notice in force in either counts. Only what can stop the
// flight comes before the notices about a planned runway.
export function rankNotices(
  notices: Notice[],
  windows: TimeWindow[],
  plannedRunways: string[] = [],
): NoticeGroups {
  const ranked = notices
    .map((notice): RankedNotice => {
      const classification = classifyNotice(notice);
      const reasons = windows.map((window) => whyNotInForce(notice, window));
      return {
        ...classification,
        notice,
        whyNotInForce: reasons.includes(null) ? null : (reasons[0] ?? null),
        plannedRunway: plannedRunways.find((end) => isAboutRunway(notice, classification, end)) ?? null,
      };
    })
    .sort(
      (first, second) =>
        Number(first.rank > 1) - Number(second.rank > 1) ||
        Number(!first.plannedRunway) - Number(!second.plannedRunway) ||
        first.rank - second.rank ||
        first.order - second.order,
    );
  const [inForce, notInForce] = partition(ranked, (item) => item.whyNotInForce === null);
  return { inForce, notInForce };
}

// An aid serves one end. A closure or a surface is the whole strip's, whichever end it names.
function isAboutRunway(
  notice: Notice,
  { namedEnds, closedRunways, runwayCode }: ClassifiedNotice,
  end: string,
): boolean {
  if (namedEnds.includes(end)) return true;
  const surfaces = runwayCode === null ? [] : runwayCodesOf(notice).map(({ runway }) => runway);
  return closedRunways
    .concat(surfaces)
    .some((strip) => endsOf(strip).some((named) => named === end || named === otherEndOf(end)));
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
