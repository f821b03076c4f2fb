import type { StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/aviation/time/instant';
import type { Services } from '@/services/types';
import type { DamageStore } from '@/store/damage-store';
import type { Preferences } from '@/store/preferences-store';
import type { SessionStore } from '@/store/session-store';
import type { StoredValue } from '@/store/stored-value';

// What the phone holds whoever is signed in.
export type PhoneStores = {
  services: Services;
  session: SessionStore;
  preferences: StoredValue<Preferences>;
  damage: DamageStore;
  clock: StoreApi<Instant>;
};
