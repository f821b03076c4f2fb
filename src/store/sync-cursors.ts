import { z } from 'zod';

import { listCursorSchema } from '@/core/api/crew-calls';
import { instantSchema } from '@/core/aviation/time';
import type { StoreName } from '@/services/types';
import { createSavedValue, createTable, type SavedValue, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

const REFRESHED_STORES: StoreName[] = ['flights', 'entries', 'plans'];

// `older` is where the flights that have not been fetched begin, and null once there are none.
const listedSchema = z.object({ readUtc: instantSchema, older: listCursorSchema.nullable() });

// How far the phone has read the ground, so a refresh asks only for what is new.
export type SyncCursors = {
  flights: SavedValue<z.infer<typeof listedSchema> | null>;
  // By flight, and by pilot for their own
  entries: Table<string>;
  // With no cursors the next refresh starts as on a new phone, which replaces a damaged record.
  forgetIfDamaged: () => void;
};

export function createSyncCursors(storage: Storage): SyncCursors {
  const flights = createSavedValue(storage, 'status', 'flight-list', listedSchema.nullable(), null);
  const entries = createTable(storage, 'status', 'entry-cursor', z.string());
  return {
    flights,
    entries,
    forgetIfDamaged() {
      if (!storage.damage.state.getState().records.some(({ store }) => REFRESHED_STORES.includes(store)))
        return;
      flights.reset();
      entries.ids().forEach(entries.remove);
    },
  };
}
