import type { Command } from 'commander';

import type { CrewChange, RosteredPilot, RosterReceipt } from '@/core/api/ops-answers';
import { formatCount, formatFigure } from '@/core/aviation/figures';

import { readText } from '../input-files';
import { labelled, lines, printFailure } from '../output/terminal';
import { readRoster } from '../sheets/read-roster';
import { examples, runSignedIn } from './run';

function describeChange({ flightId, added, removed, newRoles }: CrewChange): string {
  const withRole = ({ email, role }: RosteredPilot): string => (role ? `${email} (${role})` : email);
  const changes = [
    ...added.map((pilot) => `added ${withRole(pilot)}`),
    ...removed.map((pilot) => `took off ${withRole(pilot)}`),
    ...newRoles.map(({ email, role }) => `${email} is now ${role}`),
  ];
  return `${flightId}: ${changes.join(', ')}`;
}

function describeRoster({ changes, unchangedCount, warnings }: RosterReceipt): string {
  return lines(
    changes.map(describeChange).join('\n'),
    labelled('Warning', warnings),
    `${formatCount(changes.length, 'flight')} changed, ${formatFigure(unchangedCount)} unchanged.`,
  );
}

export function addRosterCommand(program: Command): void {
  program
    .command('roster')
    .description('set the crews of the flights that a CSV names, and print what changed')
    .argument('<file>', 'a CSV with the columns flight, date, e-mail and role')
    .addHelpText('after', examples('roster friday.csv'))
    .action(async (file: string) => {
      const roster = readRoster(await readText(file));
      const { failures } = await runSignedIn(program, (ops) => ops.call('setRoster', roster), describeRoster);
      if (failures.length > 0) printFailure(labelled('Failed', failures));
    });
}
