import { z } from 'zod';

import { icaoSchema } from '@/core/aviation/codes';
import { blankOr, typedFigureSchema } from '@/core/aviation/typed-figure';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { delaySchema, MAX_PERSONS, remarkSchema } from '@/core/records/entries/trip-bodies';
import { JOURNEY_FIELDS, type JourneyNotes } from '@/core/records/trip/trip-log';

const typedText = z.string().trim();
export const optionalRemark = typedText.pipe(remarkSchema).transform((text) => text || null);

export const journeyFormSchema = z.object({
  arrivalIcao: typedText
    .toUpperCase()
    .refine((text) => text === '' || icaoSchema.safeParse(text).success, 'Enter the four-letter ICAO code')
    .transform((text) => text || null),
  takeoffBy: z.string().nullable(),
  landingBy: z.string().nullable(),
  personsOnBoard: blankOr(typedFigureSchema('persons', MAX_PERSONS)),
  nature: z.string().nullable(),
  otherCrew: optionalRemark,
  extraFuelReason: optionalRemark,
  remarks: optionalRemark,
});

export const delayFormSchema = z.object({
  code: typedText.toUpperCase().pipe(delaySchema.shape.code),
  // Number() by itself would take "1e2" and "0x10".
  minutes: typedText
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
    .pipe(delaySchema.shape.minutes),
  remark: typedText.pipe(remarkSchema),
});

export function journeyChanges(opened: JourneyNotes, saved: JourneyNotes): EntryBody[] {
  return JOURNEY_FIELDS.filter((field) => saved[field] !== opened[field]).map((field) => {
    if (field === 'arrivalIcao') return { kind: 'arrival', value: saved[field] };
    if (field === 'personsOnBoard') return { kind: 'persons', value: saved[field] };
    return { kind: 'remark', field, value: saved[field] };
  });
}
