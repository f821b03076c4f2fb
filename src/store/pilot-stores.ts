import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PartName } from '@/core/aviation/briefing/parts';
import type { User } from '@/core/aviation/user';
import { createBriefingsStore, type BriefingsStore } from '@/store/briefings-store';
import { createCompanyStore, type CompanyStore } from '@/store/company-store';
import { createEntriesStore, type EntriesStore } from '@/store/entries-store';
import { createFlightsStore, type FlightsStore } from '@/store/flights-store';
import { createOutboxStore, type OutboxStore } from '@/store/outbox-store';
import { UNFINISHED } from '@/store/part-store';
import { createPlansStore, type PlansStore } from '@/store/plans-store';
import { createSavedValue, createTable, type SavedValue, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';
import { createSyncCursors, type SyncCursors } from '@/store/sync-cursors';

// Steps done out of those known so far: the answer, then each chart file.
export type UpdateProgress = { done: number; total: number };

export type Activity = {
  isRefreshing: boolean;
  // Why the last refresh of the list failed
  refreshFailure: string | null;
  updates: Record<string, UpdateProgress | null>;
};

// All that the phone holds for the pilot who is signed in.
export type PilotStores = {
  pilot: User;
  outbox: OutboxStore;
  entries: EntriesStore;
  flights: FlightsStore;
  plans: PlansStore;
  briefings: BriefingsStore;
  company: CompanyStore;
  cursors: SyncCursors;
  // By flight, the newest revision that has been announced to the pilot
  seenRevisions: Table<string>;
  // Notes being written, under "<flight id>/…". They are unsent work, and outlast sign-out.
  drafts: Table<string>;
  // Each pilot's own choice, which outlasts sign-out
  sendsDiagnostics: SavedValue<boolean>;
  activity: StoreApi<Activity>;
};

export function createPilotStores(storage: Storage, pilot: User): PilotStores {
  const outbox = createOutboxStore(storage, pilot.id);
  return {
    pilot,
    outbox,
    entries: createEntriesStore(storage, outbox),
    flights: createFlightsStore(storage, outbox),
    plans: createPlansStore(storage, pilot.id),
    briefings: createBriefingsStore(storage),
    company: createCompanyStore(storage),
    cursors: createSyncCursors(storage),
    seenRevisions: createTable(storage, 'status', 'seen-revision', z.string()),
    drafts: createTable(storage, 'drafts', pilot.id, z.string()),
    sendsDiagnostics: createSavedValue(storage, 'device', `diagnostics-${pilot.id}`, z.boolean(), false),
    activity: createStore<Activity>(() => ({ isRefreshing: false, refreshFailure: null, updates: {} })),
  };
}

// Of each part that the phone holds whole
export function heldVersions(
  { briefings, company }: PilotStores,
  flightId: string,
): Partial<Record<PartName, string>> {
  const known = Object.entries({ ...briefings.known(flightId), ...company.known() });
  return Object.fromEntries(
    known.flatMap(([name, { items }]) => (items === UNFINISHED ? [] : [[name, items]])),
  );
}
