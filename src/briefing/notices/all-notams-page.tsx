import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import type { NoticePlace } from '@/briefing/notices/notice-rows';
import { PlacesList } from '@/briefing/notices/places-list';
import { PartPage } from '@/briefing/parts/part-page';
import { useShownReview } from '@/briefing/use-review';
import { formatFigure } from '@/core/aviation/figures';
import { markNotices } from '@/core/review/signed-notices';
import { usePilotStores } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-app';
import { recentlySigned } from '@/sync/signed-snapshot';

const PARTS = ['notices'] as const;

export function AllNotamsPage(): ReactNode {
  const stores = usePilotStores();
  const review = useShownReview();
  // Fixed as the page opens, so that no card folds or unfolds while it is read.
  const [openedUtc] = useState(useNow());
  const [signed] = useState(() => recentlySigned(stores, openedUtc));
  const marks = markNotices(review, signed, openedUtc);
  const newCount = [...marks.values()].filter((mark) => mark === 'new').length;
  const places = uniqBy(review.airfields, ({ airfield }) => airfield.icao).map(
    ({ airfield: { icao }, roleLabel, coverage, notices }): NoticePlace => ({
      icao,
      title: `${icao} · ${roleLabel}`,
      coverage: [coverage.NOTAM, coverage.SNOWTAM],
      notices,
      sigmets: [],
      marks,
    }),
  );

  return (
    <PartPage
      title="Airfield NOTAMs"
      subtitle={
        marks.size > 0 ? `${formatFigure(newCount)} of ${formatFigure(marks.size)} new to you` : undefined
      }
      names={PARTS}
    >
      <PlacesList places={places} allLabel="All airfields" names={PARTS} />
    </PartPage>
  );
}
