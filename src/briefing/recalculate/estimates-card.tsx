import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Footnote } from '@/components/footnote';
import { leastBlockFuel, mostBlockFuel } from '@/core/aviation/fuel/block-range';
import { describeCorrection } from '@/core/aviation/fuel/fuel-wording';
import { holdingMinutes } from '@/core/aviation/fuel/holding';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import { correctedForWeight } from '@/core/aviation/fuel/weight-correction';
import { formatMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { positionName } from '@/core/aviation/plan/plan-wording';

function describeHolding(marginKg: number | null, plan: FlightPlan): string | undefined {
  const minutes = holdingMinutes(marginKg, plan);
  if (minutes === null) return undefined;
  return minutes < 0 ? `${-minutes} min of holding short` : `${minutes} min of holding`;
}

export function EstimatesCard({ figures, plan }: { figures: LoadFigures; plan: FlightPlan }): ReactNode {
  const unit = plan.massUnit;
  const corrected = correctedForWeight(figures, plan);
  const { marginKg } = corrected?.figures ?? figures;
  const least = leastBlockFuel(figures, plan);
  const most = mostBlockFuel(figures, plan);
  const limits = most && [
    `Set by ${most.setBy.limitLabel}`,
    ...most.unchecked.map(({ limitLabel }) => `${limitLabel} not checked`),
  ];

  return (
    <>
      <Card>
        {corrected && (
          <FigureRow label="Corrected trip fuel" value={formatMass(corrected.tripFuelKg, unit)} />
        )}
        <FigureRow
          label={corrected ? 'Corrected margin' : 'Margin'}
          detail={describeHolding(marginKg, plan)}
          value={formatMass(marginKg, unit)}
          tone={(marginKg ?? 0) < 0 ? 'warning' : 'plain'}
        />
        <FigureRow
          label="Least block fuel"
          detail={least?.position ? `Set by ${positionName(least.position)}` : 'Taxi, trip and reserve'}
          value={formatMass(least?.kg ?? null, unit)}
        />
        <FigureRow
          label="Most block fuel"
          detail={limits?.join(', ')}
          value={formatMass(most?.kg ?? null, unit)}
        />
      </Card>
      <Footnote>
        {corrected
          ? 'Corrected figures are estimates, from the plan’s own change of burn with weight.'
          : describeCorrection(figures, plan)}
      </Footnote>
    </>
  );
}
