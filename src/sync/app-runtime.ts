import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services, Unsubscribe } from '@/services/types';
import { createPreferencesStore, type PhoneStores } from '@/store/app-stores';
import { keepTime } from '@/store/clock-store';
import { createSessionStore, signInReason } from '@/store/sign-in-store';
import { clearCache, openStorage } from '@/store/storage';
import { beginDuty, type Duty } from '@/sync/pilot-session';

// The whole app but its screens.
export type Phone = {
  stores: PhoneStores;
  // Null while the app asks for sign-in
  state: StoreApi<{ duty: Duty | null }>;
  signIn: (email: string, password: string) => Promise<void>;
  // Clears the token and the cache. Unsent work stays, for that pilot alone.
  signOut: () => void;
  // Shows sign-in if the session has run out or was turned down, and deletes nothing.
  checkSession: () => void;
  // Keeps the clock, the queue and the list going while the screens are up.
  run: () => Unsubscribe;
};

function createPhone(services: Services): Phone {
  const storage = openStorage(services.openShelf);
  const session = createSessionStore(storage);
  const stores: PhoneStores = {
    services,
    session,
    preferences: createPreferencesStore(storage),
    damage: storage.damage,
    clock: createStore(() => services.now()),
  };
  const state = createStore<{ duty: Duty | null }>(() => ({ duty: null }));

  function isSessionGood(): boolean {
    const current = session.get();
    return current !== null && signInReason(current, services.now()) === null;
  }

  function followSession(): void {
    const pilot = isSessionGood() ? session.get()?.user : undefined;
    state.getState().duty?.end();
    state.setState({ duty: pilot ? beginDuty(stores, storage, pilot) : null });
  }

  function checkSession(): void {
    if (!isSessionGood()) followSession();
  }

  function forgetPilot(): void {
    session.reset();
    followSession();
    clearCache(storage);
    services.chartFiles.clear();
  }

  function run(): Unsubscribe {
    checkSession();
    const stopChecking = services.onForeground(checkSession);
    let stopSync = state.getState().duty?.sync.keepInStep();
    const stopFollowing = state.subscribe(({ duty }) => {
      stopSync?.();
      stopSync = duty?.sync.keepInStep();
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
      const user = await services.accounts.signIn(email, password);
      if (session.get()?.user.id !== user.id) forgetPilot();
      session.set({ user, acceptedUtc: services.now(), isRejected: false });
      followSession();
    },
    signOut() {
      services.accounts.signOut();
      forgetPilot();
    },
  };
}

const phones = new WeakMap<Services, Phone>();

// The screens and the background task share one phone, so there is only ever one queue.
// Throws a Refusal when the storage can't be opened.
export function phoneOf(services: Services): Phone {
  const phone = phones.get(services) ?? createPhone(services);
  phones.set(services, phone);
  return phone;
}

export async function sendInBackground(services: Services): Promise<void> {
  await phoneOf(services).state.getState().duty?.sync.drain();
}
