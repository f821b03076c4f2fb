import { sumBy } from 'es-toolkit';
import type { z } from 'zod';

import { minutesLate, type Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import { latestEntries } from '@/core/records/entries/merge';
import type { delaySchema } from '@/core/records/entries/trip-bodies';

// The owner is whoever wrote the version that shows.
export type Delay = z.infer<typeof delaySchema> & { id: string; ownerId: string; ownerName: string };

export type DelayAccount = {
  // Off-block less the scheduled departure. Null until off-block, and negative when early.
  lateMinutes: number | null;
  explainedMinutes: number;
  unexplainedMinutes: number;
};

// In the order that they were added
export function delaysOf(entries: readonly Entry[]): Delay[] {
  const latest = [...latestEntries(entries, 'delay').values()];
  return latest.flatMap(({ delayId, value, ownerId, ownerName }) =>
    value ? { id: delayId, ...value, ownerId, ownerName } : [],
  );
}

export function delayAccount(
  delays: readonly Delay[],
  scheduledUtc: Instant,
  offBlockUtc: Instant | null,
): DelayAccount {
  const lateMinutes = minutesLate(scheduledUtc, offBlockUtc);
  const explainedMinutes = sumBy(delays, ({ minutes }) => minutes);
  const unexplainedMinutes = Math.max((lateMinutes ?? 0) - explainedMinutes, 0);
  return { lateMinutes, explainedMinutes, unexplainedMinutes };
}
