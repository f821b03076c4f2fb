import { chunk } from 'es-toolkit';
import type { Auth, UserRecord } from 'firebase-admin/auth';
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

// An account that has been deleted is left out.
export async function accountsById(auth: Auth, ids: string[]): Promise<Map<string, Account>> {
  const lookups = chunk(ids, MAX_USERS_PER_LOOKUP).map((group) =>
    auth.getUsers(group.map((uid) => ({ uid }))),
  );
  const users = (await Promise.all(lookups)).flatMap((found) => found.users);
  return new Map(users.map((user) => [user.uid, accountOf(user)]));
}
