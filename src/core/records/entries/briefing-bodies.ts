import { z } from 'zod';

import { PART_NAMES, partNameSchema } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import { kgSchema } from '@/core/aviation/mass';
import { minimaPlaceSchema, thresholdsSchema } from '@/core/aviation/weather/minima';

export const signatureFields = {
  name: z.string().min(1, 'Enter your name').max(100, 'Keep it to 100 characters'),
  crewRole: z.string().min(1, 'Choose your role').max(50),
};

export const briefingBodySchemas = [
  z.object({ kind: z.literal('readMark'), noticeId: idSchema, version: idSchema, isRead: z.boolean() }),
  // A null value removes the pilot's override.
  z.object({ kind: z.literal('minima'), icao: minimaPlaceSchema, value: thresholdsSchema.nullable() }),
  z.object({
    kind: z.literal('recalc'),
    revisionId: idSchema,
    zfwKg: kgSchema,
    blockFuelKg: kgSchema,
    taxiFuelKg: kgSchema,
    towKg: z.int(),
    // Null when the plan has no trip or reserve fuel
    lwKg: z.int().nullable(),
    marginKg: z.int().nullable(),
  }),
  z.object({
    kind: z.literal('signOff'),
    revisionId: idSchema,
    ...signatureFields,
    recalcId: idSchema.nullable(),
    staleParts: z.array(partNameSchema).max(PART_NAMES.length),
    missingParts: z.array(partNameSchema).max(PART_NAMES.length),
    // The ground keeps every version that it served.
partVersions: z.partialRecord(partNameSchema, z.string().max(100)).optional(),
// Format 1 listed every item signed instead.
itemsJson: z.string().max(1_000_000).optional(),
  }),
] as const;
