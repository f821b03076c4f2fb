import { mapValues, maxBy, sumBy } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { plus, type Mass, type Masses } from '@/core/aviation/plan/sums';
import { wholeOrNull } from '@/core/readers/files/xml-values';

// In this order, because the later ones are worked out from the earlier.
const FORMULAS: [keyof Masses, (masses: Masses) => Mass][] = [
  ['blockFuelKg', ({ towKg, taxiFuelKg, zfwKg }) => minus(plus(towKg, taxiFuelKg), zfwKg)],
  ['takeoffFuelKg', ({ blockFuelKg, taxiFuelKg }) => minus(blockFuelKg, taxiFuelKg)],
  ['tripFuelKg', ({ towKg, lwKg }) => minus(towKg, lwKg)],
  [
    'reserveFuelKg',
    ({ blockFuelKg, taxiFuelKg, tripFuelKg, extraFuelKg }) =>
      minus(blockFuelKg, plus(taxiFuelKg, tripFuelKg, extraFuelKg ?? 0)),
  ],
];

// Rounded one by one, a plan in pounds that is exactly at a limit can come out 1 kg over it.
// So four figures follow from the rounded others, keeping any whole kilograms by which the plan's
// own sum is out. A plan in whole kilograms comes through unchanged.
export function roundMasses(exact: Masses): Masses {
  const rounded = mapValues(exact, wholeOrNull);
  for (const [name, formula] of FORMULAS) {
    const gapKg = minus(exact[name], formula(exact));
    const workedKg = formula(rounded);
    if (gapKg === null || workedKg === null || exact[name] === 0) continue;
    rounded[name] = workedKg + (Math.abs(gapKg) < 1 ? 0 : Math.round(gapKg));
  }
  return rounded;
}

// The largest part takes up the rounding, so that the parts on screen add up to their total.
export function roundParts<Name extends string>(
  parts: Record<Name, Mass>,
  totalKg: Mass,
): Record<Name, Mass> {
  const rounded: Record<Name, Mass> = mapValues(parts, wholeOrNull);
  const names = Object.keys(parts) as Name[];
  const kgOfPart = (name: Name): number => rounded[name] ?? 0;
  const largest = maxBy(names, kgOfPart);
  if (totalKg === null || !largest) return rounded;
  return { ...rounded, [largest]: kgOfPart(largest) + totalKg - sumBy(names, kgOfPart) };
}
