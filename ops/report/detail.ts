import { compact } from 'es-toolkit';

import { describeFlightKey, planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { describeDelay } from '@/core/records/entries/entry-wording';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { fuelRows, timeRows, WAYPOINT_HEADINGS, waypointCells } from '@/core/records/report/report-rows';
import type { FlightReport, ReportFlag } from '@/core/records/report/report-types';
import { describeFlag, describeSignOff, describeState } from '@/core/records/report/report-wording';
import {
  describeCrew,
  describeEvent,
  describeFuelOrder,
  describeLogSignature,
  describeUplift,
  describeWaypoint,
  journeyTexts,
} from '@/core/records/report/trip-wording';
import { JOURNEY_FIELDS } from '@/core/records/trip/trip-log';

import { lines, oneLine, stacked, table } from '../output/terminal';

function figuresTable(report: FlightReport): string {
  const rows = [...timeRows(report, 'wide'), ...fuelRows(report, 'wide')];
  return table(
    ['', 'Planned', 'Actual', 'Difference'],
    rows.map(({ label, planned, actual, difference }) => [label, planned, actual, difference]),
  );
}

// Only the waypoints that the crew recorded something of. CSV and JSON have them all.
function navLogTable({ navLog, massUnit }: FlightReport): string {
  const recorded = navLog.filter((point) => point.status === 'recorded' || describeWaypoint(point));
  return table(
    ['Waypoint', ...WAYPOINT_HEADINGS],
    recorded.map((point) => [
      stacked(...compact([point.ident, describeWaypoint(point)])),
      ...waypointCells(point, massUnit),
    ]),
  );
}

export function flagLabel({ level }: ReportFlag): string {
  return level === 'warning' ? 'Warning' : 'Check';
}

export function describeFlightInFull(report: FlightReport): string {
  const { registration, ofpNumber, fuelOrder, logSignature, closed, receivedUtc } = report;
  const journey = journeyTexts(report);
  const receipt = describeUplift(report.refuelling);
  const heading = [
    describeFlightKey(report),
    registration,
    ofpNumber && planName(report),
    describeState(report),
  ];
  const notes = compact([
    fuelOrder && `Fuel order: ${describeFuelOrder(fuelOrder, report.massUnit)}`,
    receipt && `Uplift: ${receipt}`,
    ...report.delays.map((delay) => `Delay: ${describeDelay(delay)}`),
    ...report.signOffs.map((signOff) => `Signed: ${describeSignOff(signOff)}`),
    report.laterPlan && `Plan after off-block: ${planName(report.laterPlan)}`,
    `Crew: ${describeCrew(report.crew).join(', ') || 'none'}`,
    ...JOURNEY_FIELDS.map(
      (field) => report.journey[field] !== null && `${JOURNEY_LABELS[field]}: ${journey[field]}`,
    ),
    ...report.events.map((event) => `Record: ${describeEvent(event)} (${event.ownerName})`),
    logSignature && `Commander’s signature: ${describeLogSignature(logSignature)}`,
    closed && `Closed: ${closed.pilotName} ${formatDayAndTime(closed.closedUtc)}`,
    receivedUtc && `Received: ${formatDayAndTime(receivedUtc)}`,
    ...report.flags.map((flag) => `${flagLabel(flag)}: ${describeFlag(flag, report.massUnit)}`),
  ]);
  return lines(
    oneLine(compact(heading).join(' · ')),
    figuresTable(report),
    navLogTable(report),
    ...notes.map(oneLine),
  );
}
