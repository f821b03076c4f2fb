import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Pill } from '@/components/pill';
import { Pinned } from '@/components/pinned';
import { TitleBar } from '@/components/title-bar';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { UpdateDataButton } from '@/flights/detail/update-data-button';
import { StatePill } from '@/flights/state-pill';
import { UploadMark } from '@/flights/upload-mark';
import { describeRoute } from '@/flights/wording';
import { useNow } from '@/store/hooks/use-app';
import { useIsReadyOffline } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function DetailHeader(): ReactNode {
  const openFlight = useOpenFlight();
  const { header, state, upload } = openFlight;
  const isClosed = state === 'closed';

  return (
    <Pinned>
      <TitleBar
        title={header.flightNumber}
        subtitle={describeRoute(header)}
        trailing={isClosed ? <Receipt /> : <UpdateDataButton />}
      />
      <View className="flex-row items-center gap-2 px-gutter pb-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <StatePill status={openFlight} />
          {isClosed ? <UploadMark upload={upload} /> : <OfflineReadiness />}
        </View>
        <UtcClock />
      </View>
    </Pinned>
  );
}

function OfflineReadiness(): ReactNode {
  return useIsReadyOffline() && <Pill icon="download" label="Ready offline" />;
}

function Receipt(): ReactNode {
  const { receivedUtc } = useOpenFlight().flight;
  if (!receivedUtc) return null;
  return (
    <View accessible className="min-h-control justify-center rounded-button bg-good-wash px-3">
      <AppText variant="label" tone="good">
        Ground received
      </AppText>
      <AppText variant="caption" tone="quiet">
        {formatDayAndTime(receivedUtc)}
      </AppText>
    </View>
  );
}

function UtcClock(): ReactNode {
  const time = formatTime(useNow());
  return (
    <AppText variant="figure" aria-label={`Time now ${time}`}>
      <AppText variant="caption" tone="quiet">
        Now{' '}
      </AppText>
      {time}
    </AppText>
  );
}
