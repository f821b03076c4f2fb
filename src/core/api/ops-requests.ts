import { z } from 'zod';

import { archiveRequestSchemas } from '@/core/api/ops-archive-calls';
import { dayRequestSchemas } from '@/core/api/ops-day-calls';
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
export const MAX_SHEET_ROWS = 5000;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('Give an e-mail address'));
const passwordSchema = z.string().min(8, 'A password needs at least 8 characters').max(200);

const noticeIdSchema = z
  .string()
  .refine((id) => idSchema.safeParse(id).success, 'Use only letters, digits and dashes');
const crewSchema = z.array(emailSchema).max(MAX_CREW, `A flight has at most ${MAX_CREW} pilots`);
const placesSchema = z.object({
  airfields: planDocumentSchema.shape.airfields.max(500, 'A flight takes at most 500 airfields'),
  firs: planDocumentSchema.shape.firs.max(200, 'A flight takes at most 200 FIRs'),
});
const crewChangeSchema = z.object({ flightId: idSchema, crew: crewSchema.min(1) });
const flightIdsSchema = z.object({ flightIds: z.array(idSchema).max(MAX_REPORTS_PER_CALL) });

export const rosterRowSchema = z.object({
  line: z.int(),
  // A number or an id
  flight: z.string().min(1, 'Give a flight').max(128, 'Give a flight number or id'),
  date: z.iso.date(),
  // Tells apart the legs that share a number and a date. This and the role may be blank.
  from: z.string(),
  email: emailSchema,
  role: z.string().max(50, 'Keep a role to 50 characters'),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

// A row that can't be used still says whom not to take off.
const badRowSchema = z.object({ line: z.int(), flight: z.string(), email: z.string(), cause: z.string() });
export type BadRow = z.infer<typeof badRowSchema>;

// Left out, the notice is for every pilot.
const noticeScopeSchema = z.object({ flightId: idSchema.optional() });

// What ground staff can ask of the runOpsAction function
export const opsRequestSchemas = {
  publishPlan: placesSchema.extend({ xml: z.string(), crew: crewSchema }),
  addPlaces: placesSchema.extend({ flightId: idSchema }),
  ...feedRequestSchemas,
  publishOpsNotice: noticeScopeSchema.extend({
    id: noticeIdSchema.optional(),
    title: titleSchema,
    body: z.string().trim().min(1, 'Give a text').max(20_000, 'Keep a notice to 20,000 characters'),
    expiresUtc: instantSchema.nullable(),
  }),
  // With null it ends now.
  expireOpsNotice: noticeScopeSchema.extend({ id: noticeIdSchema, expiresUtc: instantSchema.nullable() }),
  listOpsNotices: noticeScopeSchema,
  // With null the airfield's entry is removed.
  setMinima: z.object({ icao: minimaPlaceSchema, thresholds: thresholdsSchema.nullable() }),
  listMinima: z.object({}),
  assign: crewChangeSchema,
  unassign: crewChangeSchema,
  setRoster: z.object({
    rows: z.array(rosterRowSchema).max(MAX_SHEET_ROWS),
    badRows: z.array(badRowSchema).max(MAX_SHEET_ROWS),
  }),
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
  ...dayRequestSchemas,
  ...archiveRequestSchemas,
  readStatuses: flightIdsSchema,
  readReports: flightIdsSchema,
};

export type OpsAction = keyof typeof opsRequestSchemas;
export type OpsRequest<Action extends OpsAction> = z.infer<(typeof opsRequestSchemas)[Action]>;
