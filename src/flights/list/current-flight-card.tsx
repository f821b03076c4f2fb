import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { formatDay, formatTime } from '@/core/aviation/time-format';
import { KeyWeather } from '@/flights/list/key-weather';
import { NewsMark } from '@/flights/list/news-mark';
import { dayOf } from '@/flights/list/roster';
import { openingSection, sectionLink, type Section } from '@/flights/sections';
import { StatePill } from '@/flights/state-pill';
import { UploadMark } from '@/flights/upload-mark';
import { useUpdateData } from '@/flights/use-update-data';
import { describeTimeToGo } from '@/flights/wording';
import type { FlightStatus } from '@/store/flight-status';
import { useIsOnline, useNow } from '@/store/hooks/use-app';

export function CurrentFlightCard({ status }: { status: FlightStatus }): ReactNode {
  const { flight, header, state, upload } = status;

  return (
    <Card className="gap-4 p-4">
      <Tappable
        className="gap-3"
        onPress={() => router.navigate(sectionLink(flight.id, openingSection(state)))}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <AppText variant="title">{header.flightNumber}</AppText>
            <StatePill status={status} />
            <UploadMark upload={upload} />
          </View>
          <Icon name="chevron-right" tone="quiet" />
        </View>
        <NewsMark status={status} />
        <RouteAndTimes status={status} />
        <View className="border-t border-rule pt-3">
          <KeyWeather status={status} />
        </View>
      </Tappable>
      <NextStep status={status} />
    </Card>
  );
}

function RouteAndTimes({ status: { header, state, registration } }: { status: FlightStatus }): ReactNode {
  const now = useNow();

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <AppText variant="display">{header.depIcao}</AppText>
        <View className="h-px flex-1 bg-rule" />
        <Icon name="arrow-right" tone="action" />
        <View className="h-px flex-1 bg-rule" />
        <AppText variant="display">{header.destIcao}</AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="figure">STD {formatTime(header.etdUtc)}</AppText>
        {header.staUtc && (
          <AppText variant="figure" tone="quiet">
            STA {formatTime(header.staUtc)}
            {dayOf(header.staUtc) > dayOf(header.etdUtc) && (
              <AppText variant="caption" tone="quiet">
                {' '}
                +1
              </AppText>
            )}
          </AppText>
        )}
      </View>
      <AppText variant="small" tone="quiet">
        {registration !== null && `${registration} · `}
        {formatDay(header.etdUtc)}
        {state !== 'inProgress' && ` · ${describeTimeToGo(header.etdUtc, now)}`}
      </AppText>
    </View>
  );
}

function NextStep({ status: { flight, state } }: { status: FlightStatus }): ReactNode {
  const { progress, update } = useUpdateData(flight.id);
  const isOnline = useIsOnline();

  function open(section: Section): void {
    router.navigate(sectionLink(flight.id, section));
  }

  if (state === 'signedOff' || state === 'inProgress') {
    return <Button icon="clock" label="Open log" onPress={() => open('trip')} />;
  }
  if (state === 'assigned' && isOnline) {
    return <Button icon="refresh-cw" label="Update data" isBusy={progress !== null} onPress={update} />;
  }
  return <Button icon="edit-3" label="Review and sign" onPress={() => open('briefing')} />;
}
