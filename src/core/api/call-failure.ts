export const CALL_TIMEOUT_MS = 15_000;

// Tells a session that is over from a call that only lacked its token.
export const SESSION_ENDED = 'This session has ended. Sign in again.';

// unreachable: no answer came. broken: the server failed, or we could not use its answer. Both are worth
// another try. mismatch: one side must be updated first. refused: the server said no, and will again.
// signedOut: the server no longer accepts the session, so nothing can be sent until the next sign-in.
type FailureKind = 'unreachable' | 'broken' | 'mismatch' | 'refused' | 'signedOut';

// Why a call to the server gave no answer. The message is written for a pilot.
export class CallFailure extends Error {
  override name = 'CallFailure';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}

export function sessionEnded(cause?: unknown): CallFailure {
  return new CallFailure('signedOut', 'Sign in again to reach the ground.', cause);
}

export function unreachable(cause: unknown): CallFailure {
  return new CallFailure('unreachable', 'The ground could not be reached.', cause);
}
