import { createContext, useMemo } from 'react';
import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MassUnit } from '@/core/aviation/mass';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { planInUnit } from '@/core/aviation/plan/rounding';
import type { Entry } from '@/core/records/entries/entry-schema';
import { countEntries } from '@/core/records/flight/counting';
import { flightIdsOf } from '@/core/records/flight/flight-record';
import { fuelOrderOf, type FuelOrder } from '@/core/records/flight/recalculations';
import { revisionsFor } from '@/core/records/flight/revisions';
import type { FlightStatus } from '@/store/flight-status';
import { usePilotStores, useProvided, useRow } from '@/store/hooks/contexts';
import { usePreferences } from '@/store/hooks/use-app';
import { useEntries } from '@/store/hooks/use-entries';
import { useFlightStatus } from '@/store/hooks/use-flight-list';

export type OpenFlight = FlightStatus & {
  // The plan that the pilot is flying
  revision: PlanRevision;
  // Those that are in use, all in one unit
  revisions: PlanRevision[];
  // The crew's entries that count, and the pilot's own notes
  entries: Entry[];
  // With those that are only listed
  allEntries: Entry[];
};

export const OpenFlightContext = createContext<OpenFlight | null>(null);

// Shared, since screens keep what they work out for as long as the plan is the same object.
const shownIn = weakMapMemoize((revision: PlanRevision, unit: MassUnit) =>
  revision.plan.massUnit === unit ? revision : planInUnit(revision, unit),
);

// Null when the phone does not hold the flight or its plan.
export function useFlightById(flightId: string): OpenFlight | null {
  const { plans } = usePilotStores();
  const [{ isAlwaysKg }] = usePreferences();
  const status = useFlightStatus(flightId);
  const flight = status?.flight;
  const allEntries = useEntries(...(flight ? flightIdsOf(flight) : []));
  const entries = useMemo(
    () => (flight ? countEntries(flight, allEntries).counted : []),
    [flight, allEntries],
  );

  const stored = useStore(
    plans.cached.state,
    useShallow(
      () => flight?.revisions.flatMap(({ revisionId }) => plans.get(flight.id, revisionId) ?? []) ?? [],
    ),
  );
  return useMemo(() => {
    const current = stored.find(({ revisionId }) => revisionId === status?.revisionId);
    if (!status || !current) return null;
    const unit = isAlwaysKg ? 'kg' : current.plan.massUnit;
    const revisions = stored.map((revision) => shownIn(revision, unit));
    return { ...status, revision: shownIn(current, unit), revisions, entries, allEntries };
  }, [status, stored, isAlwaysKg, entries, allEntries]);
}

export function useOpenFlight(): OpenFlight {
  return useProvided(OpenFlightContext, 'OpenFlightContext');
}

// The plan's unit, unless the pilot has chosen kg for every flight
export function useMassUnit(): MassUnit {
  return useOpenFlight().revision.plan.massUnit;
}

export function useFuelOrder(): FuelOrder | null {
  return fuelOrderOf(useOpenFlight(), usePilotStores().pilot.id);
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
