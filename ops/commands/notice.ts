import { Option, type Command } from 'commander';

import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { formatFullInstant } from '@/core/aviation/time-format';
import { binaryFormatOf, checkEncoding, decodeText, isText } from '@/core/readers/files/bytes';

import { readBytes } from '../input-files';
import { table } from '../output/terminal';
import { parseTime } from './arguments';
import { examples, runSignedIn } from './run';

type PublishOptions = { title: string; body?: string; file?: string; id?: string; expires?: Instant };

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
  const bytes = await readBytes(file);
  const text = decodeText(bytes);
  if (binaryFormatOf(bytes) || !isText(text)) throw new Refusal(`${file} is not a plain text file.`);
  checkEncoding(bytes);
  return text.replace(/\r\n?/g, '\n');
}

export function addNoticeCommands(program: Command): void {
  async function endNotice(id: string, expiresUtc: Instant | null): Promise<void> {
    await runSignedIn(program, (ops) => ops.call('expireOpsNotice', { id, expiresUtc }), describeNotices);
  }

  const notice = program
    .command('notice')
    .description('publish, expire, withdraw and list the ops notices that every pilot must read')
    .addHelpText(
      'afterAll',
      examples(
        'notice publish --id fuel-12 --title "Fuel at LPFR" --body "Bowser only until 18:00Z."',
        'notice expire fuel-12 2027-01-15T18:00Z',
        'notice withdraw fuel-12',
      ),
    );

  notice
    .command('publish')
    .description('publish a notice, or change one; a changed notice has to be read again')
    .requiredOption('--title <title>', 'its heading')
    .option('--body <text>', 'its text')
    .addOption(new Option('--file <file>', 'a file with its text').conflicts('body'))
    .option('--id <id>', 'letters, digits and dashes that name it (default: made from the title)')
    .option('--expires <time>', 'when it ends, in UTC', parseTime)
    .action(async (options: PublishOptions) => {
      const { id, title, expires: expiresUtc = null } = options;
      const request = { id, title, body: await bodyOf(options), expiresUtc };
      await runSignedIn(program, (ops) => ops.call('publishOpsNotice', request), describeNotices);
    });

  notice
    .command('expire')
    .description('set when a notice ends')
    .argument('<id>', 'as `notice list` shows it')
    .argument('<time>', 'in UTC', parseTime)
    .action((id: string, time: Instant) => endNotice(id, time));

  notice
    .command('withdraw')
    .description('end a notice now')
    .argument('<id>', 'as `notice list` shows it')
    .action((id: string) => endNotice(id, null));

  notice
    .command('list')
    .description('list the notices in force')
    .action(async () => {
      await runSignedIn(
        program,
        (ops) => ops.call('listOpsNotices', {}),
        (notices) => describeNotices(...notices),
      );
    });
}
