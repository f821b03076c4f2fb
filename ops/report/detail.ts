import { describeFlightKey, planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { describeDelay } from '@/core/records/entries/entry-wording';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { fuelRows, timeRows, WAYPOINT_HEADINGS, waypointCells } from '@/core/records/report/report-rows';
import type { FlightReport } from '@/core/records/report/report-types';
import { describeFlag, describeSignOff, describeState } from '@/core/records/report/report-wording';

import { labelled, lines, table } from '../output/terminal';

function figuresTable(report: FlightReport): string {
  const rows = [...timeRows(report, 'wide'), ...fuelRows(report, 'wide')];
  return table(
    ['', 'Planned', 'Actual', 'Difference'],
    rows.map(({ label, planned, actual, difference }) => [label, planned, actual, difference]),
  );
}

// Only the waypoints with an actual. CSV and JSON have them all.
function navLogTable({ navLog }: FlightReport): string {
  const recorded = navLog.filter(({ ataUtc, fobKg }) => ataUtc !== null || fobKg !== null);
  return table(
    ['Waypoint', ...WAYPOINT_HEADINGS],
    recorded.map((point) => [
      point.status === 'unmatched' ? `${point.ident} (not in the plan)` : point.ident,
      ...waypointCells(point),
    ]),
  );
}

export function describeFlightInFull(report: FlightReport): string {
  const { registration, ofpNumber, journey, closed, receivedUtc } = report;
  const heading = [
    describeFlightKey(report),
    registration,
    ofpNumber && planName(report),
    describeState(report),
  ];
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
    labelled('Check', report.flags.map(describeFlag)),
  );
}
