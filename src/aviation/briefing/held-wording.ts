import { groupBy, sumBy, upperFirst } from 'es-toolkit';

import type { FeedKind } from '@/aviation/briefing/briefing-schema';
import { formatFigure } from '@/aviation/figures/format';
import { coverageState } from '@/aviation/review/coverage';
import type { Held } from '@/aviation/review/review-types';

export function feedName(kind: FeedKind): string {
  return kind === 'FIR_NOTAM' ? 'NOTAM' : kind;
}

// "No ASHTAM" is said only when every place has had a complete set.
function countKind(name: string, held: Held[]): string {
  const count = sumBy(held, (place) => place.count);
  if (count > 0) return `${formatFigure(count)} ${name}`;
  return held.every((place) => coverageState(place) === 'noneInForce')
    ? `no ${name}`
    : `${name} not received`;
}

// "2 SIGMET · 14 NOTAM · no ASHTAM", summed over the places
export function countHeld(held: Held[]): string {
  const byName = groupBy(held, ({ kind }) => feedName(kind));
  const counts = Object.entries(byName).map(([name, ofKind]) => countKind(name, ofKind));
  return upperFirst(counts.join(' · '));
}
