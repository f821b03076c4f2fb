import { Argument, Option, type Command } from 'commander';

import type { Account } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import { roleSchema, type Role } from '@/core/aviation/user';

import { newPassword } from '../new-password';
import { lines, table } from '../output/terminal';
import { examples, runSignedIn } from './run';

function describeAccounts(accounts: Account[]): string {
  const rows = accounts.map(({ email, name, role, isDisabled }) => [
    email,
    name,
    role,
    isDisabled ? 'disabled' : 'active',
  ]);
  return table(['E-mail', 'Name', 'Role', 'Account'], rows);
}

function describeAccount({ password, ...account }: Account & { password?: string }): string {
  return lines(
    describeAccounts([account]),
    password !== undefined && `Password, shown only now: ${password}`,
  );
}

export function addUserCommands(program: Command): void {
  async function send<Action extends 'addUser' | 'changeUser'>(
    action: Action,
    request: OpsRequest<Action>,
  ): Promise<void> {
    const { password } = request;
    await runSignedIn(
      program,
      async (ops) => ({ ...(await ops.call(action, request)), password }),
      describeAccount,
    );
  }

  const user = program
    .command('user')
    .description('add, disable and list users, and set their roles')
    .addHelpText(
      'afterAll',
      examples(
        'user add anna@example.com --name "Anna Berg"',
        'user role ben@example.com ops',
        'user disable ben@example.com',
      ),
    );

  user
    .command('add <email>')
    .description('make an account and print its password')
    .requiredOption('--name <name>', 'as it appears in reports')
    .addOption(
      new Option('--role <role>', 'what the account may do').choices(roleSchema.options).default('crew'),
    )
    .action((email: string, { name, role }: { name: string; role: Role }) =>
      send('addUser', { email, name, role, password: newPassword() }),
    );

  user
    .command('role <email>')
    .description("set an account's role")
    .addArgument(new Argument('<role>').choices(roleSchema.options))
    .action((email: string, role: Role) => send('changeUser', { email, role }));

  user
    .command('disable <email>')
    .description('shut an account out at once; nothing that it recorded is deleted')
    .action((email: string) => send('changeUser', { email, isDisabled: true }));

  user
    .command('enable <email>')
    .description('let a disabled account sign in again')
    .action((email: string) => send('changeUser', { email, isDisabled: false }));

  user
    .command('password <email>')
    .description('give an account a new password, and end its sessions')
    .action((email: string) => send('changeUser', { email, password: newPassword() }));

  user
    .command('list')
    .description('list every account')
    .action(async () => {
      await runSignedIn(program, (ops) => ops.call('listUsers', {}), describeAccounts);
    });
}
