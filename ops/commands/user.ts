import { existsSync } from 'node:fs';

import { Argument, Option, type Command } from 'commander';

import type { Account } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import { Refusal } from '@/core/aviation/refusal';
import { roleSchema, type Role } from '@/core/aviation/user';

import { pathAsTyped, readText } from '../input-files';
import { newPassword } from '../new-password';
import { labelled, lines, printFailure, table } from '../output/terminal';
import { addUsers, readUsers, type AddedUsers } from '../sheets/add-users';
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

function describeAdded({ added, skipped }: AddedUsers): string {
  const rows = added.map(({ email, name, role, password }) => [email, name, role, password]);
  return lines(
    labelled('Skipped', skipped),
    table(['E-mail', 'Name', 'Role', 'Password, shown only now'], rows) || 'No account was added.',
  );
}

export function addUserCommands(program: Command): void {
  async function add(emailOrFile: string, { name, role }: { name?: string; role?: Role }): Promise<void> {
    if (emailOrFile.includes('@') && !existsSync(pathAsTyped(emailOrFile))) {
      if (!name) throw new Refusal('Give the name with --name.');
      return send('addUser', { email: emailOrFile, name, role: role ?? 'crew', password: newPassword() });
    }
    if (name || role)
      throw new Refusal(
        `${name ? '--name' : '--role'} goes with an e-mail address. A file has a column for it.`,
      );
    const rows = readUsers(await readText(emailOrFile));
    const { failures } = await runSignedIn(program, (ops) => addUsers(ops, rows), describeAdded);
    if (failures.length > 0) printFailure(labelled('Failed', failures));
  }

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
        'user add pilots.csv',
        'user role ben@example.com ops',
        'user disable ben@example.com',
      ),
    );

  user
    .command('add')
    .description('make an account, or one for each row of a file, and print the passwords')
    .argument('<email-or-file>', 'an e-mail address, or a CSV with the columns e-mail, name and role')
    .option('--name <name>', 'as it appears in reports')
    .addOption(
      new Option('--role <role>', 'what the account may do (default: crew)').choices(roleSchema.options),
    )
    .action(add);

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
