import type { ReactNode } from 'react';

import { LoadAlerts } from '@/briefing/recalculate/load-alerts';
import { AppText } from '@/components/app-text';
import { BLANK } from '@/core/aviation/figures';
import { describeCorrection } from '@/core/aviation/fuel/fuel-wording';
import { checkLimits, type LimitName } from '@/core/aviation/fuel/limits';
import { plannedFigures, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { formatTime } from '@/core/aviation/time-format';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { RecordedBy } from '@/trip/recorded-by';
import { FigureTable, type Cell } from '@/trip/summary/figure-table';
import { useOpenTrip } from '@/trip/use-open-trip';

type Line = { label: string; figure: keyof LoadFigures | 'tripFuelKg' | 'reserveFuelKg'; limit?: LimitName };

const LINES: Line[] = [
  { label: 'ZFW', figure: 'zfwKg', limit: 'zfw' },
  { label: 'TOW', figure: 'towKg', limit: 'tow' },
  { label: 'LW', figure: 'lwKg', limit: 'lw' },
  { label: 'Block fuel', figure: 'blockFuelKg', limit: 'tanks' },
  { label: 'Taxi fuel', figure: 'taxiFuelKg' },
  { label: 'Trip fuel', figure: 'tripFuelKg' },
  { label: 'Reserve', figure: 'reserveFuelKg' },
  { label: 'Margin', figure: 'marginKg', limit: 'margin' },
];

function cellOf({ figure, limit }: Line, figures: LoadFigures, plan: FlightPlan): Cell {
  const isExceeded = checkLimits(figures, plan).some((check) => check.name === limit && check.isExceeded);
  return {
    text: formatMass({ ...plan, ...figures }[figure], plan.massUnit),
    tone: isExceeded ? 'warning' : 'plain',
  };
}

export function LoadTable(): ReactNode {
  const { revision, entries } = useOpenTrip();
  const { plan, revisionId } = revision;
  const planned = plannedFigures(plan);
  const [recalc] = savedRecalcs(entries, revisionId);

  return (
    <>
      <LoadAlerts figures={recalc ?? planned} plan={plan} />
      <FigureTable
        title="Load"
        columns={[plan.isReroute ? 'At reroute' : 'Plan', 'Recalculated']}
        rows={LINES.map((line) => ({
          label: line.label,
          cells: [cellOf(line, planned, plan), recalc ? cellOf(line, recalc, plan) : { text: BLANK }],
        }))}
      >
        {recalc && (
          <AppText variant="caption" tone="quiet">
            Recalculated {formatTime(recalc.madeUtc)}. {describeCorrection(recalc, plan)}
          </AppText>
        )}
        <RecordedBy entry={recalc} />
      </FigureTable>
    </>
  );
}
