import { maxBy, omit } from 'es-toolkit';

import { totalOf } from '@/core/aviation/figures';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { isAllFuelExplained, sumErrorsOf, type Masses } from '@/core/aviation/plan/sums';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { kgOf, minutesOf, wholeOrNull } from '@/core/readers/files/xml-values';
import { airfieldOf, icaoOf, isDestinationAlternate } from '@/core/readers/plan/airfields';
import { roundMasses, roundReserveParts } from '@/core/readers/plan/rounding';

type PlanMasses = Pick<FlightPlan, Extract<keyof FlightPlan, `${string}Kg`> | 'reserveParts' | 'sumErrors'>;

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

// Either limit can be the lower one. A limit of zero is a placeholder.
function limitOf(weight: MaybeElement): number | null {
  const limits = ['StructuralLimit/Value', 'OperationalLimit/Value'].flatMap(
    (path) => kgOf(first(weight, path)) || [],
  );
  return limits.length > 0 ? Math.round(Math.min(...limits)) : null;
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
  const fuelAt = (...paths: string[]): number | null =>
    totalOf(paths.flatMap((path) => all(fuel, path)).map(estimatedKg));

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
  const exact: Masses = {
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
  const rounded = roundMasses(exact);
  const reserveFuelKg = lacksPart && !isAllFuelExplained(exact) ? null : rounded.reserveFuelKg;
  return {
    ...omit(rounded, ['takeoffFuelKg']),
    reserveFuelKg,
    mzfwKg: limitOf(zeroFuel),
    mtowKg: limitOf(takeoff),
    mlwKg: limitOf(landing),
    tankCapacityKg:
      wholeOrNull(kgOf(first(fuel, 'PossibleExtraFuel/MaximumFuelWeight/Weight/Value'))) || null,
    reserveParts: {
      ...roundReserveParts(reserveParts, reserveFuelKg),
      contingencyPolicy: attribute(first(fuel, 'ContingencyFuel/ContingencyPolicy'), 'policyName'),
      alternateIcao: icaoOf(first(alternate, 'Airport')),
      finalReserveMinutes: minutesOf(textAt(finalReserve, 'Duration/Value')),
    },
    // From whole kilograms, so that the crew get the same sum from the figures on screen
    sumErrors: sumErrorsOf(rounded),
  };
}
