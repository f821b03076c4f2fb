import { z } from 'zod';

import { formatTime } from '@/core/aviation/time-format';
import { signatureFields } from '@/core/records/entries/briefing-bodies';
import type { Entry } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { crewSignOffs, signOffBy } from '@/core/records/flight/sign-off';

export const signOffFormSchema = z.object({
  name: z.string().trim().pipe(signatureFields.name),
  crewRole: signatureFields.crewRole,
  isReviewed: z.boolean().refine(Boolean, 'Tick this once you have reviewed the briefing'),
});
export type Signature = z.infer<typeof signOffFormSchema>;

// Where signing stands for one pilot. Another pilot's signature never reads as their own.
export function describeSignOffs(entries: readonly Entry[], pilotId: string, revisionId: string): string {
  const own = signOffBy(entries, pilotId, revisionId);
  if (own) return `Signed ${formatTime(own.madeUtc)} as ${own.crewRole.toLowerCase()}`;
  const hasSignedEarlierPlan = entriesOfKind(entries, 'signOff').some(({ ownerId }) => ownerId === pilotId);
  if (hasSignedEarlierPlan) return 'You have not signed the new plan';
  const [other] = crewSignOffs(entries, revisionId);
  if (!other) return 'Not signed';
  return `Not signed by you · ${other.crewRole.toLowerCase()} signed ${formatTime(other.madeUtc)}`;
}
