import { z } from 'zod';

import { icaoSchema } from '@/core/aviation/codes';
import { instantSchema } from '@/core/aviation/time';

export type Colour = 'green' | 'amber' | 'red' | 'none';

// The colour is not stored, because it depends on each pilot's minima.
export const weatherReportSchema = z.object({
  icao: icaoSchema,
  type: z.enum(['METAR', 'TAF']),
  raw: z.string(),
  // For a TAF, when it was issued
  obsTimeUtc: instantSchema,
  // A corrected or amended report beats the original of the same minute.
  isCorrection: z.boolean(),
  visibilityM: z.int().nullable(),
  // M1/4SM: the visibility is below `visibilityM`
  isVisibilityLessThan: z.boolean(),
  ceilingFt: z.int().nullable(),
  // Tells "no ceiling", which is data, from a ceiling that is not known
  sky: z.enum(['ceiling', 'none', 'unknown']),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;
