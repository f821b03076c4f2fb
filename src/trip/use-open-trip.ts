import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { EntryBody } from '@/core/records/entries/entry-schema';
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
    record: (...bodies) => sync.record(open.flight.id, ...bodies),
  };
}
