import { cloneDeepWith } from 'es-toolkit';
import { z } from 'zod';

import { BLANK, formatFigure, formatSigned, NOT_AVAILABLE } from '@/core/aviation/figures';
import { typedFigureSchema } from '@/core/aviation/typed-figure';

const MAX_TYPED = 999_999;

// Every mass is held in kilograms. One that was stated or typed in pounds is not rounded, so it comes back exactly.
export const kgSchema = z.number().min(0).max(MAX_TYPED);

export const massUnitSchema = z.enum(['kg', 'lb']);

export type MassUnit = z.infer<typeof massUnitSchema>;

// Cut to 30 binary places, so that whole pounds add and subtract exactly. Otherwise a plan that is at a limit
// could come out a hair over it.
export const POUND_KG = Math.round(0.45359237 * 2 ** 30) / 2 ** 30;

export const KG_IN_UNIT: Record<MassUnit, number> = { kg: 1, lb: POUND_KG };

type Rounding = (figure: number) => number;

// Adding zero turns -0 into 0.
function figureIn(kg: number, unit: MassUnit, round: Rounding = Math.round): number {
  return round(kg / KG_IN_UNIT[unit]) + 0;
}

// The kilograms in a whole number of this unit
export function wholeMass(kg: number, unit: MassUnit, round?: Rounding): number {
  return figureIn(kg, unit, round) * KG_IN_UNIT[unit];
}

const MASS_FIELD = /^kg$|(?<!PerTonne)Kg(PerHour)?$/;

// Rounds every field that is named as a mass, at any depth.
export function withWholeMasses<Value>(value: Value, unit: MassUnit): Value {
  return cloneDeepWith(value, (field, name) =>
    typeof field === 'number' && MASS_FIELD.test(String(name)) ? wholeMass(field, unit) : undefined,
  );
}

// One mass less another. Pilots can differ in their unit, so whole kg equal the pounds that round to them.
export function massOver(kg: number, otherKg: number): number {
  return kg === Math.round(otherKg) || otherKg === Math.round(kg) ? 0 : kg - otherKg;
}

// Only this file turns a mass into text, or text into a mass. A figure that the plan lacks is never shown as 0.
export function formatMass(kg: number | null, unit: MassUnit): string {
  return kg === null ? NOT_AVAILABLE : `${formatBareMass(kg, unit)} ${unit}`;
}

// For a figure that the crew has yet to record
export function formatLoggedMass(kg: number | null, unit: MassUnit): string {
  return kg === null ? BLANK : formatMass(kg, unit);
}

// "+120 kg"
export function formatMassDifference(kg: number, unit: MassUnit): string {
  return `${formatBareMassDifference(kg, unit)} ${unit}`;
}

// For a column whose heading gives the unit
export function formatBareMass(kg: number | null, unit: MassUnit): string {
  return kg === null ? BLANK : formatFigure(figureIn(kg, unit));
}

export function formatBareMassDifference(kg: number, unit: MassUnit): string {
  return formatSigned(figureIn(kg, unit));
}

// What a field starts with: 60000 -> "60000", null -> ""
export function massAsTyped(kg: number | null, unit: MassUnit): string {
  return kg === null ? '' : String(figureIn(kg, unit));
}

// "60 000" -> 60000. A field that is left as it opened keeps its mass, which may be from the other unit.
export function typedMassSchema(unit: MassUnit, openedKg: number | null = null): z.ZodType<number, string> {
  return typedFigureSchema(unit, MAX_TYPED).transform((figure) =>
    openedKg !== null && figure === figureIn(openedKg, unit) ? openedKg : figure * KG_IN_UNIT[unit],
  );
}
