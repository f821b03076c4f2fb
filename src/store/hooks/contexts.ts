import { createContext, use, useSyncExternalStore, type Context } from 'react';

import type { AppStores } from '@/store/app-stores';
import type { PilotStores } from '@/store/pilot-stores';
import type { Watchable } from '@/store/watchable';

export const AppStoresContext = createContext<AppStores | null>(null);
export const PilotStoresContext = createContext<PilotStores | null>(null);

export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This hook needs ${provider} above it`);
  return value;
}

export function useAppStores(): AppStores {
  return useProvided(AppStoresContext, 'PhoneProvider');
}

export function usePilotStores(): PilotStores {
  return useProvided(PilotStoresContext, 'PilotProvider');
}

// `read` must give the same value until the source changes.
export function useWatched<Value>(source: Watchable, read: () => Value): Value {
  return useSyncExternalStore(source.subscribe, read);
}
