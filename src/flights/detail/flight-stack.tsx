import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { WhatIfDelayProvider } from '@/briefing/late/what-if-delay';
import { AppStack } from '@/components/app-stack';
import { PageFrame } from '@/components/page-frame';
import { BlankState } from '@/components/states';
import { useActivity } from '@/store/hooks/use-flight-list';
import { OpenFlightContext, useFlightById } from '@/store/hooks/use-open-flight';
import { useSync } from '@/sync/use-sync';

export function FlightStack(): ReactNode {
  const { flightId } = useLocalSearchParams<{ flightId: string }>();
  const openFlight = useFlightById(flightId);

  const { watchFlight } = useSync();
  useEffect(() => watchFlight(flightId), [watchFlight, flightId]);

  if (!openFlight) return <MissingFlight />;
  return (
    <OpenFlightContext value={openFlight}>
      <WhatIfDelayProvider>
        <AppStack>
          <Stack.Screen name="(sections)" />
        </AppStack>
      </WhatIfDelayProvider>
    </OpenFlightContext>
  );
}

function MissingFlight(): ReactNode {
  const { refreshFlights } = useSync();
  const { isRefreshing, refreshFailure } = useActivity();

  return (
    <PageFrame title="Flight">
      <BlankState
        icon="search"
        title="This flight is not on this phone"
        detail={refreshFailure ?? 'If it is assigned to you, a refresh brings it.'}
        action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshFlights }}
      />
    </PageFrame>
  );
}
