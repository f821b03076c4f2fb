import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

export type LoadAlertsProps = { figures: LoadFigures; plan: FlightPlan; cautions?: string[] };

export function LoadAlerts({
  figures,
  plan,
  cautions = loadCautions(figures, plan),
}: LoadAlertsProps): ReactNode {
  return (
    <>
      {limitWarnings(figures, plan).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {cautions.map((caution) => (
        <Banner key={caution} tone="caution" message={caution} />
      ))}
    </>
  );
}
