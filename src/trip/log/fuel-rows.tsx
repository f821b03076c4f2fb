import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { formatLoggedMass } from '@/core/aviation/mass';
import { standingEntries } from '@/core/records/entries/merge';
import { FUEL_LABELS } from '@/core/records/entries/trip-bodies';
import { describeUplift } from '@/core/records/report/trip-wording';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { upliftGap } from '@/core/records/trip/uplift';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { RecordedBy } from '@/trip/recorded-by';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function FuelRows(): ReactNode {
  const { log, entries, isReadOnly } = useOpenTrip();
  const { openForm } = useTripRoutes();
  const unit = useMassUnit();
  const latest = standingEntries(entries, 'fuel');
  const rows = [
    { field: 'fobBeforeUpliftKg', kg: log.fobBeforeUpliftKg, detail: undefined },
    {
      field: 'upliftKg',
      kg: log.upliftKg,
      detail: describeUplift({ volume: log.upliftVolume, receipt: log.upliftReceipt }) ?? undefined,
    },
    {
      field: 'fuelUsedKg',
      kg: logFigures(log).usedKg,
      detail: log.fuelUsedKg === null ? 'From the gauges' : 'As typed',
    },
  ] as const;

  return (
    <RowsCard>
      {rows.map(({ field, kg, detail }) => (
        <ListRow
          key={field}
          title={FUEL_LABELS[field]}
          detail={detail}
          trailing={<AppText variant="figure">{formatLoggedMass(kg, unit)}</AppText>}
          onPress={isReadOnly ? undefined : () => openForm('fuel', field)}
        >
          {field === 'upliftKg' && upliftGap(log) !== null && (
            <Pill tone="caution" icon="alert-triangle" label="Does not add up" />
          )}
          {log[field] !== null && <RecordedBy entry={latest.get(field)} />}
        </ListRow>
      ))}
    </RowsCard>
  );
}
