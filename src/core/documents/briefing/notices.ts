import { uniqBy } from 'es-toolkit';

import type { NoticeGroups, RankedNotice } from '@/core/aviation/notices/rank-notices';
import { BRAKING_WORDS, runwayCodesOf, type RunwayCodes } from '@/core/aviation/notices/runway-codes';
import { describeValidity } from '@/core/aviation/notices/validity';
import type { Instant } from '@/core/aviation/time';
import { flag, item, labelled, notAvailable, paragraph } from '@/core/documents/blocks';
import { partSection } from '@/core/documents/briefing/ages';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { airfieldHeading } from '@/core/documents/briefing/weather';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { describeCoverage } from '@/core/review/coverage';
import { alertOfNotice, alertOfReviewedSigmet } from '@/core/review/levels';
import type { FirReview, PlaceCoverage, SigmetReview } from '@/core/review/review-types';

const NOT_IN_FORCE = 'Not in force around our time';

function coverageLine(label: string, coverage: PlaceCoverage, now: Instant): Markup {
  const { state, summary, age } = describeCoverage(coverage, now);
  const texts = {
    some: summary,
    noneInForce: `${label}: ${summary}`,
    notReceived: `${label}: ${notAvailable('not received')}`,
  };
  return markup`<p class="lead">${texts[state]}&ensp;<small>${age}</small></p>`;
}

function runwayCodesLine({ runway, codes }: RunwayCodes): Markup {
  const thirds = codes.map((code) => (code === null ? 'not reported' : `${code} ${BRAKING_WORDS[code]}`));
  return labelled(`Runway ${runway} by thirds`, thirds.join(' / '));
}

// Each item names its place, because its heading may be pages back.
function noticeItem(ranked: RankedNotice): Markup {
  const { notice, label, whyNotInForce } = ranked;
  const alert = alertOfNotice(ranked);
  return item(
    whyNotInForce ? markup`${label} <small>(${whyNotInForce})</small>` : [alert && flag(alert), ' ', label],
    [
      ranked.plannedRunway && `Planned runway ${ranked.plannedRunway}`,
      notice.location,
      notice.number,
      describeValidity(notice),
    ],
    runwayCodesOf(notice).map(runwayCodesLine),
    markup`<pre>${notice.text}</pre>`,
  );
}

function noticeItems({ inForce, notInForce }: NoticeGroups): Content {
  return [
    inForce.map(noticeItem),
    notInForce.length > 0 && markup`<h4>${NOT_IN_FORCE}</h4>`,
    notInForce.map(noticeItem),
  ];
}

export function airfieldNoticesSection(data: BriefingPdfData): Markup {
  const { review, now } = data;
  const airfields = uniqBy(review.airfields, ({ airfield }) => airfield.icao).map((reviewed) => [
    airfieldHeading(reviewed),
    coverageLine('NOTAM', reviewed.coverage.NOTAM, now),
    coverageLine('SNOWTAM', reviewed.coverage.SNOWTAM, now),
    noticeItems(reviewed.notices),
  ]);
  return partSection('notices', data, airfields);
}

function forEachFir({ review }: BriefingPdfData, contentOf: (fir: FirReview) => Content): Content {
  if (review.firs.length === 0) return paragraph(notAvailable('no FIR is known for this route'));
  return review.firs.map((reviewed) => [markup`<h3>${reviewed.fir} FIR</h3>`, contentOf(reviewed)]);
}

export function firNoticesSection(data: BriefingPdfData): Markup {
  const firs = forEachFir(data, ({ coverage, notices }) => [
    coverageLine('NOTAM', coverage.FIR_NOTAM, data.now),
    coverageLine('ASHTAM', coverage.ASHTAM, data.now),
    noticeItems(notices),
  ]);
  return partSection('area', data, firs);
}

function sigmetItem(reviewed: SigmetReview): Markup {
  const { sigmet, isInForce, whereabouts } = reviewed;
  const alert = alertOfReviewedSigmet(reviewed);
  return item(
    isInForce
      ? [alert && flag(alert), ' ', sigmet.hazard]
      : markup`${sigmet.hazard} <small>(${NOT_IN_FORCE})</small>`,
    [sigmet.fir, describeValidity(sigmet)],
    paragraph(whereabouts),
    markup`<pre>${sigmet.text}</pre>`,
  );
}

export function sigmetSection(data: BriefingPdfData): Markup {
  const firs = forEachFir(data, ({ coverage, sigmets }) => [
    coverageLine('SIGMET', coverage.SIGMET, data.now),
    sigmets.map(sigmetItem),
  ]);
  return partSection('sigmets', data, firs);
}
