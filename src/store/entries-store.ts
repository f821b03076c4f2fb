import { difference, differenceBy, once, unionBy, uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  rawEntrySchema,
  readableEntries,
  type Entry,
  type RawEntry,
} from '@/core/records/entries/entry-schema';
import { replacedIdsIn } from '@/core/records/entries/merge';
import { entityIdOf, type OutboxStore, type SyncJob } from '@/store/outbox-store';
import { rowIn, showRow, type Rows } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

const FOLDER = 'synced';

// The entries that the ground holds too. Unsent ones are in the outbox.
export type EntriesStore = {
  // By flight, or by pilot for those that belong to no flight
  state: StoreApi<Rows<Entry[]>>;
  // Sent and unsent together
  of: (...entityIds: string[]) => Entry[];
  // Keeps each as it came, readable or not, and takes it out of the outbox.
  markSynced: (entries: RawEntry[]) => void;
};

export function jobsFor(jobs: SyncJob[], entityIds: string[]): SyncJob[] {
  return jobs.filter(({ entityId }) => entityIds.includes(entityId));
}

export function entriesIn(rows: Rows<Entry[]>, jobs: SyncJob[], entityIds: string[]): Entry[] {
  const synced = entityIds.flatMap((id) => rowIn(rows, id) ?? []);
  return unionBy(
    synced,
    jobsFor(jobs, entityIds).map(({ entry }) => entry),
    ({ id }) => id,
  );
}

function keyOf(entry: RawEntry): string {
  return `${FOLDER}/${entityIdOf(entry)}/${entry.id}`;
}

export function createEntriesStore(storage: Storage, outbox: OutboxStore): EntriesStore {
  function load(keys: string[]): Entry[] {
    return readableEntries(keys.map((key) => storage.read('entries', `${FOLDER}/${key}`, rawEntrySchema)));
  }

  const state = createStore<Rows<Entry[]>>(() => {
    const keys = new Map<string, string[]>();
    for (const key of storage.keys('entries', FOLDER)) {
      const entityId = key.slice(0, key.indexOf('/'));
      keys.set(entityId, [...(keys.get(entityId) ?? []), key]);
    }
    return new Map([...keys].map(([entityId, ofEntity]) => [entityId, once(() => load(ofEntity))]));
  });

  function keep(entityId: string, arrivals: RawEntry[]): void {
    const before = rowIn(state.getState(), entityId) ?? [];
    const added = differenceBy(arrivals, before, ({ id }) => id);
    if (added.length === 0) return;
    for (const entry of added) storage.write('entries', keyOf(entry), entry);

    const entries = [...before, ...readableEntries(added)];
    const replacedIds = replacedIdsIn(entries);
    // A drawing is large, and a version that was replaced is never shown.
    const superseded = entries.filter((entry) => entry.kind === 'note' && replacedIds.has(entry.id));
    showRow(state, entityId, difference(entries, superseded));
    for (const entry of superseded) storage.remove('entries', keyOf(entry));
  }

  return {
    state,
    of: (...entityIds) => entriesIn(state.getState(), outbox.jobs(), entityIds),
    markSynced(entries) {
      for (const entityId of uniq(entries.map(entityIdOf))) {
        keep(
          entityId,
          entries.filter((entry) => entityIdOf(entry) === entityId),
        );
      }
      // Last, so a kill before this only means that the entry is sent once more.
      for (const { id } of entries) outbox.remove(id);
    },
  };
}
