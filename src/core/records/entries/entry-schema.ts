import { z } from 'zod';

import { idSchema } from '@/core/aviation/codes';
import { flightHeaderSchema } from '@/core/aviation/plan/plan-schema';
import { instantSchema } from '@/core/aviation/time';
import { briefingBodySchemas } from '@/core/records/entries/briefing-bodies';
import { noteBodySchemas } from '@/core/records/entries/note-bodies';
import { tripBodySchemas } from '@/core/records/entries/trip-bodies';

export const MAX_REPLACED = 50;

// What orders and matches a flight's plans without opening them
export const planFactsSchema = z.object({
  fingerprint: z.string().max(32),
  computedUtc: instantSchema.nullable(),
  isReroute: z.boolean(),
  registration: z.string().max(200).nullable(),
  // Airfields and FIRs, to which ops can add
  placeCount: z.int(),
});
export type PlanFacts = z.infer<typeof planFactsSchema>;

// The revision that an import makes has the entry's id.
const importBodySchema = z.object({
  kind: z.literal('import'),
  header: flightHeaderSchema,
  issuedUtc: instantSchema,
  facts: planFactsSchema.optional(),
});

// What a pilot recorded. A correction or a deletion is one more entry: none is ever changed.
export const entryBodySchema = z.discriminatedUnion('kind', [
  importBodySchema,
  ...briefingBodySchemas,
  ...tripBodySchemas,
  ...noteBodySchemas,
]);
export type EntryBody = z.infer<typeof entryBodySchema>;

const entryHeaderSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string().max(200),
  // Null for read marks and minima, which belong to the pilot and not to a flight
  flightId: idSchema.nullable(),
  madeUtc: instantSchema,
  // The clock in milliseconds, raised where that keeps a phone's entries in order
  sequence: z.int().min(0).max(1e15),
  // The entries that it corrects or clears. Here and in the bodies, a field is optional when format 1 lacks it.
  replaces: z.array(idSchema).max(MAX_REPLACED).optional(),
});

// Enough to file an entry under, even one of a kind that this version can't read
export const rawEntrySchema = entryHeaderSchema.loose();
export type RawEntry = z.infer<typeof rawEntrySchema>;

export const entrySchema = entryHeaderSchema.and(entryBodySchema);
export type Entry = z.infer<typeof entrySchema>;

export function isFormat1({ replaces }: Entry): boolean {
  return replaces === undefined;
}

// What a newer app wrote is left out.
export function readableEntries(entries: readonly unknown[]): Entry[] {
  return entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
}

export type EntryKind = Entry['kind'];
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;
export type BodyOf<Kind extends EntryKind> = Extract<EntryBody, { kind: Kind }>;
