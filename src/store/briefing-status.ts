import { z } from 'zod';

import { partStatusSchema, type PartStatus } from '@/core/aviation/briefing/parts';
import { instantSchema, type Instant } from '@/core/aviation/time';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';
import { cardPlanSchema } from '@/core/review/flight-card';

// Small enough for the flight list to read, which never opens a briefing.
export const updateStatusSchema = z.object({
  parts: z.object({
    weather: partStatusSchema,
    notices: partStatusSchema,
    area: partStatusSchema,
    sigmets: partStatusSchema,
    charts: partStatusSchema,
  }),
  // The last update that the ground answered
  lastUpdatedUtc: instantSchema.nullable(),
  // The revision for which every part has answered
  briefedRevisionId: z.string().nullable(),
  // For the departure, the destination and the alternates
  keyMetars: z.array(weatherReportSchema),
  keyTafs: z.array(weatherReportSchema).default([]),
  cardPlan: cardPlanSchema.nullable().default(null),
});
export type UpdateStatus = z.infer<typeof updateStatusSchema>;

export const NEVER_FETCHED: PartStatus = { fetchedUtc: null, isStale: false };

export const NEVER_UPDATED: UpdateStatus = {
  parts: {
    weather: NEVER_FETCHED,
    notices: NEVER_FETCHED,
    area: NEVER_FETCHED,
    sigmets: NEVER_FETCHED,
    charts: NEVER_FETCHED,
  },
  lastUpdatedUtc: null,
  briefedRevisionId: null,
  keyMetars: [],
  keyTafs: [],
  cardPlan: null,
};

// A part's age counts from its last successful fetch.
export function statusAfter(before: PartStatus, isFetched: boolean, now: Instant): PartStatus {
  return isFetched ? { fetchedUtc: now, isStale: false } : { ...before, isStale: true };
}
