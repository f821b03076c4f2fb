import type { FlightHeader, PlanDocument, PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { currentRevision, type Flight } from '@/core/records/flight/flight-record';
import { standingOf, type FlightStanding } from '@/store/flight-status';
import type { PilotStores } from '@/store/pilot-stores';
import { makeEntries } from '@/sync/record';
import type { Link } from '@/sync/sync-context';

export type PlanToImport = { xml: string; document: PlanDocument };

export type Duplicate = FlightStanding & { revision: PlanRevision | null; isSameRoute: boolean };

// The flight with this number and date. Where several legs share them, the one with the same airports.
export function findDuplicate(stores: PilotStores, header: FlightHeader): Duplicate | null {
  const duplicates = stores.flights
    .all()
    .map((flight) => standingOf(stores, flight))
    .filter((held) => held.header.flightNumber === header.flightNumber && held.header.date === header.date)
    .filter((held) => !held.isReassigned)
    .map((held) => ({
      ...held,
      revision: stores.plans.get(held.flight.id, held.revisionId),
      isSameRoute: held.header.depIcao === header.depIcao && held.header.destIcao === header.destIcao,
    }));
  return duplicates.find(({ isSameRoute }) => isSameRoute) ?? duplicates[0] ?? null;
}

// Later than the revision that it replaces, even when this phone's clock is behind the server's.
function issueTime({ services, stores }: Link, replaced: Flight | null): Instant {
  const earliest = replaced ? Date.parse(currentRevision(replaced, stores.pilot.id).issuedUtc) + 1 : 0;
  return new Date(Math.max(Date.parse(services.now()), earliest)).toISOString();
}

// Adds the plan as a new flight, or as a revision of `replacedId`, and gives the flight's id.
export function importPlan(link: Link, { xml, document }: PlanToImport, replacedId: string | null): string {
  const { flights, plans, entries } = link.stores;
  const flightId = replacedId ?? link.services.newId();
  const issuedUtc = issueTime(link, flights.get(flightId));
  for (const entry of makeEntries(link, flightId, [{ kind: 'import', header: document.flight, issuedUtc }])) {
    try {
      // The file comes first, so no job ever exists without it.
      plans.holdImport({ ...document, flightId, revisionId: entry.id }, xml);
      entries.add(entry);
    } catch (error) {
      plans.releaseImport(entry.id);
      throw error;
    }
  }
  flights.showImport(flightId);
  return flightId;
}
