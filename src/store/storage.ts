import { memoize } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import type { OpenStore, KeyValueStore, StoreName } from '@/services/types';
import { createDamageStore, type DamageStore } from '@/store/damage-store';

// Raise it, with a migration, when a stored shape changes.
const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

// What the ground can send again. The other shelves hold settings and work that exists nowhere else.
const CACHE_STORES: StoreName[] = ['flights', 'entries', 'status', 'plans', 'briefings'];

export type Storage = { store: OpenStore; damage: DamageStore };

function explainingFailedWrites(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    set(key, value) {
      try {
        store.set(key, value);
      } catch (cause) {
        throw new Refusal('Not saved: this phone’s storage is full. Free some space and try again.', {
          cause,
        });
      }
    },
  };
}

// Throws a Refusal, having changed nothing, when a newer version of the app wrote the data.
export function openStorage(openStore: OpenStore): Storage {
  const store = memoize((name: StoreName) => explainingFailedWrites(openStore(name)));
  const device = store('device');
  const format = device.get(FORMAT_KEY);
  if (format === undefined) device.set(FORMAT_KEY, String(FORMAT_VERSION));
  if (Number(format) > FORMAT_VERSION) {
    throw new Refusal('A newer version of Chocks saved the data on this phone. Update the app to open it.');
  }
  return { store, damage: createDamageStore(device) };
}

export function clearCache(storage: Storage): void {
  for (const name of CACHE_STORES) storage.store(name).clear();
}

// Work that is still under way at sign-out must not write into the next pilot's cache.
export function writableWhile(storage: Storage, isSignedIn: () => boolean): Storage {
  function store(name: StoreName): KeyValueStore {
    function writable(): KeyValueStore {
      if (!isSignedIn()) throw new Refusal('Not saved: you are signed out.');
      return storage.store(name);
    }
    return {
      ...storage.store(name),
      set: (key, value) => writable().set(key, value),
      remove: (key) => writable().remove(key),
    };
  }
  return { ...storage, store: memoize(store) };
}
