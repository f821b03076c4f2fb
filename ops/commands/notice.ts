import { Option, type Command } from 'commander';

import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { formatFullInstant } from '@/core/aviation/time-format';

import { readText } from '../input-files';
import { table } from '../output/terminal';
import type { OpsSession } from '../session';
import { parseDate, parseTime } from './arguments';
import { oneFlightId, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

type PublishOptions = FlightChoice & {
  title: string;
  body?: string;
  file?: string;
  id?: string;
  expires?: Instant;
};

function describeNotices(...notices: OpsNotice[]): string {
  const rows = notices.map(({ id, title, publishedUtc, expiresUtc }) => [
    id,
    title,
    formatFullInstant(publishedUtc),
    expiresUtc ? formatFullInstant(expiresUtc) : 'when withdrawn',
  ]);
  return table(['Id', 'Title', 'Published', 'Ends'], rows) || 'No ops notices are in force.';
}

async function bodyOf({ body, file }: PublishOptions): Promise<string> {
  if (body !== undefined) return body;
  if (file === undefined) throw new Refusal('Give the text with --body or --file.');
  return readText(file);
}

function forAnyScope(command: Command): Command {
  return command
    .option('--flight <flight>', "only for this flight's crew: its number or id")
    .option('--date <date>', "that flight's date, where the number alone fits several", parseDate);
}

async function scopeOf(ops: OpsSession, choice: FlightChoice): Promise<{ flightId?: string }> {
  if (choice.date && !choice.flight) throw new Refusal('--date goes with --flight.');
  return choice.flight ? { flightId: await oneFlightId(ops, choice.flight, choice) } : {};
}

export function addNoticeCommands(program: Command): void {
  async function endNotice(id: string, expiresUtc: Instant | null, choice: FlightChoice): Promise<void> {
    await runSignedIn(
      program,
      async (ops) => ops.call('expireOpsNotice', { ...(await scopeOf(ops, choice)), id, expiresUtc }),
      describeNotices,
    );
  }

  const notice = program
    .command('notice')
    .description('publish, expire, withdraw and list the ops notices that pilots must read before they sign')
    .addHelpText(
      'afterAll',
      examples(
        'notice publish --id fuel-12 --title "Fuel at LPFR" --body "Bowser only until 18:00Z."',
        'notice publish --flight CK101 --title "Stand" --body "Stand 14, steps only."',
        'notice expire fuel-12 2027-01-15T18:00Z',
        'notice withdraw fuel-12',
      ),
    );

  forAnyScope(notice.command('publish'))
    .description('publish a notice, or change one; a changed notice has to be read again')
    .requiredOption('--title <title>', 'its heading')
    .option('--body <text>', 'its text')
    .addOption(new Option('--file <file>', 'a file with its text').conflicts('body'))
    .option('--id <id>', 'letters, digits and dashes that name it (default: made from the title)')
    .option('--expires <time>', 'when it ends, in UTC', parseTime)
    .action(async (options: PublishOptions) => {
      const { id, title, expires: expiresUtc = null } = options;
      const request = { id, title, body: await bodyOf(options), expiresUtc };
      await runSignedIn(
        program,
        async (ops) => ops.call('publishOpsNotice', { ...(await scopeOf(ops, options)), ...request }),
        describeNotices,
      );
    });

  forAnyScope(notice.command('expire'))
    .description('set when a notice ends')
    .argument('<id>', 'as `notice list` shows it')
    .argument('<time>', 'in UTC', parseTime)
    .action((id: string, time: Instant, choice: FlightChoice) => endNotice(id, time, choice));

  forAnyScope(notice.command('withdraw'))
    .description('end a notice now')
    .argument('<id>', 'as `notice list` shows it')
    .action((id: string, choice: FlightChoice) => endNotice(id, null, choice));

  forAnyScope(notice.command('list'))
    .description('list the notices in force')
    .action(async (choice: FlightChoice) => {
      await runSignedIn(
        program,
        async (ops) => ops.call('listOpsNotices', await scopeOf(ops, choice)),
        (notices) => describeNotices(...notices),
      );
    });
}
