import { useState, type ReactNode } from 'react';

import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { NoticeList } from '@/briefing/notices/notice-list';
import type { NoticePlace } from '@/briefing/notices/notice-rows';
import { PlaceFilter } from '@/briefing/notices/place-filter';
import { SearchBox } from '@/briefing/notices/search-box';
import { PageHead } from '@/briefing/page-head';
import { PartBanners } from '@/briefing/parts/part-banners';
import type { PartName } from '@/core/aviation/briefing/parts';

type PlacesListProps = {
  places: NoticePlace[];
  allLabel: string;
  names: readonly PartName[];
  spotlitId?: string;
};

// The notices of several airfields or FIRs, under a search and a filter
export function PlacesList({ places, allLabel, names, spotlitId }: PlacesListProps): ReactNode {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string | null>(null);
  const shown = places.filter(({ icao }) => chosen === null || icao === chosen);

  return (
    <>
      <PageHead>
        <WhatIfBar />
        <PartBanners names={names} />
        <SearchBox value={query} onChange={setQuery} />
        {places.length > 1 && (
          <PlaceFilter
            allLabel={allLabel}
            codes={places.map(({ icao }) => icao)}
            chosen={chosen}
            onChange={setChosen}
          />
        )}
      </PageHead>
      <NoticeList key={chosen} places={shown} typedQuery={query} spotlitId={spotlitId} />
    </>
  );
}
