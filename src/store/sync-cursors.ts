import { z } from 'zod';

import { instantSchema, type Instant } from '@/core/aviation/time';
import type { EntryCursor, StoreName } from '@/services/types';
import { createSavedValue, createTable, type SavedValue, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

const REFRESHED_STORES: StoreName[] = ['flights', 'entries', 'plans'];

const cursorSchema = z.object({ sequence: z.int(), id: z.string() });

// How far the phone has read the ground, so a refresh asks only for what is new.
export type SyncCursors = {
  flightsThrough: SavedValue<Instant | null>;
  ownEntriesThrough: SavedValue<EntryCursor | null>;
  // By flight, the version of the crew's entries
  crewEntries: Table<string>;
  // With no cursors the next refresh fetches everything, which replaces a damaged record.
  forgetIfDamaged: () => void;
};

export function createSyncCursors(storage: Storage): SyncCursors {
  const flightsThrough = createSavedValue<Instant | null>(
    storage,
    'status',
    'flights-through',
    instantSchema,
    null,
  );
  const ownEntriesThrough = createSavedValue<EntryCursor | null>(
    storage,
    'status',
    'own-entries-through',
    cursorSchema,
    null,
  );
  const crewEntries = createTable(storage, 'status', 'crew-entries', z.string());
  return {
    flightsThrough,
    ownEntriesThrough,
    crewEntries,
    forgetIfDamaged() {
      if (!storage.damage.state.getState().records.some(({ store }) => REFRESHED_STORES.includes(store)))
        return;
      flightsThrough.reset();
      ownEntriesThrough.reset();
      crewEntries.ids().forEach(crewEntries.remove);
    },
  };
}
