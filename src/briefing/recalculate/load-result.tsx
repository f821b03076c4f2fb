import type { ReactNode } from 'react';

import { LimitBars } from '@/briefing/recalculate/limit-bars';
import { LoadAlerts, type LoadAlertsProps } from '@/briefing/recalculate/load-alerts';

// The warnings lead, because on a small phone the last bars are below the fold.
export function LoadResult({ figures, plan, cautions }: LoadAlertsProps): ReactNode {
  return (
    <>
      <LoadAlerts figures={figures} plan={plan} cautions={cautions} />
      <LimitBars figures={figures} plan={plan} />
    </>
  );
}
