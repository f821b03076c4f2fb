import { round } from 'es-toolkit';

import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { all, attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { celsiusOf, kgPerHourOf, knotsOf, numberOf, wholeOrNull } from '@/core/readers/files/xml-values';

type Performance = Pick<
  FlightPlan,
  | 'costIndex'
  | 'averageWindComponentKt'
  | 'averageIsaDeviationC'
  | 'performanceFactor'
  | 'holdingFlowKgPerHour'
  | 'extraBurnPerTonneKg'
  | 'savedBurnPerTonneKg'
  | 'tankeringAdvice'
>;
type WeightChange = 'Increase' | 'Decrease';

const TONNE_KG = 1000;

// The coefficient is the fuel to load for each unit that is to arrive.
function shareFromCoefficient(fuel: MaybeElement, change: WeightChange): number | null {
  const coefficient = numberOf(textAt(fuel, `TransportCoefficientInfo/${change}TransportCoefficient`));
  return coefficient ? 1 - 1 / coefficient : null;
}

function sharesFromAdjustments(fuel: MaybeElement, change: WeightChange): number[] {
  return all(fuel, 'Adjustments')
    .filter((adjustments) => attribute(adjustments, 'deviationReason') === 'TakeoffWeight')
    .flatMap((adjustments) => all(adjustments, 'AffectedItems'))
    .flatMap((items) => {
      const weight = numberOf(attribute(items, 'deviationReasonChange'));
      const trip = all(items, 'Adjustment').find((item) => attribute(item, 'affectedItem') === 'TripFuel');
      const burn = numberOf(trip?.text.trim() ?? null);
      if (!weight || !burn || attribute(items, 'unit') !== attribute(trip, 'unit')) return [];
      return change === (weight > 0 ? 'Increase' : 'Decrease') ? [burn / weight] : [];
    });
}

// A share is how much of a change in weight is burnt. Some producers' adjustments are new totals, which give none.
function burnPerTonneKg(fuel: MaybeElement, change: WeightChange): number | null {
  const shares = [shareFromCoefficient(fuel, change), ...sharesFromAdjustments(fuel, change)];
  const share = shares.find((candidate) => candidate !== null && candidate > 0 && candidate < 1);
  return share ? round(share * TONNE_KG, 1) : null;
}

export function readPerformance(plan: XmlElement): Performance {
  const header = first(plan, 'FlightPlanHeader');
  const route = first(header, 'RouteInformation');
  const fuel = first(plan, 'FuelHeader');
  return {
    costIndex: wholeOrNull(numberOf(textAt(route, 'CruiseProcedure/CostIndex/Value'))),
    averageWindComponentKt: knotsOf(first(route, 'AverageWindComponent/Value')),
    averageIsaDeviationC: celsiusOf(first(route, 'AverageISADeviation/Value')),
    performanceFactor: numberOf(textAt(header, 'PerformanceFactor')) || null,
    holdingFlowKgPerHour: kgPerHourOf(first(header, 'FuelFlowInformation/HoldingFuelFlow/Value')) || null,
    extraBurnPerTonneKg: burnPerTonneKg(fuel, 'Increase'),
    savedBurnPerTonneKg: burnPerTonneKg(fuel, 'Decrease'),
    tankeringAdvice: textAt(plan, 'TankeringInfo/TankeringAdvice'),
  };
}
