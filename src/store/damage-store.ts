import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore, StoreName } from '@/services/types';

// Stored records that could not be read. They are skipped and left as they are.
export type DamageStore = {
  state: StoreApi<{ unseenCount: number }>;
  report: (store: StoreName, key: string) => void;
  forget: (store: StoreName, key: string) => void;
  isIn: (store: StoreName) => boolean;
  markSeen: () => void;
};

export function createDamageStore(device: KeyValueStore): DamageStore {
  const state = createStore(() => ({ unseenCount: 0 }));
  const places = new Set<string>();
  const seenKey = (place: string): string => `damage-seen/${place}`;

  function recount(): void {
    state.setState({ unseenCount: [...places].filter((place) => !device.get(seenKey(place))).length });
  }

  return {
    state,
    report(store, key) {
      places.add(`${store}/${key}`);
      // Records are read while a screen renders, when React allows no change of state.
      void Promise.resolve().then(recount);
    },
    forget(store, key) {
      if (places.delete(`${store}/${key}`)) recount();
    },
    isIn: (store) => [...places].some((place) => place.startsWith(`${store}/`)),
    markSeen() {
      for (const place of places) device.set(seenKey(place), 'yes');
      recount();
    },
  };
}
