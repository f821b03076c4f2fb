import { delay } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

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
  ['functions/internal', 'unreachable'],
  ['functions/unavailable', 'unreachable'],
  ['functions/deadline-exceeded', 'unreachable'],
  ['functions/unauthenticated', 'unreachable'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/user-disabled', 'signedOut'],
  ['auth/user-token-expired', 'signedOut'],
])('%s counts as %s', async (code, kind) => {
  expect(await outcomeAfter(0, () => Promise.reject(new FirebaseError(code, 'No')))).toBe(kind);
});
