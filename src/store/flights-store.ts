import { difference, isEqual, union } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { entriesOfKind } from '@/core/records/entries/merge';
import { flightIdsOf, storedFlightSchema, type Flight } from '@/core/records/flight/flight-record';
import { withImport } from '@/core/records/flight/revisions';
import { jobsFor } from '@/store/entries-store';
import type { OutboxStore, SyncJob } from '@/store/outbox-store';
import { createTable, rowIn, type Rows } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

export type FlightsStore = {
  // The ground's copies
  state: StoreApi<Rows<Flight>>;
  groundCopy: (flightId: string) => Flight | null;
  // These two apply the pilot's unsent imports.
  get: (flightId: string) => Flight | null;
  all: () => Flight[];
  // Ignores a copy older than the stored one, since answers can arrive out of order.
  save: (flight: Flight) => void;
  remove: (flightId: string) => void;
};

// The id of an import that has joined a flight of ops' gives that flight.
function groundCopyIn(rows: Rows<Flight>, flightId: string): Flight | null {
  if (rows.has(flightId)) return rowIn(rows, flightId);
  return (
    [...rows.values()].map((row) => row()).find((flight) => flight?.joinedIds.includes(flightId)) ?? null
  );
}

export function shownFlight(rows: Rows<Flight>, jobs: SyncJob[], flightId: string): Flight | null {
  const stored = groundCopyIn(rows, flightId);
  const unsent = jobsFor(jobs, stored ? flightIdsOf(stored) : [flightId]).map(({ entry }) => entry);
  return entriesOfKind(unsent, 'import').reduce(
    (flight, entry) => withImport(flight, flightId, entry),
    stored,
  );
}

export function shownFlights(rows: Rows<Flight>, jobs: SyncJob[]): Flight[] {
  const importedIds = jobs.filter(({ entry }) => entry.kind === 'import').map(({ entityId }) => entityId);
  const joinedIds = [...rows.values()].flatMap((row) => row()?.joinedIds ?? []);
  return difference(union([...rows.keys()], importedIds), joinedIds).flatMap(
    (id) => shownFlight(rows, jobs, id) ?? [],
  );
}

export function createFlightsStore(storage: Storage, outbox: OutboxStore): FlightsStore {
  const table = createTable(storage, 'flights', 'flight', storedFlightSchema);
  return {
    state: table.state,
    groundCopy: (flightId) => groundCopyIn(table.state.getState(), flightId),
    get: (flightId) => shownFlight(table.state.getState(), outbox.jobs(), flightId),
    all: () => shownFlights(table.state.getState(), outbox.jobs()),
    save(flight) {
      const stored = table.get(flight.id);
      if (stored && (stored.lastUpdatedUtc > flight.lastUpdatedUtc || isEqual(stored, flight))) return;
      table.save(flight.id, flight);
      flight.joinedIds.forEach(table.remove);
    },
    remove: table.remove,
  };
}
