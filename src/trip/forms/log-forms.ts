import { z } from 'zod';

import { icaoSchema } from '@/core/aviation/codes';
import { typedMassSchema, type MassUnit } from '@/core/aviation/mass';
import { blankOr } from '@/core/aviation/typed-figure';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { delaySchema, remarkSchema } from '@/core/records/entries/trip-bodies';
import type { JourneyNotes, LogFuel } from '@/core/records/trip/trip-log';

const typedText = z.string().trim();
const optionalRemark = typedText.pipe(remarkSchema).transform((text) => text || null);

export type FuelTotals = Pick<LogFuel, 'upliftKg' | 'fuelUsedKg'>;

export function fuelTotalsFormSchema(
  opened: FuelTotals,
  unit: MassUnit,
): z.ZodType<FuelTotals, Record<keyof FuelTotals, string>> {
  return z.object({
    upliftKg: blankOr(typedMassSchema(unit, opened.upliftKg)),
    fuelUsedKg: blankOr(typedMassSchema(unit, opened.fuelUsedKg)),
  });
}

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
