import { isEqual, union } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { entriesOfKind } from '@/core/records/entries/merge';
import { storedFlightSchema, type Flight } from '@/core/records/flight/flight-record';
import { withImport } from '@/core/records/flight/revisions';
import { unsentEntries } from '@/store/entries-store';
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

export function shownFlight(rows: Rows<Flight>, jobs: SyncJob[], flightId: string): Flight | null {
  const imports = entriesOfKind(unsentEntries(jobs, flightId), 'import');
  return imports.reduce((flight, entry) => withImport(flight, flightId, entry), rowIn(rows, flightId));
}

export function shownFlights(rows: Rows<Flight>, jobs: SyncJob[]): Flight[] {
  const importedIds = jobs.filter(({ entry }) => entry.kind === 'import').map(({ entityId }) => entityId);
  return union([...rows.keys()], importedIds).flatMap((id) => shownFlight(rows, jobs, id) ?? []);
}

export function createFlightsStore(storage: Storage, outbox: OutboxStore): FlightsStore {
  const table = createTable(storage, 'flights', 'flight', storedFlightSchema);
  return {
    state: table.state,
    groundCopy: table.get,
    get: (flightId) => shownFlight(table.state.getState(), outbox.jobs(), flightId),
    all: () => shownFlights(table.state.getState(), outbox.jobs()),
    save(flight) {
      const stored = table.get(flight.id);
      if (stored && (stored.lastUpdatedUtc > flight.lastUpdatedUtc || isEqual(stored, flight))) return;
      table.save(flight.id, { ...flight, receivedUtc: flight.receivedUtc ?? stored?.receivedUtc ?? null });
    },
    remove: table.remove,
  };
}
