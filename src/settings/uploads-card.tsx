import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { formatCount } from '@/core/aviation/figures';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { describeEntry } from '@/core/records/entries/entry-wording';
import { useIsOnline } from '@/store/hooks/use-app';
import { useFlightById } from '@/store/hooks/use-open-flight';
import { useSyncJobs } from '@/store/hooks/use-pilot';
import type { SyncJob } from '@/store/outbox-store';
import { useSync } from '@/sync/use-sync';

const FIRST_JOBS = 4;
const MORE_JOBS = 20;

export function UploadsCard(): ReactNode {
  const jobs = useSyncJobs();
  const [shownCount, setShownCount] = useState(FIRST_JOBS);
  const [failed, pending] = partition(jobs, ({ status }) => status === 'failed');

  return (
    <RowsCard>
      <QueueSummary failed={failed} pending={pending} />
      {[...failed, ...pending].slice(0, shownCount).map((job) => (
        <JobRow key={job.id} job={job} />
      ))}
      {jobs.length > shownCount && (
        <Button variant="text" label="Show more" onPress={() => setShownCount(shownCount + MORE_JOBS)} />
      )}
    </RowsCard>
  );
}

function QueueSummary({ failed, pending }: { failed: SyncJob[]; pending: SyncJob[] }): ReactNode {
  const { retry } = useSync();
  const isOnline = useIsOnline();
  const [isRetrying, setIsRetrying] = useState(false);
  const jobIds = [...failed, ...pending].map(({ id }) => id);

  async function retryAll(): Promise<void> {
    setIsRetrying(true);
    await retry(jobIds);
    setIsRetrying(false);
  }

  if (jobIds.length === 0) {
    return (
      <ListRow
        icon="check"
        iconTone="good"
        title="Everything is sent"
        detail="The ground has all your entries."
      />
    );
  }
  const counts = [
    failed.length > 0 && `${failed.length} failed`,
    pending.length > 0 && `${pending.length} pending`,
  ];
  return (
    <ListRow
      icon={failed.length > 0 ? 'alert-octagon' : 'upload-cloud'}
      iconTone={failed.length > 0 ? 'warning' : 'action'}
      title={counts.filter(Boolean).join(', ')}
      detail={isOnline ? 'Safe on this phone.' : 'Offline. Safe on this phone.'}
      trailing={
        (isOnline || failed.length > 0) && (
          <Button isCompact variant="soft" label="Retry" isBusy={isRetrying} onPress={retryAll} />
        )
      }
    />
  );
}

function JobRow({ job: { entry, entityId, status, attempts, failure } }: { job: SyncJob }): ReactNode {
  const flight = useFlightById(entityId);
  const flightNumber = flight?.header.flightNumber;
  const hasFailed = status === 'failed';

  return (
    <View accessible className="flex-row items-start gap-3 py-3">
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {describeEntry(entry, flight?.revision.plan.massUnit ?? 'kg')}
        </AppText>
        <AppText variant="small" tone="quiet">
          {flightNumber && `${flightNumber} · `}Saved {formatDayAndTime(entry.madeUtc)}
        </AppText>
        {failure ? (
          <AppText variant="small" tone={hasFailed ? 'warning' : 'quiet'}>
            {failure} Tried {formatCount(attempts, 'time')}.
          </AppText>
        ) : null}
      </View>
      <Pill tone={hasFailed ? 'warning' : 'quiet'} label={hasFailed ? 'Failed' : 'Pending'} />
    </View>
  );
}
