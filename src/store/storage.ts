import { memoize } from 'es-toolkit';
import type { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';
import type { Services, StoreName } from '@/services/types';
import { createDamageStore, type DamageStore } from '@/store/damage-store';
import { migrateStorage } from '@/store/storage-migrations';

// What the ground can send again. The other stores hold settings and work that exists nowhere else.
const CACHE_STORES: StoreName[] = ['flights', 'entries', 'status', 'plans', 'briefings'];

// MMKV gives no reason for a failed write, and grows a file by doubling it.
const NEARLY_FULL_BYTES = 100 * 1024 * 1024;

// Checked JSON records in the phone's key-value stores
export type Storage = {
  // Those under `folder/`, without that prefix
  keys: (store: StoreName, folder: string) => string[];
  // Null when the record is absent or damaged
  read: <Value>(store: StoreName, key: string, schema: z.ZodType<Value>) => Value | null;
  // Both throw a Refusal when nothing was changed.
  write: (store: StoreName, key: string, value: unknown) => void;
  remove: (store: StoreName, key: string) => void;
  clearCache: () => void;
  damage: DamageStore;
};

// Throws a Refusal, having changed nothing, when a newer version of the app wrote the data.
export function openStorage({ openStore, freeBytes, log }: Services): Storage {
  const open = memoize(openStore);
  const damage = createDamageStore(open('device'));

  function change(store: StoreName, work: () => void): void {
    try {
      work();
    } catch (cause) {
      if (cause instanceof Refusal) throw cause;
      log.write(`A write to ${store} failed`, cause);
      const advice =
        freeBytes() < NEARLY_FULL_BYTES
          ? 'this phone’s storage is full. Free some space and try again.'
          : 'this phone could not write to its storage. Try again, or restart the app.';
      throw new Refusal(`Not saved: ${advice}`, { cause });
    }
  }

  change('device', () => migrateStorage(open));
  return {
    damage,
    keys: (store, folder) =>
      open(store)
        .keys()
        .filter((key) => key.startsWith(`${folder}/`))
        .map((key) => key.slice(folder.length + 1)),
    read(store, key, schema) {
      const text = open(store).get(key);
      try {
        return text === undefined ? null : schema.parse(JSON.parse(text));
      } catch (error) {
        log.write(`A record in ${store} is damaged`, error);
        damage.add(store, key);
        return null;
      }
    },
    write(store, key, value) {
      change(store, () => open(store).set(key, JSON.stringify(value)));
      damage.forget(store, key);
    },
    remove(store, key) {
      change(store, () => open(store).remove(key));
      damage.forget(store, key);
    },
    clearCache: () => CACHE_STORES.forEach((store) => open(store).clear()),
  };
}

// Work that is still under way at sign-out must not write into the next pilot's cache.
export function writableWhile(storage: Storage, isSignedIn: () => boolean): Storage {
  function writable(): Storage {
    if (!isSignedIn()) throw new Refusal('Not saved: you are signed out.');
    return storage;
  }
  return {
    ...storage,
    write: (store, key, value) => writable().write(store, key, value),
    remove: (store, key) => writable().remove(store, key),
  };
}

// For bookkeeping that the app can do without. The failed write is already in the log.
export function ifStorageAllows(save: () => void): void {
  try {
    save();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
