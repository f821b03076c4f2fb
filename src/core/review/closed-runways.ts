import { compact, range, uniq } from 'es-toolkit';

import { isInForce, type RankedNotice } from '@/core/aviation/notices/rank-notices';
import { endsOf } from '@/core/aviation/notices/runway-names';
import { minutesAfter, minutesBetween } from '@/core/aviation/time';
import type { AirfieldReview } from '@/core/review/review-types';

const STEP_MINUTES = 5;

// The closures that together leave no runway at some time in our window. Empty when one stays open.
// There is no list of an airfield's runways, so it goes by those that the plan and the notices name.
export function closuresOfAllRunways({ limits, notices, window }: AirfieldReview): RankedNotice[] {
  const all = [...notices.inForce, ...notices.notInForce];
  const closures = all.filter(
    ({ closedRunways, notice }) => closedRunways.length > 0 && isInForce(notice, window),
  );
  if (closures.length === 0) return [];

  const knownEnds = uniq(compact([limits.runway?.name, ...all.flatMap(({ namedEnds }) => namedEnds)]));
  const closeAll = (some: RankedNotice[]): boolean => {
    const closedEnds = new Set(some.flatMap(({ closedRunways }) => closedRunways.flatMap(endsOf)));
    return knownEnds.every((end) => closedEnds.has(end));
  };
  if (!closeAll(closures)) return [];

  const inForceAfter = (minutes: number): RankedNotice[] => {
    const instant = minutesAfter(window.fromUtc, minutes);
    return closures.filter(({ notice }) => isInForce(notice, { fromUtc: instant, toUtc: instant }));
  };
  const steps = range(0, minutesBetween(window.fromUtc, window.toUtc) + 1, STEP_MINUTES);
  const closedAfter = steps.find((minutes) => closeAll(inForceAfter(minutes)));
  return closedAfter === undefined ? [] : inForceAfter(closedAfter);
}
