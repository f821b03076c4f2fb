import { z } from 'zod';

import { instantSchema, minutesAfter, type Instant } from '@/aviation/time/instant';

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
