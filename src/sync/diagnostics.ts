import type { AppStores } from '@/store/app-stores';
import type { SyncJob } from '@/store/outbox-store';

export type DiagnosticsSender = {
  countFailedAttempt: () => void;
  // Sends what has been counted. It never rejects: the counts wait for the next time.
  send: (jobs: SyncJob[]) => Promise<void>;
};

export function createDiagnosticsSender({ services, preferences }: AppStores): DiagnosticsSender {
  const isOn = (): boolean => preferences.get().sendsDiagnostics;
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
