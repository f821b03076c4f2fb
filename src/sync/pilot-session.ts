import { attempt } from 'es-toolkit';

import type { User } from '@/core/aviation/user';
import type { PhoneStores } from '@/store/app-stores';
import { createPilotStores, type PilotStores } from '@/store/pilot-stores';
import { writableWhile, type Storage } from '@/store/storage';
import { createDiagnosticsReporter } from '@/sync/diagnostics';
import { createPilotSync, type PilotSync } from '@/sync/pilot-sync';
import type { Link } from '@/sync/sync-context';

// One pilot's time on the phone, from sign-in or launch until `end`, after which nothing of it can write.
export type Duty = { stores: PilotStores; sync: PilotSync; end: () => void };

export function beginDuty(phone: PhoneStores, storage: Storage, pilot: User): Duty {
  const { services, session } = phone;
  let hasEnded = false;
  let isRejected = false;
  const isSignedIn = (): boolean => !hasEnded;
  const stores = createPilotStores(writableWhile(storage, isSignedIn), pilot);

  const link: Link = {
    services,
    stores,
    ground: services.groundFor(pilot.id),
    isSignedIn,
    isOpen: () => !hasEnded && !isRejected && services.network.isOnline(),
    async confirmSession() {
      const user = await services.accounts.confirm(pilot.id);
      if (!hasEnded) session.set({ user, acceptedUtc: services.now(), isRejected });
    },
    rejectSession() {
      isRejected = true;
      const current = session.get();
      // If storage is full, the server says so again at the next launch.
      if (current && !hasEnded) attempt(() => session.set({ ...current, isRejected }));
    },
  };

  return {
    stores,
    sync: createPilotSync(link, createDiagnosticsReporter(phone)),
    end() {
      hasEnded = true;
    },
  };
}
