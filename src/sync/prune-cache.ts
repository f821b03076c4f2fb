import { minutesAfter } from '@/core/aviation/time';
import { flightStatusOf } from '@/store/flight-status';
import type { SyncContext } from '@/sync/sync-context';

const KEEP_BRIEFING_MINUTES = 30 * 24 * 60;
const KEEP_REASSIGNED_MINUTES = 24 * 60;

// Frees space that only downloads take up. A flight with unsent work is never touched.
export function pruneCache({ stores, services }: SyncContext): void {
  const { pilot, flights, plans, briefings, entries, drafts } = stores;
  const now = services.now();

  function removeBriefing(flightId: string): void {
    services.chartFiles.keepOnly(flightId, []);
    briefings.remove(flightId);
  }

  for (const flight of briefings.updates.ids().flatMap((id) => flights.get(id) ?? [])) {
    const isLongClosed = flight.receivedUtc && now > minutesAfter(flight.receivedUtc, KEEP_BRIEFING_MINUTES);
    if (isLongClosed && flightStatusOf(stores, flight).upload === 'sent') removeBriefing(flight.id);
  }

  // A flight that went to someone else leaves the list the day after, unless the pilot recorded on it.
  for (const flight of flights.all().filter(({ crewIds }) => !crewIds.includes(pilot.id))) {
    const hasOwnEntries = entries.of(flight.id).some(({ ownerId }) => ownerId === pilot.id);
    const hasDraft = drafts.ids().some((id) => id.startsWith(`${flight.id}/`));
    if (hasOwnEntries || hasDraft || now < minutesAfter(flight.etdUtc, KEEP_REASSIGNED_MINUTES)) continue;
    flights.remove(flight.id);
    removeBriefing(flight.id);
    for (const { revisionId } of flight.revisions) plans.remove(flight.id, revisionId);
  }
}
