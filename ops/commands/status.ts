import type { Command } from 'commander';
import { compact, omit, pick } from 'es-toolkit';

import type { PilotProgress } from '@/core/api/ops-day-calls';
import { formatCount } from '@/core/aviation/figures';
import { withWholeMasses } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { opsFlightId } from '@/core/records/flight/flight-record';
import { describeFuelOrder, describeOldOrder } from '@/core/records/report/trip-wording';
import { hasLanded } from '@/core/records/trip/trip-log';

import { describeProgress, flightAndTime, orderedFuel, recordedTimes } from '../day/day-wording';
import { exceptionsOf, groupExceptions } from '../day/exceptions';
import { STATUSES_PER_CALL } from '../day/follow-day';
import { dayJudge, type Day, type JudgedFlight } from '../day/judge-day';
import { lines, oneLine, table } from '../output/terminal';
import { waypointAsJson } from '../report/json';
import type { OpsSession } from '../session';
import { forManyFlights, NO_FLIGHTS, readChosen, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

function describeExceptions(day: Day): string {
  const groups = groupExceptions(exceptionsOf(day)).map(({ level, title, lines: notes }) =>
    lines(
      oneLine(`${level === 'warning' ? 'Warning' : 'Check'}: ${title}`),
      ...notes.map(({ note, flights }) => {
        const names = flights.map((flight) => flightAndTime(flight, day.now)).join(', ');
        return `  ${oneLine(compact([note, names]).join(': '))}`;
      }),
    ),
  );
  return groups.join('\n') || 'No exceptions.';
}

// An imported flight's id can't be told from its number.
function flightName(flight: JudgedFlight): string {
  const { flightId, flightNumber, depIcao, destIcao } = flight;
  return `${flightNumber} ${depIcao}-${destIcao}${flightId === opsFlightId(flight) ? '' : ` (${flightId})`}`;
}

function pilotName({ name, canSignIn }: PilotProgress): string {
  return canSignIn ? name : `${name} (can't sign in)`;
}

function flightsTable(flights: JudgedFlight[]): string {
  const rows = flights.map((flight) =>
    [
      formatDayAndTime(flight.etdUtc),
      flightName(flight),
      describeProgress(flight),
      flight.crew.map(pilotName).join(', '),
      orderedFuel(flight),
      recordedTimes(flight).at(-1),
    ].map((text) => (text ? oneLine(text) : null)),
  );
  return table(['STD', 'Flight', 'State', 'Crew', 'Fuel ordered', 'Latest'], rows);
}

function briefingCell({ briefing }: PilotProgress): string {
  if (!briefing) return 'not fetched';
  const { gatheredUtc, isForCurrentPlan, failedParts } = briefing;
  return compact([
    formatDayAndTime(gatheredUtc),
    !isForCurrentPlan && 'older plan',
    failedParts.length > 0 && `${formatCount(failedParts.length, 'part')} failed`,
  ]).join(', ');
}

function flightInDetail(flight: JudgedFlight): string {
  const { flightId, etdUtc, registration, crew, times, estimates, fuelOrder, massUnit } = flight;
  const heading = [
    flightName(flight),
    `STD ${formatDayAndTime(etdUtc)}`,
    registration,
    planName(flight),
    describeProgress(flight),
  ];
  const pilots = crew.map((pilot) => [
    pilotName(pilot),
    pilot.role,
    briefingCell(pilot),
    pilot.unreadNotices.length > 0 ? `${pilot.unreadNotices.length} unread` : 'all read',
    pilot.signedUtc ? formatTime(pilot.signedUtc) : 'no',
  ]);
  const facts = compact([
    fuelOrder &&
      (fuelOrder.isForCurrentPlan
        ? `Fuel order: ${describeFuelOrder(fuelOrder, massUnit)}`
        : describeOldOrder(fuelOrder.blockFuelKg, massUnit)),
    ...recordedTimes(flight),
    !hasLanded(times) &&
      flight.state !== 'closed' &&
      !flight.isCancelled &&
      `Estimated landing ${formatTime(estimates.landingUtc)}`,
    ...flight.warnings.map(({ title, detail }) => `${title}: ${detail}`),
    flight.holdsUntil?.title,
    `Id ${flightId}`,
  ]);
  return lines(
    oneLine(compact(heading).join(' · ')),
    table(['Crew', 'Role', 'Briefing', 'Notices', 'Signed'], pilots),
    ...facts.map(oneLine),
  );
}

function describeDay(day: Day): string {
  const [only, ...others] = day.flights;
  if (!only) return NO_FLIGHTS;
  return `${describeExceptions(day)}\n\n${others.length > 0 ? flightsTable(day.flights) : flightInDetail(only)}`;
}

// Scripts rely on these keys, and on whole kg.
function dayAsJson(day: Day): object[] {
  const exceptions = exceptionsOf(day);
  return day.flights.map((flight) => ({
    ...omit(flight, ['signOffs', 'flags', 'warnings', 'changesSinceSignOff']),
    fuelOrder: withWholeMasses(flight.fuelOrder, 'kg'),
    lastWaypoint: flight.lastWaypoint && waypointAsJson(flight.lastWaypoint),
    holdsUntil: flight.holdsUntil && pick(flight.holdsUntil, ['kind', 'offBlockUtc', 'title']),
    exceptions: exceptions
      .filter((exception) => exception.flight === flight)
      .map((exception) => omit(exception, ['flight'])),
  }));
}

export function addStatusCommand(program: Command): void {
  forManyFlights(program.command('status'))
    .description('what needs a look, then a line for each flight, or one flight in detail')
    .addHelpText('after', examples('status', 'status --flight CK101 --json'))
    .action(async (choice: FlightChoice) => {
      const readDay = async (ops: OpsSession): Promise<Day> =>
        dayJudge(ops)(
          await readChosen(
            ops,
            choice,
            (flightIds) => ops.call('readStatuses', { flightIds }),
            STATUSES_PER_CALL,
          ),
        );
      await runSignedIn(program, readDay, describeDay, dayAsJson);
    });
}
