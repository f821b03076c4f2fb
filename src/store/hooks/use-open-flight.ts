import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import { revisionsFor } from '@/core/records/flight/revisions';
import type { FlightStatus } from '@/store/flight-status';
import { usePilotStores, useProvided, useRow } from '@/store/hooks/contexts';
import { useFlightStatus } from '@/store/hooks/use-flight-list';
import { useEntries } from '@/store/hooks/use-pilot';

export type OpenFlight = FlightStatus & {
  // The plan that the pilot is flying, which is the last of `revisions`
  revision: PlanRevision;
  revisions: PlanRevision[];
  // The whole crew's entries, and the pilot's own notes
  entries: Entry[];
};

export const OpenFlightContext = createContext<OpenFlight | null>(null);

// Null when the phone does not hold the flight or its plan.
export function useFlightById(flightId: string): OpenFlight | null {
  const { pilot, plans } = usePilotStores();
  const status = useFlightStatus(flightId);
  const entries = useEntries(flightId);
  const summaries = status ? revisionsFor(status.flight, pilot.id) : [];
  const revisions = useStore(
    plans.cached.state,
    useShallow(() => summaries.flatMap(({ revisionId }) => plans.get(flightId, revisionId) ?? [])),
  );
  return useMemo(() => {
    const revision = revisions.find(({ revisionId }) => revisionId === status?.revisionId);
    return status && revision ? { ...status, revision, revisions, entries } : null;
  }, [status, revisions, entries]);
}

export function useOpenFlight(): OpenFlight {
  return useProvided(OpenFlightContext, 'OpenFlightContext');
}

// A replaced plan is announced until the pilot dismisses it.
export function useNewPlanNotice(): { isNew: boolean; dismiss: () => void } {
  const { seenRevisions } = usePilotStores();
  const { flight, revisionId, revisions, state } = useOpenFlight();
  const seenId = useRow(seenRevisions, flight.id);
  return {
    isNew: revisions.length > 1 && seenId !== revisionId && state !== 'closed',
    dismiss: () => seenRevisions.save(flight.id, revisionId),
  };
}
