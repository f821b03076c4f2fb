import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Flight } from '@/core/records/flight/flight-record';
import { createDerived } from '@/store/derived';
import { flightStatusOf, type FlightStatus } from '@/store/flight-status';
import { usePilotStores, useWatched } from '@/store/hooks/contexts';
import type { Activity, PilotStores } from '@/store/pilot-stores';
import { watchAll, type Watchable } from '@/store/watchable';

const NO_CHANGES = watchAll([]);

type StandingsReader = {
  changes: Watchable;
  one: (flight: Flight) => FlightStatus;
  all: () => FlightStatus[];
};

// An unchanged flight keeps its object, so only the rows that changed are drawn again.
function createStandingsReader(stores: PilotStores): StandingsReader {
  const { flights, entries, briefings, outbox } = stores;
  const deriveOne = createDerived<FlightStatus>();
  const deriveAll = createDerived<FlightStatus[]>();

  function one(flight: Flight): FlightStatus {
    const status = flightStatusOf(stores, flight);
    return deriveOne(flight.id, [flight, status.state, status.upload], () => status);
  }

  function all(): FlightStatus[] {
    const statuses = flights.all().map(one);
    return deriveAll('all', statuses, () =>
      [...statuses].sort((a, b) => Date.parse(a.header.etdUtc) - Date.parse(b.header.etdUtc)),
    );
  }

  return { changes: watchAll([flights.state, entries.changes, briefings.changes, outbox.state]), one, all };
}

function useStandingsReader(): StandingsReader {
  const stores = usePilotStores();
  return useMemo(() => createStandingsReader(stores), [stores]);
}

// Earliest departure first. A list that is out of sight does not listen, so history adds nothing to a tap.
export function useFlightStatuses(isInSight: boolean): FlightStatus[] {
  const reader = useStandingsReader();
  return useWatched(isInSight ? reader.changes : NO_CHANGES, reader.all);
}

export function useFlightStatus(flightId: string): FlightStatus | null {
  const { flights } = usePilotStores();
  const reader = useStandingsReader();
  return useWatched(reader.changes, () => {
    const flight = flights.get(flightId);
    return flight && reader.one(flight);
  });
}

export function useActivity(): Activity {
  return useStore(usePilotStores().activity);
}
