import { existsSync } from 'node:fs';

import type { Command } from 'commander';

import type { FlightHit } from '@/core/api/ops-day-calls';
import { placeSchema } from '@/core/api/ops-messages';
import { feedKindSchema, type FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { icaoSchema } from '@/core/aviation/codes';
import { Refusal } from '@/core/aviation/refusal';

import { describeHits } from '../day/day-wording';
import { inputFilesAt, pathAsTyped } from '../input-files';
import { progressPrinter } from '../output/progress';
import { labelled, lines, printFailure, table } from '../output/terminal';
import { noteFailure, type PublishOutcome } from '../publish/outcome';
import type { CompleteSet } from '../publish/publish-feed';
import { publishFiles } from '../publish/publish-files';
import type { OpsSession } from '../session';
import { checkedBy, inCapitals, listOf } from './arguments';
import { describeReceipt } from './flights';
import { examples, runSignedIn } from './run';

type Options = {
  crew?: string[];
  fir?: string[];
  complete?: FeedKind[];
  for?: string[];
  confirmWithdrawals?: boolean;
};

const KINDS = feedKindSchema.options.join(', ');

const parseFirs = listOf(inCapitals(checkedBy(icaoSchema, 'A FIR is a four-letter code.')));
const parseKinds = listOf(inCapitals(checkedBy(feedKindSchema, `Choose from ${KINDS}.`)));
const parsePlaces = listOf(
  inCapitals(checkedBy(placeSchema, 'Give ICAO codes, and put paths before options.')),
);

function completeSetOf(
  paths: string[],
  { complete: kinds, for: places, confirmWithdrawals }: Options,
): CompleteSet | undefined {
  if (!kinds && !places) {
    if (confirmWithdrawals) throw new Refusal('--confirm-withdrawals goes with --complete.');
    if (paths.length === 0) throw new Refusal('Name the files or folders to publish, before any option.');
    return undefined;
  }
  if (!kinds || !places) throw new Refusal('--complete and --for go together.');
  // A folder called "feed" would pass for a place, and the set would be taken as empty.
  const mistaken = places
    .flatMap((place) => [place, place.toLowerCase()])
    .find((name) => existsSync(pathAsTyped(name)));
  if (paths.length === 0 && mistaken) throw new Refusal(`Put the path ${mistaken} before --for.`);
  return { kinds, places, mayWithdrawMost: confirmWithdrawals };
}

// A download that failed may leave its folder empty, and crews would be told that nothing is in force.
async function refuseEmptyFolders(paths: string[]): Promise<void> {
  for (const path of paths) {
    if ((await inputFilesAt([path])).length === 0) {
      throw new Refusal(`${path} holds no files. To say that none are in force, leave the path out.`);
    }
  }
}

type Published = Omit<PublishOutcome, 'warningIds'> & { hits: FlightHit[] };

async function withHits(
  ops: OpsSession,
  { warningIds: messageIds, ...outcome }: PublishOutcome,
): Promise<Published> {
  let hits: FlightHit[] = [];
  await noteFailure(outcome, 'Published, but the flights that it hits are not known', async () => {
    if (messageIds.length > 0) hits = await ops.call('findFlightsHit', { messageIds });
  });
  return { ...outcome, hits };
}

function describeOutcome({ plans, tallies, completed, warnings, skipped, hits }: Published): string {
  const rows = Object.entries(tallies).map(([kind, counts]) => [
    kind,
    counts.published,
    counts.unchanged,
    counts.withdrawn,
  ]);
  const done = lines(
    plans.map((plan) => `Plan ${plan.outcome}: ${describeReceipt(plan)}`).join('\n'),
    table(['Kind', 'Published', 'Unchanged', 'Withdrawn'], rows),
    labelled('Complete', completed),
  );
  return lines(
    labelled('Skipped', skipped),
    labelled('Warning', [...warnings, ...describeHits(hits)]),
    done || 'Nothing was published.',
  );
}

export function addPublishCommand(program: Command): void {
  program
    .command('publish')
    .description('publish plans, flight folders, weather and notices, each told by its content')
    .argument('[path...]', 'files and folders, before any option')
    .option('--crew <email...>', 'assign these pilots to every plan', listOf(String))
    .option('--fir <code...>', 'add these FIRs to the briefing of every plan', parseFirs)
    .option(
      '--complete <kind...>',
      `the files hold all that is in force, so withdraw the rest: ${KINDS}`,
      parseKinds,
    )
    .option('--for <place...>', 'the airfields or FIRs that --complete speaks for', parsePlaces)
    .option('--confirm-withdrawals', 'let the files withdraw more than half of 20 or more notices')
    .addHelpText(
      'after',
      examples(
        'publish CK101.eff --crew anna@example.com ben@example.com',
        'publish feeds/',
        'publish notams.txt --complete NOTAM --for EGPH LPFR',
        'publish --complete SIGMET ASHTAM --for EGPX    # none in force',
      ),
    )
    .action(async (paths: string[], options: Options) => {
      const { crew = [], fir: firs = [] } = options;
      const complete = completeSetOf(paths, options);
      if (complete) await refuseEmptyFolders(paths);
      const inputs = await inputFilesAt(paths);
      const now = new Date().toISOString();
      const { failures } = await runSignedIn(
        program,
        async (ops) =>
          withHits(
            ops,
            await publishFiles(ops, inputs, { crew, firs, complete, now, onProgress: progressPrinter() }),
          ),
        describeOutcome,
      );
      if (failures.length > 0) printFailure(labelled('Failed', failures));
    });
}
