import type { FlightHeader, PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import type { Flight } from '@/core/records/flight/flight-record';
import { currentRevision, newRevision } from '@/core/records/flight/revisions';
import { flightStatusOf, type FlightStatus } from '@/store/flight-status';
import type { PilotStores } from '@/store/pilot-stores';
import { makeEntries } from '@/sync/record';
import type { SyncContext } from '@/sync/sync-context';

export type Duplicate = FlightStatus & { revision: PlanRevision | null; isSameRoute: boolean };

// The flight with this number and date. Where several legs share them, the one with the same airports.
export function findDuplicate(stores: PilotStores, header: FlightHeader): Duplicate | null {
  const duplicates = stores.flights
    .all()
    .map((flight) => flightStatusOf(stores, flight))
    .filter(
      (existing) =>
        existing.header.flightNumber === header.flightNumber && existing.header.date === header.date,
    )
    .filter((existing) => !existing.isReassigned)
    .map((existing) => ({
      ...existing,
      revision: stores.plans.get(existing.flight.id, existing.revisionId),
      isSameRoute: existing.header.depIcao === header.depIcao && existing.header.destIcao === header.destIcao,
    }));
  return duplicates.find(({ isSameRoute }) => isSameRoute) ?? duplicates[0] ?? null;
}

// Later than the revision that it replaces, even when this phone's clock is behind the server's.
function issueTime({ services, stores }: SyncContext, replaced: Flight | null): Instant {
  const earliest = replaced ? Date.parse(currentRevision(replaced, stores.pilot.id).issuedUtc) + 1 : 0;
  return new Date(Math.max(Date.parse(services.now()), earliest)).toISOString();
}

// Adds the plan as a new flight, or as a revision of `replacedId`, and gives the flight's id.
export function importPlan(
  context: SyncContext,
  { xml, document }: PlanFile,
  replacedId: string | null,
): string {
  const { flights, plans, outbox } = context.stores;
  const flightId = replacedId ?? context.services.newId();
  const issuedUtc = issueTime(context, flights.get(flightId));
  for (const entry of makeEntries(context, flightId, [
    { kind: 'import', header: document.header, issuedUtc },
  ])) {
    try {
      // The file comes first, so no job ever exists without it.
      plans.keepImport(newRevision({ xml, document }, flightId, entry.id), xml);
      outbox.add(entry);
    } catch (error) {
      plans.releaseImport(entry.id);
      throw error;
    }
  }

  return flightId;
}
