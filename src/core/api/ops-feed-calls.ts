import { z } from 'zod';

import { feedMessageSchema, placeSchema } from '@/core/api/ops-messages';
import { chartKindSchema, feedKindSchema, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { idSchema } from '@/core/aviation/codes';

// Each call is one Firestore transaction, which also has a write for each place.
export const MAX_MESSAGES_PER_CALL = 250;
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give a title')
  .max(200, 'Keep a title to 200 characters');

// The ops actions that publish weather, notices and charts
export const feedRequestSchemas = {
  publishMessages: z.object({ messages: z.array(feedMessageSchema).max(MAX_MESSAGES_PER_CALL) }),
  completeSet: z.object({ kind: feedKindSchema, places: z.array(placeSchema), keptIds: z.array(idSchema) }),
  publishChart: z.object({
    flightId: idSchema,
    kind: chartKindSchema,
    title: titleSchema,
    base64: z.string(),
    isFromFolder: z.boolean(),
  }),
  keepFolderCharts: z.object({ flightId: idSchema, titles: z.array(z.string().trim()) }),
  removeChart: z.object({ flightId: idSchema, title: titleSchema }),
  listCharts: z.object({ flightId: idSchema }),
};

export type MessageOutcome = 'published' | 'unchanged' | 'superseded' | 'withdrawn' | 'ended' | 'postdated';

export type FeedAnswers = {
  // In the order of the request
  publishMessages: MessageOutcome[];
  completeSet: { withdrawnCount: number };
  publishChart: { chart: ChartDoc; isChanged: boolean };
  keepFolderCharts: { removedCount: number };
  removeChart: null;
  listCharts: ChartDoc[];
};
