import { formatKg } from '@/core/aviation/mass';
import { describeFlightKey, planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatMinutes } from '@/core/aviation/time-format';
import { FUEL_LABELS, JOURNEY_LABELS, TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import type { FlightReport } from '@/core/records/report/flight-report';
import type { Compared } from '@/core/records/trip/trip-comparison';

import { labelled, lines, table, type Cell } from '../output/terminal';
import { differenceCell, figureCell, stateCell, timeCell } from './cells';
import { describeDelay, describeSignOff, flagsOf } from './remarks';

function comparedRow<Value>(
  label: string,
  { planned, actual, difference }: Compared<Value>,
  format: (value: Value) => string,
  unit: 'min' | 'kg',
): Cell[] {
  const cells = [planned, actual].map((value) => (value === null ? null : format(value)));
  return [label, ...cells, differenceCell(difference, unit)];
}

function figuresTable({ times, blockMinutes, airMinutes, fuel }: FlightReport): string {
  const fuelRows: [string, Compared<number>][] = [
    [FUEL_LABELS.fobOffBlockKg, fuel.offBlockKg],
    [FUEL_LABELS.fobTakeoffKg, fuel.takeoffKg],
    [FUEL_LABELS.fobLandingKg, fuel.landingKg],
    [FUEL_LABELS.fobOnBlockKg, fuel.onBlockKg],
    ['Trip fuel', fuel.tripKg],
    [FUEL_LABELS.fuelUsedKg, fuel.usedKg],
    [FUEL_LABELS.upliftKg, { planned: null, actual: fuel.upliftKg, difference: null }],
  ];
  return table(
    ['', 'Planned', 'Actual', 'Difference'],
    [
      ...TIME_FIELDS.map((field) => comparedRow(TIME_LABELS[field], times[field], formatDayAndTime, 'min')),
      comparedRow('Block time', blockMinutes, formatMinutes, 'min'),
      comparedRow('Air time', airMinutes, formatMinutes, 'min'),
      ...fuelRows.map(([label, figures]) => comparedRow(label, figures, formatKg, 'kg')),
    ],
  );
}

// Only the waypoints with an actual. CSV and JSON have them all.
function navLogTable({ navLog }: FlightReport): string {
  const recorded = navLog.filter(({ ataUtc, fobKg }) => ataUtc !== null || fobKg !== null);
  return table(
    ['Waypoint', 'ETO', 'ATA', 'Difference', 'Planned kg', 'FOB kg', 'Difference'],
    recorded.map((point) => [
      point.status === 'unmatched' ? `${point.ident} (not in the plan)` : point.ident,
      timeCell(point.etoUtc),
      timeCell(point.ataUtc),
      differenceCell(point.differenceMinutes, 'min'),
      figureCell(point.plannedFobKg),
      figureCell(point.fobKg),
      differenceCell(point.differenceKg, 'kg'),
    ]),
  );
}

export function describeFlightInFull(report: FlightReport): string {
  const { registration, ofpNumber, journey, closed, receivedUtc } = report;
  const heading = [describeFlightKey(report), registration, ofpNumber && planName(report), stateCell(report)];
  return lines(
    heading.filter(Boolean).join(' · '),
    figuresTable(report),
    navLogTable(report),
    labelled('Delay', report.delays.map(describeDelay)),
    labelled('Signed', report.signOffs.map(describeSignOff)),
    journey.extraFuelReason && `${JOURNEY_LABELS.extraFuelReason}: ${journey.extraFuelReason}`,
    journey.remarks && `${JOURNEY_LABELS.remarks}: ${journey.remarks}`,
    closed && `Closed: ${closed.pilotName} ${formatDayAndTime(closed.closedUtc)}`,
    receivedUtc && `Received: ${formatDayAndTime(receivedUtc)}`,
    labelled('Check', flagsOf(report)),
  );
}
