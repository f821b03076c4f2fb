import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { StoreName } from '@/services/types';
import { createRecords } from '@/store/records';
import type { Storage } from '@/store/storage';

// A record of which there is only one.
export type StoredValue<Value> = {
  changes: StoreApi<number>;
  get: () => Value;
  set: (value: Value) => void;
  reset: () => void;
};

export function createStoredValue<Value>(
  storage: Storage,
  storeName: StoreName,
  name: string,
  schema: z.ZodType<Value>,
  initial: Value,
): StoredValue<Value> {
  const records = createRecords(storage, storeName, 'value', schema);
  return {
    changes: records.changes,
    get: () => records.read(name) ?? initial,
    set: (value) => records.write(name, value),
    reset: () => records.remove(name),
  };
}
