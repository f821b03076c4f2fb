import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';

import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import type { Minima } from '@/core/aviation/weather/minima';
import type { Entry } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { minimaInUse, opsNoticesInForce, type MarkedOpsNotice } from '@/core/records/entries/personal';
import { opsNoticesFor } from '@/core/records/flight/flight-record';
import { companyItems } from '@/store/company-store';
import { useAppStores, usePilotStores } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-app';
import { useEntries } from '@/store/hooks/use-entries';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import type { SyncJob } from '@/store/outbox-store';
import type { Table } from '@/store/saved-stores';
import { isSessionEnding, sessionEnd } from '@/store/sign-in-store';

export function usePilot(): User {
  return usePilotStores().pilot;
}

type SessionWarning = { kind: 'rejected' } | { kind: 'ending'; endUtc: Instant };

export function useSessionWarning(): SessionWarning | null {
  const { savedSignIn } = useAppStores();
  const current = useStore(savedSignIn.state);
  const now = useNow();
  if (current?.isRejected) return { kind: 'rejected' };
  if (!current || !isSessionEnding(current.acceptedUtc, now)) return null;
  return { kind: 'ending', endUtc: sessionEnd(current.acceptedUtc) };
}

const sharedMinima = weakMapMemoize((company: Minima[], ...overrides: Entry[]) =>
  minimaInUse(company, overrides),
);

// Every screen gets the same array until a value changes, so a read mark does not judge a briefing again.
export function useMinima(): Minima[] {
  const { company, pilot } = usePilotStores();
  const companyMinima = useStore(company.parts.minima.state, companyItems);
  const overrides = entriesOfKind(useEntries(pilot.id), 'minima');
  return sharedMinima(companyMinima, ...overrides);
}

const sharedOpsNotices = weakMapMemoize(opsNoticesFor);

// The company's and the open flight's, as the ground last sent them, whatever the time and the read marks
export function usePublishedOpsNotices(): OpsNotice[] {
  const { company } = usePilotStores();
  return sharedOpsNotices(useOpenFlight().flight, useStore(company.parts.opsNotices.state, companyItems));
}

export function useOpsNotices(): MarkedOpsNotice[] {
  const notices = usePublishedOpsNotices();
  const ownEntries = useEntries(usePilot().id);
  const now = useNow();
  return useMemo(() => opsNoticesInForce(notices, ownEntries, now), [notices, ownEntries, now]);
}

// The pilot's unsent entries, oldest first
export function useSyncJobs(): SyncJob[] {
  return useStore(usePilotStores().outbox.state).jobs;
}

export function useDrafts(): Table<string> {
  return usePilotStores().drafts;
}
