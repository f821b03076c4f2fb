import { formatCount, formatDifference } from '@/core/aviation/figures';
import { formatKg } from '@/core/aviation/mass';
import { describeFlightKey } from '@/core/aviation/plan/plan-wording';
import { formatMinutes } from '@/core/aviation/time-format';
import type { FlightReport } from '@/core/records/report/flight-report';
import { ON_TIME_WITHIN_MINUTES, type ReportTotals } from '@/core/records/report/totals';

import { labelled, lines, stacked, table, type Cell } from '../output/terminal';
import { figureCell, minutesCell, stateCell, timeCell } from './cells';
import { flagsOf } from './remarks';

const COLUMNS: Record<string, (report: FlightReport) => Cell> = {
  Flight: ({ flightNumber, date, depIcao, destIcao }) =>
    stacked(`${flightNumber} ${depIcao}-${destIcao}`, date),
  State: (report) =>
    stacked(
      stateCell(report),
      `${report.signOffs.filter(({ isForFlownPlan }) => isForFlownPlan).length} signed`,
    ),
  'Off-block\nOn-block': ({ times }) =>
    stacked(timeCell(times.offBlockUtc.actual), timeCell(times.onBlockUtc.actual)),
  'Takeoff\nLanding': ({ times }) =>
    stacked(timeCell(times.takeoffUtc.actual), timeCell(times.landingUtc.actual)),
  'Block\nAir': ({ blockMinutes, airMinutes }) =>
    stacked(minutesCell(blockMinutes.actual), minutesCell(airMinutes.actual)),
  'Off-block kg\nOn-block kg': ({ fuel }) =>
    stacked(figureCell(fuel.offBlockKg.actual), figureCell(fuel.onBlockKg.actual)),
  'Used kg\nPlan kg': ({ fuel }) => stacked(figureCell(fuel.usedKg.actual), figureCell(fuel.usedKg.planned)),
  'Uplift\nkg': ({ fuel }) => figureCell(fuel.upliftKg),
  Delays: ({ delays }) => stacked(...delays.map(({ code, minutes }) => `${code}: ${minutes} min`)),
};

export function describeFlights(reports: FlightReport[]): string {
  const rows = reports.map((report) => Object.values(COLUMNS).map((cellOf) => cellOf(report)));
  const flags = reports.flatMap((report) =>
    flagsOf(report).map((flag) => `${describeFlightKey(report)}: ${flag}`),
  );
  return lines(table(Object.keys(COLUMNS), rows), labelled('Check', flags));
}

function punctualityCell({ flights, onTime, onTimePercent }: ReportTotals['departures']): Cell {
  return onTimePercent === null ? null : `${onTime} of ${flights} (${onTimePercent}%)`;
}

function fuelCell({ flights, plannedKg, actualKg, differenceKg }: ReportTotals['fuelUsed']): Cell {
  if (flights === 0) return null;
  const difference = formatDifference(differenceKg, 'kg');
  return `${formatKg(actualKg)} against ${formatKg(plannedKg)} planned (${difference}), ${formatCount(flights, 'flight')}`;
}

export function describeTotals(totals: ReportTotals): string {
  const { flights, closed, cancelled, diverted, leftUnsigned, delaysByCode } = totals;
  return lines(
    table(
      ['Totals', formatCount(flights, 'flight')],
      [
        [
          'Of which',
          `${closed} closed, ${cancelled} cancelled, ${diverted} diverted, ${leftUnsigned} left unsigned`,
        ],
        [`Departures within ${ON_TIME_WITHIN_MINUTES} min`, punctualityCell(totals.departures)],
        [`Arrivals within ${ON_TIME_WITHIN_MINUTES} min`, punctualityCell(totals.arrivals)],
        ['Block time', minutesCell(totals.blockMinutes)],
        ['Air time', minutesCell(totals.airMinutes)],
        ['Fuel used', fuelCell(totals.fuelUsed)],
        ['Trip fuel', fuelCell(totals.tripFuel)],
        ['Uplift', totals.upliftKg === null ? null : formatKg(totals.upliftKg)],
        ['Late with no delay code', formatMinutes(totals.unexplainedMinutes)],
      ],
    ),
    table(
      ['Delay code', 'Meaning', 'Delays', 'Minutes'],
      delaysByCode.map(({ code, meaning, count, minutes }) => [code, meaning, count, minutes]),
    ),
  );
}
