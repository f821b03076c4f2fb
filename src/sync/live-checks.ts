import { compact, sortBy, uniq } from 'es-toolkit';

import type { Unsubscribe } from '@/services/types';
import { currentFlight } from '@/store/current-flight';
import { flightStatusOf } from '@/store/flight-status';
import { fetchFlights } from '@/sync/receive';
import { handleFailure, waitAtMost, type SyncContext } from '@/sync/sync-context';

// Twice a minute, so that news is on the phone within one.
const CHECK_EVERY_MS = 30_000;
const LONGEST_WAIT_MS = 3000;

export type LiveChecks = {
  // Asks the ground about one flight. It resolves within three seconds, answered or not.
  checkFlight: (flightId: string) => Promise<void>;
  // Checks the flight that is open on screen now, and from then on with the current flight.
  watchFlight: (flightId: string) => Unsubscribe;
  // Timers sleep while the app is in the background, and so do the checks.
  keepChecking: () => Unsubscribe;
};

export function createLiveChecks(context: SyncContext): LiveChecks {
  const { stores, services } = context;
  const watchedIds = new Set<string>();

  async function check(flightIds: string[]): Promise<void> {
    const onTheGround = uniq(flightIds.flatMap((id) => stores.flights.groundCopy(id)?.id ?? []));
    if (!context.canCall() || onTheGround.length === 0) return;
    await fetchFlights(context, onTheGround).catch((error: unknown) =>
      handleFailure(context, 'A check failed', error),
    );
  }

  function checkInUse(): void {
    const statuses = sortBy(stores.flights.all(), ['etdUtc']).map((flight) => flightStatusOf(stores, flight));
    void check(compact([currentFlight(statuses, services.now())?.flight.id, ...watchedIds]));
  }

  return {
    checkFlight: (flightId) => waitAtMost(LONGEST_WAIT_MS, check([flightId])),
    watchFlight(flightId) {
      watchedIds.add(flightId);
      void check([flightId]);
      return () => void watchedIds.delete(flightId);
    },
    keepChecking() {
      const timer = setInterval(checkInUse, CHECK_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
