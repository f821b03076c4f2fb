import { identity } from 'es-toolkit';
import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { StoreApi } from 'zustand/vanilla';

import type { AppStores } from '@/store/app-stores';
import type { PilotStores } from '@/store/pilot-stores';
import { rowIn, type Rows } from '@/store/saved-stores';

export const AppStoresContext = createContext<AppStores | null>(null);
export const PilotStoresContext = createContext<PilotStores | null>(null);

export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This hook needs ${provider} above it`);
  return value;
}

export function useAppStores(): AppStores {
  return useProvided(AppStoresContext, 'RuntimeProvider');
}

export function usePilotStores(): PilotStores {
  return useProvided(PilotStoresContext, 'PilotProvider');
}

export function useRow<Value>({ state }: { state: StoreApi<Rows<Value>> }, id: string): Value | null {
  return useStore(state, (rows) => rowIn(rows, id));
}

// Out of sight it keeps what it last saw, so a long list under another screen adds nothing to a tap.
export function useWhileInSight<State>(store: StoreApi<State>, isInSight: boolean): State {
  return useStoreWithEqualityFn(store, identity, (before, after) => before === after || !isInSight);
}
