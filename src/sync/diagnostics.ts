import type { SyncJob } from '@/store/outbox-store';
import type { SyncContext } from '@/sync/sync-context';

type DiagnosticsSender = {
  countFailedAttempt: () => void;
  // Sends what has been counted. It never rejects: the counts wait for the next time.
  send: (jobs: SyncJob[]) => Promise<void>;
};

export function createDiagnosticsSender({ services, stores }: SyncContext): DiagnosticsSender {
  const isOn = stores.sendsDiagnostics.get;
  let unreportedAttempts = 0;

  return {
    countFailedAttempt() {
      if (isOn()) unreportedAttempts += 1;
    },
    async send(jobs) {
      const failedAttempts = unreportedAttempts;
      if (!isOn() || failedAttempts === 0) return;
      unreportedAttempts = 0;
      try {
        await services.sendDiagnostics({
          position: await services.location.roughPosition(),
          failedAttempts,
          failedJobs: jobs.filter(({ status }) => status === 'failed').length,
        });
      } catch {
        unreportedAttempts += failedAttempts;
      }
    },
  };
}
