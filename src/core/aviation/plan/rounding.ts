import { mapValues, maxBy, pick, sumBy } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { KG_IN_UNIT, wholeMass, withWholeMasses, type MassUnit } from '@/core/aviation/mass';
import { isFuelledAlternate } from '@/core/aviation/plan/alternates';
import type { FuelItem } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { plus, type Mass } from '@/core/aviation/plan/sums';

const TOTALS = [
  'zfwKg',
  'towKg',
  'lwKg',
  'blockFuelKg',
  'taxiFuelKg',
  'tripFuelKg',
  'reserveFuelKg',
  'extraFuelKg',
] as const;

const RESERVE_PARTS = ['contingencyKg', 'alternateKg', 'finalReserveKg', 'etopsKg', 'additionalKg'] as const;

type Totals = Pick<FlightPlan, (typeof TOTALS)[number]>;

// In this order, because the later ones are worked out from the earlier.
const FORMULAS: [keyof Totals, (totals: Totals) => Mass][] = [
  ['blockFuelKg', ({ towKg, taxiFuelKg, zfwKg }) => minus(plus(towKg, taxiFuelKg), zfwKg)],
  ['tripFuelKg', ({ towKg, lwKg }) => minus(towKg, lwKg)],
  [
    'reserveFuelKg',
    ({ blockFuelKg, taxiFuelKg, tripFuelKg, extraFuelKg }) =>
      minus(blockFuelKg, plus(taxiFuelKg, tripFuelKg, extraFuelKg ?? 0)),
  ],
];

// Rounded one by one to kilograms, a plan in pounds that is exactly at a limit can come out 1 kg over it.
// So three figures follow from the rounded others, keeping any whole units by which the plan's own sum is out.
function roundTotals(exact: Totals, unit: MassUnit): Totals {
  const rounded = withWholeMasses(exact, unit);
  for (const [name, formula] of FORMULAS) {
    const gapKg = minus(exact[name], formula(exact));
    const workedKg = formula(rounded);
    if (gapKg === null || workedKg === null || exact[name] === 0) continue;
    rounded[name] = workedKg + (Math.abs(gapKg) < KG_IN_UNIT[unit] ? 0 : wholeMass(gapKg, unit));
  }
  return rounded;
}

// The largest part takes up the rounding, so that the parts on screen add up to their total.
function roundParts<Name extends string>(
  parts: Record<Name, Mass>,
  totalKg: Mass,
  unit: MassUnit,
): Record<Name, Mass> {
  const rounded: Record<Name, Mass> = mapValues(parts, (kg: Mass) => kg && wholeMass(kg, unit));
  const names = Object.keys(parts) as Name[];
  const kgOfPart = (name: Name): number => rounded[name] ?? 0;
  const largest = maxBy(names, kgOfPart);
  if (totalKg === null || !largest) return rounded;
  return { ...rounded, [largest]: kgOfPart(largest) + totalKg - sumBy(names, kgOfPart) };
}

function roundItems(items: FuelItem[], totalKg: Mass, unit: MassUnit): FuelItem[] {
  const kgByIndex = roundParts(Object.fromEntries(items.map(({ kg }) => kg).entries()), totalKg, unit);
  return items.map((item, index) => ({ ...item, kg: kgByIndex[index] ?? null }));
}

// The plan with every mass a whole number of this unit. One that already is comes through unchanged.
export function planInUnit<Document extends PlanDocument>(document: Document, massUnit: MassUnit): Document {
  const { plan } = document;
  const totals = roundTotals(pick(plan, TOTALS), massUnit);
  const parts = roundParts(pick(plan.reserveParts, RESERVE_PARTS), totals.reserveFuelKg, massUnit);
  const addingUp = {
    ...document,
    plan: {
      ...plan,
      ...totals,
      massUnit,
      reserveParts: { ...plan.reserveParts, ...parts },
      additionalFuels: roundItems(plan.additionalFuels, parts.additionalKg, massUnit),
      extraFuels: roundItems(plan.extraFuels, totals.extraFuelKg, massUnit),
    },
    // The fuelled alternate shows the same figure as the reserve.
    airfields: document.airfields.map((airfield) =>
      isFuelledAlternate(airfield, plan) ? { ...airfield, diversionFuelKg: parts.alternateKg } : airfield,
    ),
  };
  return withWholeMasses(addingUp, massUnit);
}
