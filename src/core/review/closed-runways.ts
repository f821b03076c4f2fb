import { range } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import { isInForce, type RankedNotice } from '@/core/aviation/notices/rank-notices';
import { endsOf, runwaysNamedIn } from '@/core/aviation/notices/runway-names';
import { minutesAfter, minutesBetween } from '@/core/aviation/time';
import type { AirfieldReview } from '@/core/review/review-types';

const STEP_MINUTES = 5;

// The closures that together leave no runway at some time in our window. Empty when one stays open.
// There is no list of an airfield's runways, so it goes by those that the plan and the notices name.
export function closuresOfAllRunways({ airfield, notices, window }: AirfieldReview): RankedNotice[] {
  const closures = notices.inForce.filter(({ closedRunways }) => closedRunways.length > 0);
  if (closures.length === 0) return [];

  const texts = [...notices.inForce, ...notices.notInForce].map(({ notice }) => notice.text);
  const closeAll = (some: RankedNotice[]): boolean => {
    const closedEnds = new Set(some.flatMap(({ closedRunways }) => closedRunways.flatMap(endsOf)));
    return [`RWY ${airfield.plannedRunway ?? ''}`, ...texts].every((text) =>
      runwaysNamedIn(foldText(text))
        .flatMap(endsOf)
        .every((end) => closedEnds.has(end)),
    );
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
