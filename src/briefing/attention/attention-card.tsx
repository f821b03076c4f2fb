import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HoldsUntilCard } from '@/briefing/attention/holds-until-card';
import { useAttention } from '@/briefing/attention/use-attention';
import { FindingRow } from '@/briefing/finding-row';
import { WhatIfButton } from '@/briefing/late/what-if-button';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { formatCount } from '@/core/aviation/figures';
import { NOTHING_FLAGGED } from '@/core/review/needs-attention';

const MOST_SHOWN = 3;

export function AttentionCard(): ReactNode {
  const items = useAttention(useShownReview());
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
        {items.slice(0, MOST_SHOWN).map((item) => (
          <FindingRow key={item.key} finding={item} />
        ))}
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
