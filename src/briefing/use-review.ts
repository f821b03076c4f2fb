import { weakMapMemoize } from 'reselect';

import { useWhatIfDelay } from '@/briefing/late/what-if-delay';
import type { Briefing } from '@/core/aviation/briefing/briefing-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';
import { plannedTimesOf, timingOf } from '@/core/review/flight-times';
import { reviewBriefing } from '@/core/review/review-briefing';
import type { Review } from '@/core/review/review-types';
import { useNow } from '@/store/hooks/use-app';
import { useBriefing } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useMinima } from '@/store/hooks/use-pilot';

// Shared by every screen, so thousands of notices are ranked once for each change of data.
const sharedReview = weakMapMemoize(
  (
    revision: PlanRevision,
    briefing: Briefing,
    minima: Minima[],
    delayMinutes: number,
    overdueMinutes: number,
    offBlockUtc: Instant | null,
    takeoffUtc: Instant | null,
  ) =>
    reviewBriefing({
      revision,
      briefing,
      minima,
      timing: { delayMinutes, overdueMinutes, offBlockUtc, takeoffUtc },
    }),
);

function useReviewWith(delayMinutes: number): Review {
  const { revision, entries, state } = useOpenFlight();
  const briefing = useBriefing();
  const minima = useMinima();
  const now = useNow();
  const { offBlockUtc, takeoffUtc, ...timing } = timingOf(plannedTimesOf(revision), entries, now);
  const overdueMinutes = state === 'closed' ? 0 : timing.overdueMinutes;
  return sharedReview(revision, briefing, minima, delayMinutes, overdueMinutes, offBlockUtc, takeoffUtc);
}

// At the planned times, from now once those have passed, or at the actual ones once they are recorded.
// This is what is printed and signed.
export function useReview(): Review {
  return useReviewWith(0);
}

// Follows "If we are late". A screen that shows it must also show the WhatIfBar.
export function useShownReview(): Review {
  const { minutes } = useWhatIfDelay();
  const { basis } = useReview().times;
  const hasActualTimes = basis === 'offBlock' || basis === 'takeoff';
  return useReviewWith(hasActualTimes ? 0 : minutes);
}
