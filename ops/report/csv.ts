import { stringify } from 'csv-stringify/sync';

import { describeShortfalls } from '@/core/aviation/fuel/fuel-wording';
import { describeDelay } from '@/core/records/entries/entry-wording';
import { reportInKg } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag, describeSignOff } from '@/core/records/report/report-wording';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import { describeCrew, describeEvent, journeyTexts } from '@/core/records/report/trip-wording';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';
import type { Delay } from '@/core/records/trip/delays';

import { printable } from '../output/terminal';

// A column's heading, and how to get its cell
type Columns<Row> = Record<string, (row: Row) => string | number | boolean | null>;
type Sheet = { headings: string[]; rowsOf: (report: FlightReport) => unknown[][] };

const FLIGHT_KEY = ['flightId', 'flightNumber', 'date', 'depIcao', 'destIcao'] as const;

const FLIGHT_COLUMNS: Columns<FlightReport> = {
  registration: (report) => report.registration,
  ofpNumber: (report) => report.ofpNumber,
  state: (report) => report.state,
  isCancelled: (report) => report.isCancelled,
  etdUtc: (report) => report.etdUtc,
  staUtc: (report) => report.staUtc,
  offBlockUtc: ({ times }) => times.offBlockUtc.actual,
  takeoffUtc: ({ times }) => times.takeoffUtc.actual,
  landingUtc: ({ times }) => times.landingUtc.actual,
  onBlockUtc: ({ times }) => times.onBlockUtc.actual,
  departureLateMinutes: (report) => report.departureLateMinutes,
  arrivalLateMinutes: (report) => report.arrivalLateMinutes,
  plannedBlockMinutes: ({ blockMinutes }) => blockMinutes.planned,
  blockMinutes: ({ blockMinutes }) => blockMinutes.actual,
  plannedAirMinutes: ({ airMinutes }) => airMinutes.planned,
  airMinutes: ({ airMinutes }) => airMinutes.actual,
  plannedBlockFuelKg: ({ fuel }) => fuel.offBlockKg.planned,
  fobOffBlockKg: ({ fuel }) => fuel.offBlockKg.actual,
  fobTakeoffKg: ({ fuel }) => fuel.takeoffKg.actual,
  fobLandingKg: ({ fuel }) => fuel.landingKg.actual,
  fobOnBlockKg: ({ fuel }) => fuel.onBlockKg.actual,
  plannedTripFuelKg: ({ fuel }) => fuel.tripKg.planned,
  tripFuelKg: ({ fuel }) => fuel.tripKg.actual,
  plannedFuelUsedKg: ({ fuel }) => fuel.usedKg.planned,
  fuelUsedKg: ({ fuel }) => fuel.usedKg.actual,
  upliftKg: ({ fuel }) => fuel.upliftKg,
  delays: ({ delays }) => delays.map(describeDelay).join(' | '),
  signOffs: ({ signOffs }) => signOffs.map(describeSignOff).join(' | '),
  arrivalIcao: ({ journey }) => journey.arrivalIcao,
  extraFuelReason: ({ journey }) => journey.extraFuelReason,
  remarks: ({ journey }) => journey.remarks,
  isDiverted: ({ journey }) => journey.isDiverted,
  receivedUtc: (report) => report.receivedUtc,
  flags: (report) => report.flags.map((flag) => describeFlag(flag, 'kg')).join(' | '),
  orderedBlockFuelKg: ({ fuelOrder }) => fuelOrder?.blockFuelKg ?? null,
  orderedExtraKg: ({ fuelOrder }) => fuelOrder?.extraKg ?? null,
  orderedExtraReason: ({ fuelOrder }) => fuelOrder?.extraReason ?? null,
  fobBeforeUpliftKg: ({ refuelling }) => refuelling.beforeKg,
  upliftVolume: ({ refuelling }) => refuelling.volume?.amount ?? null,
  upliftVolumeUnit: ({ refuelling }) => refuelling.volume?.unit ?? null,
  upliftDensity: ({ refuelling }) => refuelling.volume?.density ?? null,
  upliftReceipt: ({ refuelling }) => refuelling.receipt,
  crew: ({ crew }) => describeCrew(crew).join(' | '),
  otherCrew: ({ journey }) => journey.otherCrew,
  takeoffBy: (report) => journeyTexts(report).takeoffBy,
  landingBy: (report) => journeyTexts(report).landingBy,
  personsOnBoard: ({ journey }) => journey.personsOnBoard,
  nature: ({ journey }) => journey.nature,
  record: ({ events }) => events.map(describeEvent).join(' | '),
  logSignedBy: ({ logSignature }) => logSignature?.pilotName ?? null,
  logSignedUtc: ({ logSignature }) => logSignature?.signedUtc ?? null,
};

const DELAY_COLUMNS: Columns<Delay> = {
  code: (delay) => delay.code,
  meaning: (delay) => delayCodeMeaning(delay.code),
  minutes: (delay) => delay.minutes,
  remark: (delay) => delay.remark,
  recordedBy: (delay) => delay.ownerName,
};

const WAYPOINT_COLUMNS: Columns<ReportedWaypoint> = {
  ident: (point) => point.ident,
  status: (point) => point.status,
  etoUtc: (point) => point.etoUtc,
  ataUtc: (point) => point.ataUtc,
  differenceMinutes: (point) => point.differenceMinutes,
  plannedFobKg: (point) => point.plannedFobKg,
  fobKg: (point) => point.fobKg,
  differenceKg: (point) => point.differenceKg,
  expectedLandingKg: (point) => point.expectedLandingKg,
  shortfall: ({ shortfalls }) => describeShortfalls(shortfalls, 'kg'),
  flightLevel: (point) => point.flightLevel,
  leftBy: (point) => point.leftBy,
  burnOverPlanKg: ({ burns }) => burns[0]?.overPlanKg ?? null,
};

function sheetOf<Row>(columns: Columns<Row>, rowsIn: (report: FlightReport) => Row[]): Sheet {
  return {
    headings: Object.keys(columns),
    rowsOf: (report) => rowsIn(report).map((row) => Object.values(columns).map((cellOf) => cellOf(row))),
  };
}

export const CSV_SHEETS = {
  flights: sheetOf(FLIGHT_COLUMNS, (report) => [report]),
  delays: sheetOf(DELAY_COLUMNS, ({ delays }) => delays),
  navlog: sheetOf(WAYPOINT_COLUMNS, ({ navLog }) => navLog),
};

export type CsvSheet = keyof typeof CSV_SHEETS;

// Where a spreadsheet parts cells at semicolons it ignores our quotes, so a formula could start mid-text.
function plainText(text: string): string {
  return printable(text)
    .trim()
    .replace(/([;\n][\s"]*)([=+\-@])/g, "$1'$2");
}

export function csvText(rows: unknown[][]): string {
  return stringify(rows, {
    // Without the byte order mark, Excel misreads names with accents.
    bom: true,
    escape_formulas: true,
    eof: false,
    cast: { boolean: String, string: plainText },
  });
}

export function reportCsv(reports: FlightReport[], sheet: CsvSheet): string {
  const { headings, rowsOf } = CSV_SHEETS[sheet];
  const rows = reports
    .map(reportInKg)
    .flatMap((report) =>
      rowsOf(report).map((cells) => [...FLIGHT_KEY.map((name) => report[name]), ...cells]),
    );
  return csvText([[...FLIGHT_KEY, ...headings], ...rows]);
}
