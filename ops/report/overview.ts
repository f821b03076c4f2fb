import { formatCount, formatDifference, formatKg } from '@/aviation/figures/format';
import { describeFlightKey } from '@/aviation/plan/flight-key';
import type { FlightReport } from '@/aviation/report/flight-report';
import { ON_TIME_WITHIN_MINUTES, type ReportTotals } from '@/aviation/report/totals';
import { formatMinutes } from '@/aviation/time/format';

import { labelled, lines, table, type Cell } from '../output/terminal';
import { figureCell, minutesCell, stateCell, timeCell } from './cells';
import { flagsOf } from './remarks';

const COLUMNS: Record<string, (report: FlightReport) => Cell> = {
  Flight: ({ flightNumber, date, depIcao, destIcao }) => `${date} ${flightNumber} ${depIcao}-${destIcao}`,
  State: stateCell,
  Out: ({ times }) => timeCell(times.offBlockUtc.actual),
  Off: ({ times }) => timeCell(times.takeoffUtc.actual),
  On: ({ times }) => timeCell(times.landingUtc.actual),
  In: ({ times }) => timeCell(times.onBlockUtc.actual),
  Block: ({ blockMinutes }) => minutesCell(blockMinutes.actual),
  Air: ({ airMinutes }) => minutesCell(airMinutes.actual),
  'Plan kg': ({ fuel }) => figureCell(fuel.usedKg.planned),
  'Used kg': ({ fuel }) => figureCell(fuel.usedKg.actual),
  'Uplift kg': ({ fuel }) => figureCell(fuel.upliftKg),
  Delays: ({ delays }) => delays.map(({ code, minutes }) => `${code}: ${minutes} min`).join('\n') || null,
  Signed: ({ signOffs }) => signOffs.filter(({ isForFlownPlan }) => isForFlownPlan).length,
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
        ['Block time', formatMinutes(totals.blockMinutes)],
        ['Air time', formatMinutes(totals.airMinutes)],
        ['Fuel used', fuelCell(totals.fuelUsed)],
        ['Trip fuel', fuelCell(totals.tripFuel)],
        ['Uplift', formatKg(totals.upliftKg)],
        ['Late with no delay code', formatMinutes(totals.unexplainedMinutes)],
      ],
    ),
    table(
      ['Delay code', 'Meaning', 'Delays', 'Minutes'],
      delaysByCode.map(({ code, meaning, count, minutes }) => [code, meaning, count, minutes]),
    ),
  );
}
