import { sortBy, uniqBy } from 'es-toolkit';

import type { PartStatuses } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { observedNow, type Judgement } from '@/core/aviation/weather/judgement';
import { gapFindings } from '@/core/review/gap-findings';
import { ALERT_OF_COLOUR, midSentence } from '@/core/review/levels';
import type { AirfieldReview, AttentionItem, Finding, Review } from '@/core/review/review-types';

type AttentionInput = { review: Review; parts: PartStatuses; exceededLimits: string[]; now: Instant };

// An empty list is no verdict on the flight.
export const NOTHING_FLAGGED = 'Nothing flagged. Read the whole briefing before you sign.';

const LEVEL_ORDER: Finding['level'][] = ['warning', 'caution', 'unknown'];
const CONCERN_ORDER: Finding['concerns'][] = ['dest', 'limits', 'dep', 'alt', 'data', 'area', 'enroute'];

// Worst first. It never walks the notices, so it can follow the clock.
export function needsAttention({ review, parts, exceededLimits, now }: AttentionInput): AttentionItem[] {
  const findings = [
    ...review.findings,
    ...review.airfields.flatMap((airfield) => weatherFindings(airfield, now)),
    ...exceededLimits.map(limitFinding),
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
  const { reason } = observedNow(review, now);
  return [
    ...(metar
      ? weatherFinding(review, `METAR ${midSentence(COLOUR_LABELS[observed.colour])}`, {
          ...observed,
          reason,
        })
      : []),
    ...(taf ? weatherFinding(review, `forecast ${midSentence(forecast.label)}`, forecast) : []),
  ];
}

function weatherFinding(
  { airfield, roleLabel }: AirfieldReview,
  words: string,
  judgement: Judgement,
): Finding[] {
  const { colour, reason, isByLowerOverride } = judgement;
  if (colour === 'green' && !isByLowerOverride) return [];
  const title = `${airfield.icao} ${words}`;
  return [
    {
      key: title,
      level: ALERT_OF_COLOUR[colour] ?? (isByLowerOverride ? 'caution' : 'unknown'),
      title,
      detail: `${roleLabel} · ${reason}${isByLowerOverride ? ' · by your lower minima' : ''}`,
      link: { page: 'weather', place: airfield.icao },
      concerns: airfield.role,
    },
  ];
}

function limitFinding(warning: string): Finding {
  return {
    key: warning,
    level: 'warning',
    title: warning,
    detail: 'Weights and fuel',
    link: { page: 'recalculate' },
    concerns: 'limits',
  };
}
