import { compact, findKey, isNotNil, mapValues, sum, sumBy, uniq, uniqBy, upperFirst } from 'es-toolkit';

import { formatFigure } from '@/core/aviation/figures';
import type { Instant } from '@/core/aviation/time';
import { formatFullInstant } from '@/core/aviation/time-format';
import { facts, figureColumns, section, table } from '@/core/documents/blocks';
import { markup, type Markup } from '@/core/documents/markup';
import { isUncountedCopy } from '@/core/records/report/copies';
import { reportInKg } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';
import { ON_TIME_WITHIN_MINUTES, reportTotals, type ReportTotals } from '@/core/records/report/totals';

import { groupCells, reportGroups, TOTALS_COLUMNS, type Grouping } from '../report/groups';
import { groundPage } from './page';
import { columnPlot, rankedPlot, scatterPlot, type Bar } from './plots';

const STYLE = markup`
  body > header, main { max-width: 1400px; }
  .facts { gap: 12px 0; }
  .facts b { font-size: 20px; line-height: 26px; }
  .plots { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(min(480px, 100%), 1fr)); }
  .plots section { break-inside: avoid; }
  .plots h2 { margin: 0; }
  svg { display: block; height: auto; margin-top: 8px; overflow: visible; width: 100%; }
`;

// By the most minutes after schedule that each takes
const LATENESS = {
  'Not late': 0,
  [`1–${ON_TIME_WITHIN_MINUTES} min`]: ON_TIME_WITHIN_MINUTES,
  [`${ON_TIME_WITHIN_MINUTES + 1}–30 min`]: 30,
  '31–60 min': 60,
  'Over 60 min': Infinity,
};

function plotSection(title: string, caption: string, plot: Markup | false): Markup {
  return section(
    title,
    markup`<p class="quiet">${plot ? caption : 'Nothing is recorded for these flights.'}</p>`,
    plot,
  );
}

function punctuality(reports: FlightReport[]): Markup {
  function counts(minutes: (number | null)[]): number[] {
    const bands = minutes.filter(isNotNil).map((late) => findKey(LATENESS, (most) => late <= most));
    return Object.keys(LATENESS).map((name) => bands.filter((band) => band === name).length);
  }
  const series = {
    Departures: counts(reports.map(({ departureLateMinutes }) => departureLateMinutes)),
    Arrivals: counts(reports.map(({ arrivalLateMinutes }) => arrivalLateMinutes)),
  };
  return plotSection(
    'Punctuality',
    `Minutes after schedule. Up to ${ON_TIME_WITHIN_MINUTES} is on time.`,
    sum(Object.values(series).flat()) > 0 && columnPlot(Object.keys(LATENESS), series, 'Flights'),
  );
}

function delays({ delaysByCode, unexplainedMinutes }: ReportTotals): Markup {
  const bars = [
    ...delaysByCode.map(({ code, meaning, minutes }) => ({
      label: compact([code, meaning]).join(' '),
      value: minutes,
    })),
    { label: 'Late with no delay code', value: unexplainedMinutes },
  ].filter(({ value }) => value > 0);
  return plotSection(
    'Delay minutes by cause',
    'As the crews coded them.',
    bars.length > 0 && rankedPlot(bars, 'Minutes'),
  );
}

function burn(reports: FlightReport[]): Markup {
  const points = reports
    .filter(({ journey }) => !journey.isDiverted)
    .flatMap(({ fuel: { tripKg } }): [number, number][] =>
      tripKg.planned === null || tripKg.difference === null ? [] : [[tripKg.planned, tripKg.difference]],
    );
  return plotSection(
    'Burn against plan',
    'A dot for each flight, diversions aside. Above the line it burned more than planned.',
    points.length > 0 && scatterPlot(points, 'Planned trip fuel, kg', 'Actual less planned, kg'),
  );
}

// A crew that saved no order took what the gauges showed at off-block.
function extraOf({ fuelOrder, fuel, journey }: FlightReport): Bar {
  const order = fuelOrder?.isForCurrentPlan ? fuelOrder : null;
  return {
    label: order?.extraReason ?? (journey.extraFuelReason?.trim() || 'No reason given'),
    value: (order ? order.extraKg : fuel.offBlockKg.difference) ?? 0,
  };
}

function extraFuel(reports: FlightReport[]): Markup {
  const extras = reports.map(extraOf).filter(({ value }) => value > 0);
  const reasonOf = ({ label }: Bar): string => label.toLowerCase();
  const bars = uniqBy(extras, reasonOf).map((first) => ({
    label: upperFirst(first.label),
    value: sumBy(extras, (extra) => (reasonOf(extra) === reasonOf(first) ? extra.value : 0)),
  }));
  return plotSection(
    'Extra fuel by reason',
    'What crews ordered or took above the plan.',
    bars.length > 0 && rankedPlot(bars, 'kg'),
  );
}

export function reportPage(all: FlightReport[], by: Grouping | undefined, now: Instant): string {
  const totals = reportTotals(all);
  const reports = all.filter((report) => !isUncountedCopy(report)).map(reportInKg);
  const dates = reports.map(({ date }) => date).sort();
  const { closed, cancelled, diverted, leftUnsigned } = totals;
  return groundPage({
    title: `Flight report ${uniq(compact([dates[0], dates.at(-1)])).join(' to ')}`,
    summary: `${formatFigure(closed)} closed · ${cancelled} cancelled · ${diverted} diverted · ${leftUnsigned} left unsigned`,
    aside: `Made ${formatFullInstant(now)}`,
    style: STYLE,
    body: [
      section(
        'Totals',
        facts(
          mapValues(TOTALS_COLUMNS, (cellOf) => cellOf(totals)),
          Object.keys(TOTALS_COLUMNS).length,
        ),
      ),
      markup`<div class="plots">${[punctuality(reports), delays(totals), burn(reports), extraFuel(reports)]}</div>`,
      by &&
        section(
          `By ${by}`,
          table(
            figureColumns(upperFirst(by), ...Object.keys(TOTALS_COLUMNS)),
            reportGroups(all, by).map(groupCells),
          ),
        ),
    ],
  });
}
