import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { NoticePlace } from '@/briefing/notices/notice-rows';
import { PlacesList } from '@/briefing/notices/places-list';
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
        <PlacesList
          places={firs.map(asPlace)}
          allLabel="All FIRs"
          names={PARTS}
          spotlitId={spotlight.itemId ?? spotlight.place}
        />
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
