import { z } from 'zod';

// Whole degrees, about 60 NM, so it places a coverage gap and not a person.
const positionSchema = z.object({
  latitude: z.int().min(-90).max(90),
  longitude: z.int().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

const countSchema = z.int().min(0).max(100_000);

// All that `recordDiagnostics` stores: no user, device or flight.
export const diagnosticsSchema = z.object({
  position: positionSchema.nullable(),
  failedAttempts: countSchema,
  failedJobs: countSchema,
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;
