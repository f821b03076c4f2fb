import { countBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useAttention } from '@/briefing/attention/use-attention';
import { LEVEL_LOOKS } from '@/briefing/level-looks';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useReview } from '@/briefing/use-review';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { isOld, oldestFetch } from '@/core/aviation/briefing/parts';
import { formatCount } from '@/core/aviation/figures';
import { formatAge } from '@/core/aviation/time-format';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { keepUnitsOnLine } from '@/utils/line-breaks';

// What should give a pilot pause before signing. None of it blocks the sign-off.
export function LastLookCard(): ReactNode {
  const items = useAttention(useReview());
  const oldest = oldestFetch(useBriefingStatus(useOpenFlight().flight.id).parts);
  const now = useNow();
  const { openPage } = usePageOpener();
  const hasOldData = oldest !== null && isOld(oldest, now);
  const worst = items[0] && LEVEL_LOOKS[items[0].level];
  if (!worst && !hasOldData) return null;

  const counts = countBy(items, ({ level }) => (level === 'unknown' ? 'data gap' : level));
  const summary = Object.entries(counts).map(([noun, count]) => formatCount(count, noun));
  return (
    <RowsCard>
      {worst && (
        <ListRow
          icon={worst.icon}
          iconTone={worst.tone}
          title="Needs attention"
          detail={keepUnitsOnLine(summary.join(' · '))}
          onPress={() => openPage('attention')}
        />
      )}
      {hasOldData && (
        <ListRow
          icon="clock"
          iconTone="caution"
          title="Old data"
          detail={`Updated ${formatAge(oldest, now)}`}
        />
      )}
    </RowsCard>
  );
}
