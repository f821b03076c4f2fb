import { once } from 'es-toolkit';
import type { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import type { StoreName } from '@/services/types';
import type { Storage } from '@/store/storage';

// zustand's own persist changes the state first and writes one blob. These write one record, and only then
// change the state, so no screen shows what was not saved.

export type SavedValue<Value> = {
  state: StoreApi<Value>;
  get: () => Value;
  save: (value: Value) => void;
  reset: () => void;
};

export function createSavedValue<Value>(
  storage: Storage,
  store: StoreName,
  name: string,
  schema: z.ZodType<Value>,
  initial: Value,
): SavedValue<Value> {
  const key = `value/${name}`;
  const state = createStore<Value>(() => storage.read(store, key, schema) ?? initial);
  return {
    state,
    get: state.getState,
    save(value) {
      storage.write(store, key, value);
      state.setState(value, true);
    },
    reset() {
      storage.remove(store, key);
      state.setState(initial, true);
    },
  };
}

// By id. A row is a function, so that it is read from storage only when first asked for. A damaged one gives null.
export type Rows<Value> = ReadonlyMap<string, () => Value | null>;

export type Table<Value> = {
  readonly state: StoreApi<Rows<Value>>;
  ids: () => string[];
  get: (id: string) => Value | null;
  save: (id: string, value: Value) => void;
  remove: (id: string) => void;
};

export function rowIn<Value>(rows: Rows<Value>, id: string): Value | null {
  return rows.get(id)?.() ?? null;
}

export function showRow<Value>(state: StoreApi<Rows<Value>>, id: string, value: Value): void {
  state.setState((rows) => new Map(rows).set(id, () => value), true);
}

export function createTable<Value>(
  storage: Storage,
  store: StoreName,
  folder: string,
  schema: z.ZodType<Value>,
): Table<Value> {
  let state: StoreApi<Rows<Value>> | undefined;

  function storedRows(): Rows<Value> {
    return new Map(
      storage
        .keys(store, folder)
        .map((id) => [id, once(() => storage.read(store, `${folder}/${id}`, schema))]),
    );
  }

  const table: Table<Value> = {
    // Made at first use, so a launch opens no plan or briefing.
    get state() {
      return (state ??= createStore(storedRows));
    },
    ids: () => [...table.state.getState().keys()],
    get: (id) => rowIn(table.state.getState(), id),
    save(id, value) {
      storage.write(store, `${folder}/${id}`, value);
      showRow(table.state, id, value);
    },
    remove(id) {
      storage.remove(store, `${folder}/${id}`);
      const rows = new Map(table.state.getState());
      if (rows.delete(id)) table.state.setState(rows, true);
    },
  };
  return table;
}
