import { Mutex } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import type { Instant } from '@/core/aviation/time';
import type { Unsubscribe } from '@/services/types';
import { NOT_YET_TRIED, type SyncJob } from '@/store/outbox-store';
import { ifStorageAllows } from '@/store/storage';
import { deliver } from '@/sync/deliver';
import { handleFailure, type SyncContext } from '@/sync/sync-context';

export const MAX_ATTEMPTS = 10;

// It doubles each time, so ten attempts span about 43 minutes.
const FIRST_WAIT_MS = 5000;

// Zero when the job is due.
function msUntilDue({ attempts, lastAttemptUtc }: SyncJob, now: Instant): number {
  if (!lastAttemptUtc) return 0;
  const waitedMs = Date.parse(now) - Date.parse(lastAttemptUtc);
  // A clock that was set back must not hold the job until it catches up.
  if (waitedMs < 0) return 0;
  return Math.max(0, FIRST_WAIT_MS * 2 ** (attempts - 1) - waitedMs);
}

export type UploadQueue = {
  // Tries each job that is due, oldest first, until one gets no answer. It never rejects.
  drain: () => Promise<void>;
  // Gives the jobs ten new attempts, starting now.
  retry: (jobIds: string[]) => Promise<void>;
  // Drains whenever a job is added or falls due.
  keepDraining: () => Unsubscribe;
};

export function createUploadQueue(context: SyncContext, onFailedAttempt: () => void): UploadQueue {
  const { outbox } = context.stores;
  const { now, log } = context.services;
  const oneAtATime = new Mutex();
  const pendingJobs = (): SyncJob[] =>
    context.canCall() ? outbox.jobs().filter(({ status }) => status === 'pending') : [];

  function countFailure(job: SyncJob, error: unknown): CallFailure {
    const failure = handleFailure(context, `Attempt ${job.attempts + 1} failed: ${job.entry.kind}`, error);
    if (failure.kind === 'signedOut') return failure;

    // A job that waits for an update never runs out of attempts.
    const attempts = Math.min(job.attempts + 1, failure.kind === 'mismatch' ? MAX_ATTEMPTS - 1 : Infinity);
    const status = failure.kind === 'refused' || attempts >= MAX_ATTEMPTS ? 'failed' : 'pending';
    onFailedAttempt();
    // Full storage loses only the count: the entry was saved before.
    ifStorageAllows(() =>
      outbox.change(job.id, { status, attempts, lastAttemptUtc: now(), failure: failure.message }),
    );
    return failure;
  }

  async function drain(): Promise<void> {
    await oneAtATime.acquire();
    try {
      for (const { id } of pendingJobs()) {
        // The connection and the job may both have changed while the last one was being sent.
        const job = pendingJobs().find((pending) => pending.id === id);
        if (!job || msUntilDue(job, now()) > 0) continue;
        const failure = await deliver(context, job.entry).then(
          () => log.write(`Sent: ${job.entry.kind}`),
          (error: unknown) => countFailure(job, error),
        );
        // Each of the rest would wait as long, and so would the pilot who pressed Retry.
        if (failure?.kind === 'unreachable') break;
      }
    } finally {
      oneAtATime.release();
    }
  }

  function keepDraining(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    function schedule(): void {
      clearTimeout(timer);
      const waits = pendingJobs().map((job) => msUntilDue(job, now()));
      if (isStopped || waits.length === 0) return;
      timer = setTimeout(() => void drain().then(schedule), Math.min(...waits));
    }

    // What failed on one network need not wait on the next.
    function reconnect(): void {
      for (const job of pendingJobs().filter(({ lastAttemptUtc }) => lastAttemptUtc))
        ifStorageAllows(() => outbox.change(job.id, { ...job, lastAttemptUtc: null }));
      schedule();
    }

    schedule();
    const { network, onForeground } = context.services;
    const stops = [outbox.state.subscribe(schedule), network.onChange(reconnect), onForeground(schedule)];
    return () => {
      isStopped = true;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }

  return {
    drain,
    keepDraining,
    retry(jobIds) {
      for (const id of jobIds) ifStorageAllows(() => outbox.change(id, NOT_YET_TRIED));
      return drain();
    },
  };
}
