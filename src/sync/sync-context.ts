import { CallFailure, sessionEnded } from '@/core/api/call-failure';
import { Refusal } from '@/core/aviation/refusal';
import type { ApiClient, Services } from '@/services/types';
import type { PilotStores } from '@/store/pilot-stores';

// One pilot's stores with their way to the ground.
export type SyncContext = {
  services: Services;
  stores: PilotStores;
  api: ApiClient;
  // False from the moment that the pilot signs out
  isSignedIn: () => boolean;
  // Online, with a session that the server has not turned down
  canCall: () => boolean;
  // Starts the session's seven days again.
  confirmSession: () => Promise<void>;
  rejectSession: () => void;
};

export function requireConnection(context: SyncContext): void {
  if (context.canCall()) return;
  throw context.services.network.isOnline()
    ? sessionEnded()
    : new CallFailure('unreachable', 'You are offline.');
}

export function isRefused(error: unknown): boolean {
  return error instanceof CallFailure && error.kind === 'refused';
}

// Logs the cause, stops the sending if the session has ended, and gives words for the pilot.
export function handleFailure(context: SyncContext, event: string, error: unknown): CallFailure {
  context.services.log.write(event, error);
  if (error instanceof CallFailure) {
    if (error.kind === 'signedOut') context.rejectSession();
    return error;
  }
  const message = error instanceof Refusal ? error.message : 'The app failed. Settings has its log.';
  return new CallFailure('broken', message, error);
}

// The work goes on after the wait is over.
export function waitAtMost(ms: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    void work.then(resolve).finally(() => clearTimeout(timer));
  });
}
