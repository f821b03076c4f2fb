import { compact, groupBy, sortBy, union, uniq } from 'es-toolkit';
import { weakMapMemoize } from 'reselect';

import type { Briefing, FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import { rankNotices } from '@/core/aviation/notices/rank-notices';
import { readSigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import { withoutSuperseded } from '@/core/aviation/notices/superseding';
import type { Defect } from '@/core/aviation/plan/detail-schemas';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { isClearOfRoute, proximityOf } from '@/core/aviation/route/proximity';
import { tracksOf } from '@/core/aviation/route/tracks';
import { touches } from '@/core/aviation/time';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { greyJudgement, judgeConditions } from '@/core/aviation/weather/judgement';
import type { Minima } from '@/core/aviation/weather/minima';
import { checkMetar, checkTaf } from '@/core/aviation/weather/weather-check';
import { airfieldUses, type AirfieldUse } from '@/core/review/airfield-use';
import { flightTimesOf, windowOfFlight } from '@/core/review/flight-times';
import { noticeFindings } from '@/core/review/notice-findings';
import type {
  AirfieldReview,
  Finding,
  FirReview,
  FlightTimes,
  PlaceCoverage,
  Review,
  SigmetReview,
  Timing,
} from '@/core/review/review-types';
import { describeDefect, describeProximity } from '@/core/review/review-wording';

type ReviewInput = { revision: PlanDocument; briefing: Briefing; minima: Minima[]; timing?: Timing };
type Context = ReviewInput & {
  times: FlightTimes;
  uses: AirfieldUse[];
  noticesAt: Partial<Record<string, Notice[]>>;
};

// No time changes where a SIGMET lies, so each delay shares this.
const sharedTracks = weakMapMemoize(tracksOf);
const locateSigmet = weakMapMemoize((revision: PlanDocument, sigmet: Sigmet) => {
  const extent = readSigmetExtent(sigmet);
  return { area: extent.area, proximity: proximityOf(extent, sharedTracks(revision)) };
});

// Judges all that was published against the times at which this flight would meet it.
export function reviewBriefing(input: ReviewInput): Review {
  const { revision, briefing, minima, timing = {} } = input;
  const times = flightTimesOf(revision, timing);
  const noticesAt = groupBy(withoutSuperseded(briefing.notices), ({ location }) => location);
  const uses = airfieldUses(revision, times);
  const context = { ...input, times, uses, noticesAt };
  const airfields = uses.map((use) => reviewAirfield(use, context));
  // A new plan may cross a FIR that the last update did not ask for.
  const firs = union(briefing.firs, revision.firs).map((fir) => reviewFir(fir, context));
  const findings = [...noticeFindings(airfields, firs), ...revision.plan.defects.map(defectFinding)];
  return { times, minima, airfields, firs, findings };
}

function defectFinding(defect: Defect): Finding {
  const title = describeDefect(defect);
  return {
    key: title,
    level: 'caution',
    title,
    detail: 'Aircraft',
    link: { page: 'plan' },
    concerns: 'aircraft',
  };
}

function reviewAirfield(use: AirfieldUse, { briefing, minima, uses, noticesAt }: Context): AirfieldReview {
  const { airfield, window, limits } = use;
  const { icao, iata } = airfield;
  const reports = briefing.weather.filter((report) => report.icao === icao);
  const metar = reports.find(({ type }) => type === 'METAR') ?? null;
  const taf = reports.find(({ type }) => type === 'TAF') ?? null;

  // An FAA notice names its airfield by the three-letter code.
  const notices = compact([icao, iata]).flatMap((code) => noticesAt[code] ?? []);
  const snowtamCount = notices.filter(({ type }) => type === 'SNOWTAM').length;
  const roles = uses.filter((role) => role.airfield.icao === icao);
  const allWindows = roles.map((role) => role.window);
  const runways = uniq(roles.flatMap((role) => role.limits.runway?.name ?? []));
  return {
    ...use,
    metar,
    observed: metar ? judgeConditions(metar, minima) : greyJudgement('METAR not received'),
    metarCheck: checkMetar(metar, limits),
    taf,
    forecast: forecastFor(taf, window, minima),
    tafCheck: checkTaf(taf, window, limits),
    notices: rankNotices(notices, allWindows, runways),
    coverage: {
      METAR: coverageAt(briefing, icao, 'METAR', metar ? 1 : 0),
      TAF: coverageAt(briefing, icao, 'TAF', taf ? 1 : 0),
      NOTAM: coverageAt(briefing, icao, 'NOTAM', notices.length - snowtamCount),
      SNOWTAM: coverageAt(briefing, icao, 'SNOWTAM', snowtamCount),
    },
  };
}

function reviewFir(fir: string, { revision, briefing, times, noticesAt }: Context): FirReview {
  const window = windowOfFlight(times);
  const notices = noticesAt[fir] ?? [];
  const ashtamCount = notices.filter(({ type }) => type === 'ASHTAM').length;
  const sigmets = briefing.sigmets
    .filter((sigmet) => sigmet.fir === fir)
    .map((sigmet): SigmetReview => {
      const { area, proximity } = locateSigmet(revision, sigmet);
      return {
        sigmet,
        isInForce: touches(window, sigmet.validFrom, sigmet.validTo),
        area,
        isClear: isClearOfRoute(proximity),
        whereabouts: describeProximity(proximity, times),
      };
    });

  return {
    fir,
    window,
    notices: rankNotices(notices, [window]),
    sigmets: sortBy(sigmets, [
      ({ isInForce }) => Number(!isInForce),
      (reviewed) => Number(reviewed.isClear),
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
