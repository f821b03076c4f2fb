import { differenceBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import {
  useChangesFromLastUpdate,
  useChangesSinceSignOff,
  type ChangesSince,
} from '@/briefing/changes/use-changes';
import { FindingList } from '@/briefing/finding-list';
import { PageHead } from '@/briefing/page-head';
import { PageFrame } from '@/components/page-frame';
import { Segments } from '@/components/segments';
import { BlankState } from '@/components/states';
import { useToasts } from '@/components/toasts';
import { formatCount, formatFigure } from '@/core/aviation/figures';
import type { Changes } from '@/core/review/review-types';
import { useEarlierSnapshot } from '@/store/hooks/use-briefing';

const STARTING_POINTS = [
  { value: 'update', label: 'Latest update' },
  { value: 'signOff', label: 'Since sign-off' },
] as const;

// "3 changes · 41 unchanged"
export function countChanges({ items, unchangedCount }: Changes): string {
  return `${formatCount(items.length, 'change')} · ${formatFigure(unchangedCount)} unchanged`;
}

export function ChangesPage(): ReactNode {
  const { runOrToast } = useToasts();
  const { since } = useLocalSearchParams<{ since?: ChangesSince }>();
  const sinceSignOff = useChangesSinceSignOff();
  const fromUpdate = useChangesFromLastUpdate();
  const { markSeen } = useEarlierSnapshot();
  const shown = since === 'signOff' && sinceSignOff ? 'signOff' : 'update';
  const changes = shown === 'signOff' ? sinceSignOff : fromUpdate;
  const showsWholeUpdate =
    differenceBy(fromUpdate?.items ?? [], changes?.items ?? [], ({ key }) => key).length === 0;

  useEffect(() => {
    if (showsWholeUpdate) void runOrToast(markSeen);
  }, [showsWholeUpdate, markSeen, runOrToast]);

  return (
    <PageFrame isBare title="What changed" subtitle={changes ? countChanges(changes) : undefined}>
      {sinceSignOff && (
        <PageHead>
          <Segments
            kind="tabs"
            label="Changes"
            options={STARTING_POINTS}
            value={shown}
            onChange={(chosen) => router.setParams({ since: chosen })}
          />
        </PageHead>
      )}
      <FindingList
        key={shown}
        findings={changes?.items ?? []}
        whenEmpty={
          <BlankState
            icon="repeat"
            tone="quiet"
            title="No changes on this phone"
            detail="Update data to see whether anything newer has been published."
          />
        }
      />
    </PageFrame>
  );
}
