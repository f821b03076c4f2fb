import { useStore } from 'zustand';

import { CALL_TIMEOUT_MS } from '@/core/api/call-failure';
import { useProvided } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-app';
import { signInReason, type SignInReason } from '@/store/sign-in-store';
import type { AppRuntime } from '@/sync/app-runtime';
import type { PilotSession } from '@/sync/pilot-session';
import { RuntimeContext } from '@/sync/providers';
import { waitAtMost } from '@/sync/sync-context';

type Access = Pick<AppRuntime, 'signIn' | 'signOut' | 'checkSession'> & {
  isSignedIn: boolean;
  // Who was using the phone, and why they are asked to sign in again
  lapsed: { email: string; reason: SignInReason } | null;
  // Tries every unsent job, for as long as one call may take, and tells how many remain.
  sendBeforeSignOut: () => Promise<number>;
};

async function sendBeforeSignOut({ stores, sync }: PilotSession): Promise<number> {
  await waitAtMost(CALL_TIMEOUT_MS, sync.retry(stores.outbox.jobs().map(({ id }) => id)));
  return stores.outbox.jobs().length;
}

export function useAccess(): Access {
  const { stores, state, signIn, signOut, checkSession } = useProvided(RuntimeContext, 'RuntimeProvider');
  const { session } = useStore(state);
  const savedSignIn = useStore(stores.savedSignIn.state);
  const now = useNow();
  const reason = savedSignIn && signInReason(savedSignIn, now);
  return {
    signIn,
    signOut,
    checkSession,
    isSignedIn: session !== null,
    lapsed: savedSignIn && reason && { email: savedSignIn.user.email, reason },
    sendBeforeSignOut: async () => (session ? sendBeforeSignOut(session) : 0),
  };
}
