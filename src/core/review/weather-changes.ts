import { compact, isNotNil, maxBy, unionBy } from 'es-toolkit';

import { COLOUR_LABELS, SEVERITY } from '@/core/aviation/weather/colour';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { splitHeading } from '@/core/aviation/weather/heading';
import { judgeConditions, type Judgement } from '@/core/aviation/weather/judgement';
import type { WeatherAlert } from '@/core/aviation/weather/weather-check';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import { summariseAlerts } from '@/core/aviation/weather/weather-wording';
import { isKeyAirfield } from '@/core/review/airfield-use';
import { alertOfWeather, midSentence } from '@/core/review/levels';
import type { Change, Review } from '@/core/review/review-types';
import { describeReason } from '@/core/review/review-wording';

// One for each report in either briefing: its change, or null when it is the same.
export function weatherChanges(
  before: WeatherReport[],
  after: WeatherReport[],
  review: Review,
): (Change | null)[] {
  return unionBy(after, before, keyOf).map((report) => {
    const old = before.find((candidate) => keyOf(candidate) === keyOf(report));
    const common = { key: keyOf(report), link: { page: 'weather', place: report.icao } } as const;
    if (!after.includes(report)) {
      const title = `${keyOf(report)} withdrawn`;
      return { ...common, kind: 'withdrawn', level: 'info', title, detail: 'No longer in this briefing' };
    }
    if (old && saysTheSame(old, report)) return null;

    const [was, is] = [old && judge(old, review), judge(report, review)];
    const title = titleOf(report, was && midSentence(was.label), midSentence(is.label));
    const alerts = alertsIn(report, review);
    const levels = [alertOfWeather(is), ...alerts.map(({ level }) => level)];
    const byColour = was?.ownMinima || is.ownMinima ? `${title} by your minima` : title;
    return {
      key: common.key,
      kind: old ? 'changed' : 'new',
      level: levels.includes('warning') ? 'warning' : (levels.find(isNotNil) ?? 'info'),
      title: compact([byColour, summariseAlerts(alerts)]).join(' · '),
      detail: `${report.type} · ${describeReason(is)}`,
      link: { ...common.link, itemId: is.roleLabel },
    };
  });
}

function alertsIn({ icao, type }: WeatherReport, { airfields }: Review): WeatherAlert[] {
  const roles = airfields.filter(({ airfield }) => airfield.icao === icao);
  return (roles.some(isKeyAirfield) ? roles.filter(isKeyAirfield) : roles).flatMap(
    ({ metarCheck, tafCheck }) => (type === 'METAR' ? metarCheck : tafCheck).alerts,
  );
}

function keyOf({ icao, type }: WeatherReport): string {
  return `${icao} ${type}`;
}

// One feed writes the keyword METAR and another leaves it out.
function saysTheSame(first: WeatherReport, second: WeatherReport): boolean {
  const groupsOf = ({ raw }: WeatherReport): string => splitHeading(raw)?.groups ?? raw;
  return first.obsTimeUtc === second.obsTimeUtc && groupsOf(first) === groupsOf(second);
}

// Old and new are both judged by today's minima and times, so only the weather makes a difference.
function judge(
  report: WeatherReport,
  { airfields, minima }: Review,
): Judgement & { label: string; roleLabel?: string } {
  const uses = airfields.filter(({ airfield }) => report.type === 'TAF' && airfield.icao === report.icao);
  const forecasts = uses.map(({ window, roleLabel }) => ({
    ...forecastFor(report, window, minima),
    roleLabel,
  }));
  const judgement = judgeConditions(report, minima);
  return (
    maxBy(forecasts, ({ colour }) => SEVERITY[colour]) ?? {
      ...judgement,
      label: COLOUR_LABELS[judgement.colour],
    }
  );
}

function titleOf({ icao, type }: WeatherReport, was: string | undefined, is: string): string {
  if (was === undefined) return `New: ${icao} ${type}, ${is}`;
  if (was === is) return `${icao} new ${type}, still ${is}`;
  return `${icao} ${type === 'TAF' ? 'forecast ' : ''}${was} to ${is}`;
}
