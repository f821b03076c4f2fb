import { useProvided } from '@/store/hooks/contexts';
import type { PilotSync } from '@/sync/pilot-sync';
import { PilotSyncContext } from '@/sync/providers';

export function useSync(): PilotSync {
  return useProvided(PilotSyncContext, 'PilotProvider');
}
