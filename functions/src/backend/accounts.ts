import { chunk } from 'es-toolkit';
import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import type { Account } from '@/core/api/ops-answers';
import { roleSchema } from '@/core/aviation/user';

const MAX_USERS_PER_LOOKUP = 100;

export function accountOf(user: UserRecord): Account {
  const email = user.email ?? '';
  return {
    id: user.uid,
    email,
    name: user.displayName ?? email,
    role: roleSchema.safeParse(user.customClaims?.role).data ?? null,
    isDisabled: user.disabled,
  };
}

export function isActiveCrew(account: Account | undefined): boolean {
  return account?.role === 'crew' && !account.isDisabled;
}

export async function accountByEmail(auth: Auth, email: string): Promise<Account> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) throw new HttpsError('not-found', `There is no account for ${email}.`);
  return accountOf(user);
}

// An account that does not exist is left out.
export async function findAccounts(auth: Auth, identifiers: UserIdentifier[]): Promise<Account[]> {
  const lookups = chunk(identifiers, MAX_USERS_PER_LOOKUP).map((group) => auth.getUsers(group));
  return (await Promise.all(lookups)).flatMap(({ users }) => users.map(accountOf));
}

export async function accountsById(auth: Auth, ids: string[]): Promise<Map<string, Account>> {
  const accounts = await findAccounts(
    auth,
    ids.map((uid) => ({ uid })),
  );
  return new Map(accounts.map((account) => [account.id, account]));
}
