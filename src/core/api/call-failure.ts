export const CALL_TIMEOUT_MS = 15_000;

// unreachable: worth another try. refused: the server said no, and will again.
// signedOut: the server no longer accepts the session, so nothing can be sent until the next sign-in.
type FailureKind = 'unreachable' | 'refused' | 'signedOut';

// Why a call to the server gave no answer. The message is written for a pilot.
export class CallFailure extends Error {
  override name = 'CallFailure';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function sessionEnded(): CallFailure {
  return new CallFailure('signedOut', 'Sign in again to reach the ground.');
}
