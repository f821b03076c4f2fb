import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import { isCheckOverdue, type FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { useNow } from '@/store/hooks/use-app';
import { ShortfallPills } from '@/trip/fuel/shortfall-pills';
import { useOpenTrip } from '@/trip/use-open-trip';

export function FuelAlerts({
  outlook: { check, burns, needsNewCheck },
}: {
  outlook: FuelOutlook;
}): ReactNode {
  const { offBlockPlan, entries, isReadOnly } = useOpenTrip();
  const now = useNow();
  const cautions = compact([
    burns.some(({ isHigh }) => isHigh) && 'Burn well above plan: check for a leak',
    needsNewCheck && 'Check the fuel against the new plan',
    !isReadOnly &&
      !needsNewCheck &&
      isCheckOverdue(offBlockPlan, entries, check, now) &&
      'Fuel check overdue',
  ]);
  return (
    <>
      <ShortfallPills check={check} />
      {cautions.map((label) => (
        <Pill key={label} tone="caution" icon="alert-triangle" label={label} />
      ))}
    </>
  );
}
