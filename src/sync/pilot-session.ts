import type { User } from '@/core/aviation/user';
import type { AppStores } from '@/store/app-stores';
import { createPilotStores, type PilotStores } from '@/store/pilot-stores';
import { ifStorageAllows, writableWhile, type Storage } from '@/store/storage';
import { createPilotSync, type PilotSync } from '@/sync/pilot-sync';
import type { SyncContext } from '@/sync/sync-context';

// One pilot's time on the phone, from sign-in or launch until `end`, after which nothing of it can write.
export type PilotSession = { stores: PilotStores; sync: PilotSync; end: () => void };

export function startSession(
  { services, savedSignIn }: AppStores,
  storage: Storage,
  pilot: User,
): PilotSession {
  let hasEnded = false;
  let isRejected = false;
  const isSignedIn = (): boolean => !hasEnded;
  const stores = createPilotStores(writableWhile(storage, isSignedIn), pilot);

  const context: SyncContext = {
    services,
    stores,
    api: services.apiFor(pilot.id),
    isSignedIn,
    canCall: () => !hasEnded && !isRejected && services.network.isOnline(),
    async confirmSession() {
      const user = await services.accounts.confirm(pilot.id);
      if (!hasEnded) savedSignIn.save({ user, acceptedUtc: services.now(), isRejected });
    },
    rejectSession() {
      isRejected = true;
      const current = savedSignIn.get();
      // If storage is full, the server says so again at the next launch.
      if (current && !hasEnded) ifStorageAllows(() => savedSignIn.save({ ...current, isRejected }));
    },
  };

  return {
    stores,
    sync: createPilotSync(context),
    end() {
      hasEnded = true;
    },
  };
}
