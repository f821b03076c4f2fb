import { toBase64 } from '@exodus/bytes/base64.js';
import { gzipSync, strToU8 } from 'fflate';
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
export const MAX_CARRIED_ENTRIES = 400;

// The id of a document in `plans`
export function planDocumentId(flightId: string, revisionId: string): string {
  return `${flightId}_${revisionId}`;
}

export const planRequestSchema = z.object({ flightId: idSchema, revisionId: idSchema });

// Coverage moves with every run of a feed, so it has its own version and does not drag the items along.
export const partVersionsSchema = z.object({ items: z.string().max(1000), coverage: z.string().max(1000) });
export type PartVersions = z.infer<typeof partVersionsSchema>;

const knownPartsSchema = z.partialRecord(partNameSchema, partVersionsSchema);
export type KnownParts = z.infer<typeof knownPartsSchema>;

// `items` or `coverage` is null when the phone already has that version, and `items` also when they come in
// pages. A failed part is null as a whole.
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

// Entries in the order that they reached the ground. Each is checked by itself on arrival.
const entryPageSchema = z.object({
  entries: z.array(z.unknown()),
  // Sent back as `knownEntries`, to get only what came after these
  cursor: z.string(),
  hasMore: z.boolean(),
});
const knownEntriesSchema = z.string().max(100).nullable().default(null);

export type EntryPage = z.infer<typeof entryPageSchema>;

export const tripDataRequestSchema = z.object({
  flightId: idSchema,
  known: knownPartsSchema.default({}),
  knownEntries: knownEntriesSchema,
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
  crewEntries: entryPageSchema.nullable(),
});
export type TripData = z.infer<typeof tripDataSchema>;

export const listCursorSchema = z.object({ time: instantSchema, id: z.string().max(128) });

// The flights that a pilot is or was on, latest first by one of their times, down to `from`
export const flightListRequestSchema = z.object({
  by: z.enum(['etdUtc', 'lastUpdatedUtc']),
  from: instantSchema.nullable(),
  after: listCursorSchema.nullable(),
});
export type FlightListRequest = z.infer<typeof flightListRequestSchema>;

// `next` is null on the last page. `readUtc` is by the ground's clock.
export const flightListSchema = z.object({
  flightIds: z.array(idSchema),
  next: listCursorSchema.nullable(),
  readUtc: instantSchema,
});
export type FlightListPage = z.infer<typeof flightListSchema>;

export const crewUpdatesRequestSchema = z.object({
  known: knownPartsSchema,
  flights: z
    .array(
      z.object({
        flightId: idSchema,
        knownUpdatedUtc: instantSchema.nullable().default(null),
        knownEntries: knownEntriesSchema,
      }),
    )
    .max(MAX_FLIGHTS_PER_CALL),
  // Asks for the pilot's read marks and minima too.
  own: z.object({ knownEntries: knownEntriesSchema }).nullable().default(null),
});

export type CrewUpdatesRequest = z.infer<typeof crewUpdatesRequestSchema>;

// `flight` is null when the phone has it as it is. For a joined import, it is the flight that it joined.
const flightUpdateSchema = z.object({ flight: flightRecordSchema.nullable(), crewEntries: entryPageSchema });
export type FlightUpdate = z.infer<typeof flightUpdateSchema>;

// The flights are in the order asked. One that failed, or that the caller was never on, is null.
export const crewUpdatesSchema = tripDataSchema.pick({ opsNotices: true, minima: true }).extend({
  flights: z.array(flightUpdateSchema.nullable().catch(null)),
  ownEntries: entryPageSchema.nullable(),
});

export type CrewUpdates = z.infer<typeof crewUpdatesSchema>;

// `entry` is the import entry, whose id is the job's id.
export const importRequestSchema = z.object({ entry: z.unknown(), packedXml: z.base64() });

// A plan shrinks to about a tenth, which brings it within one call's time on a slow link.
export function packXml(xml: string): string {
  return toBase64(gzipSync(strToU8(xml), { mtime: 0 }));
}

// The answer to an import or a close
export const flightAnswerSchema = z.object({ flight: flightRecordSchema });

// `job` is the close entry, and `entries` that pilot's others for the flight, notes excepted.
export const tripUploadRequestSchema = z.object({
  job: z.unknown(),
  entries: z.array(z.unknown()).max(MAX_CARRIED_ENTRIES),
});
