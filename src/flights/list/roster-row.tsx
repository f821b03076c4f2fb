import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { formatTime } from '@/core/aviation/time-format';
import { NewsMark } from '@/flights/list/news-mark';
import { openingSection, sectionLink } from '@/flights/sections';
import { StatePill } from '@/flights/state-pill';
import { UploadMark } from '@/flights/upload-mark';
import { describeRoute } from '@/flights/wording';
import type { FlightStatus } from '@/store/flight-status';

export function RosterRow({ status }: { status: FlightStatus }): ReactNode {
  const { flight, header, state, upload } = status;
  const isClosed = state === 'closed';
  const tone = isClosed ? 'quiet' : 'plain';

  return (
    <Card
      isGrey={isClosed}
      className="flex-row flex-wrap items-center gap-3 p-3"
      onPress={() => router.navigate(sectionLink(flight.id, openingSection(state)))}
    >
      <View
        className={`justify-center self-stretch border-r pr-3 ${isClosed ? 'border-outline' : 'border-rule'}`}
      >
        <AppText variant="figure" tone={tone}>
          {formatTime(header.etdUtc)}
        </AppText>
      </View>
      <View className="grow">
        <AppText variant="strong" tone={tone}>
          {header.flightNumber}
        </AppText>
        <AppText variant="mono" tone="quiet">
          {describeRoute(header)}
        </AppText>
      </View>
      <View className="items-end gap-0.5">
        <StatePill status={status} />
        <UploadMark upload={upload} />
      </View>
      <NewsMark status={status} />
    </Card>
  );
}
