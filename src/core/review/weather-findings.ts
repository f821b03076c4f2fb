import { compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';

import type { Instant } from '@/core/aviation/time';
import { formatAge, formatTime } from '@/core/aviation/time-format';
import { isOldMetar, observedNow, type Judgement } from '@/core/aviation/weather/judgement';
import type { WeatherAlert, WeatherCheck } from '@/core/aviation/weather/weather-check';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import { describeAlert, describeSpell } from '@/core/aviation/weather/weather-wording';
import { isKeyAirfield } from '@/core/review/airfield-use';
import { alertOfWeather, CONCERN_ORDER, LEVEL_ORDER } from '@/core/review/levels';
import type { AirfieldReview, Finding, Review } from '@/core/review/review-types';
import { describeOwnMinima } from '@/core/review/review-wording';

// One thing to say of a report: "visibility", "visibility 300 m", "TEMPO 12:00–14:00Z"
type Remark = { name: string; words: string; time: string; level: Finding['level'] };
// All that there is to say of one report, for one role
type Summary = {
  review: AirfieldReview;
  report: WeatherReport;
  title: string;
  details: string[];
  level: Finding['level'];
};

export type AirfieldAlerts = { icao: string; alerts: WeatherAlert[] };

// For each role of the departure, the destination and the alternates
export function keyAlertsOf({ airfields }: Review): AirfieldAlerts[] {
  return airfields.filter(isKeyAirfield).map(({ airfield: { icao }, metarCheck, tafCheck }) => ({
    icao,
    alerts: [...metarCheck.alerts, ...tafCheck.alerts],
  }));
}

// One item for each report. An airfield with two roles, or a METAR and a TAF that agree, says it once.
export function weatherFindings(airfields: AirfieldReview[], now: Instant): Finding[] {
  const summaries = sortBy(
    airfields.flatMap((review) => [
      ...summarise(review, review.metar, observedRemarks(review, now), observedNow(review, now)),
      ...summarise(review, review.taf, forecastRemarks(review), review.forecast),
    ]),
    [({ level }) => LEVEL_ORDER.indexOf(level), ({ review }) => CONCERN_ORDER.indexOf(review.ranksAs)],
  );
  // Plans list the destination and the alternates as en-route airfields too, which adds only what is worse.
  const listed = summaries.filter(
    (summary) =>
      isKeyAirfield(summary.review) || summary === summaries.find(({ report }) => report === summary.report),
  );
  return uniqBy(listed, ({ title }) => title).map(({ review, title, level }) => {
    const alike = listed.filter((summary) => summary.title === title);
    const roles = uniq(alike.map((summary) => summary.review.roleLabel)).join(', ');
    return {
      key: title,
      level,
      title,
      detail: uniq([roles, ...alike.flatMap(({ details }) => details)]).join(' · '),
      link: { page: 'weather', place: review.airfield.icao, itemId: review.roleLabel },
      concerns: review.ranksAs,
    };
  });
}

// A report that is missing or only old is listed with the other gaps.
function observedRemarks(review: AirfieldReview, now: Instant): Remark[] {
  const { metar, observed, metarCheck } = review;
  if (!metar) return [];
  const age = isOldMetar(metar, now) ? `, ${formatAge(metar.obsTimeUtc, now)}` : '';
  return remarksOf(observed, `observed ${formatTime(metar.obsTimeUtc)}${age}`, metarCheck);
}

export function forecastRemarks({
  forecast,
  tafCheck,
  window,
}: Pick<AirfieldReview, 'forecast' | 'tafCheck' | 'window'>): Remark[] {
  return remarksOf(forecast, describeSpell(forecast.spell ?? { ...window, change: null }), tafCheck);
}

// Worst first. `time` is that of the weather which decided the colour.
function remarksOf(judgement: Judgement, time: string, { alerts }: WeatherCheck): Remark[] {
  const { colour, reason, isByVisibility, ownMinima } = judgement;
  const others = alerts.map((alert): Remark => ({
    name: alert.name,
    words: describeAlert(alert),
    time: alert.spell ? describeSpell(alert.spell) : time,
    level: alert.level,
  }));
  const words = isByVisibility ? `visibility ${reason}` : reason;
  const isSaid = others.some((other) => other.words.startsWith(words));
  if (isSaid || (colour === 'green' && !ownMinima)) return others;
  const deciding: Remark = {
    name: isByVisibility ? 'visibility' : reason,
    words,
    time,
    level: alertOfWeather(judgement) ?? 'unknown',
  };
  return sortBy([deciding, ...others], [({ level }) => LEVEL_ORDER.indexOf(level)]);
}

function summarise(
  review: AirfieldReview,
  report: WeatherReport | null,
  remarks: Remark[],
  { ownMinima }: Judgement,
): Summary[] {
  const [worst] = remarks;
  if (!report || !worst) return [];
  const byTime = Object.entries(groupBy(remarks, ({ time }) => time));
  const times = byTime.map(([time, ofTime]) =>
    byTime.length > 1 ? `${ofTime.map(({ name }) => name).join(', ')} ${time}` : time,
  );
  const runway =
    remarks.some(({ name }) => name === 'crosswind' || name === 'tailwind') && review.limits.runway;
  return [
    {
      review,
      report,
      level: worst.level,
      title: `${report.icao} ${remarks.map(({ words }) => words).join(', ')}`,
      details: compact([
        runway && `runway ${runway.name}`,
        ...times,
        ownMinima && describeOwnMinima(ownMinima),
      ]),
    },
  ];
}
