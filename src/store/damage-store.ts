import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore, StoreName } from '@/services/types';

type DamagedRecord = { store: StoreName; key: string; isSeen: boolean };

// Stored records that could not be read. They are skipped and left as they are.
export type DamageStore = {
  state: StoreApi<{ records: DamagedRecord[] }>;
  add: (store: StoreName, key: string) => void;
  forget: (store: StoreName, key: string) => void;
  markSeen: () => void;
};

export function createDamageStore(device: KeyValueStore): DamageStore {
  const state: DamageStore['state'] = createStore(() => ({ records: [] as DamagedRecord[] }));
  const seenKey = (store: StoreName, key: string): string => `damage-seen/${store}/${key}`;

  function replace(store: StoreName, key: string, replacements: DamagedRecord[]): void {
    // Records are read while a screen renders, when React allows no change of state.
    void Promise.resolve().then(() => {
      const others = state
        .getState()
        .records.filter((record) => record.store !== store || record.key !== key);
      state.setState({ records: [...others, ...replacements] });
    });
  }

  return {
    state,
    add: (store, key) =>
      replace(store, key, [{ store, key, isSeen: Boolean(device.get(seenKey(store, key))) }]),
    forget: (store, key) => replace(store, key, []),
    markSeen() {
      const { records } = state.getState();
      for (const { store, key } of records) device.set(seenKey(store, key), 'yes');
      state.setState({ records: records.map((record) => ({ ...record, isSeen: true })) });
    },
  };
}
