import type { Command } from 'commander';

import type { FlightReceipt } from '@/core/api/ops-answers';

import { forOneFlight, oneFlightId, type FlightChoice } from './choose-flights';
import { examples, runSignedIn } from './run';

export function describeReceipt({ flightId, crew, isCancelled }: FlightReceipt): string {
  const assigned = crew.length > 0 ? `crew ${crew.join(', ')}` : 'no crew, so no pilot sees it';
  return `${flightId}${isCancelled ? ' (cancelled)' : ''}, ${assigned}`;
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

export function addFlightCommands(program: Command): void {
  addCrewCommand(program, 'assign', 'add pilots to a flight');
  addCrewCommand(program, 'unassign', 'take pilots off a flight; what they recorded still counts');
  addCancelCommand(program, 'cancel', 'mark a flight as cancelled on every phone');
  addCancelCommand(program, 'reinstate', 'undo a cancellation');
}
