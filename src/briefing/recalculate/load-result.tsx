import type { ReactNode } from 'react';

import type { LoadFigures } from '@/aviation/fuel/recalculate';
import { limitWarnings } from '@/aviation/fuel/recalculate-limits';
import type { FlightPlan } from '@/aviation/plan/plan-schema';
import { LimitBars } from '@/briefing/recalculate/limit-bars';
import { Banner } from '@/components/banner';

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
