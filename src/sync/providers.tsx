import { createContext, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PhoneStoresContext, PilotStoresContext, useProvided } from '@/store/hooks/contexts';
import type { Phone } from '@/sync/app-runtime';
import type { PilotSync } from '@/sync/pilot-sync';

export const PhoneContext = createContext<Phone | null>(null);
export const PilotSyncContext = createContext<PilotSync | null>(null);

export function PhoneProvider({ phone, children }: { phone: Phone; children: ReactNode }): ReactNode {
  useEffect(() => phone.run(), [phone]);
  return (
    <PhoneContext value={phone}>
      <PhoneStoresContext value={phone.stores}>{children}</PhoneStoresContext>
    </PhoneContext>
  );
}

// Draws nothing from the moment of sign-out, while the navigator is still leaving the pilot's screens.
export function PilotProvider({ children }: { children: ReactNode }): ReactNode {
  const { duty } = useStore(useProvided(PhoneContext, 'PhoneProvider').state);
  if (!duty) return null;
  return (
    <PilotSyncContext value={duty.sync}>
      <PilotStoresContext value={duty.stores}>{children}</PilotStoresContext>
    </PilotSyncContext>
  );
}
