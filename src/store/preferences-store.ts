import { z } from 'zod';

import type { Storage } from '@/store/storage';
import { createStoredValue, type StoredValue } from '@/store/stored-value';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  sendsDiagnostics: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(storage: Storage): StoredValue<Preferences> {
  return createStoredValue<Preferences>(storage, 'device', 'preferences', preferencesSchema, {
    appearance: 'system',
    sendsDiagnostics: false,
  });
}
