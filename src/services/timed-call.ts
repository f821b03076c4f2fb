import { FirebaseError } from 'firebase/app';

import { CALL_TIMEOUT_MS, CallFailure, sessionEnded } from '@/core/api/call-failure';

const REFUSALS = [
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
  'not-found',
  'already-exists',
];
const ENDED_SESSIONS = [
  'user-disabled',
  'user-token-expired',
  'user-not-found',
  'invalid-user-token',
  'invalid-refresh-token',
];

// Whatever is not known to be final is worth another try.
function failureOf(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (error instanceof FirebaseError) {
    const code = error.code.replace(/^\w+\//, '');
    if (ENDED_SESSIONS.includes(code)) return sessionEnded();
    // Our functions word their refusals for people, and the SDK adds " [403]".
    const reason = error.code.startsWith('functions/')
      ? error.message.replace(/ \[\d+\]$/, '')
      : 'The ground refused it.';
    if (REFUSALS.includes(code)) return new CallFailure('refused', reason);
  }
  return new CallFailure('unreachable', 'The ground could not be reached.');
}

type Timeout = {
  // Aborts when the time is up
  signal: AbortSignal;
  // Starts the time again, for work that is making progress
  renew: () => void;
};

// The SDK's own timeouts leave out its wait for Auth, which takes a minute on a silent link.
export function timedCall<Answer>(work: (timeout: Timeout) => Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function renew(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new CallFailure('unreachable', 'The ground did not answer in time.'));
        controller.abort();
      }, CALL_TIMEOUT_MS);
    }

    renew();
    void work({ signal: controller.signal, renew })
      .then(resolve, (error: unknown) => reject(failureOf(error)))
      .finally(() => clearTimeout(timer));
  });
}
