import { z } from 'zod';

import { feedRequestSchemas, titleSchema } from '@/core/api/ops-feed-calls';
import { idSchema } from '@/core/aviation/codes';
import { planDocumentSchema } from '@/core/aviation/plan/plan-schema';
import { instantSchema } from '@/core/aviation/time';
import { roleSchema } from '@/core/aviation/user';
import { minimaPlaceSchema, thresholdsSchema } from '@/core/aviation/weather/minima';
import { reasonSchema } from '@/core/records/flight/flight-record';

// Present and former together. Firestore takes 30 alternatives in the query for a flight's entries.
export const MAX_CREW = 20;
export const MAX_REPORTS_PER_CALL = 90;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Give an e-mail address'));
const passwordSchema = z.string().min(8, 'A password needs at least 8 characters').max(200);

const noticeIdSchema = z
  .string()
  .refine((id) => idSchema.safeParse(id).success, 'Use only letters, digits and dashes');
const crewSchema = z.array(emailSchema).max(MAX_CREW, `A flight has at most ${MAX_CREW} pilots`);
const placesSchema = planDocumentSchema.pick({ airfields: true, firs: true });
const crewChangeSchema = z.object({ flightId: idSchema, crew: crewSchema.min(1) });
const flightIdsSchema = z.object({ flightIds: z.array(idSchema).max(MAX_REPORTS_PER_CALL) });

// What ground staff can ask of the runOpsAction function
export const opsRequestSchemas = {
  publishPlan: placesSchema.extend({ xml: z.string(), crew: crewSchema }),
  addPlaces: placesSchema.extend({ flightId: idSchema }),
  ...feedRequestSchemas,
  publishOpsNotice: z.object({
    id: noticeIdSchema.optional(),
    title: titleSchema,
    body: z.string().trim().min(1, 'Give a text').max(20_000, 'Keep a notice to 20,000 characters'),
    expiresUtc: instantSchema.nullable(),
  }),
  // With null it ends now.
  expireOpsNotice: z.object({ id: noticeIdSchema, expiresUtc: instantSchema.nullable() }),
  listOpsNotices: z.object({}),
  // With null the airfield's entry is removed.
  setMinima: z.object({ icao: minimaPlaceSchema, thresholds: thresholdsSchema.nullable() }),
  listMinima: z.object({}),
  assign: crewChangeSchema,
  unassign: crewChangeSchema,
  setCancelled: z.object({ flightId: idSchema, isCancelled: z.boolean() }),
  reopen: z.object({ flightId: idSchema, reason: reasonSchema }),
  addUser: z.object({
    email: emailSchema,
    name: z.string().trim().min(1, 'Give a name').max(100, 'Keep a name to 100 characters'),
    role: roleSchema,
    password: passwordSchema,
  }),
  changeUser: z.object({
    email: emailSchema,
    role: roleSchema.optional(),
    isDisabled: z.boolean().optional(),
    password: passwordSchema.optional(),
  }),
  listUsers: z.object({}),
  // `flight` is an id or a flight number. With nothing given, the flights of these few days are found.
  findFlights: z.object({
    flight: z.string().min(1).max(128).optional(),
    from: z.iso.date().optional(),
    to: z.iso.date().optional(),
  }),
  readStatuses: flightIdsSchema,
  readReports: flightIdsSchema,
};

export type OpsAction = keyof typeof opsRequestSchemas;
export type OpsRequest<Action extends OpsAction> = z.infer<(typeof opsRequestSchemas)[Action]>;
