import { z } from 'zod';

import { formatFigure, formatSigned, NOT_AVAILABLE } from '@/core/aviation/figures';
import { typedFigureSchema } from '@/core/aviation/typed-figure';

export const MAX_KG = 999_999;

export const kgSchema = z.int().min(0).max(MAX_KG);

// Only this file turns a mass into text, or text into a mass.
export const MASS_UNIT = 'kg';

// A figure that the plan lacks is never shown as 0.
export function formatMass(kg: number | null): string {
  return kg === null ? NOT_AVAILABLE : `${formatBareMass(kg)} ${MASS_UNIT}`;
}

// "+120 kg"
export function formatMassDifference(kg: number): string {
  return `${formatBareMassDifference(kg)} ${MASS_UNIT}`;
}

// For a column whose heading gives the unit
export function formatBareMass(kg: number): string {
  return formatFigure(kg);
}

export function formatBareMassDifference(kg: number): string {
  return formatSigned(kg);
}

// "60 000" -> 60000
export const typedMassSchema = typedFigureSchema(MASS_UNIT, MAX_KG);

// A blank field is null, never 0.
export const optionalTypedMassSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedMassSchema.nullable());

// What a field starts with: 60000 -> "60000", null -> ""
export function massAsTyped(kg: number | null): string {
  return kg === null ? '' : String(kg);
}
