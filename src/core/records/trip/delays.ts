import { compact, sumBy, uniq } from 'es-toolkit';
import type { z } from 'zod';

import { minutesLate, type Instant } from '@/core/aviation/time';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';
import { delaySchema, MAX_SEEN_IDS } from '@/core/records/entries/trip-bodies';

// The owner is whoever wrote the version that shows.
export type Delay = z.infer<typeof delaySchema> & {
  id: string;
  ownerId: string;
  ownerName: string;
  // The same delay as another pilot recorded it, which counts once
  twinIds: string[];
};

export type DelayAccount = {
  // Off-block less the scheduled departure. Null until off-block, and negative when early.
  lateMinutes: number | null;
  explainedMinutes: number;
  unexplainedMinutes: number;
  // By how much the delays add up to more than the lateness
  excessMinutes: number;
};

type DelayEntry = EntryOf<'delay'> & { value: z.infer<typeof delaySchema> };

// Format-1 delays don't say what their pilot had seen, so they always add up.
function shareCodeUnaware(first: DelayEntry, second: DelayEntry): boolean {
  if (first.value.code !== second.value.code || !first.seenDelayIds || !second.seenDelayIds) return false;
  return !first.seenDelayIds.includes(second.delayId) && !second.seenDelayIds.includes(first.delayId);
}

function twinGroups(entries: readonly Entry[]): [DelayEntry, ...DelayEntry[]][] {
  const groups: [DelayEntry, ...DelayEntry[]][] = [];
  const delays = [...standingEntries(entries, 'delay').values()].filter(
    (entry): entry is DelayEntry => entry.value !== null,
  );
  for (const delay of delays) {
    const isTwin = (other: DelayEntry): boolean =>
      shareCodeUnaware(delay, other) && delay.value.minutes === other.value.minutes;
    const group = groups.find((twins) => twins.every(isTwin));
    if (group) group.push(delay);
    else groups.push([delay]);
  }
  return groups;
}

// In the order that they were added
export function delaysOf(entries: readonly Entry[]): Delay[] {
  return twinGroups(entries).map((group) => {
    const [{ delayId, value, ownerId, ownerName }, ...twins] = group;
    const remark = uniq(compact(group.map((twin) => twin.value.remark))).join(' / ');
    return { id: delayId, ...value, remark, ownerId, ownerName, twinIds: twins.map((twin) => twin.delayId) };
  });
}

// Pairs with one code and other minutes, recorded unaware of each other. Both count, and may be one delay.
export function possibleDoubles(entries: readonly Entry[]): [DelayEntry, DelayEntry][] {
  const groups = twinGroups(entries);
  return groups.flatMap((group, index) =>
    groups
      .slice(index + 1)
      .filter((later) => group.every((first) => later.every((second) => shareCodeUnaware(first, second))))
      .map((later): [DelayEntry, DelayEntry] => [group[0], later[0]]),
  );
}

// Adds, edits or, with null, deletes one of the `shown` delays. Its twins go, or they would come back.
export function delayBodies(
  shown: readonly Delay[],
  delayId: string,
  value: BodyOf<'delay'>['value'],
): BodyOf<'delay'>[] {
  const twinIds = shown.find(({ id }) => id === delayId)?.twinIds ?? [];
  const others = shown.filter(({ id }) => id !== delayId).flatMap((other) => [other.id, ...other.twinIds]);
  return [
    { kind: 'delay', delayId, value, seenDelayIds: others.slice(0, MAX_SEEN_IDS) },
    ...twinIds.map((twinId): BodyOf<'delay'> => ({ kind: 'delay', delayId: twinId, value: null })),
  ];
}

export function delayAccount(
  delays: readonly Pick<Delay, 'minutes'>[],
  scheduledUtc: Instant,
  offBlockUtc: Instant | null,
): DelayAccount {
  const lateMinutes = minutesLate(scheduledUtc, offBlockUtc);
  const explainedMinutes = sumBy(delays, ({ minutes }) => minutes);
  const unexplainedMinutes = Math.max((lateMinutes ?? 0) - explainedMinutes, 0);
  const excessMinutes = lateMinutes === null ? 0 : Math.max(explainedMinutes - Math.max(lateMinutes, 0), 0);
  return { lateMinutes, explainedMinutes, unexplainedMinutes, excessMinutes };
}
