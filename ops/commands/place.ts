import type { Command } from 'commander';

import type { DayAnswers, FlightHit } from '@/core/api/ops-day-calls';
import { filingOf, placeSchema, type FeedMessage } from '@/core/api/ops-messages';
import { describeValidity } from '@/core/aviation/notices/validity';
import { formatDayAndTime } from '@/core/aviation/time-format';

import { describeHits } from '../day/day-wording';
import { labelled, lines, oneLine, table } from '../output/terminal';
import { describeMessage } from '../publish/publish-feed';
import type { OpsSession } from '../session';
import { checkedBy, inCapitals } from './arguments';
import { examples, runSignedIn } from './run';

type Place = DayAnswers['listPlace'] & { hits: FlightHit[] };

const parsePlace = inCapitals(checkedBy(placeSchema, 'Give the ICAO code of an airfield or a FIR.'));

async function readPlace(ops: OpsSession, icao: string): Promise<Place> {
  const held = await ops.call('listPlace', { icao });
  const messageIds = held.messages.map((message) => filingOf(message).id);
  return { ...held, hits: await ops.call('findFlightsHit', { messageIds }) };
}

function describeHeld(message: FeedMessage): string {
  const { kind, item } = message;
  if (kind === 'withdrawal') return describeMessage(message);
  const heading =
    kind === 'weather' ? describeMessage(message) : `${describeMessage(message)}, ${describeValidity(item)}`;
  return `${oneLine(heading)}\n${(kind === 'weather' ? item.raw : item.text).replace(/^/gm, '  ')}`;
}

function describePlace({ messages, coverage, hits }: Place): string {
  const rows = coverage.map(({ kind, publishedUtc, isComplete, hasExpired }) => [
    kind,
    messages.filter((message) => filingOf(message).filedKind === kind).length,
    publishedUtc ? formatDayAndTime(publishedUtc) : 'never',
    (hasExpired && 'too old') || (isComplete ? 'yes' : 'no'),
  ]);
  return lines(
    labelled('Warning', describeHits(hits)),
    table(['Kind', 'Held', 'Published', 'Complete set'], rows),
    messages.map(describeHeld).join('\n'),
  );
}

export function addPlaceCommand(program: Command): void {
  program
    .command('place')
    .description('list what is held for an airfield or a FIR, and the open flights that its warnings hit')
    .argument('<icao>', 'its code', parsePlace)
    .addHelpText('after', examples('place ENGM'))
    .action(async (icao: string) => {
      await runSignedIn(program, (ops) => readPlace(ops, icao), describePlace);
    });
}
