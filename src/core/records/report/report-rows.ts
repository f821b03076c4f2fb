import { orBlank } from '@/core/aviation/figures';
import {
  formatBareMass,
  formatBareMassDifference,
  formatLoggedMass,
  formatMass,
  formatMassDifference,
  type MassUnit,
} from '@/core/aviation/mass';
import { formatDayAndTime, formatLateness, formatMinutes, formatTime } from '@/core/aviation/time-format';
import { FUEL_LABELS, TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/report-types';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import type { Compared } from '@/core/records/trip/trip-comparison';

// Null is a figure that was not planned or not recorded.
export type ReportRow = {
  label: string;
  // For a narrow table under a title that says the rest
  shortLabel: string;
  planned: string | null;
  actual: string | null;
  difference: string | null;
};

// A phone's columns have no room for the day or the unit.
type Width = 'narrow' | 'wide';

type Formats<Value> = { value: (value: Value) => string; difference: (difference: number) => string };

function rowOf<Value>(
  { planned, actual, difference }: Compared<Value>,
  formats: Formats<Value>,
  label: string,
  shortLabel: string = label,
): ReportRow {
  return {
    label,
    shortLabel,
    planned: planned === null ? null : formats.value(planned),
    actual: actual === null ? null : formats.value(actual),
    difference: difference === null ? null : formats.difference(difference),
  };
}

export function timeRows({ times, blockMinutes, airMinutes }: FlightReport, width: Width): ReportRow[] {
  const instant = { value: width === 'wide' ? formatDayAndTime : formatTime, difference: formatLateness };
  const duration = { value: formatMinutes, difference: formatLateness };
  return [
    ...TIME_FIELDS.map((field) => rowOf(times[field], instant, TIME_LABELS[field])),
    rowOf(blockMinutes, duration, 'Block time'),
    rowOf(airMinutes, duration, 'Air time'),
  ];
}

export function fuelRows({ fuel, refuelling, massUnit }: FlightReport, width: Width): ReportRow[] {
  const isWide = width === 'wide';
  const mass: Formats<number> = {
    value: (kg) => (isWide ? formatMass : formatBareMass)(kg, massUnit),
    difference: (kg) => (isWide ? formatMassDifference : formatBareMassDifference)(kg, massUnit),
  };
  return [
    rowOf(
      { planned: null, actual: refuelling.beforeKg, difference: null },
      mass,
      FUEL_LABELS.fobBeforeUpliftKg,
      'Before',
    ),
    rowOf({ planned: null, actual: fuel.upliftKg, difference: null }, mass, FUEL_LABELS.upliftKg),
    rowOf(fuel.offBlockKg, mass, FUEL_LABELS.fobOffBlockKg, TIME_LABELS.offBlockUtc),
    rowOf(fuel.takeoffKg, mass, FUEL_LABELS.fobTakeoffKg, TIME_LABELS.takeoffUtc),
    rowOf(fuel.landingKg, mass, FUEL_LABELS.fobLandingKg, TIME_LABELS.landingUtc),
    rowOf(fuel.onBlockKg, mass, FUEL_LABELS.fobOnBlockKg, TIME_LABELS.onBlockUtc),
    rowOf(fuel.tripKg, mass, 'Trip fuel', 'Trip burn'),
    rowOf(fuel.usedKg, mass, FUEL_LABELS.fuelUsedKg),
  ];
}

export const WAYPOINT_HEADINGS = ['ETO', 'ATA', 'Difference', 'Planned FOB', 'FOB', 'Difference'];

export function waypointCells(waypoint: ReportedWaypoint, unit: MassUnit): string[] {
  return [
    orBlank(waypoint.etoUtc, formatTime),
    orBlank(waypoint.ataUtc, formatTime),
    orBlank(waypoint.differenceMinutes, formatLateness),
    formatLoggedMass(waypoint.plannedFobKg, unit),
    formatLoggedMass(waypoint.fobKg, unit),
    orBlank(waypoint.differenceKg, (kg) => formatMassDifference(kg, unit)),
  ];
}
