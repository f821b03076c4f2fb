import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';
import { instantSchema } from '@/core/aviation/time';

// A message for several places becomes one notice for each.
export const noticeSchema = z.object({
  // The same whenever the same message is read for the same place
  id: idSchema,
  type: z.enum(['NOTAM', 'SNOWTAM', 'ASHTAM', 'FIR_NOTAM']),
  location: z.string(),
  // As pilots quote it: A1234/27
  number: z.string().nullable(),
  // The whole message as it was published
  text: z.string(),
  validFrom: instantSchema,
  validTo: instantSchema.nullable(),
  // An estimated end (EST) ends nothing.
  isEndEstimated: z.boolean(),
  qCode: z.string().nullable(),
  // The FIR in the Q-line
  fir: z.string().nullable(),
  // Item D: the hours within the validity
  schedule: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const sigmetSchema = z.object({
  id: idSchema,
  fir: z.string(),
  hazard: z.string(),
  text: z.string(),
  validFrom: instantSchema,
  validTo: instantSchema,
});
export type Sigmet = z.infer<typeof sigmetSchema>;

// What a NOTAMR, a NOTAMC or a SIGMET's CNL takes back. It may arrive before its target.
export const withdrawalSchema = z.object({
  kind: z.enum(['notice', 'sigmet']),
  targetId: idSchema,
  location: z.string(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;
