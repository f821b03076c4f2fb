import { sumBy } from 'es-toolkit';
import type { z } from 'zod';

import type { Entry } from '@/aviation/entries/entry-schema';
import { latestEntries } from '@/aviation/entries/merge';
import type { delaySchema } from '@/aviation/entries/trip-bodies';
import type { Instant } from '@/aviation/time/instant';
import { minutesLate } from '@/aviation/trip/minutes-late';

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
  const latest = [...latestEntries(entries, 'delay', ({ delayId }) => delayId).values()];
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
