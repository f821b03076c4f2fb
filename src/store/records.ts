import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreName } from '@/services/types';
import type { Storage } from '@/store/storage';

// Records of one shape, each under its own key and read only when first asked for.
export type Records<Value> = {
  changes: StoreApi<number>;
  // Gives the same object until the record changes. A damaged record reads as null.
  read: (id: string) => Value | null;
  // Does not open the record, so it knows only of damage that a read has found.
  has: (id: string) => boolean;
  write: (id: string, value: Value) => void;
  remove: (id: string) => void;
  ids: () => string[];
};

export function createRecords<Value>(
  { store, damage }: Storage,
  storeName: StoreName,
  folder: string,
  schema: z.ZodType<Value>,
): Records<Value> {
  const changes = createStore(() => 0);
  const loaded = new Map<string, Value | null>();
  const prefix = `${folder}/`;

  function load(id: string): Value | null {
    const text = store(storeName).get(prefix + id);
    if (text === undefined) return null;
    const [fault, value] = attempt(() => schema.parse(JSON.parse(text)));
    if (fault) damage.report(storeName, prefix + id);
    return value;
  }

  function announce(id: string, value: Value | null): void {
    loaded.set(id, value);
    damage.forget(storeName, prefix + id);
    changes.setState((count) => count + 1);
  }

  return {
    changes,
    read(id) {
      if (!loaded.has(id)) loaded.set(id, load(id));
      return loaded.get(id) ?? null;
    },
    has: (id) => (loaded.has(id) ? loaded.get(id) !== null : store(storeName).get(prefix + id) !== undefined),
    write(id, value) {
      // Storage comes first, so no screen shows what was not saved.
      store(storeName).set(prefix + id, JSON.stringify(value));
      announce(id, value);
    },
    remove(id) {
      store(storeName).remove(prefix + id);
      announce(id, null);
    },
    ids: () =>
      store(storeName)
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
