import { z } from 'zod';

import { PART_NAMES, partNameSchema } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import { kgSchema } from '@/core/aviation/mass';
import { minimaPlaceSchema, thresholdsSchema } from '@/core/aviation/weather/minima';

export const signatureFields = {
  name: z.string().min(1, 'Enter your name').max(100, 'Keep it to 100 characters'),
  crewRole: z.string().min(1, 'Choose your role').max(50),
};

export const EXTRA_REASONS = [
  'Weather',
  'Traffic',
  'Ground delay',
  'Load',
  'Technical',
  'Tankering',
  'Other',
] as const;

export type ExtraReason = (typeof EXTRA_REASONS)[number];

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
    towKg: z.number(),
    // Null when the plan has no trip or reserve fuel
    lwKg: z.number().nullable(),
    marginKg: z.number().nullable(),
    // Block fuel over the plan's. Format 1 lacks it, and its recalculations ordered no fuel.
    extra: z.object({ kg: z.number().nullable(), reason: z.enum(EXTRA_REASONS).nullable() }).optional(),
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
