import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { massAsTyped, typedMassSchema, type MassUnit } from '@/core/aviation/mass';
import { blankOr, typedFigureSchema } from '@/core/aviation/typed-figure';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { MAX_VOLUME, type Volume } from '@/core/records/entries/trip-bodies';
import type { LogFuel, UpliftDetails } from '@/core/records/trip/trip-log';
import { densityUnit, massOfVolume, VOLUME_UNITS } from '@/core/records/trip/uplift';
import { optionalRemark } from '@/trip/forms/log-forms';

export type FuelTotals = Pick<LogFuel, 'fobBeforeUpliftKg' | 'upliftKg' | 'fuelUsedKg'> & UpliftDetails;

// `measure` says what `uplift` is typed in.
export type TypedFuelTotals = Record<
  'fobBeforeUpliftKg' | 'uplift' | 'density' | 'upliftReceipt' | 'fuelUsedKg',
  string
> & { measure: 'mass' | Volume['unit'] };

export function fuelTotalsAsTyped(log: FuelTotals, unit: MassUnit): TypedFuelTotals {
  const { upliftVolume: volume } = log;
  return {
    fobBeforeUpliftKg: massAsTyped(log.fobBeforeUpliftKg, unit),
    measure: volume?.unit ?? 'mass',
    uplift: volume ? String(volume.amount) : massAsTyped(log.upliftKg, unit),
    density: String(volume?.density ?? ''),
    upliftReceipt: log.upliftReceipt ?? '',
    fuelUsedKg: massAsTyped(log.fuelUsedKg, unit),
  };
}

// A phone's decimal pad has a point or a comma, by its language.
function densitySchema(unit: Volume['unit']): z.ZodType<number, string> {
  const [least, most] = VOLUME_UNITS[unit].densities;
  const rule = `Enter ${least} to ${most} ${densityUnit(unit)}`;
  return z
    .string()
    .trim()
    .regex(/^\d*[.,]?\d+$/, rule)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(least, rule).max(most, rule));
}

export function fuelTotalsFormSchema(
  opened: FuelTotals,
  measure: TypedFuelTotals['measure'],
  unit: MassUnit,
): z.ZodType<FuelTotals, TypedFuelTotals> {
  const byMass = z.object({
    fobBeforeUpliftKg: blankOr(typedMassSchema(unit, opened.fobBeforeUpliftKg)),
    measure: z.literal(measure),
    uplift: blankOr(typedMassSchema(unit, opened.upliftKg)),
    density: z.string(),
    upliftReceipt: optionalRemark,
    fuelUsedKg: blankOr(typedMassSchema(unit, opened.fuelUsedKg)),
  });
  if (measure === 'mass')
    return byMass.transform((saved) => ({ ...saved, upliftKg: saved.uplift, upliftVolume: null }));

  return byMass
    .extend({
      uplift: typedFigureSchema(VOLUME_UNITS[measure].symbol, MAX_VOLUME),
      density: densitySchema(measure),
    })
    .transform((saved) => {
      const upliftVolume = { amount: saved.uplift, unit: measure, density: saved.density };
      const upliftKg = isEqual(upliftVolume, opened.upliftVolume)
        ? opened.upliftKg
        : massOfVolume(upliftVolume, unit);
      return { ...saved, upliftKg, upliftVolume };
    });
}

export function fuelTotalsChanges(opened: FuelTotals, saved: FuelTotals): EntryBody[] {
  const hasChanged = (field: keyof FuelTotals): boolean => !isEqual(saved[field], opened[field]);
  const { upliftKg, upliftVolume: volume, upliftReceipt } = saved;
  const bodies = (['fobBeforeUpliftKg', 'fuelUsedKg'] as const)
    .filter(hasChanged)
    .map((field): EntryBody => ({ kind: 'fuel', field, value: saved[field] }));
  if (hasChanged('upliftKg') || hasChanged('upliftVolume'))
    bodies.push({ kind: 'fuel', field: 'upliftKg', value: upliftKg, ...(volume && { volume }) });
  if (hasChanged('upliftReceipt'))
    bodies.push({ kind: 'remark', field: 'upliftReceipt', value: upliftReceipt });
  return bodies;
}
