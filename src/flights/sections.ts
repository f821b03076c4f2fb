import type { Href } from 'expo-router';

import type { FlightState } from '@/core/records/flight/flight-state';

export const SECTIONS = [
  { value: 'briefing', label: 'Briefing' },
  { value: 'trip', label: 'Trip' },
  { value: 'scratch-pad', label: 'Scratch Pad' },
] as const;
export type Section = (typeof SECTIONS)[number]['value'];

export function sectionLink(flightId: string, section: Section): Href {
  return section === 'trip' ? `/flights/${flightId}/trip/log` : `/flights/${flightId}/${section}`;
}

export function openingSection(state: FlightState): Section {
  return state === 'inProgress' || state === 'closed' ? 'trip' : 'briefing';
}
