import type { EntryBody } from '@/aviation/entries/entry-schema';
import type { PlanRevision } from '@/aviation/plan/plan-schema';
import { offBlockRevision } from '@/aviation/trip/off-block-revision';
import { tripLogOf, type TripLog } from '@/aviation/trip/trip-log';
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
