import { millisecondsInMinute } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/core/aviation/time';
import type { Services, Unsubscribe } from '@/services/types';

// Moves the clock as each minute turns, and on return, since timers sleep in the background.
export function keepTime(clock: StoreApi<Instant>, services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    const now = services.now();
    clock.setState(now);
    clearTimeout(timer);
    timer = setTimeout(tick, millisecondsInMinute - (Date.parse(now) % millisecondsInMinute));
  }

  tick();
  const stopListening = services.onForeground(tick);
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
