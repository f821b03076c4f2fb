import { createContext, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppStoresContext, PilotStoresContext, useProvided } from '@/store/hooks/contexts';
import type { AppRuntime } from '@/sync/app-runtime';
import type { PilotSync } from '@/sync/pilot-sync';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const PilotSyncContext = createContext<PilotSync | null>(null);

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactNode {
  useEffect(() => runtime.run(), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <AppStoresContext value={runtime.stores}>{children}</AppStoresContext>
    </RuntimeContext>
  );
}

// Draws nothing from the moment of sign-out, while the navigator is still leaving the pilot's screens.
export function PilotProvider({ children }: { children: ReactNode }): ReactNode {
  const { session } = useStore(useProvided(RuntimeContext, 'RuntimeProvider').state);
  if (!session) return null;
  return (
    <PilotSyncContext value={session.sync}>
      <PilotStoresContext value={session.stores}>{children}</PilotStoresContext>
    </PilotSyncContext>
  );
}
