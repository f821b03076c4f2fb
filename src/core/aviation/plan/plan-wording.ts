import { lowerCase, upperFirst } from 'es-toolkit';

import { formatMass } from '@/core/aviation/mass';
import type { CriticalPoint, Defect } from '@/core/aviation/plan/detail-schemas';
import { formatLevel } from '@/core/aviation/plan/leg-wording';
import type { FlightKey, FlightPlan, SumError } from '@/core/aviation/plan/plan-schema';
import { minutesBetween } from '@/core/aviation/time';
import { formatMinutes } from '@/core/aviation/time-format';

// "OFP 2". Some planning systems put the letters in the number itself.
export function planName({ ofpNumber }: Pick<FlightPlan, 'ofpNumber'>): string {
  return ofpNumber ? `OFP ${ofpNumber.replace(/^OFP[\s_-]*/i, '')}` : 'OFP with no number';
}

// "FL090 FL350"
export function plannedLevels({ cruiseLevels }: FlightPlan): string | null {
  return cruiseLevels.map(formatLevel).join(' ') || null;
}

// "3 h 05"
export function plannedAirTime({ estimated: { takeoffUtc, landingUtc } }: FlightPlan): string | null {
  return takeoffUtc && landingUtc && formatMinutes(minutesBetween(takeoffUtc, landingUtc));
}

// "OFP 2 · 3 h 05 · block 10,220 kg"
export function planHeadline(plan: FlightPlan): string {
  const fuel = formatMass(plan.blockFuelKg, plan.massUnit);
  const figures = plan.isReroute ? [`made in flight with ${fuel}`] : [plannedAirTime(plan), `block ${fuel}`];
  return [planName(plan), ...figures, plan.isEtops && 'ETOPS'].filter(Boolean).join(' · ');
}

// CK101 EGPH-LPFR on 2027-01-15
export function describeFlightKey({ flightNumber, depIcao, destIcao, date }: FlightKey): string {
  return `${flightNumber} ${depIcao}-${destIcao} on ${date}`;
}

// "180 min". Null for a flight that is not ETOPS.
export function etopsRule({ isEtops, etopsRuleMinutes }: FlightPlan): string | null {
  if (!isEtops) return null;
  return etopsRuleMinutes === null ? 'No rule time' : `${etopsRuleMinutes} min`;
}

export function positionName({ name }: CriticalPoint): string {
  return name ?? 'the critical point';
}

// "MEL 32-42-1"
export function defectName({ kind, reference }: Defect): string {
  return [kind ?? 'Defect', reference].filter(Boolean).join(' ');
}

// "EconomicTankering" -> "Economic tankering". What a dispatcher typed stays as it is.
export function codeInWords(code: string): string {
  return /^[A-Z]?[a-z][A-Za-z]*$/.test(code) ? upperFirst(lowerCase(code)) : code;
}

const SUMS: Record<SumError['sum'], { name: string; formula: string }> = {
  blockFuel: { name: 'Block fuel', formula: 'takeoff fuel plus taxi fuel' },
  takeoffFuel: { name: 'Takeoff fuel', formula: 'the sum of trip, reserve and extra fuel' },
  takeoffWeight: { name: 'Takeoff weight', formula: 'zero fuel weight plus takeoff fuel' },
  landingWeight: { name: 'Landing weight', formula: 'takeoff weight less trip fuel' },
};

export function describeSumErrors({ sumErrors, massUnit }: FlightPlan): string[] {
  return sumErrors.map(
    ({ sum, statedKg, workedKg }) =>
      `${SUMS[sum].name} is ${formatMass(statedKg, massUnit)}, but ${SUMS[sum].formula} is ${formatMass(workedKg, massUnit)}.`,
  );
}
