import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import { countEntries } from '@/core/records/flight/counting';
import { flightIdsOf } from '@/core/records/flight/flight-record';
import { revisionsFor } from '@/core/records/flight/revisions';
import type { FlightStatus } from '@/store/flight-status';
import { usePilotStores, useProvided, useRow } from '@/store/hooks/contexts';
import { useFlightStatus } from '@/store/hooks/use-flight-list';
import { useEntries } from '@/store/hooks/use-entries';

export type OpenFlight = FlightStatus & {
  // The plan that the pilot is flying
  revision: PlanRevision;
  // Those that are in use
  revisions: PlanRevision[];
  // The crew's entries that count, and the pilot's own notes
  entries: Entry[];
  // With those that are only listed
  allEntries: Entry[];
};

export const OpenFlightContext = createContext<OpenFlight | null>(null);

// Null when the phone does not hold the flight or its plan.
export function useFlightById(flightId: string): OpenFlight | null {
  const { plans } = usePilotStores();
  const status = useFlightStatus(flightId);
  const flight = status?.flight;
  const allEntries = useEntries(...(flight ? flightIdsOf(flight) : []));
  const entries = useMemo(
    () => (flight ? countEntries(flight, allEntries).counted : []),
    [flight, allEntries],
  );

  const revisions = useStore(
    plans.cached.state,
    useShallow(
      () => flight?.revisions.flatMap(({ revisionId }) => plans.get(flight.id, revisionId) ?? []) ?? [],
    ),
  );
  return useMemo(() => {
    const revision = revisions.find(({ revisionId }) => revisionId === status?.revisionId);
    return status && revision ? { ...status, revision, revisions, entries, allEntries } : null;
  }, [status, revisions, entries, allEntries]);
}

export function useOpenFlight(): OpenFlight {
  return useProvided(OpenFlightContext, 'OpenFlightContext');
}

// A replaced plan is announced until the pilot opens it or signs for it.
export function useNewPlanNotice({ flight, revisionId, state, isReadOnly }: FlightStatus): {
  isNew: boolean;
  dismiss: () => void;
} {
  const { pilot, seenRevisions } = usePilotStores();

  const seenId = useRow(seenRevisions, flight.id);
  return {
    isNew:
      revisionsFor(flight, pilot.id).length > 1 &&
      seenId !== revisionId &&
      state !== 'signedOff' &&
      !isReadOnly,
    dismiss: () => seenRevisions.save(flight.id, revisionId),
  };
}
