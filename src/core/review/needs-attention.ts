import { sortBy, uniqBy } from 'es-toolkit';

import type { Alert } from '@/core/aviation/alert';
import type { PartStatuses } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { gapFindings } from '@/core/review/gap-findings';
import { CONCERN_ORDER, LEVEL_ORDER } from '@/core/review/levels';
import type { AttentionItem, Finding, Review } from '@/core/review/review-types';
import { weatherFindings } from '@/core/review/weather-findings';

type AttentionInput = {
  review: Review;
  parts: PartStatuses;
  exceededLimits: string[];
  loadCautions?: string[];
  now: Instant;
};

// An empty list is no verdict on the flight.
export const NOTHING_FLAGGED = 'Nothing flagged. Read the whole briefing before you sign.';

// Worst first. It never walks the notices, so it can follow the clock.
export function needsAttention({
  review,
  parts,
  exceededLimits,
  loadCautions = [],
  now,
}: AttentionInput): AttentionItem[] {
  const findings = [
    ...review.findings,
    ...weatherFindings(review.airfields, now),
    ...exceededLimits.map((title) => loadFinding(title, 'warning')),
    ...loadCautions.map((title) => loadFinding(title, 'caution')),
    ...gapFindings(review, parts, now),
  ];
  const worstFirst = sortBy(findings, [
    ({ level }) => LEVEL_ORDER.indexOf(level),
    ({ concerns }) => CONCERN_ORDER.indexOf(concerns),
  ]);
  // An airfield with two roles says each thing once.
  return uniqBy(worstFirst, ({ key }) => key);
}

function loadFinding(title: string, level: Alert): Finding {
  return {
    key: title,
    level,
    title,
    detail: 'Weights and fuel',
    link: { page: 'recalculate' },
    concerns: 'limits',
  };
}
