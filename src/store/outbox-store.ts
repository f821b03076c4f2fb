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
  add: (entry: Entry) => void;
  change: (id: string, progress: Pick<SyncJob, 'status' | 'attempts' | 'lastAttemptUtc' | 'failure'>) => void;
  remove: (id: string) => void;
};

export const NOT_YET_TRIED = { status: 'pending', attempts: 0, lastAttemptUtc: null, failure: null } as const;

// An entry belongs to its flight, or else to the pilot.
export function entityIdOf(entry: RawEntry): string {
  return entry.flightId ?? entry.ownerId;
}

// One pilot's unsent entries. They outlast sign-out, under keys that no other pilot's store reads.
export function createOutboxStore(storage: Storage, pilotId: string): OutboxStore {
  const keyOf = (id: string): string => `${pilotId}/${id}`;
  const stored = storage
    .keys('outbox', pilotId)
    .flatMap((id) => storage.read('outbox', keyOf(id), syncJobSchema) ?? []);
  const state = createStore(() => ({ jobs: stored.sort((a, b) => compareEntries(a.entry, b.entry)) }));
  const jobs = (): SyncJob[] => state.getState().jobs;

  return {
    state,
    jobs,
    add(entry) {
      const entity = entry.flightId ? 'flight' : 'user';
      const job: SyncJob = { id: entry.id, entity, entityId: entityIdOf(entry), entry, ...NOT_YET_TRIED };
      storage.write('outbox', keyOf(job.id), job);
      state.setState({ jobs: [...jobs(), job] });
    },
    change(id, progress) {
      const job = jobs().find((existing) => existing.id === id);
      if (!job) return;
      const changed = { ...job, ...progress };
      // Memory comes first, so the backoff holds even when storage is full.
      state.setState({ jobs: jobs().map((existing) => (existing === job ? changed : existing)) });
      storage.write('outbox', keyOf(id), changed);
    },
    remove(id) {
      if (!jobs().some((job) => job.id === id)) return;
      storage.remove('outbox', keyOf(id));
      state.setState({ jobs: jobs().filter((job) => job.id !== id) });
    },
  };
}
