import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Shelf, ShelfName } from '@/services/types';

// Stored records that could not be read. They are skipped and left as they are.
export type DamageStore = {
  state: StoreApi<{ unseenCount: number }>;
  report: (shelf: ShelfName, key: string) => void;
  forget: (shelf: ShelfName, key: string) => void;
  isIn: (shelf: ShelfName) => boolean;
  markSeen: () => void;
};

export function createDamageStore(device: Shelf): DamageStore {
  const state = createStore(() => ({ unseenCount: 0 }));
  const places = new Set<string>();
  const seenKey = (place: string): string => `damage-seen/${place}`;

  function recount(): void {
    state.setState({ unseenCount: [...places].filter((place) => !device.get(seenKey(place))).length });
  }

  return {
    state,
    report(shelf, key) {
      places.add(`${shelf}/${key}`);
      // Records are read while a screen renders, when React allows no change of state.
      void Promise.resolve().then(recount);
    },
    forget(shelf, key) {
      if (places.delete(`${shelf}/${key}`)) recount();
    },
    isIn: (shelf) => [...places].some((place) => place.startsWith(`${shelf}/`)),
    markSeen() {
      for (const place of places) device.set(seenKey(place), 'yes');
      recount();
    },
  };
}
