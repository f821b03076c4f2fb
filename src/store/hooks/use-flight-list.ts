import { sortBy } from 'es-toolkit';
import { useStore } from 'zustand';

import type { Flight } from '@/core/records/flight/flight-record';
import { statusFrom, type FlightStatus, type StatusInputs } from '@/store/flight-status';
import { shownFlight, shownFlights } from '@/store/flights-store';
import { usePilotStores, useWhileInSight } from '@/store/hooks/contexts';
import type { Activity } from '@/store/pilot-stores';
import type { Rows } from '@/store/saved-stores';

function useStatusInputs(isInSight: boolean): StatusInputs & { flights: Rows<Flight> } {
  const { pilot, flights, entries, briefings, outbox } = usePilotStores();
  return {
    pilotId: pilot.id,
    flights: useWhileInSight(flights.state, isInSight),
    entries: useWhileInSight(entries.state, isInSight),
    updates: useWhileInSight(briefings.updates.state, isInSight),
    jobs: useWhileInSight(outbox.state, isInSight).jobs,
  };
}

// Earliest departure first
export function useFlightStatuses(isInSight: boolean): FlightStatus[] {
  const inputs = useStatusInputs(isInSight);
  const statuses = shownFlights(inputs.flights, inputs.jobs).map((flight) => statusFrom(inputs, flight));
  return sortBy(statuses, [({ header }) => header.etdUtc]);
}

export function useFlightStatus(flightId: string): FlightStatus | null {
  const inputs = useStatusInputs(true);
  const flight = shownFlight(inputs.flights, inputs.jobs, flightId);
  return flight && statusFrom(inputs, flight);
}

export function useActivity(): Activity {
  return useStore(usePilotStores().activity);
}
