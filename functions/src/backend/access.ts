import compression from 'compression';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';
import { type CallableFunction, type CallableOptions, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { SESSION_ENDED } from '@/core/api/call-failure';
import { PROTOCOL, protocolMismatch, protocolSchema } from '@/core/api/protocol';
import { Refusal } from '@/core/aviation/refusal';
import type { Role } from '@/core/aviation/user';

import { accountOf } from './accounts';
import type { Backend } from './backend';

export type Callable = CallableFunction<unknown, unknown>;
type Options = CallableOptions & { roles: Role[] };
type Answer = (data: unknown, callerId: string) => unknown;

// In seconds, as a token has its time of sign-in
export function sessionsValidFrom({ tokensValidAfterTime }: UserRecord): number {
  return tokensValidAfterTime ? Date.parse(tokensValidAfterTime) / 1000 : 0;
}

function isSessionEnded(user: UserRecord, token: DecodedIdToken): boolean {
  const hasOtherRole = token.role !== user.customClaims?.role;
  return user.disabled || hasOtherRole || token.auth_time < sessionsValidFrom(user);
}

// A token stays valid for an hour after its user is disabled or demoted, so the account is asked too.
export async function admitCaller(
  backend: Backend,
  token: DecodedIdToken | undefined,
  roles: Role[],
): Promise<string> {
  if (!token?.uid) throw new HttpsError('unauthenticated', 'Sign in first.');
  const [user] = (await backend.auth.getUsers([{ uid: token.uid }])).users;
  if (!user || isSessionEnded(user, token)) {
    throw new HttpsError('unauthenticated', SESSION_ENDED);
  }
  const { role } = accountOf(user);
  if (!role || !roles.includes(role)) {
    throw new HttpsError('permission-denied', `Only ${roles.join(' and ')} accounts can do this.`);
  }
  return user.uid;
}

export function readRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${message} (${path.join('.')})` : message));
  throw new HttpsError('invalid-argument', errors.join('; '));
}

function checkingProtocol(answer: Answer): Answer {
  return (data, callerId) => {
    const mismatch = protocolMismatch(protocolSchema.parse(data).protocol, PROTOCOL);
    if (mismatch) throw new HttpsError('failed-precondition', mismatch);
    return answer(readRequest(z.object({ request: z.unknown() }), data).request, callerId);
  };
}

// Every callable function is made here, so none can forget to check its caller.
export function unversionedCallableFor(
  backend: Backend,
  { roles, ...options }: Options,
  answer: Answer,
): Callable {
  const callable = onCall(options, async ({ auth, data }) => {
    const callerId = await admitCaller(backend, auth?.token, roles);
    try {
      return await answer(data, callerId);
    } catch (error) {
      const details = { protocol: PROTOCOL };
      if (error instanceof Refusal) throw new HttpsError('invalid-argument', error.message, details);
      throw error instanceof HttpsError ? new HttpsError(error.code, error.message, details) : error;
    }
  });
  // Cloud Functions compress nothing by themselves.
  const compress = compression();
  const compressing = (...[request, response]: Parameters<Callable>): void =>
    void compress(request, response, () => callable(request, response));
  return Object.assign(compressing, callable);
}

// For the app and the command line, which must speak this server's protocol
export function callableFor(backend: Backend, options: Options, answer: Answer): Callable {
  return unversionedCallableFor(backend, options, checkingProtocol(answer));
}
