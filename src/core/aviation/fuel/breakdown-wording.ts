import { takeoffFuelOf } from '@/core/aviation/fuel/recalculate';
import type { FuelItem } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { codeInWords } from '@/core/aviation/plan/plan-wording';

export type FuelLine = {
  label: string;
  kg: number | null;
  minutes: number | null;
  // Its reason, rule or airfield
  detail?: string | null;
  // A part is counted in the reserve above it.
  kind: 'item' | 'part' | 'total';
};

// A line for each reason that fuel is carried for. A plan that has yet to be read again has only their total.
function reasonLines(total: FuelLine, items: FuelItem[]): FuelLine[] {
  if (items.length === 0) return total.kg ? [total] : [];
  return items.map(({ reason, kg, minutes }) => ({
    ...total,
    kg,
    minutes,
    detail: reason && codeInWords(reason),
  }));
}

// Most flights need no ETOPS or additional fuel, so those lines show only when it is carried.
function reserveLines({ reserveParts: parts, fuelMinutes, additionalFuels }: FlightPlan): FuelLine[] {
  const kind = 'part';
  const etops: FuelLine = { kind, label: 'ETOPS', kg: parts.etopsKg, minutes: fuelMinutes.etops };
  return [
    {
      kind,
      label: 'Contingency',
      kg: parts.contingencyKg,
      minutes: fuelMinutes.contingency,
      detail: parts.contingencyPolicy,
    },
    {
      kind,
      label: 'Alternate',
      kg: parts.alternateKg,
      minutes: fuelMinutes.alternate,
      detail: parts.alternateIcao,
    },
    { kind, label: 'Final reserve', kg: parts.finalReserveKg, minutes: parts.finalReserveMinutes },
    ...(etops.kg ? [etops] : []),
    ...reasonLines({ kind, label: 'Additional', kg: parts.additionalKg, minutes: null }, additionalFuels),
  ];
}

export function fuelBreakdown(plan: FlightPlan): FuelLine[] {
  const { trip, takeoff, taxi, block } = plan.fuelMinutes;
  return [
    { kind: 'item', label: 'Trip', kg: plan.tripFuelKg, minutes: trip },
    { kind: 'item', label: 'Reserve', kg: plan.reserveFuelKg, minutes: null },
    ...reserveLines(plan),
    ...reasonLines({ kind: 'item', label: 'Extra', kg: plan.extraFuelKg, minutes: null }, plan.extraFuels),
    { kind: 'total', label: 'Takeoff fuel', kg: takeoffFuelOf(plan), minutes: takeoff },
    { kind: 'item', label: 'Taxi', kg: plan.taxiFuelKg, minutes: taxi },
    { kind: 'total', label: 'Block fuel', kg: plan.blockFuelKg, minutes: block },
  ];
}
