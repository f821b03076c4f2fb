import type { ReactNode } from 'react';

import { useCurrentLoad, useOldOrderCaution } from '@/briefing/recalculate/use-current-load';
import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PART_LABELS, type PartName } from '@/core/aviation/briefing/parts';
import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass } from '@/core/aviation/mass';
import { defectName, planHeadline, planName } from '@/core/aviation/plan/plan-wording';
import { formatTime } from '@/core/aviation/time-format';
import type { SignedBasis } from '@/core/records/flight/sign-off';
import { describeExtra } from '@/core/records/report/trip-wording';
import { useFuelOrder, useOpenFlight } from '@/store/hooks/use-open-flight';
import { keepUnitsOnLine } from '@/utils/line-breaks';

function listOf(parts: PartName[]): string {
  return parts.map((name) => PART_LABELS[name]).join('\n');
}

// The same rows show what a pilot is about to sign and, afterwards, what they signed.
export function BasisCard({ basis }: { basis: SignedBasis }): ReactNode {
  const { recalcId, staleParts, missingParts } = basis;
  const { plan } = useOpenFlight().revision;
  const recalc = useCurrentLoad().saved.find(({ id }) => id === recalcId);
  const figures = recalc ?? plannedFigures(plan);
  const order = useFuelOrder();
  const oldOrder = useOldOrderCaution();

  return (
    <RowsCard>
      {missingParts.length > 0 && (
        <ListRow icon="cloud-off" iconTone="caution" title="Not received" detail={listOf(missingParts)} />
      )}
      {staleParts.length > 0 && (
        <ListRow icon="clock" iconTone="caution" title="Stale" detail={listOf(staleParts)} />
      )}
      <ListRow
        icon="navigation"
        iconTone="quiet"
        title="Flight plan"
        // Beside the crew's own block fuel, the plan's could be taken for it.
        detail={keepUnitsOnLine(recalc ? planName(plan) : planHeadline(plan))}
      />
      {plan.defects.map((defect, position) => (
        <ListRow
          key={position}
          icon="tool"
          iconTone="caution"
          title={defectName(defect)}
          detail={defect.title ?? undefined}
        />
      ))}
      {oldOrder && <ListRow icon="droplet" iconTone="caution" title="No fuel order" detail={oldOrder} />}
      {recalc && (
        <ListRow
          icon="droplet"
          iconTone="quiet"
          title={`${order?.recalcId === recalc.id ? 'Fuel order' : 'Block fuel'} ${formatMass(recalc.blockFuelKg, plan.massUnit)}`}
          detail={(recalc.extra && describeExtra(recalc.extra, plan.massUnit)) ?? undefined}
        />
      )}
      <ListRow
        icon="bar-chart-2"
        iconTone="quiet"
        title={recalc ? `Recalculation of ${formatTime(recalc.madeUtc)}` : 'Load as planned'}
        detail={keepUnitsOnLine(
          `TOW ${formatMass(figures.towKg, plan.massUnit)} · margin ${formatMass(figures.marginKg, plan.massUnit)}`,
        )}
      >
        {limitWarnings(figures, plan).map((warning) => (
          <AppText key={warning} variant="label" tone="warning">
            {warning}
          </AppText>
        ))}
        {loadCautions(figures, plan).map((caution) => (
          <AppText key={caution} variant="label" tone="caution">
            {caution}
          </AppText>
        ))}
      </ListRow>
    </RowsCard>
  );
}
