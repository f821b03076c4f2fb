import { compact } from 'es-toolkit';

import { describeFlightKey, planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { describeDelay } from '@/core/records/entries/entry-wording';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { fuelRows, timeRows, WAYPOINT_HEADINGS, waypointCells } from '@/core/records/report/report-rows';
import type { FlightReport, ReportFlag } from '@/core/records/report/report-types';
import { describeFlag, describeSignOff, describeState } from '@/core/records/report/report-wording';

import { lines, oneLine, table } from '../output/terminal';

function figuresTable(report: FlightReport): string {
  const rows = [...timeRows(report, 'wide'), ...fuelRows(report, 'wide')];
  return table(
    ['', 'Planned', 'Actual', 'Difference'],
    rows.map(({ label, planned, actual, difference }) => [label, planned, actual, difference]),
  );
}

// Only the waypoints with an actual. CSV and JSON have them all.
function navLogTable({ navLog, massUnit }: FlightReport): string {
  const recorded = navLog.filter(({ ataUtc, fobKg }) => ataUtc !== null || fobKg !== null);
  return table(
    ['Waypoint', ...WAYPOINT_HEADINGS],
    recorded.map((point) => [
      point.status === 'unmatched' ? `${point.ident} (not in the plan)` : point.ident,
      ...waypointCells(point, massUnit),
    ]),
  );
}

export function flagLabel({ level }: ReportFlag): string {
  return level === 'warning' ? 'Warning' : 'Check';
}

export function describeFlightInFull(report: FlightReport): string {
  const { registration, ofpNumber, journey, closed, receivedUtc } = report;
  const heading = [
    describeFlightKey(report),
    registration,
    ofpNumber && planName(report),
    describeState(report),
  ];
  const notes = compact([
    ...report.delays.map((delay) => `Delay: ${describeDelay(delay)}`),
    ...report.signOffs.map((signOff) => `Signed: ${describeSignOff(signOff)}`),
    report.laterPlan && `Plan after off-block: ${planName(report.laterPlan)}`,
    journey.extraFuelReason && `${JOURNEY_LABELS.extraFuelReason}: ${journey.extraFuelReason}`,
    journey.remarks && `${JOURNEY_LABELS.remarks}: ${journey.remarks}`,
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
