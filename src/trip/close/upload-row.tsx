import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { formatDayAndTime } from '@/core/aviation/time-format';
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
  const { flight, upload } = useOpenFlight();
  const { retry } = useSync();
  const isOnline = useIsOnline();
  const needsSignIn = useSessionWarning()?.kind === 'rejected';
  const failedJobs = useSyncJobs().filter(
    ({ entityId, status }) => entityId === flight.id && status === 'failed',
  );

  if (upload === 'failed') {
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
  if (upload === 'pending') {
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
