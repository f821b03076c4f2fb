import { difference, differenceBy, once, unionBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entrySchema, rawEntrySchema, type Entry, type RawEntry } from '@/core/records/entries/entry-schema';
import { latestEntries } from '@/core/records/entries/merge';
import { entityIdOf, type OutboxStore, type SyncJob } from '@/store/outbox-store';
import { createSavedValue, rowIn, showRow, type Rows } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

// Following someone else's sequence up to the limit would leave this phone none to give.
const BEYOND_ANY_CLOCK = Date.UTC(10_000, 0);
const FOLDER = 'synced';

// The entries that the ground holds too. Unsent ones are in the outbox.
export type EntriesStore = {
  // By flight, or by pilot for those that belong to no flight
  state: StoreApi<Rows<Entry[]>>;
  // Sent and unsent together
  of: (entityId: string) => Entry[];
  highestSequence: () => number;
  // Keeps each as it came, readable or not, and takes it out of the outbox.
  markSynced: (entries: RawEntry[]) => void;
};

export function unsentEntries(jobs: SyncJob[], entityId: string): Entry[] {
  return jobs.flatMap((job) => (job.entityId === entityId ? job.entry : []));
}

export function joinEntries(synced: Entry[] | null, more: Entry[]): Entry[] {
  return unionBy(synced ?? [], more, ({ id }) => id);
}

// What a newer app wrote stays in storage, and counts once this one is updated.
function readable(entries: unknown[]): Entry[] {
  return entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
}

function keyOf(entry: RawEntry): string {
  return `${FOLDER}/${entityIdOf(entry)}/${entry.id}`;
}

export function createEntriesStore(storage: Storage, outbox: OutboxStore, pilotId: string): EntriesStore {
  const highestSynced = createSavedValue(storage, 'device', 'highest-sequence', z.int(), 0);

  function load(keys: string[]): Entry[] {
    return readable(keys.map((key) => storage.read('entries', `${FOLDER}/${key}`, rawEntrySchema)));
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

    const entries = joinEntries(before, readable(added));
    const notes = latestEntries(entries, 'note');
    // A drawing is large, and only its last version is ever shown.
    const superseded = entries.filter((entry) => entry.kind === 'note' && notes.get(entry.noteId) !== entry);
    showRow(state, entityId, difference(entries, superseded));
    for (const entry of superseded) storage.remove('entries', keyOf(entry));
  }

  return {
    state,
    of: (entityId) => joinEntries(rowIn(state.getState(), entityId), unsentEntries(outbox.jobs(), entityId)),
    highestSequence: () => Math.max(highestSynced.get(), outbox.jobs().at(-1)?.entry.sequence ?? 0),
    markSynced(entries) {
      const followed = entries.filter(
        ({ ownerId, sequence }) => ownerId === pilotId || sequence < BEYOND_ANY_CLOCK,
      );
      const highest = Math.max(...followed.map(({ sequence }) => sequence));
      if (highest > highestSynced.get()) highestSynced.save(highest);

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
