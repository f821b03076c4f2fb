import { z } from 'zod';

import { idSchema } from '@/aviation/figures/common-schemas';
import { flightHeaderSchema } from '@/aviation/plan/plan-schema';
import { instantSchema } from '@/aviation/time/instant';

const revisionStampSchema = z.object({
  revisionId: idSchema,
  issuedUtc: instantSchema,
  // Set when a pilot replaced the plan of a flight that is not theirs: only they fly this revision.
  onlyForId: idSchema.nullable(),
  header: flightHeaderSchema,
});
export type RevisionStamp = z.infer<typeof revisionStampSchema>;

// A document in `flights`. Its header fields are those of the owner's newest revision.
// The state is not stored: it is worked out from the entries.
export const flightRecordSchema = flightHeaderSchema.extend({
  id: idSchema,
  // The pilot who imported the flight, or null when ops published it
  ownerId: idSchema.nullable(),
  crewIds: z.array(idSchema),
  // Everyone who is or was on the crew, whose entries count
  everCrewIds: z.array(idSchema),
  // Oldest first
  revisions: z.array(revisionStampSchema).min(1),
  isCancelled: z.boolean(),
  // When the ground received the first close
  receivedUtc: instantSchema.nullable(),
  lastUpdatedUtc: instantSchema,
});
export type Flight = z.infer<typeof flightRecordSchema>;
