import { compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';

import { foldText } from '@/core/aviation/message-text';
import type { Loss } from '@/core/aviation/notices/facilities';
import { volcanoOf } from '@/core/aviation/notices/notice-text';
import { isInForce, type RankedNotice } from '@/core/aviation/notices/rank-notices';
import { describeRunwayCodes, runwayCodesOf } from '@/core/aviation/notices/runway-codes';
import { otherEndOf } from '@/core/aviation/notices/runway-names';
import { describeValidity } from '@/core/aviation/notices/validity';
import { formatPeriod } from '@/core/aviation/time-format';
import { closuresOfAllRunways } from '@/core/review/closed-runways';
import { alertOfNotice, alertOfReviewedSigmet, CONCERN_ORDER, midSentence } from '@/core/review/levels';
import type { AirfieldReview, Finding, FirReview, SigmetReview } from '@/core/review/review-types';

type Concern = Finding['concerns'];
type Place = { code: string; roleLabel: string; concerns: Concern };
// A notice that is in force when the flight would use a place
type Hit = RankedNotice & Place & { closesLastRunway: boolean };

const ANY_AIRFIELD_ROLE: Concern[] = ['dest', 'dep', 'alt', 'enroute'];

// Where each loss needs attention. A closed runway listed under a FIR is some other airfield's.
const MATTERS_AT: Record<Loss, Concern[]> = {
  aerodrome: ANY_AIRFIELD_ROLE,
  runway: ANY_AIRFIELD_ROLE,
  fuel: ANY_AIRFIELD_ROLE,
  fireCover: ANY_AIRFIELD_ROLE,
  runwayLights: ANY_AIRFIELD_ROLE,
  braking: ANY_AIRFIELD_ROLE,
  alternate: ['alt', 'enroute'],
  ils: ['dest', 'alt'],
  airspace: ['area', ...ANY_AIRFIELD_ROLE],
  volcano: ['area', ...ANY_AIRFIELD_ROLE],
};

// One item for each cause, however many notices and places tell of it
export function noticeFindings(airfields: AirfieldReview[], firs: FirReview[]): Finding[] {
  const hits = sortBy(
    [...airfields.flatMap(hitsAtAirfield), ...firs.flatMap(hitsInFir)],
    [
      'rank',
      ({ notice }) => Number(notice.type !== 'ASHTAM'),
      ({ concerns }) => CONCERN_ORDER.indexOf(concerns),
      ({ plannedRunway }) => Number(!plannedRunway),
    ],
  );
  const volcanoes = compact(hits.map(({ notice }) => notice.type === 'ASHTAM' && volcanoOf(notice.text)));
  const byCause = groupBy(hits, (hit) => causeOf(hit, volcanoes));
  const sigmets = firs.flatMap((fir) => fir.sigmets).filter((reviewed) => reviewed.isInForce);
  return [
    ...Object.entries(byCause).flatMap(([cause, ofCause]) => causeFinding(cause, ofCause)),
    ...sigmets.map(sigmetFinding),
  ];
}

export function mattersAt({ losses }: RankedNotice, concerns: Concern): boolean {
  return losses.some((loss) => MATTERS_AT[loss].includes(concerns));
}

function hitsAtAirfield(review: AirfieldReview): Hit[] {
  const {
    airfield: { icao: code },
    ranksAs: concerns,
    roleLabel,
    notices,
    window,
  } = review;
  const lastRunways = new Set(closuresOfAllRunways(review));
  return notices.inForce
    .filter((ranked) => mattersAt(ranked, concerns) && isInForce(ranked.notice, window))
    .map((ranked) => ({ ...ranked, code, roleLabel, concerns, closesLastRunway: lastRunways.has(ranked) }));
}

function hitsInFir({ fir, notices }: FirReview): Hit[] {
  return notices.inForce
    .filter((ranked) => mattersAt(ranked, 'area'))
    .map((ranked) => ({ ...ranked, code: fir, roleLabel: 'FIR', concerns: 'area', closesLastRunway: false }));
}

function causeOf(
  { notice, losses, label, code, concerns, closesLastRunway }: Hit,
  volcanoes: string[],
): string {
  // Only an ASHTAM names its volcano in a set place, so the notices of any others stay together.
  if (losses.includes('volcano'))
    return `volcano ${volcanoes.find((name) => foldText(notice.text).includes(name)) ?? ''}`;
  if (closesLastRunway) return `${code} runways`;
  return concerns === 'area' ? label : `${code} ${label}`;
}

function causeFinding(cause: string, hits: Hit[]): Finding[] {
  const [worst] = hits;
  if (!worst) return [];
  const { notice, code, concerns } = worst;
  const places = uniq(hits.map((hit) => hit.code)).join(', ');
  // Plans list the destination and the alternates as en-route airfields too.
  const keyHits = hits.filter(
    (hit) => hit.concerns !== 'enroute' || hit === hits.find((first) => first.code === hit.code),
  );
  const roles = uniq(keyHits.map(({ roleLabel }) => roleLabel)).join(', ');
  const ofOurRunway = hits.find(({ plannedRunway }) => plannedRunway);
  const { heading, details } = describeCause(worst, hits);
  return [
    {
      key: cause,
      level: alertOfNotice(worst) ?? 'caution',
      title: `${places} ${midSentence(heading)}`,
      detail: compact([roles, ofOurRunway && describePlannedRunway(ofOurRunway), ...details]).join(' · '),
      link: { page: concerns === 'area' ? 'area' : 'airfield', place: code, itemId: notice.id },
      concerns,
    },
  ];
}

// A report's heading gives its worst runway, whose codes must not pass for ours.
function describePlannedRunway({ notice, plannedRunway }: Hit): string {
  const ours = runwayCodesOf(notice).find(({ runway }) =>
    [runway, otherEndOf(runway)].includes(plannedRunway ?? ''),
  );
  return ours ? `planned runway: ${describeRunwayCodes(ours)}` : `affects planned runway ${plannedRunway}`;
}

function describeCause(
  { notice, label, closesLastRunway }: Hit,
  hits: Hit[],
): { heading: string; details: string[] } {
  const count = uniqBy(hits, (hit) => hit.notice.text).length;
  const when = count > 1 ? `${count} notices` : (notice.schedule ?? describeValidity(notice));
  if (!closesLastRunway) return { heading: label, details: [when] };
  if (uniq(hits.flatMap(({ closedRunways }) => closedRunways)).length === 1) {
    return { heading: label, details: ['no other runway known', when] };
  }
  return { heading: 'All known runways closed', details: uniq(hits.map((hit) => midSentence(hit.label))) };
}

function sigmetFinding(reviewed: SigmetReview): Finding {
  const { sigmet, whereabouts } = reviewed;
  return {
    key: sigmet.id,
    level: alertOfReviewedSigmet(reviewed) ?? 'note',
    title: `${sigmet.fir} SIGMET: ${midSentence(sigmet.hazard)}`,
    detail: `${whereabouts} · valid ${formatPeriod({ fromUtc: sigmet.validFrom, toUtc: sigmet.validTo })}`,
    link: { page: 'area', place: sigmet.fir, itemId: sigmet.id },
    concerns: 'area',
  };
}
