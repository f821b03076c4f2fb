import { z } from 'zod';

import { feedMessageSchema, placeSchema } from '@/core/api/ops-messages';
import {
  chartDocSchema,
  chartKindSchema,
  feedKindSchema,
  type ChartDoc,
} from '@/core/aviation/briefing/briefing-schema';
import { idSchema } from '@/core/aviation/codes';
import { instantSchema } from '@/core/aviation/time';

// Each call is one Firestore transaction, which also has a write for each place.
export const MAX_MESSAGES_PER_CALL = 250;
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give a title')
  .max(200, 'Keep a title to 200 characters');

const filedSchema = z.object({ id: idSchema, place: placeSchema });
export type Filed = z.infer<typeof filedSchema>;

const chartFileSchema = z.object({ flightId: idSchema, title: titleSchema, base64: z.string() });
const savedFileSchema = chartDocSchema.pick({ format: true, sizeBytes: true, version: true });
export type SavedFile = z.infer<typeof savedFileSchema>;

// The ops actions that publish weather, notices and charts
export const feedRequestSchemas = {
  beginSet: z.object({ kinds: z.array(feedKindSchema), places: z.array(placeSchema) }),
  publishMessages: z.object({
    messages: z.array(feedMessageSchema).max(MAX_MESSAGES_PER_CALL),
    // Given when the run is a complete set
    setNumber: z.int().optional(),
  }),
  completeSet: z.object({
    setNumber: z.int(),
    kind: feedKindSchema,
    places: z.array(placeSchema),
    kept: z.array(filedSchema),
  }),
  publishChart: chartFileSchema.extend({ kind: chartKindSchema }),
  // A folder's files are saved one by one, and then shown all at once.
  saveChartFile: chartFileSchema,
  setFolderCharts: z.object({
    flightId: idSchema,
    revisionId: idSchema,
    charts: z.array(
      savedFileSchema.extend({
        kind: chartKindSchema,
        title: titleSchema,
        validUtc: instantSchema.optional(),
      }),
    ),
    // Which other charts of earlier folders stay
    keptTitles: z.union([z.literal('all'), z.array(z.string().trim())]),
  }),
  removeChart: z.object({ flightId: idSchema, title: titleSchema }),
  listCharts: z.object({ flightId: idSchema }),
};

export type MessageOutcome =
  'published' | 'unchanged' | 'superseded' | 'withdrawn' | 'ended' | 'postdated' | 'leftOut';

export type FeedAnswers = {
  // `inForce` names each message by the place that was asked for.
  beginSet: { setNumber: number; inForce: Filed[] };
  // In the order of the request
  publishMessages: MessageOutcome[];
  // At `outdatedPlaces` the set still holds a notice that has been replaced or cancelled.
  completeSet: { withdrawnCount: number; outdatedPlaces: string[] };
  publishChart: { chart: ChartDoc; isChanged: boolean };
  saveChartFile: SavedFile;
  // Null when the folder of a newer plan came first
  setFolderCharts: { changedCount: number; removedCount: number } | null;
  removeChart: null;
  listCharts: ChartDoc[];
};
