import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import type { Minima } from '@/core/aviation/weather/minima';
import type { Entry } from '@/core/records/entries/entry-schema';
import { minimaInUse, opsNoticesInForce, type MarkedOpsNotice } from '@/core/records/entries/personal';
import { createDerived } from '@/store/derived';
import { useAppStores, usePilotStores, useWatched } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-app';
import type { SyncJob } from '@/store/outbox-store';
import type { Records } from '@/store/records';
import { isSessionEnding, sessionEnd } from '@/store/sign-in-store';

const deriveMinima = createDerived<Minima[]>();

export function usePilot(): User {
  return usePilotStores().pilot;
}

type SessionWarning = { kind: 'rejected' } | { kind: 'ending'; endUtc: Instant };

export function useSessionWarning(): SessionWarning | null {
  const { savedSignIn } = useAppStores();
  const current = useWatched(savedSignIn.changes, savedSignIn.get);
  const now = useNow();
  if (current?.isRejected) return { kind: 'rejected' };
  if (!current || !isSessionEnding(current.acceptedUtc, now)) return null;
  return { kind: 'ending', endUtc: sessionEnd(current.acceptedUtc) };
}

function useOwnEntries(): Entry[] {
  const { entries, pilot } = usePilotStores();
  return useWatched(entries.changes, () => entries.of(pilot.id));
}

// Every screen gets the same array until a value changes, so a read mark does not judge a briefing again.
export function useMinima(): Minima[] {
  const { company } = usePilotStores();
  const companyMinima = useWatched(company.changes, company.minima);
  const ownEntries = useOwnEntries();
  const overrides = ownEntries.filter(({ kind }) => kind === 'minima');
  return deriveMinima('minima', [companyMinima, ...overrides], () => minimaInUse(companyMinima, overrides));
}

// As the ground last sent them, whatever the time and the read marks
export function usePublishedOpsNotices(): OpsNotice[] {
  const { company } = usePilotStores();
  return useWatched(company.changes, company.opsNotices);
}

export function useOpsNotices(): MarkedOpsNotice[] {
  const notices = usePublishedOpsNotices();
  const ownEntries = useOwnEntries();
  const now = useNow();
  return useMemo(() => opsNoticesInForce(notices, ownEntries, now), [notices, ownEntries, now]);
}

// The pilot's unsent entries, oldest first
export function useSyncJobs(): SyncJob[] {
  return useStore(usePilotStores().outbox.state).jobs;
}

export function useDrafts(): Records<string> {
  return usePilotStores().drafts;
}
