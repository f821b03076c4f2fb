import { z } from 'zod';

import { formatFigure, NOT_AVAILABLE } from '@/core/aviation/figures';
import { typedFigureSchema } from '@/core/aviation/typed-figure';

export const MAX_KG = 999_999;

export const kgSchema = z.int().min(0).max(MAX_KG);

// A figure that the plan lacks is never shown as 0.
export function formatKg(kg: number | null): string {
  return kg === null ? NOT_AVAILABLE : `${formatFigure(kg)} kg`;
}

// "60 000" -> 60000
export const typedKgSchema = typedFigureSchema('kg', MAX_KG);

// A blank field is null, never 0.
export const optionalTypedKgSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedKgSchema.nullable());

// What a field starts with: 60000 -> "60000", null -> ""
export function kgAsTyped(kg: number | null): string {
  return kg === null ? '' : String(kg);
}
