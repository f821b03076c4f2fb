import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NoticePlace } from '@/briefing/notices/notice-rows';
import { AppText } from '@/components/app-text';
import { describeCoverage, feedName } from '@/core/review/coverage';
import type { PlaceCoverage } from '@/core/review/review-types';
import { useNow } from '@/store/hooks/use-app';

// What the ground has published for a place, and when, so a feed that has stopped does not look fresh.
export function CoverageCard({ place }: { place: NoticePlace }): ReactNode {
  return (
    <View className="gap-1 rounded-card bg-well px-4 py-3">
      {place.title ? (
        <AppText role="heading" variant="figureTitle">
          {place.title}
        </AppText>
      ) : null}
      {place.coverage.map((coverage) => (
        <CoverageLine key={coverage.kind} coverage={coverage} />
      ))}
    </View>
  );
}

function CoverageLine({ coverage }: { coverage: PlaceCoverage }): ReactNode {
  const { state, summary, age } = describeCoverage(coverage, useNow());

  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <AppText variant="label" tone={state === 'notReceived' ? 'caution' : 'plain'}>
        {state === 'some' ? summary : `${feedName(coverage.kind)}: ${summary.toLowerCase()}`}
      </AppText>
      <AppText variant="caption" tone="quiet">
        {age}
      </AppText>
    </View>
  );
}
