import { formatDifference, NOT_AVAILABLE } from '@/core/aviation/figures';
import { formatKg } from '@/core/aviation/mass';
import { formatDayAndTime, formatLateness, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { caution, figureColumns, flag, section, table } from '@/core/documents/blocks';
import { markup, type Content, type Markup } from '@/core/documents/markup';
import { FUEL_LABELS, TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/flight-report';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import type { Compared } from '@/core/records/trip/trip-comparison';

const NOT_RECORDED = 'not recorded';
const BLANK = '–';

function textOr<Value>(blank: string, value: Value | null, format: (value: Value) => string): string {
  return value === null ? blank : format(value);
}

function differenceText(difference: number | null, unit: 'min' | 'kg'): string {
  if (difference === null) return BLANK;
  return unit === 'min' ? formatLateness(difference) : formatDifference(difference, unit);
}

function comparedRow<Value>(
  label: string,
  { planned, actual, difference }: Compared<Value>,
  format: (value: Value) => string,
  unit: 'min' | 'kg',
): Content[] {
  const actualText = actual === null ? NOT_RECORDED : markup`<b>${format(actual)}</b>`;
  return [label, textOr(NOT_AVAILABLE, planned, format), actualText, differenceText(difference, unit)];
}

export function timesSection({ times, blockMinutes, airMinutes, timeOrderError }: FlightReport): Markup {
  const rows = [
    ...TIME_FIELDS.map((field) => comparedRow(TIME_LABELS[field], times[field], formatDayAndTime, 'min')),
    comparedRow('Block time', blockMinutes, formatMinutes, 'min'),
    comparedRow('Air time', airMinutes, formatMinutes, 'min'),
  ];
  const columns = figureColumns('', 'Planned', 'Actual', 'Difference');
  return section('Times', table(columns, rows), timeOrderError && caution(timeOrderError));
}

export function fuelSection({ fuel }: FlightReport): Markup {
  const rows = [
    [
      FUEL_LABELS.upliftKg,
      BLANK,
      fuel.upliftKg === null ? NOT_RECORDED : markup`<b>${formatKg(fuel.upliftKg)}</b>`,
      BLANK,
    ],
    comparedRow(FUEL_LABELS.fobOffBlockKg, fuel.offBlockKg, formatKg, 'kg'),
    comparedRow(FUEL_LABELS.fobTakeoffKg, fuel.takeoffKg, formatKg, 'kg'),
    comparedRow(FUEL_LABELS.fobLandingKg, fuel.landingKg, formatKg, 'kg'),
    comparedRow(FUEL_LABELS.fobOnBlockKg, fuel.onBlockKg, formatKg, 'kg'),
    comparedRow('Trip fuel', fuel.tripKg, formatKg, 'kg'),
    comparedRow(FUEL_LABELS.fuelUsedKg, fuel.usedKg, formatKg, 'kg'),
  ];
  return section(
    'Fuel',
    table(figureColumns('', 'Planned', 'Actual', 'Difference'), rows),
    fuel.gaugeUsedKg !== null &&
      caution(
        `Fuel used is as the crew typed it. Off-block less on-block fuel is ${formatKg(fuel.gaugeUsedKg)}.`,
      ),
  );
}

function waypointRow(waypoint: ReportedWaypoint): Content[] {
  return [
    [
      markup`<b>${waypoint.ident}</b>`,
      waypoint.status === 'unmatched' && markup` <small>no longer in the plan</small>`,
      waypoint.shortfall && markup`<br />${flag('caution', 'Fuel')} <small>${waypoint.shortfall}</small>`,
    ],
    textOr(BLANK, waypoint.etoUtc, formatTime),
    textOr(BLANK, waypoint.ataUtc, formatTime),
    differenceText(waypoint.differenceMinutes, 'min'),
    textOr(BLANK, waypoint.plannedFobKg, formatKg),
    textOr(BLANK, waypoint.fobKg, formatKg),
    differenceText(waypoint.differenceKg, 'kg'),
  ];
}

export function navLogSection({ navLog }: FlightReport): Markup {
  const columns = figureColumns('Waypoint', 'ETO', 'ATA', 'Difference', 'Planned FOB', 'FOB', 'Difference');
  return section('NavLog', table(columns, navLog.map(waypointRow)));
}
