import { uniq } from 'es-toolkit';

import {
  isOld,
  PART_LABELS,
  type PartName,
  type PartStatus,
  type PartStatuses,
} from '@/aviation/briefing/parts';
import { formatAge } from '@/aviation/time/format';
import type { Instant } from '@/aviation/time/instant';

// Stale means that the last attempt failed. Old means over an hour since the last one that worked.
type PartAge = { state: 'fresh' | 'old' | 'stale' | 'missing'; text: string };

export function describePartAge({ fetchedUtc, isStale }: PartStatus, now: Instant): PartAge {
  if (fetchedUtc === null) return { state: 'missing', text: 'Not received' };
  const age = formatAge(fetchedUtc, now);
  if (isStale) return { state: 'stale', text: `Stale · updated ${age}` };
  return { state: isOld(fetchedUtc, now) ? 'old' : 'fresh', text: `Updated ${age}` };
}

export type PartAges = {
  // One for each part that is stale, old or missing
  marks: string[];
  // Set only while every part is fresh
  freshText: string | null;
  isNoneReceived: boolean;
};

// For parts that are shown together. They are named only where they differ.
export function describePartAges(names: readonly PartName[], parts: PartStatuses, now: Instant): PartAges {
  const ages = names.map((name) => ({ name, ...describePartAge(parts[name], now) }));
  const areAlike = ages.every(({ text }) => text === ages[0]?.text);
  const marks = ages
    .filter(({ state }) => state !== 'fresh')
    .map(({ name, text }) => (areAlike ? text : `${PART_LABELS[name]}: ${text.toLowerCase()}`));
  return {
    marks: uniq(marks),
    freshText: marks.length === 0 ? (ages[0]?.text ?? null) : null,
    isNoneReceived: ages.every(({ state }) => state === 'missing'),
  };
}
