import { useMemo } from 'react';

import type { Briefing } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartStatuses } from '@/core/aviation/briefing/parts';
import type { UpdateStatus } from '@/store/briefing-status';
import type { EarlierSnapshot } from '@/store/briefings-store';
import { usePilotStores, useWatched } from '@/store/hooks/contexts';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useServices } from '@/store/hooks/use-app';

type BriefingStatus = Omit<UpdateStatus, 'parts'> & { parts: PartStatuses };

// Before the first update its lists are empty and nothing is covered.
export function useBriefing(): Briefing {
  const { briefings } = usePilotStores();
  const { revision } = useOpenFlight();
  return useWatched(briefings.changes, () => briefings.briefingOf(revision));
}

export function useBriefingStatus(flightId: string): BriefingStatus {
  const { briefings, company } = usePilotStores();
  const status = useWatched(briefings.changes, () => briefings.statusOf(flightId));
  const companyParts = useWatched(company.changes, company.status);
  return useMemo(() => ({ ...status, parts: { ...status.parts, ...companyParts } }), [status, companyParts]);
}

// Every part for the current plan, and every chart file, is on the phone.
export function useIsReadyOffline(): boolean {
  const { briefings, company } = usePilotStores();
  const { chartFiles } = useServices();
  const { flight, revisionId } = useOpenFlight();
  const status = useBriefingStatus(flight.id);
  const { charts } = useBriefing();
  return useWatched(briefings.changes, () => {
    const existing = { ...briefings.known(flight.id), ...company.known() };
    const hasEveryPart = PART_NAMES.every((name) => name in existing);
    return status.briefedRevisionId === revisionId && hasEveryPart && charts.every(chartFiles.has);
  });
}

// Null until an update has changed a briefing that the phone already held.
export function useEarlierSnapshot(): { snapshot: EarlierSnapshot | null; markSeen: () => void } {
  const { earlier } = usePilotStores().briefings;
  const flightId = useOpenFlight().flight.id;
  const snapshot = useWatched(earlier.changes, () => earlier.read(flightId));
  function markSeen(): void {
    if (snapshot && !snapshot.isSeen) earlier.write(flightId, { ...snapshot, isSeen: true });
  }
  return { snapshot, markSeen };
}
