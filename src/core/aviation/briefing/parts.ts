import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { instantSchema, minutesAfter, type Instant } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';

const OLD_AFTER_MINUTES = 60;

// Each part of an update succeeds or fails alone.
export const PART_NAMES = [
  'weather',
  'notices',
  'area',
  'sigmets',
  'charts',
  'opsNotices',
  'minima',
] as const;
export const partNameSchema = z.enum(PART_NAMES);
export type PartName = z.infer<typeof partNameSchema>;

export const PART_LABELS: Record<PartName, string> = {
  weather: 'Weather',
  notices: 'NOTAM and SNOWTAM',
  area: 'FIR NOTAM and ASHTAM',
  sigmets: 'SIGMET',
  charts: 'Charts and docs',
  opsNotices: 'Ops notices',
  minima: 'Company minima',
};

export const partStatusSchema = z.object({
  // The last successful fetch. Null when the part has never been received.
  fetchedUtc: instantSchema.nullable(),
  // The last attempt failed, so the phone shows its earlier copy.
  isStale: z.boolean(),
});
export type PartStatus = z.infer<typeof partStatusSchema>;
export type PartStatuses = Record<PartName, PartStatus>;

export function isOld(fetchedUtc: Instant, now: Instant): boolean {
  return now > minutesAfter(fetchedUtc, OLD_AFTER_MINUTES);
}

export function missingPartsOf(parts: PartStatuses): PartName[] {
  return PART_NAMES.filter((name) => parts[name].fetchedUtc === null);
}

// The fetch time of the oldest part that the phone has.
export function oldestFetch(parts: PartStatuses): Instant | null {
  return PART_NAMES.flatMap((name) => parts[name].fetchedUtc ?? []).sort()[0] ?? null;
}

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
