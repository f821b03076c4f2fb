import { sortBy } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';

import type { Account } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';

import { sessionsValidFrom } from '../backend/access';
import { accountByEmail, accountOf } from '../backend/accounts';
import type { Backend } from '../backend/backend';

export async function addUser(
  { auth }: Backend,
  { email, name, role, password }: OpsRequest<'addUser'>,
): Promise<Account> {
  if ((await auth.getUsers([{ email }])).users.length > 0) {
    throw new HttpsError('failed-precondition', `There is already an account for ${email}.`);
  }
  const user = await auth.createUser({ email, displayName: name, password });
  await auth.setCustomUserClaims(user.uid, { role });
  return { ...accountOf(user), role };
}

export async function changeUser(
  { auth, db }: Backend,
  request: OpsRequest<'changeUser'>,
  callerId: string,
): Promise<Account> {
  const account = await accountByEmail(auth, request.email);
  const { role = account.role, isDisabled = account.isDisabled, password } = request;
  if (account.id === callerId && (isDisabled || role !== 'ops')) {
    throw new HttpsError(
      'failed-precondition',
      'You cannot disable or demote yourself. Ask another ops user.',
    );
  }

  // The security rules see only a token, which keeps its role for up to an hour, and this list.
  // It shuts an account out, except for sign-ins from `admittedFrom` on.
  const formerCrew = db.collection('formerCrew').doc(account.id);
  const isShutOut = isDisabled || role !== 'crew';
  if (isShutOut) await formerCrew.set({});
  await auth.updateUser(account.id, { disabled: isDisabled, password });
  await auth.setCustomUserClaims(account.id, { role });
  // Otherwise a lost phone would be let in again when the account is.
  if (isDisabled || password) await auth.revokeRefreshTokens(account.id);
  if (!isShutOut) await formerCrew.set({ admittedFrom: sessionsValidFrom(await auth.getUser(account.id)) });
  return { ...account, role, isDisabled };
}

export async function listUsers({ auth }: Backend): Promise<Account[]> {
  const accounts: Account[] = [];
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    accounts.push(...page.users.map(accountOf));
    pageToken = page.pageToken;
  } while (pageToken);
  return sortBy(accounts, ['email']);
}
