import { z } from 'zod';

import { icaoSchema } from '@/core/aviation/codes';
import { optionalTypedMassSchema } from '@/core/aviation/mass';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { delaySchema, remarkSchema } from '@/core/records/entries/trip-bodies';
import type { JourneyNotes } from '@/core/records/trip/trip-log';

const typedText = z.string().trim();
const optionalRemark = typedText.pipe(remarkSchema).transform((text) => text || null);

export const fuelTotalsFormSchema = z.object({
  upliftKg: optionalTypedMassSchema,
  fuelUsedKg: optionalTypedMassSchema,
});
export type FuelTotals = z.output<typeof fuelTotalsFormSchema>;

export const journeyFormSchema = z.object({
  arrivalIcao: typedText
    .toUpperCase()
    .refine((text) => text === '' || icaoSchema.safeParse(text).success, 'Enter the four-letter ICAO code')
    .transform((text) => text || null),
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

export function fuelTotalsChanges(opened: FuelTotals, saved: FuelTotals): EntryBody[] {
  return (['upliftKg', 'fuelUsedKg'] as const)
    .filter((field) => saved[field] !== opened[field])
    .map((field) => ({ kind: 'fuel', field, value: saved[field] }));
}

export function journeyChanges(opened: JourneyNotes, saved: JourneyNotes): EntryBody[] {
  const remarks = (['extraFuelReason', 'remarks'] as const)
    .filter((field) => saved[field] !== opened[field])
    .map((field): EntryBody => ({ kind: 'remark', field, value: saved[field] }));
  if (saved.arrivalIcao === opened.arrivalIcao) return remarks;
  return [{ kind: 'arrival', value: saved.arrivalIcao }, ...remarks];
}
