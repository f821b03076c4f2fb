import { z } from 'zod';

import type { FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { noticeSchema, sigmetSchema, withdrawalSchema } from '@/core/aviation/notices/notice-schema';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';

// A full call of messages this long still fits Firestore's 10 MiB request.
const MAX_STORED_CHARACTERS = 40_000;

// An airfield, a FIR, or the three characters that an FAA notice has for its location
export const placeSchema = z
  .string()
  .regex(/^[A-Z0-9]{3,4}$/, 'A place is a code of three or four characters');

// One thing from a feed, for one place
export const feedMessageSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('weather'), item: weatherReportSchema }),
    z.object({ kind: z.literal('notice'), item: noticeSchema }),
    z.object({ kind: z.literal('sigmet'), item: sigmetSchema }),
    z.object({ kind: z.literal('withdrawal'), item: withdrawalSchema }),
  ])
  .refine(({ item }) => JSON.stringify(item).length <= MAX_STORED_CHARACTERS, 'it is too long to store');
export type FeedMessage = z.infer<typeof feedMessageSchema>;

// Its text does not always tell whether a NOTAM is for an airfield or a FIR, so both are filed alike.
export type FiledKind = Exclude<FeedKind, 'FIR_NOTAM'>;

export function filedKindOf(kind: FeedKind): FiledKind {
  return kind === 'FIR_NOTAM' ? 'NOTAM' : kind;
}

// Where a message is kept. A withdrawal takes the place of its target.
export function filingOf({ kind, item }: FeedMessage): { id: string; place: string; filedKind: FiledKind } {
  switch (kind) {
    case 'weather':
      return { id: `${item.icao}_${item.type}`, place: item.icao, filedKind: item.type };
    case 'notice':
      return { id: item.id, place: item.location, filedKind: filedKindOf(item.type) };
    case 'sigmet':
      return { id: item.id, place: item.fir, filedKind: 'SIGMET' };
    case 'withdrawal':
      return {
        id: item.targetId,
        place: item.location,
        filedKind: item.kind === 'sigmet' ? 'SIGMET' : 'NOTAM',
      };
  }
}

const MAX_MINUTES_AHEAD = 60;

// A report from the future would beat every true one until its time came.
export function isPostdated({ kind, item }: FeedMessage, now: Instant): boolean {
  return kind === 'weather' && item.obsTimeUtc > minutesAfter(now, MAX_MINUTES_AHEAD);
}
