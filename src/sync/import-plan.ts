import { sortBy } from 'es-toolkit';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { fingerprintOf } from '@/core/readers/plan/fingerprint';
import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import type { Flight, RevisionSummary } from '@/core/records/flight/flight-record';
import {
  currentRevision,
  factsOf,
  newRevision,
  revisionsFor,
  wasComputedBefore,
} from '@/core/records/flight/revisions';
import { flightStatusOf, type FlightStatus } from '@/store/flight-status';
import type { PilotStores } from '@/store/pilot-stores';
import { makeEntries } from '@/sync/record';
import type { SyncContext } from '@/sync/sync-context';

export type Duplicate = FlightStatus & {
  revision: PlanRevision | null;
  isSameRoute: boolean;
  // How the file stands to the plan that the pilot is flying
  fileIs: 'same' | 'older' | 'newer';
};

function compareWithFlight(
  { xml, document }: PlanFile,
  summaries: RevisionSummary[],
  current: PlanRevision | null,
): Duplicate['fileIs'] {
  const fingerprint = fingerprintOf(xml);
  if (current?.fingerprint === fingerprint) return 'same';
  const wasReplaced = summaries.slice(0, -1).some(({ facts }) => facts?.fingerprint === fingerprint);
  return wasReplaced || wasComputedBefore(document.plan.computedUtc, current?.plan.computedUtc)
    ? 'older'
    : 'newer';
}

// The flight with this number and date. Of several, the one with the same airports that is still to be flown.
export function findDuplicate(stores: PilotStores, file: PlanFile): Duplicate | null {
  const { flightNumber, date, depIcao, destIcao } = file.document.header;
  const hasSameRoute = ({ header }: FlightStatus): boolean =>
    header.depIcao === depIcao && header.destIcao === destIcao;
  const candidates = stores.flights
    .all()
    .map((flight) => flightStatusOf(stores, flight))
    .filter(
      ({ header, isReassigned }) =>
        header.flightNumber === flightNumber && header.date === date && !isReassigned,
    );
  const [status] = sortBy(candidates, [
    (one) => Number(!hasSameRoute(one)),
    ({ flight }) => Number(flight.isCancelled),
  ]);
  if (!status) return null;

  const revision = stores.plans.get(status.flight.id, status.revisionId);
  const fileIs = compareWithFlight(file, revisionsFor(status.flight, stores.pilot.id), revision);
  return { ...status, revision, isSameRoute: hasSameRoute(status), fileIs };
}

// Later than the revision that it replaces, even when this phone's clock is behind the server's.
function issueTime({ services, stores }: SyncContext, replaced: Flight | null): Instant {
  const earliest = replaced ? Date.parse(currentRevision(replaced, stores.pilot.id).issuedUtc) + 1 : 0;
  return new Date(Math.max(Date.parse(services.now()), earliest)).toISOString();
}

// Adds the plan as a new flight, or as a revision of `replacedId`, and gives the flight's id.
export function importPlan(context: SyncContext, file: PlanFile, replacedId: string | null): string {
  const { flights, plans, outbox } = context.stores;
  const flightId = replacedId ?? context.services.newId();
  const issuedUtc = issueTime(context, flights.get(flightId));
  const revision = newRevision(file, flightId, '');
  const body = {
    kind: 'import',
    header: revision.header,
    issuedUtc,
    facts: factsOf(revision) ?? undefined,
  } as const;

  for (const entry of makeEntries(context, flightId, [body])) {
    try {
      // The file comes first, so no job ever exists without it.
      plans.keepImport({ ...revision, revisionId: entry.id }, file.xml);
      outbox.add([entry]);
    } catch (error) {
      plans.releaseImport(entry.id);
      throw error;
    }
  }
  return flightId;
}
