import type { Entry } from '@/core/records/entries/entry-schema';
import { signOffBy } from '@/core/records/flight/sign-off';

export type FlightState = 'assigned' | 'briefed' | 'signedOff' | 'inProgress' | 'closed';

export const STATE_LABELS: Record<FlightState, string> = {
  assigned: 'Assigned',
  briefed: 'Briefed',
  signedOff: 'Signed off',
  inProgress: 'In progress',
  closed: 'Closed',
};

type Standpoint = {
  pilotId: string;
  revisionId: string;
  // An update has succeeded since this revision came.
  isBriefed: boolean;
};

export function hasClose(entries: readonly Entry[]): boolean {
  return entries.some((entry) => entry.kind === 'close');
}

// Clearing the time afterwards does not undo it, because a state only moves forward.
export function hasGoneOffBlock(entries: readonly Entry[]): boolean {
  return entries.some((entry) => entry.kind === 'time' && entry.field === 'offBlockUtc' && entry.value);
}

export function flightState(entries: readonly Entry[], standpoint: Standpoint): FlightState {
  if (hasClose(entries)) return 'closed';
  if (hasGoneOffBlock(entries)) return 'inProgress';
  if (signOffBy(entries, standpoint.pilotId, standpoint.revisionId)) return 'signedOff';
  return standpoint.isBriefed ? 'briefed' : 'assigned';
}
