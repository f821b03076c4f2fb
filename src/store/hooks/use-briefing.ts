import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Briefing } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartName, type PartStatuses } from '@/core/aviation/briefing/parts';
import { NEVER_UPDATED, type UpdateStatus } from '@/store/briefing-status';
import { assembleBriefing, type EarlierSnapshot } from '@/store/briefings-store';
import { usePilotStores, useRow } from '@/store/hooks/contexts';
import { useServices } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { heldVersions } from '@/store/pilot-stores';

type BriefingStatus = Omit<UpdateStatus, 'parts'> & { parts: PartStatuses };

// Before the first update its lists are empty and nothing is covered.
export function useBriefing(): Briefing {
  const { weather, notices, area, sigmets, charts } = usePilotStores().briefings.parts;
  const {
    flight: { id },
    revision,
  } = useOpenFlight();
  return assembleBriefing(
    revision,
    useRow(weather, id),
    useRow(notices, id),
    useRow(area, id),
    useRow(sigmets, id),
    useRow(charts, id),
  );
}

export function useBriefingStatus(flightId: string): BriefingStatus {
  const { briefings, company } = usePilotStores();
  const status = useRow(briefings.updates, flightId) ?? NEVER_UPDATED;
  const companyParts = useStore(company.status.state);
  return useMemo(() => ({ ...status, parts: { ...status.parts, ...companyParts } }), [status, companyParts]);
}

export function useHeldVersions(): Partial<Record<PartName, string>> {
  const stores = usePilotStores();
  const flightId = useOpenFlight().flight.id;
  // Whatever stores a part also saves one of these two.
  useStore(stores.company.status.state);
  return useStore(
    stores.briefings.updates.state,
    useShallow(() => heldVersions(stores, flightId)),
  );
}

// Every part for the current plan, and every chart file, is on the phone.
export function useIsReadyOffline(): boolean {
  const { briefings } = usePilotStores();
  const { chartFiles } = useServices();
  const { flight, revisionId } = useOpenFlight();
  const status = useBriefingStatus(flight.id);
  const { charts } = useBriefing();
  const versions = useHeldVersions();
  const hasEveryFile = useStore(briefings.updates.state, () => charts.every(chartFiles.has));
  return (
    status.briefedRevisionId === revisionId && PART_NAMES.every((name) => versions[name]) && hasEveryFile
  );
}

// Null until an update has changed a briefing that the phone already held.
export function useEarlierSnapshot(): { snapshot: EarlierSnapshot | null; markSeen: () => void } {
  const { earlier } = usePilotStores().briefings;
  const flightId = useOpenFlight().flight.id;
  const snapshot = useRow(earlier, flightId);
  function markSeen(): void {
    if (snapshot && !snapshot.isSeen) earlier.save(flightId, { ...snapshot, isSeen: true });
  }
  return { snapshot, markSeen };
}
