import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/core/records/entries/entry-schema';
import { entriesIn } from '@/store/entries-store';
import { usePilotStores } from '@/store/hooks/contexts';

// A flight's or the pilot's own entries, sent and unsent
export function useEntries(...entityIds: string[]): Entry[] {
  const { entries, outbox } = usePilotStores();
  const rows = useStore(entries.state);
  return useStore(
    outbox.state,
    useShallow(({ jobs }) => entriesIn(rows, jobs, entityIds)),
  );
}
