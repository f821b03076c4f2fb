import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Instant } from '@/core/aviation/time';
import type { Services } from '@/services/types';
import type { Preferences } from '@/store/app-stores';
import { useAppStores } from '@/store/hooks/contexts';

export function useServices(): Services {
  return useAppStores().services;
}

// Moves once a minute. To stamp a time, call `services.now()` at the tap.
export function useNow(): Instant {
  return useStore(useAppStores().clock);
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}

export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const { preferences } = useAppStores();
  const current = useStore(preferences.state);
  return [current, (change) => preferences.save({ ...preferences.get(), ...change })];
}

// Stored records that could not be read, and that the pilot has not been told of.
export function useDamage(): { count: number; dismiss: () => void } {
  const { damage } = useAppStores();
  const count = useStore(damage.state, ({ records }) => records.filter(({ isSeen }) => !isSeen).length);
  return { count, dismiss: damage.markSeen };
}
