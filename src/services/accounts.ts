import {
  beforeAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User as FirebaseUser,
} from 'firebase/auth';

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

async function crewMember(auth: Auth, account: FirebaseUser): Promise<User> {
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
  // The address of the sign-in that the app is waiting for
  let awaitedEmail: string | null = null;

  async function signIn(email: string, password: string): Promise<User> {
    const { auth } = firebase();
    // Auth goes on waiting after we have given up, and its late answer would replace the next pilot.
    const stopGuarding = beforeAuthStateChanged(auth, (user) => {
      const isNewUser = user !== null && user.uid !== auth.currentUser?.uid;
      if (isNewUser && user.email !== awaitedEmail) throw new Error('This sign-in was given up');
    });
    const { user } = await signInWithEmailAndPassword(auth, email, password).finally(stopGuarding);
    return crewMember(auth, user);
  }

  return {
    signIn(email, password) {
      const address = email.toLowerCase();
      awaitedEmail = address;
      return timedCall(() => signIn(email, password)).finally(() => {
        if (awaitedEmail === address) awaitedEmail = null;
      });
    },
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
