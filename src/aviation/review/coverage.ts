import { formatFigure } from '@/aviation/figures/format';
import type { Held } from '@/aviation/review/review-types';
import { formatAge } from '@/aviation/time/format';
import type { Instant } from '@/aviation/time/instant';

type CoverageState = 'some' | 'noneInForce' | 'notReceived';

type CoverageWords = {
  state: CoverageState;
  // "14 NOTAM", "None in force" or "Not received"
  summary: string;
  // "published 12 min ago", which shows a feed that has stopped
  age: string | null;
};

// An empty list means "none" only when ops said that the set was complete.
export function coverageState({ count, isComplete, publishedUtc }: Held): CoverageState {
  if (count > 0) return 'some';
  return isComplete && publishedUtc !== null ? 'noneInForce' : 'notReceived';
}

export function describeCoverage(held: Held, now: Instant): CoverageWords {
  const state = coverageState(held);
  const summaries: Record<CoverageState, string> = {
    some: `${formatFigure(held.count)} ${held.kind === 'FIR_NOTAM' ? 'NOTAM' : held.kind}`,
    noneInForce: 'None in force',
    notReceived: 'Not received',
  };
  const event = state === 'notReceived' ? 'no complete set, last message' : 'published';
  const age = held.publishedUtc && `${event} ${formatAge(held.publishedUtc, now)}`;
  return { state, summary: summaries[state], age };
}
