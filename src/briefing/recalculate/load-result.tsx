import type { ReactNode } from 'react';

import { LimitBars } from '@/briefing/recalculate/limit-bars';
import { Banner } from '@/components/banner';
import { limitWarnings } from '@/core/aviation/fuel/fuel-wording';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

// The warnings lead, because on a small phone the last bars are below the fold.
export function LoadResult({ figures, plan }: { figures: LoadFigures; plan: FlightPlan }): ReactNode {
  return (
    <>
      {limitWarnings(figures, plan).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <LimitBars figures={figures} plan={plan} />
    </>
  );
}
