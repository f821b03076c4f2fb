import { formatFigure, formatKg } from '@/aviation/figures/format';
import { takeoffFuelOf } from '@/aviation/fuel/recalculate';
import type { FlightPlan, ReserveParts } from '@/aviation/plan/plan-schema';
import { formatMinutes } from '@/aviation/time/format';
import { minutesBetween } from '@/aviation/time/instant';

export type FuelLine = {
  label: string;
  kg: number | null;
  detail: string | null;
  // A part is counted in the reserve above it.
  kind: 'item' | 'part' | 'total';
};

// "OFP 2". Some planning systems put the letters in the number itself.
export function planName({ ofpNumber }: Pick<FlightPlan, 'ofpNumber'>): string {
  return ofpNumber ? `OFP ${ofpNumber.replace(/^OFP[\s_-]*/i, '')}` : 'OFP with no number';
}

// "FL090 FL350"
export function plannedLevels({ cruiseLevels }: FlightPlan): string | null {
  return cruiseLevels.map((level) => `FL${String(level).padStart(3, '0')}`).join(' ') || null;
}

// "527 NM"
export function plannedDistance({ distanceNm }: FlightPlan): string | null {
  return distanceNm === null ? null : `${formatFigure(Math.round(distanceNm))} NM`;
}

// "3 h 05"
export function plannedAirTime({ estimated: { takeoffUtc, landingUtc } }: FlightPlan): string | null {
  return takeoffUtc && landingUtc && formatMinutes(minutesBetween(takeoffUtc, landingUtc));
}

// "OFP 2 · 3 h 05 · block 10,220 kg"
export function planHeadline(plan: FlightPlan): string {
  const fuel = formatKg(plan.blockFuelKg);
  if (plan.isReroute) return `${planName(plan)} · made in flight with ${fuel}`;
  return [planName(plan), plannedAirTime(plan), `block ${fuel}`].filter(Boolean).join(' · ');
}

// Most flights need no ETOPS or additional fuel, so those lines show only when it is carried.
function reserveLines(parts: ReserveParts): FuelLine[] {
  const endurance = parts.finalReserveMinutes === null ? null : formatMinutes(parts.finalReserveMinutes);
  const carried = [
    { label: 'ETOPS', kg: parts.etopsKg, detail: null },
    { label: 'Additional', kg: parts.additionalKg, detail: null },
  ].filter(({ kg }) => kg);
  return [
    { label: 'Contingency', kg: parts.contingencyKg, detail: parts.contingencyPolicy },
    { label: 'Alternate', kg: parts.alternateKg, detail: parts.alternateIcao },
    { label: 'Final reserve', kg: parts.finalReserveKg, detail: endurance },
    ...carried,
  ].map((line) => ({ ...line, kind: 'part' }));
}

export function fuelBreakdown(plan: FlightPlan): FuelLine[] {
  const extra: FuelLine = { label: 'Extra', kg: plan.extraFuelKg, detail: null, kind: 'item' };
  return [
    { label: 'Trip', kg: plan.tripFuelKg, detail: null, kind: 'item' },
    { label: 'Reserve', kg: plan.reserveFuelKg, detail: null, kind: 'item' },
    ...reserveLines(plan.reserveParts),
    ...(plan.extraFuelKg ? [extra] : []),
    { label: 'Takeoff fuel', kg: takeoffFuelOf(plan), detail: null, kind: 'total' },
    { label: 'Taxi', kg: plan.taxiFuelKg, detail: null, kind: 'item' },
    { label: 'Block fuel', kg: plan.blockFuelKg, detail: null, kind: 'total' },
  ];
}
