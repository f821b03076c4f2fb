import { stringify } from 'csv-stringify/sync';
import { mapValues, pick } from 'es-toolkit';

import type { FlightReport } from '@/aviation/report/flight-report';
import { delayCodeMeaning } from '@/aviation/trip/delay-codes';

import { printable } from '../output/terminal';
import { describeDelay, describeSignOff, flagsOf } from './remarks';

type Row = Record<string, string | number | boolean | null>;

function flightRow(report: FlightReport): Row {
  const { fuel, blockMinutes, airMinutes, delays } = report;
  const heading = pick(report, ['registration', 'ofpNumber', 'state', 'isCancelled', 'etdUtc', 'staUtc']);
  return {
    ...heading,
    ...mapValues(report.times, ({ actual }) => actual),
    departureLateMinutes: report.departureLateMinutes,
    arrivalLateMinutes: report.arrivalLateMinutes,
    plannedBlockMinutes: blockMinutes.planned,
    blockMinutes: blockMinutes.actual,
    plannedAirMinutes: airMinutes.planned,
    airMinutes: airMinutes.actual,
    plannedBlockFuelKg: fuel.offBlockKg.planned,
    fobOffBlockKg: fuel.offBlockKg.actual,
    fobTakeoffKg: fuel.takeoffKg.actual,
    fobLandingKg: fuel.landingKg.actual,
    fobOnBlockKg: fuel.onBlockKg.actual,
    plannedTripFuelKg: fuel.tripKg.planned,
    tripFuelKg: fuel.tripKg.actual,
    plannedFuelUsedKg: fuel.usedKg.planned,
    fuelUsedKg: fuel.usedKg.actual,
    upliftKg: fuel.upliftKg,
    delays: delays.map(describeDelay).join(' | '),
    signOffs: report.signOffs.map(describeSignOff).join(' | '),
    ...report.journey,
    receivedUtc: report.receivedUtc,
    flags: flagsOf(report).join(' | '),
  };
}

export const CSV_SHEETS = {
  flights: (report: FlightReport): Row[] => [flightRow(report)],
  delays: ({ delays }: FlightReport): Row[] =>
    delays.map(({ code, minutes, remark, ownerName }) => ({
      code,
      meaning: delayCodeMeaning(code),
      minutes,
      remark,
      recordedBy: ownerName,
    })),
  navlog: ({ navLog }: FlightReport): Row[] => navLog,
};

export type CsvSheet = keyof typeof CSV_SHEETS;

// Where a spreadsheet parts cells at semicolons it ignores our quotes, so a formula could start mid-text.
function plainText(text: string): string {
  return printable(text)
    .trim()
    .replace(/([;\n][\s"]*)([=+\-@])/g, "$1'$2");
}

export function reportCsv(reports: FlightReport[], sheet: CsvSheet): string {
  const rows = reports.flatMap((report) => {
    const flight = pick(report, ['flightId', 'flightNumber', 'date', 'depIcao', 'destIcao']);
    return CSV_SHEETS[sheet](report).map((row) => ({ ...flight, ...row }));
  });
  // Without the byte order mark, Excel misreads names with accents.
  const options = { header: true, bom: true, escape_formulas: true, eof: false };
  return stringify(rows, { ...options, cast: { boolean: String, string: plainText } });
}
