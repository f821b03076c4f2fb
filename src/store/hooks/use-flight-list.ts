import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Flight } from '@/core/records/flight/flight-record';
import { createDerived } from '@/store/derived';
import { standingOf, type FlightStanding } from '@/store/flight-status';
import { usePilotStores, useWatched } from '@/store/hooks/contexts';
import type { Activity, PilotStores } from '@/store/pilot-stores';
import { watchAll, type Watchable } from '@/store/watchable';

const NO_CHANGES = watchAll([]);

type StandingsReader = {
  changes: Watchable;
  one: (flight: Flight) => FlightStanding;
  all: () => FlightStanding[];
};

// An unchanged flight keeps its object, so only the rows that changed are drawn again.
function createStandingsReader(stores: PilotStores): StandingsReader {
  const { flights, entries, briefings, outbox } = stores;
  const deriveOne = createDerived<FlightStanding>();
  const deriveAll = createDerived<FlightStanding[]>();

  function one(flight: Flight): FlightStanding {
    const standing = standingOf(stores, flight);
    return deriveOne(flight.id, [flight, standing.state, standing.upload], () => standing);
  }

  function all(): FlightStanding[] {
    const standings = flights.all().map(one);
    return deriveAll('all', standings, () =>
      [...standings].sort((a, b) => Date.parse(a.header.etdUtc) - Date.parse(b.header.etdUtc)),
    );
  }

  return { changes: watchAll([flights.state, entries.changes, briefings.changes, outbox.state]), one, all };
}

function useStandingsReader(): StandingsReader {
  const stores = usePilotStores();
  return useMemo(() => createStandingsReader(stores), [stores]);
}

// Earliest departure first. A list that is out of sight does not listen, so history adds nothing to a tap.
export function useFlightStandings(isInSight: boolean): FlightStanding[] {
  const reader = useStandingsReader();
  return useWatched(isInSight ? reader.changes : NO_CHANGES, reader.all);
}

export function useFlightStanding(flightId: string): FlightStanding | null {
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
