import type { PlanFile } from '@/core/readers/plan/read-plan-file';
import type { Entry } from '@/core/records/entries/entry-schema';
import type { Unsubscribe } from '@/services/types';
import type { UpdateProgress } from '@/store/pilot-stores';
import { createDiagnosticsSender } from '@/sync/diagnostics';
import { findDuplicate, importPlan, type Duplicate } from '@/sync/import-plan';
import { createLiveChecks, type LiveChecks } from '@/sync/live-checks';
import { pruneCache } from '@/sync/prune-cache';
import { record, type NewEntry } from '@/sync/record';
import { fetchOlderFlights, refreshFlights } from '@/sync/refresh-flights';
import { handleFailure, type SyncContext } from '@/sync/sync-context';
import { updateData, type UpdateOutcome } from '@/sync/update-data';
import { createUploadQueue, type UploadQueue } from '@/sync/upload-queue';

// All that a signed-in pilot can ask for. Nothing that returns a promise rejects.
export type PilotSync = Pick<UploadQueue, 'drain' | 'retry'> &
  Pick<LiveChecks, 'checkFlight' | 'watchFlight'> & {
    // Saves and queues, or throws a Refusal. Read marks and minima have no flight.
    record: (flightId: string | null, ...bodies: NewEntry[]) => Entry[];
    findDuplicate: (plan: PlanFile) => Duplicate | null;
    importPlan: (plan: PlanFile, replacedFlightId: string | null) => string;
    // These two resolve to why they failed, or null.
    refreshFlights: () => Promise<string | null>;
    fetchOlderFlights: () => Promise<string | null>;
    updateData: (flightId: string) => Promise<UpdateOutcome>;
    // Sends and refreshes now, on return and on reconnect, until stopped.
    startAutoSync: () => Unsubscribe;
  };

export function createPilotSync(context: SyncContext): PilotSync {
  const { services, stores } = context;
  const { activity, outbox } = stores;
  const diagnostics = createDiagnosticsSender(context);
  const { checkFlight, watchFlight, keepChecking } = createLiveChecks(context);
  const queue = createUploadQueue(context, diagnostics.countFailedAttempt);
  const updatesUnderWay = new Map<string, Promise<UpdateOutcome>>();
  let refreshUnderWay: Promise<string | null> | null = null;

  async function refresh(): Promise<string | null> {
    activity.setState({ isRefreshing: true });
    try {
      await refreshFlights(context);
      pruneCache(context);
      void diagnostics.send(outbox.jobs());
      activity.setState({ isRefreshing: false, refreshFailure: null });
    } catch (error) {
      const failure = handleFailure(context, 'A refresh failed', error);
      activity.setState({ isRefreshing: false, refreshFailure: failure.message });
    }
    return activity.getState().refreshFailure;
  }

  function refreshOnce(): Promise<string | null> {
    refreshUnderWay ??= refresh().finally(() => (refreshUnderWay = null));
    return refreshUnderWay;
  }

  // A refresh that began before the pilot asked may have read the list before the change they want.
  async function refreshAfresh(): Promise<string | null> {
    const earlierFailure = await refreshUnderWay;
    return earlierFailure ?? refreshOnce();
  }

  function updateOnce(flightId: string): Promise<UpdateOutcome> {
    const underWay = updatesUnderWay.get(flightId);
    if (underWay) return underWay;
    const show = (progress: UpdateProgress | null): void =>
      activity.setState(({ updates }) => ({ updates: { ...updates, [flightId]: progress } }));
    show({ done: 0, total: 1 });
    const update = updateData(context, queue, flightId, show).finally(() => {
      updatesUnderWay.delete(flightId);
      show(null);
    });
    updatesUnderWay.set(flightId, update);
    return update;
  }

  function startAutoSync(): Unsubscribe {
    function catchUp(): void {
      if (context.canCall()) void refreshOnce();
    }
    catchUp();
    const stops = [
      queue.keepDraining(),
      keepChecking(),
      services.network.onChange(catchUp),
      services.onForeground(catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    drain: queue.drain,
    retry: queue.retry,
    record: (flightId, ...bodies) => record(context, flightId, bodies),
    findDuplicate: (plan) => findDuplicate(stores, plan),
    importPlan: (plan, replacedFlightId) => importPlan(context, plan, replacedFlightId),
    refreshFlights: refreshAfresh,
    fetchOlderFlights: () =>
      fetchOlderFlights(context).then(
        () => null,
        (error: unknown) => handleFailure(context, 'Older flights were not fetched', error).message,
      ),
    updateData: updateOnce,
    checkFlight,
    watchFlight,
    startAutoSync,
  };
}
