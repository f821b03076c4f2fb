import { useState } from 'react';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { idsReplacedBy } from '@/core/records/entries/merge';
import { offBlockRevision } from '@/core/records/flight/off-block-revision';
import { tripLogOf, type TripLog } from '@/core/records/trip/trip-log';
import { useOpenFlight, type OpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

type OpenTrip = OpenFlight & {
  log: TripLog;
  // The whole flight is compared with this plan. Fuel checks use `revision`, the newest.
  offBlockPlan: PlanRevision;
  isClosed: boolean;
  // Replaces only what is in these `entries`.
  record: (...bodies: EntryBody[]) => void;
};

export function useOpenTrip(): OpenTrip {
  const open = useOpenFlight();
  const pilot = usePilot();
  const sync = useSync();

  return {
    ...open,
    log: tripLogOf(open.entries),
    offBlockPlan: offBlockRevision(open, pilot.id),
    isClosed: open.state === 'closed',
    record: (...bodies) =>
      sync.record(
        open.flight.id,
        ...bodies.map((body) => ({ ...body, replaces: idsReplacedBy(body, open.entries) })),
      ),
  };
}

// The trip as a form opened on it. What the other pilot sends meanwhile is neither overwritten unseen nor taken
// for a change made here.
export function useTripAsOpened(): OpenTrip {
  const [opened] = useState(useOpenTrip());
  return opened;
}
