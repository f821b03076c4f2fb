import type { Instant } from '@/aviation/time/instant';
import type { SyncJob } from '@/store/outbox-store';

export const MAX_ATTEMPTS = 10;

// It doubles each time, so ten attempts span about 43 minutes.
const FIRST_WAIT_MS = 5000;

// Zero when the job is due.
export function msUntilDue({ attempts, lastAttemptUtc }: SyncJob, now: Instant): number {
  if (!lastAttemptUtc) return 0;
  const waitedMs = Date.parse(now) - Date.parse(lastAttemptUtc);
  // A clock that was set back must not hold the job until it catches up.
  if (waitedMs < 0) return 0;
  return Math.max(0, FIRST_WAIT_MS * 2 ** (attempts - 1) - waitedMs);
}
