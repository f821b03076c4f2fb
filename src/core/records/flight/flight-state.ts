import type { Entry } from '@/core/records/entries/entry-schema';
import { tripLogOf } from '@/core/records/trip/trip-log';

export type FlightState = 'assigned' | 'briefed' | 'signedOff' | 'inProgress' | 'closed';

export const STATE_LABELS: Record<FlightState, string> = {
  assigned: 'Assigned',
  briefed: 'Briefed',
  signedOff: 'Signed off',
  inProgress: 'In progress',
  closed: 'Closed',
};

function hasClose(entries: readonly Entry[]): boolean {
  return entries.some((entry) => entry.kind === 'close');
}

// It follows what stands, so clearing a mistaken off-block takes the flight back.
export function hasLeft(entries: readonly Entry[]): boolean {
  return tripLogOf(entries).offBlockUtc !== null || hasClose(entries);
}

// On a phone these are its pilot's. In a report they are those of whichever pilot has come furthest.
type BriefingProgress = { isBriefed: boolean; isSigned: boolean };

export function flightState(
  entries: readonly Entry[],
  { isBriefed, isSigned }: BriefingProgress,
): FlightState {
  if (hasClose(entries)) return 'closed';
  if (hasLeft(entries)) return 'inProgress';
  if (isSigned) return 'signedOff';
  return isBriefed ? 'briefed' : 'assigned';
}
