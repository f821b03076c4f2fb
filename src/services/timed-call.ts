import { FirebaseError } from 'firebase/app';

import {
  CALL_TIMEOUT_MS,
  CallFailure,
  SESSION_ENDED,
  sessionEnded,
  unreachable,
} from '@/core/api/call-failure';
import { mismatchBehind } from '@/core/api/protocol';
import { Refusal } from '@/core/aviation/refusal';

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

function isUnanswered({ code, message }: FirebaseError): boolean {
  // The SDK ends a function's error with its HTTP status, which is 0 when nothing came back.
  if (code.startsWith('functions/')) return message.endsWith('[0]') || code === 'functions/deadline-exceeded';
  return code === 'auth/network-request-failed' || code === 'unknown';
}

// Whatever is not known to be final is worth another try.
function failureOf(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (error instanceof Refusal) return new CallFailure('broken', error.message, error);
  if (!(error instanceof FirebaseError))
    return new CallFailure('broken', 'The ground’s answer could not be read.', error);
  if (isUnanswered(error)) return unreachable(error);

  const mismatch = mismatchBehind(error);
  if (mismatch) return new CallFailure('mismatch', mismatch, error);
  const code = error.code.replace(/^\w+\//, '');
  if (ENDED_SESSIONS.includes(code) || error.message.startsWith(SESSION_ENDED)) return sessionEnded(error);
  if (!REFUSALS.includes(code))
    return new CallFailure('broken', `The ground answered with an error (${code}).`, error);

  // Our functions word their refusals for people, and the SDK adds " [403]".
  const isOurs = error.code.startsWith('functions/');
  return new CallFailure(
    'refused',
    isOurs ? error.message.replace(/ \[\d+\]$/, '') : 'The ground refused it.',
    error,
  );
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
