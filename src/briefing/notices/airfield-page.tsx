import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { NoticeList } from '@/briefing/notices/notice-list';
import { SearchBox } from '@/briefing/notices/search-box';
import { PageHead } from '@/briefing/page-head';
import { PartBanners } from '@/briefing/parts/part-banners';
import { PartPage } from '@/briefing/parts/part-page';
import { useShownReview } from '@/briefing/use-review';
import { PageFrame } from '@/components/page-frame';
import { BlankState } from '@/components/states';

const PARTS = ['notices'] as const;

export function AirfieldPage(): ReactNode {
  const { icao, itemId } = useLocalSearchParams<{ icao: string; itemId?: string }>();
  const roles = useShownReview().airfields.filter(({ airfield }) => airfield.icao === icao);
  const [query, setQuery] = useState('');
  if (!roles[0]) {
    return (
      <PageFrame title={icao}>
        <BlankState
          icon="map-pin"
          tone="quiet"
          title="Not in this plan"
          detail="Weather lists the airfields of the current plan."
        />
      </PageFrame>
    );
  }

  const { airfield, coverage, notices } = roles[0];
  const subtitle = [airfield.name, ...roles.map(({ roleLabel }) => roleLabel)].filter(Boolean).join(' · ');
  const places = [{ icao, coverage: [coverage.NOTAM, coverage.SNOWTAM], notices, sigmets: [] }];
  return (
    <PartPage title={icao} subtitle={subtitle} names={PARTS}>
      <PageHead>
        <WhatIfBar />
        <PartBanners names={PARTS} />
        <SearchBox value={query} onChange={setQuery} />
      </PageHead>
      <NoticeList places={places} typedQuery={query} spotlitId={itemId} />
    </PartPage>
  );
}
