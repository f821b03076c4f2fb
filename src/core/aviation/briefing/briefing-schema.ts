import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';
import type { Notice, Sigmet } from '@/core/aviation/notices/notice-schema';
import type { Airfield } from '@/core/aviation/plan/plan-schema';
import { instantSchema } from '@/core/aviation/time';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';

export const chartKindSchema = z.enum(['upperWind', 'sigWx', 'document']);
export type ChartKind = z.infer<typeof chartKindSchema>;

const chartFormatSchema = z.enum(['png', 'jpeg', 'gif', 'pdf', 'txt']);
export type ChartFormat = z.infer<typeof chartFormatSchema>;

// No file address is stored, because an app update moves the app's folder.
export const chartDocSchema = z.object({
  id: idSchema,
  flightId: idSchema,
  kind: chartKindSchema,
  title: z.string(),
  format: chartFormatSchema,
  sizeBytes: z.int(),
  // Changes when the file's bytes do
  version: idSchema,
  publishedUtc: instantSchema,
  // The plan that it was published with. Format 1 did not record it.
  revisionId: idSchema.optional(),
  // The time that a weather chart is for, where its folder says
  validUtc: instantSchema.optional(),
});
export type ChartDoc = z.infer<typeof chartDocSchema>;

// Who has read it is worked out from the pilots' read marks.
export const opsNoticeSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  // Changes with the title or the body, so a changed notice is unread again
  version: idSchema,
  publishedUtc: instantSchema,
  expiresUtc: instantSchema.nullable(),
});
export type OpsNotice = z.infer<typeof opsNoticeSchema>;

export const feedKindSchema = z.enum(['METAR', 'TAF', 'NOTAM', 'SNOWTAM', 'FIR_NOTAM', 'ASHTAM', 'SIGMET']);
export type FeedKind = z.infer<typeof feedKindSchema>;

// What the ground has published of one kind for one airfield or FIR.
export const coverageSchema = z.object({
  place: z.string(),
  kind: feedKindSchema,
  // The time of the last complete set, or with none, of the last message. Null means "not received".
  publishedUtc: instantSchema.nullable(),
  // Only after a complete set does an empty list mean "none in force".
  isComplete: z.boolean(),
  // There was a complete set, but it is too old to speak for now.
  hasExpired: z.boolean().optional(),
});
export type Coverage = z.infer<typeof coverageSchema>;

// All that the ground has published for one flight, as the phone holds it.
export type Briefing = {
  airfields: Airfield[];
  firs: string[];
  weather: WeatherReport[];
  notices: Notice[];
  sigmets: Sigmet[];
  charts: ChartDoc[];
  coverage: Coverage[];
};
