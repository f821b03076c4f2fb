import { mapValues, maxBy, omit } from 'es-toolkit';

import { totalOf } from '@/core/aviation/figures';
import type { MassUnit } from '@/core/aviation/mass';
import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import type { FuelItem, LimitKind } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { isAllFuelExplained, sumErrorsOf, type Masses } from '@/core/aviation/plan/sums';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { kgOf, minutesOf } from '@/core/readers/files/xml-values';
import { airfieldOf, icaoOf } from '@/core/readers/plan/airfields';

type MassField = Exclude<Extract<keyof FlightPlan, `${string}Kg`>, `${string}PerTonneKg`>;
type PlanMasses = Pick<
  FlightPlan,
  | MassField
  | 'massUnit'
  | 'limitKinds'
  | 'reserveParts'
  | 'fuelMinutes'
  | 'additionalFuels'
  | 'extraFuels'
  | 'sumErrors'
>;

const ADDITIONAL_FUEL_PATHS = ['AdditionalFuels/AdditionalFuel', 'ContingencySavingsAdditionalFuel'];
const EXTRA_FUEL_PATHS = [
  'ExtraFuels/ExtraFuel',
  'ProtectedExtraFuels/ExtraFuel',
  'UnprotectedExtraFuels/ExtraFuel',
  'CaptainProtectedExtraFuel',
  'CaptainUnprotectedExtraFuel',
];

export function estimatedKg(line: MaybeElement): number | null {
  return kgOf(first(line, 'EstimatedWeight/Value'));
}

export function lineMinutes(line: MaybeElement): number | null {
  return minutesOf(textAt(line, 'Duration/Value'));
}

// That of the first of these lines that has a figure
function massUnitOf(lines: MaybeElement[]): MassUnit {
  const line = lines.find((candidate) => estimatedKg(candidate) !== null);
  return /lb/i.test(attribute(first(line, 'EstimatedWeight/Value'), 'unit') ?? '') ? 'lb' : 'kg';
}

// Either limit can be the lower one. A limit of zero is a placeholder.
function limitOf(weight: MaybeElement): { kg: number | null; kind: LimitKind } {
  const structuralKg = kgOf(first(weight, 'StructuralLimit/Value'));
  const operationalKg = kgOf(first(weight, 'OperationalLimit/Value'));
  if (operationalKg && operationalKg < (structuralKg || Infinity)) {
    return { kg: operationalKg, kind: 'operational' };
  }
  return structuralKg ? { kg: structuralKg, kind: 'structural' } : { kg: null, kind: null };
}

// Plans list every reason that they know, most with no fuel.
function fuelItemsOf(lines: XmlElement[]): FuelItem[] {
  return lines.filter(estimatedKg).map((line) => ({
    reason: attribute(line, 'reason'),
    kg: estimatedKg(line),
    minutes: lineMinutes(line),
  }));
}

// Several alternates are listed, but fuel is carried for only one.
function fuelledAlternateOf(lines: XmlElement[]): MaybeElement {
  const candidates = lines.filter((line) =>
    airfieldOf(first(line, 'Airport'), 'alt').every(isDestinationAlternate),
  );
  const primaries = candidates.filter(
    (line) => attribute(first(line, 'Airport'), 'airportFunction') === 'PrimaryArrivalAlternateAirport',
  );
  return maxBy(primaries.length > 0 ? primaries : candidates, (line) => estimatedKg(line) ?? 0);
}

export function readMasses(plan: XmlElement): PlanMasses {
  const fuel = first(plan, 'FuelHeader');
  const zeroFuel = first(plan, 'WeightHeader/ZeroFuelWeight');
  const takeoff = first(plan, 'WeightHeader/TakeoffWeight');
  const landing = first(plan, 'WeightHeader/LandingWeight');
  const limits = mapValues({ mzfw: zeroFuel, mtow: takeoff, mlw: landing }, limitOf);
  const linesAt = (paths: string[]): XmlElement[] => paths.flatMap((path) => all(fuel, path));
  const fuelAt = (...paths: string[]): number | null => totalOf(linesAt(paths).map(estimatedKg));
  const minutesAt = (path: string): number | null => lineMinutes(first(fuel, path));

  const alternate = fuelledAlternateOf(all(fuel, 'AlternateFuels/AlternateFuel'));
  const finalReserve =
    first(alternate, 'FinalReserve') ??
    first(fuel, 'NoAlternateFinalReserve') ??
    first(fuel, 'FinalReserve') ??
    first(fuel, 'AlternateFuels/AlternateFuel/FinalReserve');
  const reserveParts = {
    contingencyKg: fuelAt('ContingencyFuel'),
    alternateKg: estimatedKg(alternate),
    finalReserveKg: estimatedKg(finalReserve),
    etopsKg: fuelAt('ETOPSFuel'),
    additionalKg: fuelAt(...ADDITIONAL_FUEL_PATHS),
  };
  const masses: Masses = {
    zfwKg: estimatedKg(zeroFuel),
    towKg: estimatedKg(takeoff),
    lwKg: estimatedKg(landing),
    blockFuelKg: fuelAt('BlockFuel'),
    taxiFuelKg: fuelAt('TaxiFuel'),
    takeoffFuelKg: fuelAt('TakeOffFuel'),
    tripFuelKg: fuelAt('TripFuel'),
    reserveFuelKg: totalOf(Object.values(reserveParts)),
    extraFuelKg: fuelAt(...EXTRA_FUEL_PATHS),
  };

  // A reserve with a part missing would give a comfortable, false margin.
  const lacksPart = reserveParts.finalReserveKg === null || (alternate && reserveParts.alternateKg === null);
  return {
    ...omit(masses, ['takeoffFuelKg']),
    reserveFuelKg: lacksPart && !isAllFuelExplained(masses) ? null : masses.reserveFuelKg,
    massUnit: massUnitOf([first(fuel, 'BlockFuel'), first(fuel, 'TripFuel'), takeoff, zeroFuel]),
    dryOperatingKg: estimatedKg(first(plan, 'WeightHeader/DryOperatingWeight')),
    payloadKg: estimatedKg(first(plan, 'WeightHeader/Load')),
    mzfwKg: limits.mzfw.kg,
    mtowKg: limits.mtow.kg,
    mlwKg: limits.mlw.kg,
    limitKinds: mapValues(limits, ({ kind }) => kind),
    tankCapacityKg: kgOf(first(fuel, 'PossibleExtraFuel/MaximumFuelWeight/Weight/Value')) || null,
    reserveParts: {
      ...reserveParts,
      contingencyPolicy: attribute(first(fuel, 'ContingencyFuel/ContingencyPolicy'), 'policyName'),
      alternateIcao: icaoOf(first(alternate, 'Airport')),
      finalReserveMinutes: lineMinutes(finalReserve),
    },
    fuelMinutes: {
      trip: minutesAt('TripFuel'),
      contingency: minutesAt('ContingencyFuel'),
      alternate: lineMinutes(alternate),
      etops: minutesAt('ETOPSFuel'),
      takeoff: minutesAt('TakeOffFuel'),
      taxi: minutesAt('TaxiFuel'),
      block: minutesAt('BlockFuel'),
    },
    additionalFuels: fuelItemsOf(linesAt(ADDITIONAL_FUEL_PATHS)),
    extraFuels: fuelItemsOf(linesAt(EXTRA_FUEL_PATHS)),
    sumErrors: sumErrorsOf(masses),
  };
}
