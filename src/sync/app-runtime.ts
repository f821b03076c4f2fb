import { weakMapMemoize } from 'reselect';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Refusal } from '@/core/aviation/refusal';
import type { Services, Unsubscribe } from '@/services/types';
import { createPreferencesStore, type AppStores } from '@/store/app-stores';
import { keepTime } from '@/store/clock-store';
import { createSignInStore, signInReason } from '@/store/sign-in-store';
import { openStorage } from '@/store/storage';
import { startSession, type PilotSession } from '@/sync/pilot-session';

// The whole app but its screens.
export type AppRuntime = {
  stores: AppStores;
  // Null while the app asks for sign-in
  state: StoreApi<{ session: PilotSession | null }>;
  signIn: (email: string, password: string) => Promise<void>;
  // Clears the token and the cache. Unsent work stays, for that pilot alone.
  signOut: () => void;
  // Shows sign-in if the session has run out or was turned down, and deletes nothing.
  checkSession: () => void;
  // Keeps the clock, the queue and the list going while the screens are up.
  run: () => Unsubscribe;
};

function createRuntime(services: Services): AppRuntime {
  const storage = openStorage(services);
  const savedSignIn = createSignInStore(storage);
  const stores: AppStores = {
    services,
    savedSignIn,
    preferences: createPreferencesStore(storage),
    damage: storage.damage,
    clock: createStore(() => services.now()),
  };
  const state = createStore<{ session: PilotSession | null }>(() => ({ session: null }));

  let signInCount = 0;

  function isSessionGood(): boolean {
    const current = savedSignIn.get();
    return current !== null && signInReason(current, services.now()) === null;
  }

  function followSession(): void {
    const pilot = isSessionGood() ? savedSignIn.get()?.user : undefined;
    state.getState().session?.end();
    state.setState({ session: pilot ? startSession(stores, storage, pilot) : null });
  }

  function checkSession(): void {
    if (!isSessionGood()) followSession();
  }

  function forgetPilot(): void {
    savedSignIn.reset();
    followSession();
    storage.clearCache();
    services.chartFiles.clear();
  }

  function run(): Unsubscribe {
    checkSession();
    const stopChecking = services.onForeground(checkSession);
    let stopSync = state.getState().session?.sync.startAutoSync();
    const stopFollowing = state.subscribe(({ session }) => {
      stopSync?.();
      stopSync = session?.sync.startAutoSync();
    });
    const stopClock = keepTime(stores.clock, services);
    return () => [stopChecking, stopFollowing, stopClock, stopSync].forEach((stop) => stop?.());
  }

  followSession();
  return {
    stores,
    state,
    checkSession,
    run,
    async signIn(email, password) {
      const thisSignIn = ++signInCount;
      const user = await services.accounts.signIn(email, password).catch((error: unknown) => {
        services.log.write('Sign-in failed', error);
        throw error;
      });
      if (thisSignIn !== signInCount) throw new Refusal('Someone else has signed in since.');
      if (savedSignIn.get()?.user.id !== user.id) forgetPilot();
      savedSignIn.save({ user, acceptedUtc: services.now(), isRejected: false });
      followSession();
    },
    signOut() {
      services.accounts.signOut();
      forgetPilot();
    },
  };
}

// The screens and the background task share one runtime, so there is only ever one queue.
// Throws a Refusal when the storage can't be opened.
export const runtimeOf = weakMapMemoize(createRuntime);

export async function sendInBackground(services: Services): Promise<void> {
  await runtimeOf(services).state.getState().session?.sync.drain();
}
