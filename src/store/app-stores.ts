import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/core/aviation/time';
import type { Services } from '@/services/types';
import type { DamageStore } from '@/store/damage-store';
import { createSavedValue, type SavedValue } from '@/store/saved-stores';
import type { SignInStore } from '@/store/sign-in-store';
import type { Storage } from '@/store/storage';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  isAlwaysKg: z.boolean().default(false),
  // By pilot, the role that they last signed in
  lastRoles: z.record(z.string(), z.string()).default({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(storage: Storage): SavedValue<Preferences> {
  return createSavedValue<Preferences>(storage, 'device', 'preferences', preferencesSchema, {
    appearance: 'system',
    isAlwaysKg: false,
    lastRoles: {},
  });
}

// What the phone holds whoever is signed in.
export type AppStores = {
  services: Services;
  savedSignIn: SignInStore;
  preferences: SavedValue<Preferences>;
  damage: DamageStore;
  clock: StoreApi<Instant>;
};
