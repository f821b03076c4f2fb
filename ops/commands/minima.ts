import type { Command } from 'commander';
import { z } from 'zod';

import { minimaPlaceSchema, type Minima, type Thresholds } from '@/core/aviation/weather/minima';
import { minimaInUse } from '@/core/records/entries/personal';

import { table } from '../output/terminal';
import { checkedBy, inCapitals } from './arguments';
import { examples, runSignedIn } from './run';

type Limit = [visibilityM: number, ceilingFt: number];

const limitSchema = z
  .string()
  .regex(/^\d+\/\d+$/)
  .transform((text) => text.split('/').map(Number));

const parseLimit = checkedBy(limitSchema, 'Write metres and feet like 800/200.');
const parsePlace = inCapitals(
  checkedBy(minimaPlaceSchema, "Give an ICAO code, or '*' in quotes for every airfield."),
);

function describeMinima(company: Minima[]): string {
  const rows = minimaInUse(company, []).map(({ icao, redVisM, redCeilFt, amberVisM, amberCeilFt }) => [
    icao,
    `${redVisM} m / ${redCeilFt} ft`,
    `${amberVisM} m / ${amberCeilFt} ft`,
  ]);
  return table(['Airfield', 'Red below', 'Amber below'], rows);
}

export function addMinimaCommands(program: Command): void {
  async function setMinima(icao: string, thresholds: Thresholds | null): Promise<void> {
    await runSignedIn(program, (ops) => ops.call('setMinima', { icao, thresholds }), describeMinima);
  }

  const minima = program
    .command('minima')
    .description('set, remove and list the company minima that colour the weather')
    .addHelpText(
      'afterAll',
      examples(
        "minima set '*' --red 800/200 --amber 1500/500",
        'minima set LPMA --red 5000/800 --amber 7000/1500',
      ),
    );

  minima
    .command('set')
    .description('set the minima of one airfield, or of all')
    .argument('<icao>', "an airfield, or '*' for every airfield without its own", parsePlace)
    .requiredOption('--red <metres/feet>', 'red below this visibility or ceiling', parseLimit)
    .requiredOption('--amber <metres/feet>', 'amber below this visibility or ceiling', parseLimit)
    .action((icao: string, { red, amber }: { red: Limit; amber: Limit }) => {
      const [redVisM, redCeilFt] = red;
      const [amberVisM, amberCeilFt] = amber;
      return setMinima(icao, { redVisM, redCeilFt, amberVisM, amberCeilFt });
    });

  minima
    .command('remove')
    .description("remove an airfield's own minima")
    .argument('<icao>', "an airfield, or '*' to go back to the built-in default", parsePlace)
    .action((icao: string) => setMinima(icao, null));

  minima
    .command('list')
    .description('list the company minima')
    .action(async () => {
      await runSignedIn(program, (ops) => ops.call('listMinima', {}), describeMinima);
    });
}
