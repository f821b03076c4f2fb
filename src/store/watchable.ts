import type { Unsubscribe } from '@/services/types';

export type Watchable = { subscribe: (listener: () => void) => Unsubscribe };

// For a value that is worked out from several stores.
export function watchAll(sources: Watchable[]): Watchable {
  return {
    subscribe(listener) {
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
