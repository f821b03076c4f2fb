import type { Command } from 'commander';
import { compact } from 'es-toolkit';

import type { FlightProgress, PilotProgress } from '@/core/api/ops-answers';
import { formatCount, orBlank } from '@/core/aviation/figures';
import { formatMass } from '@/core/aviation/mass';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import { describeState } from '@/core/records/report/report-wording';

import { labelled, lines, stacked, table, type Cell } from '../output/terminal';
import { waypointAsJson } from '../report/json';
import { forManyFlights, NO_FLIGHTS, readChosen, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

function briefingCell({ briefing }: PilotProgress): string {
  if (!briefing) return 'not fetched';
  const { gatheredUtc, isForCurrentPlan, failedParts } = briefing;
  return compact([
    formatDayAndTime(gatheredUtc),
    !isForCurrentPlan && 'older plan',
    failedParts.length > 0 && `${formatCount(failedParts.length, 'part')} failed`,
  ]).join(', ');
}

function latestTimes({ times, lastWaypoint: point, massUnit }: FlightProgress): string {
  const logged = TIME_FIELDS.map(
    (field) => times[field] && `${TIME_LABELS[field]} ${formatTime(times[field])}`,
  );
  const position =
    point &&
    compact([
      point.ident,
      orBlank(point.ataUtc, formatTime),
      point.fobKg !== null && formatMass(point.fobKg, massUnit),
    ]);
  return lines(...logged, !times.landingUtc && position && position.join(' '));
}

function statusRow(status: FlightProgress): Cell[] {
  const { flightId, flightNumber, depIcao, destIcao, etdUtc, crew } = status;
  const perPilot = (cellOf: (pilot: PilotProgress) => string): Cell => stacked(...crew.map(cellOf));
  return [
    stacked(`${flightNumber} ${depIcao}-${destIcao}`, `STD ${formatDayAndTime(etdUtc)}`, flightId),
    describeState(status),
    perPilot(({ name, canSignIn }) => (canSignIn ? name : `${name} (can't sign in)`)),
    perPilot(briefingCell),
    perPilot(({ unreadNotices }) =>
      unreadNotices.length > 0 ? `${unreadNotices.length} unread` : 'all read',
    ),
    perPilot(({ signedUtc }) => (signedUtc ? formatTime(signedUtc) : 'no')),
    latestTimes(status) || null,
  ];
}

function describeStatuses(statuses: FlightProgress[]): string {
  const head = ['Flight', 'State', 'Crew', 'Briefing', 'Notices', 'Signed', 'Latest times'];
  const uncounted = statuses.flatMap(({ flightId, uncountedPilots }) =>
    uncountedPilots.map(
      (name) =>
        `${flightId}: ${name} recorded on it after being taken off. If they flew it, assign them again.`,
    ),
  );
  return lines(table(head, statuses.map(statusRow)), labelled('Check', uncounted)) || NO_FLIGHTS;
}

export function addStatusCommand(program: Command): void {
  forManyFlights(program.command('status'))
    .description('who has each briefing, has read the notices and has signed, and the latest times')
    .addHelpText('after', examples('status', 'status --flight CK101 --json'))
    .action(async (choice: FlightChoice) => {
      await runSignedIn(
        program,
        (ops) => readChosen(ops, choice, (flightIds) => ops.call('readStatuses', { flightIds })),
        describeStatuses,
        (statuses) =>
          statuses.map(({ lastWaypoint, ...status }) => ({
            ...status,
            lastWaypoint: lastWaypoint && waypointAsJson(lastWaypoint),
          })),
      );
    });
}
