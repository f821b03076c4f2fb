import type { Command } from 'commander';

import type { FlightReceipt } from '@/core/api/ops-answers';

import { forOneFlight, oneFlightId, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

export function describeReceipt({
  flightId,
  crew,
  isCancelled,
  addedPlaces = [],
}: FlightReceipt & { addedPlaces?: string[] }): string {
  const assigned = crew.length > 0 ? `crew ${crew.join(', ')}` : 'no crew, so no pilot sees it';
  const added = addedPlaces.length > 0 ? `, now also briefed for ${addedPlaces.join(', ')}` : '';
  return `${flightId}${isCancelled ? ' (cancelled)' : ''}, ${assigned}${added}`;
}

function addCrewCommand(program: Command, action: 'assign' | 'unassign', description: string): void {
  forOneFlight(program.command(action))
    .description(description)
    .argument('<email...>', 'the pilots')
    .addHelpText('after', examples(`${action} CK101 anna@example.com --date 2027-01-15`))
    .action(async (flight: string, crew: string[], choice: FlightChoice) => {
      await runSignedIn(
        program,
        async (ops) => ops.call(action, { flightId: await oneFlightId(ops, flight, choice), crew }),
        describeReceipt,
      );
    });
}

function addCancelCommand(program: Command, name: 'cancel' | 'reinstate', description: string): void {
  const isCancelled = name === 'cancel';
  forOneFlight(program.command(name))
    .description(description)
    .addHelpText('after', examples(`${name} CK101 --date 2027-01-15`))
    .action(async (flight: string, choice: FlightChoice) => {
      await runSignedIn(
        program,
        async (ops) =>
          ops.call('setCancelled', { flightId: await oneFlightId(ops, flight, choice), isCancelled }),
        describeReceipt,
      );
    });
}

function addReopenCommand(program: Command): void {
  forOneFlight(program.command('reopen'))
    .description('open a closed flight again, so that its crew can correct it')
    .requiredOption('--reason <text>', 'why; it stays on record')
    .addHelpText('after', examples('reopen CK101 --reason "On-block was mistyped"'))
    .action(async (flight: string, { reason, ...choice }: FlightChoice & { reason: string }) => {
      await runSignedIn(
        program,
        async (ops) => ops.call('reopen', { flightId: await oneFlightId(ops, flight, choice), reason }),
        (receipt) => `Reopened ${describeReceipt(receipt)}`,
      );
    });
}

export function addFlightCommands(program: Command): void {
  addCrewCommand(program, 'assign', 'add pilots to a flight');
  addCrewCommand(
    program,
    'unassign',
    'take pilots off a flight; what they record afterwards is listed, and does not count',
  );
  addCancelCommand(program, 'cancel', 'mark a flight as cancelled on every phone');
  addCancelCommand(program, 'reinstate', 'undo a cancellation');
  addReopenCommand(program);
}
