import { setTimeout as sleep } from 'node:timers/promises';

import type { Command } from 'commander';

import { formatCount } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import { formatTime } from '@/core/aviation/time-format';

import { exceptionsOf } from '../day/exceptions';
import { followDay } from '../day/follow-day';
import type { Day } from '../day/judge-day';
import { pathAsTyped } from '../input-files';
import { replaceFile } from '../output/files';
import { printFailure, printText } from '../output/terminal';
import { boardPage } from '../pages/board-page';
import { examples, runSignedIn, signIn, wantsJson } from './run';

const REFRESH_MS = 60_000;

type Options = { out: string; once?: true };

async function writeBoard(day: Day, { out }: Options): Promise<Day> {
  await replaceFile(out, boardPage(day, Date.now()));
  return day;
}

function describeBoard(day: Day, { out }: Options): string {
  return `${pathAsTyped(out)} has ${formatCount(day.flights.length, 'flight')} and ${formatCount(exceptionsOf(day).length, 'exception')}.`;
}

async function keepFresh(options: Options): Promise<never> {
  const readDay = followDay(await signIn());
  printText(describeBoard(await writeBoard(await readDay(), options), options));
  printText('Open it in a browser. It is written again each minute, until you press Ctrl-C.');
  for (;;) {
    await sleep(REFRESH_MS - (Date.now() % REFRESH_MS));
    try {
      await writeBoard(await readDay(), options);
    } catch (error) {
      // The page is left as it is, and so says by itself that it has gone stale.
      if (!(error instanceof Refusal)) throw error;
      printFailure(`${formatTime(new Date().toISOString())} Not refreshed: ${error.message}`);
    }
  }
}

export function addBoardCommand(program: Command): void {
  program
    .command('board')
    .description("write the day's page, with exceptions first, and keep it fresh")
    .option('--out <file>', 'the page to write', 'board.html')
    .option('--once', 'write it once and stop')
    .addHelpText('after', examples('board', 'board --once --out handover.html'))
    .action(async (options: Options) => {
      if (wantsJson(program) && !options.once) throw new Refusal('--json goes with --once.');
      if (!options.once) return keepFresh(options);
      await runSignedIn(
        program,
        async (ops) => writeBoard(await followDay(ops)(), options),
        (day) => describeBoard(day, options),
        (day) =>
          exceptionsOf(day).map(({ flight, ...exception }) => ({
            ...exception,
            flightId: flight?.flightId ?? null,
          })),
      );
    });
}
