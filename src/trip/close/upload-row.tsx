import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import { flightIdsOf } from '@/core/records/flight/flight-record';
import { jobsFor } from '@/store/entries-store';
import { useIsOnline } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useSessionWarning, useSyncJobs } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

function whenItGoes(isOnline: boolean, needsSignIn: boolean): string {
  if (needsSignIn) return 'Saved on this phone. It goes when you sign in again.';
  return isOnline
    ? 'Saved on this phone, and being sent.'
    : 'Saved on this phone. It goes when you are back online.';
}

export function UploadRow(): ReactNode {
  const { flight } = useOpenFlight();
  const { retry } = useSync();
  const isOnline = useIsOnline();
  const needsSignIn = useSessionWarning()?.kind === 'rejected';
  const jobs = jobsFor(useSyncJobs(), flightIdsOf(flight)).filter(({ entry }) => isSharedKind(entry.kind));
  const failedJobs = jobs.filter(({ status }) => status === 'failed');

  if (failedJobs.length > 0) {
    const cause = failedJobs.at(-1)?.failure;
    return (
      <ListRow
        icon="alert-octagon"
        iconTone="warning"
        title="Upload failed"
        detail={[cause, 'The log is safe on this phone.'].filter(Boolean).join('\n')}
        trailing={
          <Button
            isCompact
            variant="soft"
            label="Retry"
            onPress={() => retry(failedJobs.map(({ id }) => id))}
          />
        }
      />
    );
  }
  if (jobs.length > 0) {
    return <ListRow icon="upload-cloud" title="Upload pending" detail={whenItGoes(isOnline, needsSignIn)} />;
  }
  return (
    <ListRow
      icon="check"
      iconTone="good"
      title="Received by the ground"
      detail={flight.receivedUtc ? `It arrived on ${formatDayAndTime(flight.receivedUtc)}.` : undefined}
    />
  );
}
