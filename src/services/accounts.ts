import { signInWithEmailAndPassword, signOut, type Auth, type User as FirebaseUser } from 'firebase/auth';

import { sessionEnded } from '@/core/api/call-failure';
import type { User } from '@/core/aviation/user';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';
import type { Accounts, OpenStore } from '@/services/types';

// A write with no user is refused like a forbidden one, so nothing is sent before this check.
export async function signedInAs(auth: Auth, userId: string): Promise<FirebaseUser> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) throw sessionEnded();
  return auth.currentUser;
}

export async function crewMember(auth: Auth, account: FirebaseUser): Promise<User> {
  // Only a new token proves that the account is still enabled, and shows a changed role.
  const { claims } = await account.getIdTokenResult(true);
  if (claims.role !== 'crew') {
    await signOut(auth);
    throw sessionEnded();
  }
  const email = account.email ?? '';
  return { id: account.uid, email, name: account.displayName ?? email, role: 'crew' };
}

export function createAccounts(firebase: () => FirebaseClients, openStore: OpenStore): Accounts {
  return {
    signIn: (email, password) =>
      timedCall(async () => {
        const { auth } = firebase();
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return crewMember(auth, user);
      }),
    confirm: (userId) =>
      timedCall(async () => {
        const { auth } = firebase();
        return crewMember(auth, await signedInAs(auth, userId));
      }),
    signOut() {
      // Auth may be stuck on a silent link, so the stored token does not wait for it.
      openStore('token').clear();
      void signOut(firebase().auth);
    },
  };
}
