import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { FirFilter } from '@/briefing/notices/fir-filter';
import { NoticeList } from '@/briefing/notices/notice-list';
import type { NoticePlace } from '@/briefing/notices/notice-rows';
import { SearchBox } from '@/briefing/notices/search-box';
import { PageHead } from '@/briefing/page-head';
import { PartBanners } from '@/briefing/parts/part-banners';
import { PartPage } from '@/briefing/parts/part-page';
import type { Spotlight } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { ScrollBody } from '@/components/scroll-body';
import { BlankState } from '@/components/states';
import type { FirReview } from '@/core/review/review-types';

const PARTS = ['area', 'sigmets'] as const;

function asPlace({ fir, coverage, notices, sigmets }: FirReview): NoticePlace {
  const coverages = [coverage.SIGMET, coverage.FIR_NOTAM, coverage.ASHTAM];
  return { icao: fir, title: `${fir} FIR`, coverage: coverages, notices, sigmets };
}

export function AreaPage(): ReactNode {
  const spotlight = useLocalSearchParams<Spotlight>();
  const { firs } = useShownReview();

  return (
    <PartPage title="Area" names={PARTS}>
      {firs.length > 0 ? (
        <FirNotices firs={firs} spotlitId={spotlight.itemId ?? spotlight.place} />
      ) : (
        <ScrollBody>
          <BlankState
            icon="globe"
            tone="caution"
            title="No FIRs are known for this route"
            detail="So no FIR NOTAM, ASHTAM or SIGMET could be fetched. Ask ops to name the FIRs, then update data."
          />
        </ScrollBody>
      )}
    </PartPage>
  );
}

function FirNotices({ firs, spotlitId }: { firs: FirReview[]; spotlitId?: string }): ReactNode {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string | null>(null);
  const places = firs.filter(({ fir }) => chosen === null || fir === chosen).map(asPlace);

  return (
    <>
      <PageHead>
        <WhatIfBar />
        <PartBanners names={PARTS} />
        <SearchBox value={query} onChange={setQuery} />
        {firs.length > 1 && (
          <FirFilter firs={firs.map(({ fir }) => fir)} chosen={chosen} onChange={setChosen} />
        )}
      </PageHead>
      <NoticeList key={chosen} places={places} typedQuery={query} spotlitId={spotlitId} />
    </>
  );
}
