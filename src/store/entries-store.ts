import { groupBy, partition, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { latestEntries } from '@/core/records/entries/merge';
import { entityIdOf, type OutboxStore } from '@/store/outbox-store';
import { createRecords } from '@/store/records';
import type { Storage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';

// Following someone else's sequence up to the limit would leave this phone none to give.
const BEYOND_ANY_CLOCK = Date.UTC(10_000, 0);

export type EntriesStore = {
  changes: StoreApi<number>;
  // A flight's or the pilot's entries, sent and unsent. Gives the same array until one is added.
  of: (entityId: string) => Entry[];
  highestSequence: () => number;
  // Saves a new entry and its job in one write.
  add: (entry: Entry) => void;
  // Keeps entries that the ground holds, and takes them out of the outbox.
  markSynced: (entries: Entry[]) => void;
};

export function createEntriesStore(storage: Storage, outbox: OutboxStore, pilotId: string): EntriesStore {
  const settled = createRecords(storage, 'entries', 'entry', entrySchema);
  const indexes = createRecords(storage, 'entries', 'index', z.array(z.string()));
  const highestSettled = createStoredValue(storage, 'device', 'highest-sequence', z.int(), 0);
  const changes = createStore(() => 0);
  const loaded = new Map<string, Entry[]>();

  function settledOf(entityId: string): Entry[] {
    return (indexes.read(entityId) ?? []).flatMap((id) => settled.read(id) ?? []);
  }

  function of(entityId: string): Entry[] {
    const existing = loaded.get(entityId);
    if (existing) return existing;
    const unsent = outbox.jobs().flatMap((job) => (job.entityId === entityId ? job.entry : []));
    const entries = uniqBy([...settledOf(entityId), ...unsent], ({ id }) => id);
    loaded.set(entityId, entries);
    return entries;
  }

  function show(entityId: string, arrivals: Entry[]): void {
    const entries = uniqBy([...of(entityId), ...arrivals], ({ id }) => id);
    if (entries.length === of(entityId).length) return;
    loaded.set(entityId, entries);
    changes.setState((count) => count + 1);
  }

  function keep(entityId: string, arrivals: Entry[]): void {
    const entries = uniqBy([...settledOf(entityId), ...arrivals], ({ id }) => id);
    const notes = latestEntries(entries, 'note', ({ noteId }) => noteId);
    // A drawing is large, and only its last version is ever shown.
    const [current, superseded] = partition(
      entries,
      (entry) => entry.kind !== 'note' || notes.get(entry.noteId) === entry,
    );
    for (const entry of current) if (!settled.read(entry.id)) settled.write(entry.id, entry);
    indexes.write(
      entityId,
      current.map(({ id }) => id),
    );
    for (const { id } of superseded) settled.remove(id);
    if (loaded.has(entityId)) show(entityId, current);
  }

  return {
    changes,
    of,
    highestSequence: () => Math.max(highestSettled.get(), outbox.jobs().at(-1)?.entry.sequence ?? 0),
    add(entry) {
      outbox.add(entry);
      show(entityIdOf(entry), [entry]);
    },
    markSynced(entries) {
      const followed = entries.filter(
        ({ ownerId, sequence }) => ownerId === pilotId || sequence < BEYOND_ANY_CLOCK,
      );
      const highest = Math.max(...followed.map(({ sequence }) => sequence));
      if (highest > highestSettled.get()) highestSettled.set(highest);
      for (const [entityId, arrivals] of Object.entries(groupBy(entries, entityIdOf)))
        keep(entityId, arrivals);
      // Last, so a kill before this only means that the entry is sent once more.
      for (const { id } of entries) outbox.remove(id);
    },
  };
}
