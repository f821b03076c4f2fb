import { sumBy, uniq, upperFirst } from 'es-toolkit';

import { BLANK, formatFigure, orBlank } from '@/core/aviation/figures';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import { formatMinutes } from '@/core/aviation/time-format';
import { isUncountedCopy } from '@/core/records/report/copies';
import type { FlightReport } from '@/core/records/report/report-types';
import { reportTotals, type ReportTotals } from '@/core/records/report/totals';

import { oneLine, table } from '../output/terminal';
import { csvText, type CsvSheet } from './csv';

export const GROUPINGS = {
  route: ({ depIcao, destIcao }) => `${depIcao}-${destIcao}`,
  registration: ({ registration }) => registration ?? 'No registration',
  month: ({ date }) => date.slice(0, 7),
} satisfies Record<string, (report: FlightReport) => string>;

export type Grouping = keyof typeof GROUPINGS;
type ReportGroup = { name: string; totals: ReportTotals };

export function reportGroups(reports: FlightReport[], by: Grouping): ReportGroup[] {
  const nameOf = GROUPINGS[by];
  const counted = reports.filter((report) => !isUncountedCopy(report));
  return uniq(counted.map(nameOf))
    .sort()
    .map((name) => ({ name, totals: reportTotals(counted.filter((report) => nameOf(report) === name)) }));
}

function delayMinutes({ delaysByCode }: ReportTotals): number {
  return sumBy(delaysByCode, ({ minutes }) => minutes);
}

function percent({ onTimePercent }: ReportTotals['departures']): string {
  return orBlank(onTimePercent, (figure) => `${figure}%`);
}

// For the terminal and the page alike
export const TOTALS_COLUMNS: Record<string, (totals: ReportTotals) => string> = {
  Flights: ({ flights }) => formatFigure(flights),
  'Left on time': ({ departures }) => percent(departures),
  'Arrived on time': ({ arrivals }) => percent(arrivals),
  'Block time': ({ blockMinutes }) => orBlank(blockMinutes, formatMinutes),
  'Coded delays': (totals) => formatMinutes(delayMinutes(totals)),
  'Trip fuel': ({ tripFuel }) => (tripFuel.flights > 0 ? formatMass(tripFuel.actualKg, 'kg') : BLANK),
  'Against plan': ({ tripFuel }) =>
    tripFuel.flights > 0 ? formatMassDifference(tripFuel.differenceKg, 'kg') : BLANK,
};

export function groupCells({ name, totals }: ReportGroup): string[] {
  return [oneLine(name), ...Object.values(TOTALS_COLUMNS).map((cellOf) => cellOf(totals))];
}

export function describeGroups(groups: ReportGroup[], by: Grouping): string {
  return table([upperFirst(by), ...Object.keys(TOTALS_COLUMNS)], groups.map(groupCells));
}

const CSV_COLUMNS: Record<string, (totals: ReportTotals) => number | null> = {
  flights: ({ flights }) => flights,
  closed: ({ closed }) => closed,
  cancelled: ({ cancelled }) => cancelled,
  diverted: ({ diverted }) => diverted,
  leftUnsigned: ({ leftUnsigned }) => leftUnsigned,
  departures: ({ departures }) => departures.flights,
  departuresOnTime: ({ departures }) => departures.onTime,
  arrivals: ({ arrivals }) => arrivals.flights,
  arrivalsOnTime: ({ arrivals }) => arrivals.onTime,
  blockMinutes: ({ blockMinutes }) => blockMinutes,
  airMinutes: ({ airMinutes }) => airMinutes,
  delayMinutes,
  unexplainedMinutes: ({ unexplainedMinutes }) => unexplainedMinutes,
  plannedTripFuelKg: ({ tripFuel }) => (tripFuel.flights > 0 ? tripFuel.plannedKg : null),
  tripFuelKg: ({ tripFuel }) => (tripFuel.flights > 0 ? tripFuel.actualKg : null),
  plannedFuelUsedKg: ({ fuelUsed }) => (fuelUsed.flights > 0 ? fuelUsed.plannedKg : null),
  fuelUsedKg: ({ fuelUsed }) => (fuelUsed.flights > 0 ? fuelUsed.actualKg : null),
  upliftKg: ({ upliftKg }) => upliftKg,
};

const DELAY_KEYS = ['code', 'meaning', 'count', 'minutes'] as const;

// A row for each group, or with the sheet "delays" for each group and delay code
export function groupsCsv(groups: ReportGroup[], by: Grouping, sheet: CsvSheet): string {
  if (sheet === 'delays') {
    const rows = groups.flatMap(({ name, totals }) =>
      totals.delaysByCode.map((delay) => [name, ...DELAY_KEYS.map((key) => delay[key])]),
    );
    return csvText([[by, ...DELAY_KEYS], ...rows]);
  }
  const rows = groups.map(({ name, totals }) => [
    name,
    ...Object.values(CSV_COLUMNS).map((cellOf) => cellOf(totals)),
  ]);
  return csvText([[by, ...Object.keys(CSV_COLUMNS)], ...rows]);
}
