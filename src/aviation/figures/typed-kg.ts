import { z } from 'zod';

import { MAX_KG } from '@/aviation/figures/common-schemas';
import { typedFigureSchema } from '@/aviation/figures/typed-figure';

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
