import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { WhatIfButton } from '@/briefing/late/what-if-button';
import { PageHead } from '@/briefing/page-head';
import { PartBanners } from '@/briefing/parts/part-banners';
import { PartPage } from '@/briefing/parts/part-page';
import type { Spotlight } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { AirfieldCard } from '@/briefing/weather/airfield-card';
import { useListPadding } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';

// The cards count each airfield's notices, and are the way to them.
const PARTS = ['weather', 'notices'] as const;

export function WeatherPage(): ReactNode {
  const { place, itemId: role } = useLocalSearchParams<Spotlight>();
  const byRole = groupBy(useShownReview().airfields, ({ roleLabel }) => roleLabel);
  const airfields = Object.values(byRole).flat();
  const spotlit = airfields.findIndex(
    ({ airfield, roleLabel }) => airfield.icao === place && (!role || roleLabel === role),
  );
  const padding = useListPadding();

  return (
    <PartPage title="Weather" names={PARTS}>
      <PageHead>
        <WhatIfBar />
        <PartBanners names={PARTS} />
      </PageHead>
      <FlashList
        data={airfields}
        keyExtractor={({ airfield, roleLabel }) => `${roleLabel} ${airfield.icao}`}
        initialScrollIndex={spotlit > 0 ? spotlit : undefined}
        contentContainerStyle={{ ...padding, paddingTop: 0 }}
        renderItem={({ item, index }) => (
          <View className="pb-3">
            {byRole[item.roleLabel]?.[0] === item && (
              <View className="min-h-target flex-row items-center justify-between gap-2">
                <View className="pb-2">
                  <SectionLabel>{item.roleLabel}</SectionLabel>
                </View>
                {index === 0 && <WhatIfButton />}
              </View>
            )}
            <AirfieldCard review={item} isHighlighted={index === spotlit} />
          </View>
        )}
      />
    </PartPage>
  );
}
