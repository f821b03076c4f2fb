import { CallFailure, sessionEnded } from '@/core/api/call-failure';
import { Refusal } from '@/core/aviation/refusal';
import type { Ground, Services } from '@/services/types';
import type { PilotStores } from '@/store/pilot-stores';

// One pilot's stores with their way to the ground.
export type Link = {
  services: Services;
  stores: PilotStores;
  ground: Ground;
  // False from the moment that the pilot signs out
  isSignedIn: () => boolean;
  // Online, with a session that the server has not turned down
  isOpen: () => boolean;
  // Starts the session's seven days again.
  confirmSession: () => Promise<void>;
  rejectSession: () => void;
};

export function requireOpen(link: Link): void {
  if (link.isOpen()) return;
  throw link.services.network.isOnline()
    ? sessionEnded()
    : new CallFailure('unreachable', 'You are offline.');
}

export function asCallFailure(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  return new CallFailure(
    'unreachable',
    error instanceof Refusal ? error.message : 'Something went wrong. Try again.',
  );
}
