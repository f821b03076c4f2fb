import { formatCount, orBlank } from '@/core/aviation/figures';
import { formatLoggedMass, formatMass, formatMassDifference } from '@/core/aviation/mass';
import { describeFlightKey } from '@/core/aviation/plan/plan-wording';
import { formatMinutes, formatTime } from '@/core/aviation/time-format';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag, describeState } from '@/core/records/report/report-wording';
import { ON_TIME_WITHIN_MINUTES, type ReportTotals } from '@/core/records/report/totals';

import { lines, oneLine, stacked, table, type Cell } from '../output/terminal';
import { flagLabel } from './detail';

const COLUMNS: Record<string, (report: FlightReport) => Cell> = {
  Flight: ({ flightNumber, date, depIcao, destIcao }) =>
    stacked(`${flightNumber} ${depIcao}-${destIcao}`, date),
  State: (report) =>
    stacked(
      describeState(report),
      `${report.signOffs.filter(({ isForFlownPlan }) => isForFlownPlan).length} signed`,
    ),
  'Off-block\nOn-block': ({ times }) =>
    stacked(orBlank(times.offBlockUtc.actual, formatTime), orBlank(times.onBlockUtc.actual, formatTime)),
  'Takeoff\nLanding': ({ times }) =>
    stacked(orBlank(times.takeoffUtc.actual, formatTime), orBlank(times.landingUtc.actual, formatTime)),
  'Block\nAir': ({ blockMinutes, airMinutes }) =>
    stacked(orBlank(blockMinutes.actual, formatMinutes), orBlank(airMinutes.actual, formatMinutes)),
  'Off-block fuel\nOn-block fuel': ({ fuel, massUnit }) =>
    stacked(
      formatLoggedMass(fuel.offBlockKg.actual, massUnit),
      formatLoggedMass(fuel.onBlockKg.actual, massUnit),
    ),
  'Used\nPlanned': ({ fuel, massUnit }) =>
    stacked(formatLoggedMass(fuel.usedKg.actual, massUnit), formatLoggedMass(fuel.usedKg.planned, massUnit)),
  Uplift: ({ fuel, massUnit }) => formatLoggedMass(fuel.upliftKg, massUnit),
  Delays: ({ delays }) => stacked(...delays.map(({ code, minutes }) => `${code}: ${minutes} min`)),
};

export function describeFlights(reports: FlightReport[]): string {
  const rows = reports.map((report) => Object.values(COLUMNS).map((cellOf) => cellOf(report)));
  const flags = reports.flatMap((report) =>
    report.flags.map((flag) =>
      oneLine(`${flagLabel(flag)}: ${describeFlightKey(report)}: ${describeFlag(flag, report.massUnit)}`),
    ),
  );
  return lines(table(Object.keys(COLUMNS), rows), flags.join('\n'));
}

function punctualityCell({ flights, onTime, onTimePercent }: ReportTotals['departures']): Cell {
  return onTimePercent === null ? null : `${onTime} of ${flights} (${onTimePercent}%)`;
}

function fuelCell({ flights, plannedKg, actualKg, differenceKg }: ReportTotals['fuelUsed']): Cell {
  if (flights === 0) return null;
  const difference = formatMassDifference(differenceKg, 'kg');
  return `${formatMass(actualKg, 'kg')} against ${formatMass(plannedKg, 'kg')} planned (${difference}), ${formatCount(flights, 'flight')}`;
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
        ['Block time', orBlank(totals.blockMinutes, formatMinutes)],
        ['Air time', orBlank(totals.airMinutes, formatMinutes)],
        ['Fuel used', fuelCell(totals.fuelUsed)],
        ['Trip fuel', fuelCell(totals.tripFuel)],
        ['Uplift', formatLoggedMass(totals.upliftKg, 'kg')],
        ['Late with no delay code', formatMinutes(totals.unexplainedMinutes)],
      ],
    ),
    table(
      ['Delay code', 'Meaning', 'Delays', 'Minutes'],
      delaysByCode.map(({ code, meaning, count, minutes }) => [code, meaning, count, minutes]),
    ),
  );
}
