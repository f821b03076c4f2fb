import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Pinned } from '@/components/pinned';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { tripLogOf } from '@/core/records/trip/trip-log';
import { UpdateDataButton } from '@/flights/detail/update-data-button';
import { StatePill } from '@/flights/state-pill';
import { UploadMark } from '@/flights/upload-mark';
import { describeRoute } from '@/flights/wording';
import { useNow } from '@/store/hooks/use-app';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { goBack } from '@/utils/go-back';

export function DetailHeader(): ReactNode {
  const openFlight = useOpenFlight();
  const { header, state, entries } = openFlight;
  const destIcao = tripLogOf(entries).arrivalIcao ?? header.destIcao;
  return (
    <Pinned className="flex-row items-center gap-2 px-gutter pt-2">
      <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText role="heading" variant="strong">
            {header.flightNumber}
          </AppText>
          <StatePill status={openFlight} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" tone="quiet">
            {describeRoute({ ...header, destIcao })}
          </AppText>
          <UtcClock />
        </View>
      </View>
      {state === 'closed' ? <Receipt /> : <UpdateDataButton />}
    </Pinned>
  );
}

function Receipt(): ReactNode {
  const {
    flight: { receivedUtc },
    upload,
  } = useOpenFlight();
  if (!receivedUtc || upload !== 'sent') return <UploadMark upload={upload} />;
  return (
    <View accessible className="min-h-control justify-center rounded-button bg-good-wash px-2">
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
    <View className="flex-row items-center gap-0.5">
      <Icon name="clock" tone="quiet" size={12} />
      <AppText variant="mono" aria-label={`Time now ${time}`}>
        {time}
      </AppText>
    </View>
  );
}
