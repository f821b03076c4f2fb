import { weakMapMemoize } from 'reselect';

import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { useReview } from '@/briefing/use-review';
import type { Briefing, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { missingPartsOf, PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { revisionsFor } from '@/core/records/flight/revisions';
import { signOffBy } from '@/core/records/flight/sign-off';
import { loadChange } from '@/core/review/load-change';
import { planChanges, worstChangeFirst } from '@/core/review/plan-changes';
import type { Change, Changes, Review } from '@/core/review/review-types';
import { snapshotOf } from '@/core/review/snapshot';
import { compareSnapshots } from '@/core/review/what-changed';
import { usePilotStores, useRow } from '@/store/hooks/contexts';
import { useServices } from '@/store/hooks/use-app';
import {
  useBriefing,
  useBriefingStatus,
  useEarlierSnapshot,
  useHeldVersions,
} from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useMinima, usePilot, usePublishedOpsNotices } from '@/store/hooks/use-pilot';
import { ifStorageAllows } from '@/store/storage';

export type ChangesSince = 'update' | 'signOff';

// Shared by every screen, since each walks all the notices.
const sharedSnapshot = weakMapMemoize((briefing: Briefing, opsNotices: OpsNotice[], minima: Minima[]) =>
  snapshotOf({ briefing, opsNotices, minima }),
);
const sharedChanges = weakMapMemoize(
  (review: Review, before: string, after: string, now: () => Instant, ...missing: PartName[]) =>
    compareSnapshots(before, after, review, now(), missing),
);

// Gives a function, so that no snapshot is taken until one is signed or compared.
function useSnapshotTaker(): () => string {
  const briefing = useBriefing();
  const opsNotices = usePublishedOpsNotices();
  const minima = useMinima();
  return () => sharedSnapshot(briefing, opsNotices, minima);
}

function useChanges(before: string | undefined): Changes | null {
  const takeSnapshot = useSnapshotTaker();
  const review = useReview();
  const missing = missingPartsOf(useBriefingStatus(useOpenFlight().flight.id).parts);
  const { now } = useServices();
  if (before === undefined) return null;
  return sharedChanges(review, before, takeSnapshot(), now, ...missing);
}

export function useBriefingToSign(): {
  partVersions: BodyOf<'signOff'>['partVersions'];
  keepSigned: (signOff: Entry) => void;
} {
  const { signed } = usePilotStores().briefings;
  const { flight } = useOpenFlight();
  const takeSnapshot = useSnapshotTaker();
  return {
    partVersions: useHeldVersions(),
    // If this fails, the next update brings it from the ground.
    keepSigned: ({ id }) =>
      ifStorageAllows(() => signed.save(flight.id, { signOffId: id, itemsJson: takeSnapshot() })),
  };
}

function useSignedSnapshot(signOff: EntryOf<'signOff'> | null): string | undefined {
  const kept = useRow(usePilotStores().briefings.signed, useOpenFlight().flight.id);
  const held = useHeldVersions();
  if (!signOff?.partVersions) return signOff?.itemsJson;
  if (kept?.signOffId === signOff.id) return kept.itemsJson;
  // Until an update restores it, any other version makes everything show as new.
  return PART_NAMES.some((name) => held[name] && held[name] !== signOff.partVersions?.[name])
    ? ''
    : undefined;
}

// Null until this pilot has signed.
export function useChangesSinceSignOff(): Changes | null {
  const { revision, entries } = useOpenFlight();
  const signOff = useOwnSignOff();
  const changes = useChanges(useSignedSnapshot(signOff));
  const load = signOff && loadChange({ signOff, plan: revision.plan, entries });
  return changes && load ? { ...changes, items: [load, ...changes.items], hasChanged: true } : changes;
}

// Against the last plan that this pilot signed before, or else through each earlier plan on the phone
export function usePlanChanges(): Change[] {
  const { flight, revision, revisions, entries } = useOpenFlight();
  const pilot = usePilot();
  const held = revisionsFor(flight, pilot.id).flatMap(
    ({ revisionId }) => revisions.find((plan) => plan.revisionId === revisionId) ?? [],
  );
  const signed = held.findLast((plan) => plan !== revision && signOffBy(entries, pilot.id, plan.revisionId));
  return planChanges(signed ? [signed, revision] : held);
}

// Null until an update has changed a briefing that the phone already held, or a plan has come that is yet to be signed.
export function useChangesFromLastUpdate(): Changes | null {
  const changes = useChanges(useEarlierSnapshot().snapshot?.itemsJson);
  const ofPlan = usePlanChanges();
  const isSigned = useOwnSignOff() !== null;
  if (isSigned || ofPlan.length === 0) return changes;
  // A new plan has a banner of its own, so it leaves `hasChanged` alone.
  return {
    unchangedCount: 0,
    hasChanged: false,
    ...changes,
    items: worstChangeFirst([...ofPlan, ...(changes?.items ?? [])]),
  };
}
