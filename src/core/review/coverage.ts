import { groupBy, sumBy, upperFirst } from 'es-toolkit';

import type { FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { formatFigure } from '@/core/aviation/figures';
import type { Instant } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import type { PlaceCoverage } from '@/core/review/review-types';

type CoverageState = 'some' | 'noneInForce' | 'notReceived';

type CoverageWords = {
  state: CoverageState;
  // "14 NOTAM", "None in force" or "Not received"
  summary: string;
  // "published 12 min ago", which shows a feed that has stopped
  age: string | null;
};

// An empty list means "none" only when ops said that the set was complete.
export function coverageState({ count, isComplete, publishedUtc }: PlaceCoverage): CoverageState {
  if (count > 0) return 'some';
  return isComplete && publishedUtc !== null ? 'noneInForce' : 'notReceived';
}

export function describeCoverage(coverage: PlaceCoverage, now: Instant): CoverageWords {
  const state = coverageState(coverage);
  const summaries: Record<CoverageState, string> = {
    some: `${formatFigure(coverage.count)} ${coverage.kind === 'FIR_NOTAM' ? 'NOTAM' : coverage.kind}`,
    noneInForce: 'None in force',
    notReceived: 'Not received',
  };
  const lastNews = state === 'notReceived' ? 'no complete set, last message' : 'published';
  const event = coverage.hasExpired ? 'last complete set' : lastNews;
  const age = coverage.publishedUtc && `${event} ${formatAge(coverage.publishedUtc, now)}`;
  return { state, summary: summaries[state], age };
}

export function feedName(kind: FeedKind): string {
  return kind === 'FIR_NOTAM' ? 'NOTAM' : kind;
}

// "No ASHTAM" is said only when every place has had a complete set.
function countKind(name: string, coverage: PlaceCoverage[]): string {
  const count = sumBy(coverage, (place) => place.count);
  if (count > 0) return `${formatFigure(count)} ${name}`;
  return coverage.every((place) => coverageState(place) === 'noneInForce')
    ? `no ${name}`
    : `${name} not received`;
}

// "2 SIGMET · 14 NOTAM · no ASHTAM", summed over the places
export function countCoverage(coverage: PlaceCoverage[]): string {
  const byName = groupBy(coverage, ({ kind }) => feedName(kind));
  const counts = Object.entries(byName).map(([name, ofKind]) => countKind(name, ofKind));
  return upperFirst(counts.join(' · '));
}
