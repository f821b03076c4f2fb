import { z } from 'zod';

import { chartDocSchema, coverageSchema, opsNoticeSchema } from '@/core/aviation/briefing/briefing-schema';
import { partNameSchema } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import { noticeSchema, sigmetSchema } from '@/core/aviation/notices/notice-schema';
import { instantSchema } from '@/core/aviation/time';
import { minimaSchema } from '@/core/aviation/weather/minima';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';
import { flightRecordSchema } from '@/core/records/flight/flight-record';

// The requests and answers of the functions that the phone calls.

const MAX_FLIGHTS_PER_CALL = 50;

// The id of a document in `plans`
export function planDocumentId(flightId: string, revisionId: string): string {
  return `${flightId}_${revisionId}`;
}

export const planRequestSchema = z.object({ flightId: idSchema, revisionId: idSchema });

// Coverage moves with every run of a feed, so it has its own version and does not drag the items along.
export const partVersionsSchema = z.object({ items: z.string(), coverage: z.string() });
export type PartVersions = z.infer<typeof partVersionsSchema>;

const knownPartsSchema = z.partialRecord(partNameSchema, partVersionsSchema);
export type KnownParts = z.infer<typeof knownPartsSchema>;

// `items` or `coverage` is null when the phone already has that version. A failed part is null as a whole.
export type PartAnswer<Item> = {
  versions: PartVersions;
  items: Item[] | null;
  coverage: z.infer<typeof coverageSchema>[] | null;
} | null;

function partAnswerSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<PartAnswer<Item>> {
  const answered = z.object({
    versions: partVersionsSchema,
    items: z.array(itemSchema).nullable(),
    coverage: z.array(coverageSchema).nullable(),
  });
  // A part that can't be read has failed, and takes no other part with it.
  return answered.nullable().catch(null);
}

// The whole crew's entries for a flight, notes excepted. Each is checked by itself on arrival.
const crewEntriesSchema = z.object({ version: z.string(), entries: z.array(z.unknown()).nullable() });
export type CrewEntries = z.infer<typeof crewEntriesSchema>;

export const tripDataRequestSchema = z.object({
  flightId: idSchema,
  known: knownPartsSchema.default({}),
  knownEntries: z.string().nullable().default(null),
});
export type TripDataRequest = z.infer<typeof tripDataRequestSchema>;

export const tripDataSchema = z.object({
  // Changes with the flight's document, so the phone knows when to read it again
  flightUpdatedUtc: instantSchema,
  weather: partAnswerSchema(weatherReportSchema),
  // NOTAM and SNOWTAM for the airfields
  notices: partAnswerSchema(noticeSchema),
  // FIR NOTAM and ASHTAM for the FIRs
  area: partAnswerSchema(noticeSchema),
  sigmets: partAnswerSchema(sigmetSchema),
  charts: partAnswerSchema(chartDocSchema),
  opsNotices: partAnswerSchema(opsNoticeSchema),
  minima: partAnswerSchema(minimaSchema),
  crewEntries: crewEntriesSchema.nullable(),
});
export type TripData = z.infer<typeof tripDataSchema>;

export const crewUpdatesRequestSchema = z.object({
  known: knownPartsSchema,
  flights: z
    .array(z.object({ flightId: idSchema, knownEntries: z.string().nullable() }))
    .max(MAX_FLIGHTS_PER_CALL),
});
export type CrewUpdatesRequest = z.infer<typeof crewUpdatesRequestSchema>;

// What comes with a list refresh. A flight that the caller is not assigned to is left out.
export const crewUpdatesSchema = tripDataSchema
  .pick({ opsNotices: true, minima: true })
  .extend({ crewEntries: z.record(idSchema, crewEntriesSchema) });
export type CrewUpdates = z.infer<typeof crewUpdatesSchema>;

// `entry` is the import entry, whose id is the job's id.
export const importRequestSchema = z.object({ entry: z.unknown(), xml: z.string() });
export const importAnswerSchema = z.object({ flight: flightRecordSchema });

// `job` is the close entry, and `entries` that pilot's others for the flight, notes excepted.
export const tripUploadRequestSchema = z.object({ job: z.unknown(), entries: z.array(z.unknown()) });
export const tripUploadAnswerSchema = z.object({ receivedUtc: instantSchema });
