import { Option, type Command } from 'commander';
import { chunk } from 'es-toolkit';

import { isReadable, type UnreadableFlight } from '@/core/api/ops-answers';
import { MAX_REPORTS_PER_CALL } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';

import { progressPrinter } from '../output/progress';
import { printFailure } from '../output/terminal';
import type { OpsSession } from '../session';
import { parseDate } from './arguments';

const CANDIDATES_SHOWN = 5;

export const NO_FLIGHTS = 'No flights. Choose other dates with --from and --to.';

export type FlightChoice = { flight?: string; date?: string; from?: string; to?: string };

export function forOneFlight(command: Command): Command {
  return command
    .argument('<flight>', 'a flight number, or the id that `publish` and `status` print')
    .option('--date <date>', 'its date, where the number alone fits several', parseDate);
}

export function forManyFlights(command: Command): Command {
  return command
    .option('--flight <flight>', 'a flight number or id')
    .addOption(
      new Option('--date <date>', 'flights of this date').argParser(parseDate).conflicts(['from', 'to']),
    )
    .option('--from <date>', 'flights of this date and later', parseDate)
    .option('--to <date>', 'flights of this date and earlier', parseDate)
    .addHelpText(
      'after',
      '\nWith none of these: flights dated yesterday to tomorrow, and any published, changed or closed\nin the last 48 hours.',
    );
}

async function chosenIds(
  ops: OpsSession,
  { flight, date, from = date, to = date }: FlightChoice,
): Promise<string[]> {
  if (from && to && from > to) throw new Refusal(`The first date, ${from}, is after the last, ${to}.`);
  const ids = await ops.call('findFlights', { flight, from, to });
  if (flight && ids.length === 0)
    throw new Refusal(`There is no flight ${flight}${from || to ? ' of that date' : ''}.`);
  return ids;
}

export async function oneFlightId(ops: OpsSession, flight: string, { date }: FlightChoice): Promise<string> {
  const ids = await chosenIds(ops, { flight, date });
  if (ids.length === 1 && ids[0]) return ids[0];
  const latest = ids.slice(-CANDIDATES_SHOWN).map((id) => `  ${id}`);
  throw new Refusal(
    [`${ids.length} flights fit ${flight}. Give --date, or an id such as:`, ...latest].join('\n'),
  );
}

export async function readChosen<Row extends object>(
  ops: OpsSession,
  choice: FlightChoice,
  read: (flightIds: string[]) => Promise<Row[]>,
  flightsPerCall: number = MAX_REPORTS_PER_CALL,
): Promise<Exclude<Row, UnreadableFlight>[]> {
  const onProgress = progressPrinter();
  const ids = await chosenIds(ops, choice);
  const rows: Row[] = [];
  for (const flightIds of chunk(ids, flightsPerCall)) {
    if (rows.length > 0) onProgress('Reading flights', rows.length, ids.length);
    rows.push(...(await read(flightIds)));
  }
  for (const row of rows) {
    if ('failure' in row && 'flightId' in row) printFailure(`Failed: ${row.flightId}: ${row.failure}`);
  }
  return rows.filter(isReadable);
}
