import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HoldsUntilCard } from '@/briefing/attention/holds-until-card';
import { useAttention } from '@/briefing/attention/use-attention';
import { FindingRow } from '@/briefing/finding-row';
import { WhatIfButton } from '@/briefing/late/what-if-button';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { AirfieldAlertLines } from '@/briefing/weather/alert-lines';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { Tappable } from '@/components/tappable';
import { formatCount } from '@/core/aviation/figures';
import { describeAlert } from '@/core/aviation/weather/weather-wording';
import { NOTHING_FLAGGED } from '@/core/review/needs-attention';
import type { AttentionItem, Review } from '@/core/review/review-types';
import { keyAlertsOf, type AirfieldAlerts } from '@/core/review/weather-findings';

const MOST_SHOWN = 3;

export function AttentionCard(): ReactNode {
  const review = useShownReview();
  const items = useAttention(review);
  const shown = items.slice(0, MOST_SHOWN);
  const otherWeather = weatherLeftOut(review, shown);
  const { openPage } = usePageOpener();
  const moreWarnings = items.slice(MOST_SHOWN).filter(({ level }) => level === 'warning').length;
  const seeAll = `See all ${items.length}`;

  return (
    <View>
      <View className="min-h-target flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
        <AppText role="heading" variant="label" tone="quiet" className="shrink">
          Needs attention
        </AppText>
        <WhatIfButton />
      </View>
      <RowsCard>
        {items.length === 0 && (
          <AppText variant="small" tone="quiet" className="py-4">
            {NOTHING_FLAGGED}
          </AppText>
        )}
        {shown.map((item) => (
          <FindingRow key={item.key} finding={item} />
        ))}
        {otherWeather.length > 0 && (
          <Tappable
            className="min-h-target justify-center gap-1 py-2 pl-1"
            onPress={() => openPage('weather', { place: otherWeather[0]?.icao })}
          >
            <AirfieldAlertLines roles={otherWeather} />
          </Tappable>
        )}
        {items.length > MOST_SHOWN && (
          <Button
            isCompact
            variant="text"
            label={moreWarnings > 0 ? `${seeAll} · ${formatCount(moreWarnings, 'more warning')}` : seeAll}
            onPress={() => openPage('attention')}
          />
        )}
      </RowsCard>
      <HoldsUntilCard />
    </View>
  );
}

// So that a storm at the destination is on the first screen, however many warnings come before it
function weatherLeftOut(review: Review, shown: AttentionItem[]): AirfieldAlerts[] {
  return keyAlertsOf(review)
    .map(({ icao, alerts }) => {
      const titles = shown.filter(({ link }) => link.place === icao).map(({ title }) => title);
      return {
        icao,
        alerts: alerts.filter((alert) => !titles.some((title) => title.includes(describeAlert(alert)))),
      };
    })
    .filter(({ alerts }) => alerts.length > 0);
}
