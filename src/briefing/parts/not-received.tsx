import type { ReactNode } from 'react';

import { BlankState, LoadingState } from '@/components/states';
import type { PartName } from '@/core/aviation/briefing/parts';
import { useIsOnline } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useActivity } from '@/store/hooks/use-flight-list';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useSync } from '@/sync/use-sync';

const TITLE = 'Not received';

// Stands in for a page whose part has never reached the phone.
export function NotReceived({ name }: { name: PartName }): ReactNode {
  const { flight, state } = useOpenFlight();
  const { updateData } = useSync();
  const hasFailed = useBriefingStatus(flight.id).parts[name].isStale;
  const isUpdating = Boolean(useActivity().updates[flight.id]);
  const isOnline = useIsOnline();

  if (isUpdating) return <LoadingState label="Updating data" />;
  if (state === 'closed') {
    return (
      <BlankState icon="archive" tone="quiet" title="Not on this phone" detail="This flight is closed." />
    );
  }
  if (!isOnline) {
    const detail = 'You are offline. Update data when you have a connection.';
    return <BlankState icon="wifi-off" tone="quiet" title={TITLE} detail={detail} />;
  }
  return (
    <BlankState
      icon="download-cloud"
      tone={hasFailed ? 'caution' : 'action'}
      title={TITLE}
      detail={
        hasFailed
          ? 'The last update could not fetch it. Try again.'
          : 'Fetch it once, and it stays on this phone.'
      }
      action={{ label: 'Update data', icon: 'refresh-cw', onPress: () => void updateData(flight.id) }}
    />
  );
}
