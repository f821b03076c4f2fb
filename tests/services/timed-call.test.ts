import { delay } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { z } from 'zod';

import { PROTOCOL } from '@/core/api/protocol';
import { guardedFetch } from '@/services/guarded-fetch';
import { timedCall } from '@/services/timed-call';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function outcomeAfter(ms, work) {
  let outcome = 'waiting';
  timedCall(work).then(
    () => (outcome = 'answered'),
    ({ kind }) => (outcome = kind),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

test.each([
  [14_999, 'waiting'],
  [15_000, 'unreachable'],
])('after %i ms a silent call is %s', async (ms, outcome) => {
  expect(await outcomeAfter(ms, () => new Promise(() => {}))).toBe(outcome);
});

test('work that keeps making progress may take longer', async () => {
  const slowButSteady = ({ renew }) =>
    delay(14_000)
      .then(renew)
      .then(() => delay(14_000));
  expect(await outcomeAfter(28_000, slowButSteady)).toBe('answered');
});

test.each([
  ['permission-denied', 'refused'],
  ['functions/invalid-argument', 'refused'],
  ['functions/failed-precondition', 'refused'],
  ['unknown', 'unreachable'],
  ['functions/internal', 'broken'],
  ['functions/unavailable', 'broken'],
  ['functions/deadline-exceeded', 'unreachable'],
  ['functions/unauthenticated', 'broken'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/user-disabled', 'signedOut'],
  ['auth/user-token-expired', 'signedOut'],
])('%s counts as %s', async (code, kind) => {
  expect(
    await outcomeAfter(0, () =>
      Promise.reject(Object.assign(new FirebaseError(code, 'No'), { details: { protocol: PROTOCOL } })),
    ),
  ).toBe(kind);
});

const failureAfter = (error) => timedCall(() => Promise.reject(error)).catch((failure) => failure);

test('a function that gave no answer could not be reached', async () => {
  expect((await failureAfter(new FirebaseError('functions/internal', 'internal [0]'))).kind).toBe(
    'unreachable',
  );
});

test('an answer of the wrong shape is not called a lost connection', async () => {
  expect((await failureAfter(z.string().safeParse(1).error)).message).toBe(
    'The ground’s answer could not be read.',
  );
});

test('a refusal with no protocol number is from an older ground', async () => {
  const failure = await failureAfter(new FirebaseError('functions/invalid-argument', 'Invalid input [400]'));

  expect(failure).toMatchObject({
    kind: 'mismatch',
    message: expect.stringContaining('The ground runs an older version'),
  });
});

test('a failure keeps its cause', async () => {
  const cause = new FirebaseError('unknown', 'Connection reset');

  expect((await failureAfter(cause)).cause).toBe(cause);
});

test('a request is aborted at its deadline', async () => {
  const silentFetch = jest.fn(() => new Promise(() => {}));
  void guardedFetch(silentFetch)('https://ground.test');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(silentFetch.mock.lastCall[1].signal.aborted).toBe(true);
});
