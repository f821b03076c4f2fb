import { compact, sortBy, uniqBy } from 'es-toolkit';

import type { Alert } from '@/core/aviation/alert';
import type { PartStatuses } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { observedNow, type Judgement } from '@/core/aviation/weather/judgement';
import { gapFindings } from '@/core/review/gap-findings';
import { alertOfWeather, CONCERN_ORDER, midSentence } from '@/core/review/levels';
import type { AirfieldReview, AttentionItem, Finding, Review } from '@/core/review/review-types';
import { describeReason } from '@/core/review/review-wording';

type AttentionInput = {
  review: Review;
  parts: PartStatuses;
  exceededLimits: string[];
  loadCautions?: string[];
  now: Instant;
};

// An empty list is no verdict on the flight.
export const NOTHING_FLAGGED = 'Nothing flagged. Read the whole briefing before you sign.';

const LEVEL_ORDER: Finding['level'][] = ['warning', 'caution', 'unknown'];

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
    ...review.airfields.flatMap((airfield) => weatherFindings(airfield, now)),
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

// A report that is missing or only old is listed with the other gaps.
function weatherFindings(review: AirfieldReview, now: Instant): Finding[] {
  const { metar, observed, taf, forecast } = review;
  const current = observedNow(review, now);
  return compact([
    metar &&
      isNotable(observed) &&
      weatherFinding(review, `METAR ${midSentence(COLOUR_LABELS[current.colour])}`, current),
    taf && isNotable(forecast) && weatherFinding(review, `forecast ${midSentence(forecast.label)}`, forecast),
  ]);
}

function isNotable({ colour, ownMinima }: Judgement): boolean {
  return colour !== 'green' || ownMinima !== null;
}

function weatherFinding(
  { airfield, roleLabel }: AirfieldReview,
  words: string,
  judgement: Judgement,
): Finding {
  const title = `${airfield.icao} ${words}`;
  return {
    key: title,
    level: alertOfWeather(judgement) ?? 'unknown',
    title,
    detail: `${roleLabel} · ${describeReason(judgement)}`,
    link: { page: 'weather', place: airfield.icao, itemId: roleLabel },
    concerns: airfield.role,
  };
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
