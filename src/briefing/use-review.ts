import { useWhatIfDelay } from '@/briefing/late/what-if-delay';
import { tripLogOf } from '@/core/records/trip/trip-log';
import { reviewBriefing } from '@/core/review/review-briefing';
import type { Review } from '@/core/review/review-types';
import { createDerived } from '@/store/derived';
import { useBriefing } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useMinima } from '@/store/hooks/use-pilot';

// Shared by every screen, so thousands of notices are ranked once for each change of data.
const deriveReview = createDerived<Review>();

function useReviewWith(delayMinutes: number): Review {
  const { revision, entries } = useOpenFlight();
  const briefing = useBriefing();
  const minima = useMinima();
  const { offBlockUtc, takeoffUtc } = tripLogOf(entries);
  return deriveReview(
    delayMinutes === 0 ? 'asFlown' : 'whatIf',
    [revision, briefing, minima, delayMinutes, offBlockUtc, takeoffUtc],
    () => reviewBriefing({ revision, briefing, minima, timing: { delayMinutes, offBlockUtc, takeoffUtc } }),
  );
}

// At the planned times, or the actual ones once they are recorded. This is what is printed and signed.
export function useReview(): Review {
  return useReviewWith(0);
}

// Follows "If we are late". A screen that shows it must also show the WhatIfBar.
export function useShownReview(): Review {
  const { minutes } = useWhatIfDelay();
  const hasActualTimes = useReview().times.basis !== 'plan';
  return useReviewWith(hasActualTimes ? 0 : minutes);
}
