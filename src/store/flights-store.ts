import { isEqual, uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { flightRecordSchema, withImport, type Flight } from '@/core/records/flight/flight-record';
import type { OutboxStore } from '@/store/outbox-store';
import { createRecords } from '@/store/records';
import type { Storage } from '@/store/storage';

export type FlightsStore = {
  state: StoreApi<{ flights: ReadonlyMap<string, Flight> }>;
  all: () => Flight[];
  // The ground's copy with the pilot's unsent imports applied
  get: (flightId: string) => Flight | null;
  groundCopy: (flightId: string) => Flight | null;
  // Ignores a copy older than the one held, since answers can arrive out of order.
  save: (flight: Flight) => void;
  showImport: (flightId: string) => void;
  remove: (flightId: string) => void;
};

export function createFlightsStore(storage: Storage, outbox: OutboxStore): FlightsStore {
  const records = createRecords(storage, 'flights', 'flight', flightRecordSchema);

  function unsentImports(): EntryOf<'import'>[] {
    return entriesOfKind(
      outbox.jobs().map(({ entry }) => entry),
      'import',
    );
  }

  function load(flightIds: string[], flights: Map<string, Flight>): Map<string, Flight> {
    const imports = unsentImports();
    for (const id of flightIds) {
      const flight = imports
        .filter((entry) => entry.flightId === id)
        .reduce<Flight | null>((existing, entry) => withImport(existing, id, entry), records.read(id));
      if (flight) flights.set(id, flight);
      else flights.delete(id);
    }
    return flights;
  }

  const storedIds = uniq([...records.ids(), ...unsentImports().flatMap(({ flightId }) => flightId ?? [])]);
  const state: FlightsStore['state'] = createStore<{ flights: ReadonlyMap<string, Flight> }>(() => ({
    flights: load(storedIds, new Map()),
  }));

  function reload(flightId: string): void {
    state.setState(({ flights }) => ({ flights: load([flightId], new Map(flights)) }));
  }

  return {
    state,
    all: () => [...state.getState().flights.values()],
    get: (flightId) => state.getState().flights.get(flightId) ?? null,
    groundCopy: records.read,
    save(flight) {
      const existing = records.read(flight.id);
      if (existing && (existing.lastUpdatedUtc > flight.lastUpdatedUtc || isEqual(existing, flight))) return;
      records.write(flight.id, {
        ...flight,
        receivedUtc: flight.receivedUtc ?? existing?.receivedUtc ?? null,
      });
      reload(flight.id);
    },
    showImport: reload,
    remove(flightId) {
      records.remove(flightId);
      reload(flightId);
    },
  };
}
