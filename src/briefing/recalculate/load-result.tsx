import type { ReactNode } from 'react';

import { LimitBars } from '@/briefing/recalculate/limit-bars';
import { Banner } from '@/components/banner';
import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

type LoadResultProps = { figures: LoadFigures; plan: FlightPlan; cautions?: string[] };

// The warnings lead, because on a small phone the last bars are below the fold.
export function LoadResult({
  figures,
  plan,
  cautions = loadCautions(figures, plan),
}: LoadResultProps): ReactNode {
  return (
    <>
      {limitWarnings(figures, plan).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {cautions.map((caution) => (
        <Banner key={caution} tone="caution" message={caution} />
      ))}
      <LimitBars figures={figures} plan={plan} />
    </>
  );
}
