import { compact, groupBy, sortBy, union } from 'es-toolkit';

import type { Briefing, FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { rankNotices } from '@/core/aviation/notices/rank-notices';
import { withoutSuperseded } from '@/core/aviation/notices/superseding';
import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { touches } from '@/core/aviation/time';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { greyJudgement, judgeConditions } from '@/core/aviation/weather/judgement';
import type { Minima } from '@/core/aviation/weather/minima';
import { flightTimesOf, windowOfFlight, windowOfUse } from '@/core/review/flight-times';
import { noticeFindings } from '@/core/review/notice-findings';
import type {
  AirfieldReview,
  FirReview,
  FlightTimes,
  PlaceCoverage,
  Review,
  Timing,
} from '@/core/review/review-types';

type ReviewInput = { revision: PlanDocument; briefing: Briefing; minima: Minima[]; timing?: Timing };
type Context = ReviewInput & { times: FlightTimes; noticesAt: Partial<Record<string, Notice[]>> };

const ROLE_LABELS: Record<Airfield['role'], string> = {
  dep: 'Departure',
  dest: 'Destination',
  alt: 'Alternate',
  enroute: 'En-route',
};

// Judges all that was published against the times at which this flight would meet it.
export function reviewBriefing(input: ReviewInput): Review {
  const { revision, briefing, minima, timing = {} } = input;
  const times = flightTimesOf(revision, timing);
  const noticesAt = groupBy(withoutSuperseded(briefing.notices), ({ location }) => location);
  const context = { ...input, times, noticesAt };

  const airfields = revision.airfields.map((airfield) => reviewAirfield(airfield, context));
  // A new plan may cross a FIR that the last update did not ask for.
  const firs = union(briefing.firs, revision.firs).map((fir) => reviewFir(fir, context));
  return { times, minima, airfields, firs, findings: noticeFindings(airfields, firs) };
}

function reviewAirfield(airfield: Airfield, context: Context): AirfieldReview {
  const { revision, briefing, minima, times, noticesAt } = context;
  const { icao, iata } = airfield;
  const reports = briefing.weather.filter((report) => report.icao === icao);
  const metar = reports.find(({ type }) => type === 'METAR') ?? null;
  const taf = reports.find(({ type }) => type === 'TAF') ?? null;

  // An FAA notice names its airfield by the three-letter code.
  const notices = compact([icao, iata]).flatMap((code) => noticesAt[code] ?? []);
  const snowtamCount = notices.filter(({ type }) => type === 'SNOWTAM').length;
  const window = windowOfUse(airfield, revision, times);
  const allWindows = revision.airfields
    .filter((use) => use.icao === icao)
    .map((use) => windowOfUse(use, revision, times));

  return {
    airfield,
    roleLabel: airfield.isTakeoffAlternate ? 'Takeoff alternate' : ROLE_LABELS[airfield.role],
    window,
    metar,
    observed: metar ? judgeConditions(metar, minima) : greyJudgement('METAR not received'),
    taf,
    forecast: forecastFor(taf, window, minima),
    notices: rankNotices(notices, allWindows),
    coverage: {
      METAR: coverageAt(briefing, icao, 'METAR', metar ? 1 : 0),
      TAF: coverageAt(briefing, icao, 'TAF', taf ? 1 : 0),
      NOTAM: coverageAt(briefing, icao, 'NOTAM', notices.length - snowtamCount),
      SNOWTAM: coverageAt(briefing, icao, 'SNOWTAM', snowtamCount),
    },
  };
}

function reviewFir(fir: string, { briefing, times, noticesAt }: Context): FirReview {
  const window = windowOfFlight(times);
  const notices = noticesAt[fir] ?? [];
  const ashtamCount = notices.filter(({ type }) => type === 'ASHTAM').length;
  const sigmets = briefing.sigmets
    .filter((sigmet) => sigmet.fir === fir)
    .map((sigmet) => ({ sigmet, isInForce: touches(window, sigmet.validFrom, sigmet.validTo) }));

  return {
    fir,
    window,
    notices: rankNotices(notices, [window]),
    sigmets: sortBy(sigmets, [
      ({ isInForce }) => Number(!isInForce),
      ({ sigmet }) => Number(alertOfSigmet(sigmet) !== 'warning'),
    ]),
    coverage: {
      FIR_NOTAM: coverageAt(briefing, fir, 'FIR_NOTAM', notices.length - ashtamCount),
      ASHTAM: coverageAt(briefing, fir, 'ASHTAM', ashtamCount),
      SIGMET: coverageAt(briefing, fir, 'SIGMET', sigmets.length),
    },
  };
}

function coverageAt({ coverage }: Briefing, place: string, kind: FeedKind, count: number): PlaceCoverage {
  const published = coverage.find((entry) => entry.place === place && entry.kind === kind);
  return { place, kind, publishedUtc: null, isComplete: false, ...published, count };
}
