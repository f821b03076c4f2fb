import { minutesInHour } from 'date-fns/constants';

import { wholeMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

// In kg an hour. Where the plan states none, its final reserve is fuel for so many minutes of holding.
export function holdingFlow({ holdingFlowKgPerHour, reserveParts }: FlightPlan): number | null {
  const { finalReserveKg, finalReserveMinutes } = reserveParts;
  if (holdingFlowKgPerHour) return holdingFlowKgPerHour;
  return finalReserveKg && finalReserveMinutes
    ? (finalReserveKg * minutesInHour) / finalReserveMinutes
    : null;
}

// Rounded down, so any shortfall gives a negative figure.
export function holdingMinutes(kg: number | null, plan: FlightPlan): number | null {
  const flow = holdingFlow(plan);
  return kg === null || flow === null ? null : Math.floor((kg * minutesInHour) / flow);
}

// Rounded up, so that it lasts those minutes.
export function holdingFuel(minutes: number, plan: FlightPlan): number | null {
  const flow = holdingFlow(plan);
  return flow && wholeMass((flow * minutes) / minutesInHour, plan.massUnit, Math.ceil);
}
