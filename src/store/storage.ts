import { memoize } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import type { OpenShelf, Shelf, ShelfName } from '@/services/types';
import { createDamageStore, type DamageStore } from '@/store/damage-store';

// Raise it, with a migration, when a stored shape changes.
const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

// What the ground can send again. The other shelves hold settings and work that exists nowhere else.
const CACHE_SHELVES: ShelfName[] = ['flights', 'entries', 'status', 'plans', 'briefings'];

export type Storage = { shelf: OpenShelf; damage: DamageStore };

function explainingFailedWrites(shelf: Shelf): Shelf {
  return {
    ...shelf,
    set(key, value) {
      try {
        shelf.set(key, value);
      } catch (cause) {
        throw new Refusal('Not saved: this phone’s storage is full. Free some space and try again.', {
          cause,
        });
      }
    },
  };
}

// Throws a Refusal, having changed nothing, when a newer version of the app wrote the data.
export function openStorage(openShelf: OpenShelf): Storage {
  const shelf = memoize((name: ShelfName) => explainingFailedWrites(openShelf(name)));
  const device = shelf('device');
  const format = device.get(FORMAT_KEY);
  if (format === undefined) device.set(FORMAT_KEY, String(FORMAT_VERSION));
  if (Number(format) > FORMAT_VERSION) {
    throw new Refusal('A newer version of Chocks saved the data on this phone. Update the app to open it.');
  }
  return { shelf, damage: createDamageStore(device) };
}

export function clearCache(storage: Storage): void {
  for (const name of CACHE_SHELVES) storage.shelf(name).clear();
}

// Work that is still under way at sign-out must not write into the next pilot's cache.
export function writableWhile(storage: Storage, isSignedIn: () => boolean): Storage {
  function shelf(name: ShelfName): Shelf {
    function writable(): Shelf {
      if (!isSignedIn()) throw new Refusal('Not saved: you are signed out.');
      return storage.shelf(name);
    }
    return {
      ...storage.shelf(name),
      set: (key, value) => writable().set(key, value),
      remove: (key) => writable().remove(key),
    };
  }
  return { ...storage, shelf: memoize(shelf) };
}
