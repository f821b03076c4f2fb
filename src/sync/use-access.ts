import { delay } from 'es-toolkit';
import { useStore } from 'zustand';

import { CALL_TIMEOUT_MS } from '@/core/api/call-failure';
import { useProvided, useWatched } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-phone';
import { signInReason, type SignInReason } from '@/store/sign-in-store';
import type { Phone } from '@/sync/app-runtime';
import type { Duty } from '@/sync/pilot-session';
import { PhoneContext } from '@/sync/providers';

type Access = Pick<Phone, 'signIn' | 'signOut' | 'checkSession'> & {
  isSignedIn: boolean;
  // Who was using the phone, and why they are asked to sign in again
  lapsed: { email: string; reason: SignInReason } | null;
  // Tries every unsent job, for as long as one call may take, and tells how many remain.
  sendBeforeSignOut: () => Promise<number>;
};

async function sendBeforeSignOut({ stores, sync }: Duty): Promise<number> {
  const patience = new AbortController();
  await Promise.race([
    sync.retry(stores.outbox.jobs().map(({ id }) => id)),
    delay(CALL_TIMEOUT_MS, patience),
  ]);
  patience.abort();
  return stores.outbox.jobs().length;
}

export function useAccess(): Access {
  const { stores, state, signIn, signOut, checkSession } = useProvided(PhoneContext, 'PhoneProvider');
  const { duty } = useStore(state);
  const session = useWatched(stores.session.changes, stores.session.get);
  const now = useNow();
  const reason = session && signInReason(session, now);
  return {
    signIn,
    signOut,
    checkSession,
    isSignedIn: duty !== null,
    lapsed: session && reason && { email: session.user.email, reason },
    sendBeforeSignOut: async () => (duty ? sendBeforeSignOut(duty) : 0),
  };
}
