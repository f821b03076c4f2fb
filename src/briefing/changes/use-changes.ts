import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { useReview } from '@/briefing/use-review';
import { missingPartsOf } from '@/core/aviation/briefing/parts';
import type { Changes } from '@/core/review/review-types';
import { snapshotOf } from '@/core/review/snapshot';
import { compareSnapshots } from '@/core/review/what-changed';
import { createDerived } from '@/store/derived';
import { useBriefing, useBriefingStatus, useEarlierSnapshot } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useServices } from '@/store/hooks/use-app';
import { useMinima, usePublishedOpsNotices } from '@/store/hooks/use-pilot';

export type ChangesSince = 'update' | 'signOff';

const deriveSnapshot = createDerived<string>();
const deriveChanges = createDerived<Changes>();

// Gives a function, so that no snapshot is taken until one is signed or compared.
export function useSnapshotTaker(): () => string {
  const briefing = useBriefing();
  const opsNotices = usePublishedOpsNotices();
  const minima = useMinima();
  return () =>
    deriveSnapshot('current', [briefing, opsNotices, minima], () =>
      snapshotOf({ briefing, opsNotices, minima }),
    );
}

function useChanges(since: ChangesSince, before: string | undefined): Changes | null {
  const takeSnapshot = useSnapshotTaker();
  const review = useReview();
  const missing = missingPartsOf(useBriefingStatus(useOpenFlight().flight.id).parts);
  const { now } = useServices();
  if (before === undefined) return null;
  const after = takeSnapshot();
  return deriveChanges(since, [before, after, review, ...missing], () =>
    compareSnapshots(before, after, review, now(), missing),
  );
}

// Null until this pilot has signed.
export function useChangesSinceSignOff(): Changes | null {
  return useChanges('signOff', useOwnSignOff()?.itemsJson);
}

// Null until an update has changed a briefing that the phone already held.
export function useChangesFromLastUpdate(): Changes | null {
  return useChanges('update', useEarlierSnapshot().snapshot?.itemsJson);
}
