import { z } from 'zod';

import { instantSchema, type Instant } from '@/core/aviation/time';
import type { EntryCursor, StoreName } from '@/services/types';
import { createRecords, type Records } from '@/store/records';
import type { Storage } from '@/store/storage';
import { createStoredValue, type StoredValue } from '@/store/stored-value';

const REFRESHED_STORES: StoreName[] = ['flights', 'entries', 'plans'];

const cursorSchema = z.object({ sequence: z.int(), id: z.string() });

// How far the phone has read the ground, so a refresh asks only for what is new.
export type SyncCursors = {
  flightsThrough: StoredValue<Instant | null>;
  ownEntriesThrough: StoredValue<EntryCursor | null>;
  // By flight, the version of the crew's entries
  crewEntries: Records<string>;
  // With no marks the next refresh fetches everything, which replaces a damaged record.
  forgetIfDamaged: () => void;
};

export function createSyncCursors(storage: Storage): SyncCursors {
  const flightsThrough = createStoredValue<Instant | null>(
    storage,
    'status',
    'flights-through',
    instantSchema,
    null,
  );
  const ownEntriesThrough = createStoredValue<EntryCursor | null>(
    storage,
    'status',
    'own-entries-through',
    cursorSchema,
    null,
  );
  const crewEntries = createRecords(storage, 'status', 'crew-entries', z.string());
  return {
    flightsThrough,
    ownEntriesThrough,
    crewEntries,
    forgetIfDamaged() {
      if (!REFRESHED_STORES.some(storage.damage.isIn)) return;
      flightsThrough.reset();
      ownEntriesThrough.reset();
      crewEntries.ids().forEach(crewEntries.remove);
    },
  };
}
