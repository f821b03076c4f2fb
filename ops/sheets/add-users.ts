import { uniqBy } from 'es-toolkit';

import type { Account } from '@/core/api/ops-answers';
import { Refusal } from '@/core/aviation/refusal';
import type { Role } from '@/core/aviation/user';

import { newPassword } from '../new-password';
import { progressPrinter } from '../output/progress';
import { noteFailure } from '../publish/outcome';
import type { OpsSession } from '../session';
import { knownCrewRole } from './read-roster';
import { EMAIL_HEADINGS, readSheet, ROLE_HEADINGS, type SheetRow } from './read-sheet';

const HEADINGS = {
  email: EMAIL_HEADINGS,
  name: ['name', 'fullname', 'pilotname', 'pilot'],
  role: ROLE_HEADINGS,
};

type UserRow = SheetRow<keyof typeof HEADINGS>;
export type AddedUsers = { added: (Account & { password: string })[]; skipped: string[]; failures: string[] };

export function readUsers(text: string): UserRow[] {
  return readSheet(text, HEADINGS, ['email', 'name']);
}

function accountRole(text: string): Role {
  const word = text.toLowerCase();
  if (word === 'ops') return 'ops';
  if (['', 'crew'].includes(word) || /pilot|officer/.test(word) || knownCrewRole(text)) return 'crew';
  throw new Refusal(`"${text}" is not a role. Write crew or ops.`);
}

// A roster names a pilot once for each flight, so only an address's first row counts.
export async function addUsers(ops: OpsSession, rows: UserRow[]): Promise<AddedUsers> {
  const outcome: AddedUsers = { added: [], skipped: [], failures: [] };
  const existing = new Set((await ops.call('listUsers', {})).map(({ email }) => email));
  const people = uniqBy(rows, ({ email, line }) => email.toLowerCase() || line);
  const onProgress = progressPrinter();
  for (const [index, { line, email, name, role }] of people.entries()) {
    onProgress('Adding users', index, people.length);
    if (existing.has(email.toLowerCase())) {
      outcome.skipped.push(`${email} already has an account`);
      continue;
    }
    await noteFailure(outcome, `Line ${line}`, async () => {
      const password = newPassword();
      const account = await ops.call('addUser', { email, name, role: accountRole(role), password });
      outcome.added.push({ ...account, password });
    });
  }
  return outcome;
}
