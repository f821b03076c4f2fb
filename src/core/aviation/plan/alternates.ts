import type { Airfield, FlightPlan } from '@/core/aviation/plan/plan-schema';

export function isDestinationAlternate({ role, isTakeoffAlternate }: Airfield): boolean {
  return role === 'alt' && !isTakeoffAlternate;
}

export function isFuelledAlternate(airfield: Airfield, { reserveParts }: FlightPlan): boolean {
  return isDestinationAlternate(airfield) && airfield.icao === reserveParts.alternateIcao;
}
