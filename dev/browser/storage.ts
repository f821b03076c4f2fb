import type { OpenStore } from '@/services/types';

import { openKeptMap } from './kept-map';

export async function browserStorage(): Promise<OpenStore> {
  const kept = await openKeptMap<string>('storage');

  return (name) => {
    const prefix = `${name}/`;
    return {
      get: (key) => kept.get(prefix + key),
      set: (key, value) => kept.set(prefix + key, value),
      remove: (key) => kept.remove(prefix + key),
      keys: () => kept.keysUnder(prefix).map((key) => key.slice(prefix.length)),
      clear: () => kept.keysUnder(prefix).forEach(kept.remove),
    };
  };
}
