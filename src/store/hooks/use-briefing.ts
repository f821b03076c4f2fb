import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Briefing } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartStatuses } from '@/core/aviation/briefing/parts';
import { NEVER_UPDATED, type UpdateStatus } from '@/store/briefing-status';
import { assembleBriefing, type EarlierSnapshot } from '@/store/briefings-store';
import { usePilotStores, useRow } from '@/store/hooks/contexts';
import { useServices } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { UNFINISHED } from '@/store/part-store';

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

// Every part for the current plan, and every chart file, is on the phone.
export function useIsReadyOffline(): boolean {
  const { briefings, company } = usePilotStores();
  const { chartFiles } = useServices();
  const { flight, revisionId } = useOpenFlight();
  const status = useBriefingStatus(flight.id);
  const { charts } = useBriefing();
  return useStore(briefings.updates.state, () => {
    const existing = { ...briefings.known(flight.id), ...company.known() };
    const hasEveryPart = PART_NAMES.every((name) => existing[name] && existing[name].items !== UNFINISHED);
    return status.briefedRevisionId === revisionId && hasEveryPart && charts.every(chartFiles.has);
  });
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
