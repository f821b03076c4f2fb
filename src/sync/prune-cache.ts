import { minutesInDay } from 'date-fns/constants';

import { minutesAfter } from '@/core/aviation/time';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { jobsFor } from '@/store/entries-store';
import type { SyncContext } from '@/sync/sync-context';

const KEEP_BRIEFING_MINUTES = 30 * minutesInDay;

// Frees space that only downloads take up. A flight with unsent work is never touched.
export function pruneCache({ stores, services }: SyncContext): void {
  const { pilot, flights, briefings, outbox } = stores;

  function isFinishedWith(flight: Flight): boolean {
    const endedUtc =
      flight.receivedUtc ?? flight.removals.find(({ pilotId }) => pilotId === pilot.id)?.removedUtc;
    if (!endedUtc || services.now() < minutesAfter(endedUtc, KEEP_BRIEFING_MINUTES)) return false;
    return jobsFor(outbox.jobs(), flightIdsOf(flight)).length === 0;
  }

  for (const flightId of briefings.updates.ids()) {
    const flight = flights.get(flightId);
    if (!flight || !isFinishedWith(flight)) continue;
    services.chartFiles.keepOnly(flightId, []);
    briefings.remove(flightId);
  }
}
