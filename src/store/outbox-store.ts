import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { instantSchema } from '@/core/aviation/time';
import { entrySchema, type Entry, type RawEntry } from '@/core/records/entries/entry-schema';
import { compareEntries } from '@/core/records/entries/merge';
import type { Storage } from '@/store/storage';

// A job that is sent leaves the outbox, so "sent" is never stored.
const syncJobSchema = z.object({
  id: z.string(),
  entity: z.enum(['flight', 'user']),
  entityId: z.string(),
  status: z.enum(['pending', 'failed']),
  attempts: z.int(),
  lastAttemptUtc: instantSchema.nullable(),
  // Why the last attempt failed
  failure: z.string().nullable(),
  entry: entrySchema,
});
export type SyncJob = z.infer<typeof syncJobSchema>;

export type OutboxStore = {
  // Oldest first
  state: StoreApi<{ jobs: SyncJob[] }>;
  jobs: () => SyncJob[];
  // All that one Save records goes in one write, so it is saved whole or not at all.
  add: (entries: Entry[]) => void;
  change: (id: string, progress: Pick<SyncJob, 'status' | 'attempts' | 'lastAttemptUtc' | 'failure'>) => void;
  remove: (id: string) => void;
};

export const NOT_YET_TRIED = { status: 'pending', attempts: 0, lastAttemptUtc: null, failure: null } as const;

// An entry belongs to its flight, or else to the pilot.
export function entityIdOf(entry: RawEntry): string {
  return entry.flightId ?? entry.ownerId;
}

function jobFor(entry: Entry): SyncJob {
  return {
    id: entry.id,
    entity: entry.flightId ? 'flight' : 'user',
    entityId: entityIdOf(entry),
    entry,
    ...NOT_YET_TRIED,
  };
}

// One pilot's unsent entries. They outlast sign-out, under keys that no other pilot's store reads.
export function createOutboxStore(storage: Storage, pilotId: string): OutboxStore {
  // Each record holds the jobs of one Save.
  const recordKeys = new Map<string, string>();
  const stored = storage.keys('outbox', pilotId).flatMap((name) => {
    const saved = storage.read('outbox', `${pilotId}/${name}`, z.array(syncJobSchema)) ?? [];
    for (const { id } of saved) recordKeys.set(id, `${pilotId}/${name}`);
    return saved;
  });
  const state = createStore(() => ({ jobs: stored.sort((a, b) => compareEntries(a.entry, b.entry)) }));
  const jobs = (): SyncJob[] => state.getState().jobs;

  function writeRecordOf(jobId: string, allJobs: SyncJob[]): void {
    const key = recordKeys.get(jobId) ?? '';
    const together = allJobs.filter(({ id }) => recordKeys.get(id) === key);
    if (together.length > 0) storage.write('outbox', key, together);
    else storage.remove('outbox', key);
  }

  return {
    state,
    jobs,
    add(entries) {
      const added = entries.map(jobFor);
      if (!added[0]) return;
      const key = `${pilotId}/${added[0].id}`;
      storage.write('outbox', key, added);
      for (const { id } of added) recordKeys.set(id, key);
      state.setState({ jobs: [...jobs(), ...added] });
    },
    change(id, progress) {
      if (!recordKeys.has(id)) return;
      // Memory comes first, so the backoff holds even when storage is full.
      state.setState({ jobs: jobs().map((job) => (job.id === id ? { ...job, ...progress } : job)) });
      writeRecordOf(id, jobs());
    },
    remove(id) {
      if (!recordKeys.has(id)) return;
      const others = jobs().filter((job) => job.id !== id);
      writeRecordOf(id, others);
      recordKeys.delete(id);
      state.setState({ jobs: others });
    },
  };
}
