import type { ReactNode } from 'react';

import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { standingEntries } from '@/core/records/entries/merge';
import { JOURNEY_LABELS } from '@/core/records/entries/trip-bodies';
import { isDiverted } from '@/core/records/trip/trip-log';
import { RecordedBy } from '@/trip/recorded-by';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function JourneyRows(): ReactNode {
  const { log, entries, offBlockPlan, isReadOnly } = useOpenTrip();
  const { openForm } = useTripRoutes();
  const { destIcao } = offBlockPlan.header;
  const remarks = standingEntries(entries, 'remark');
  const edit = isReadOnly ? undefined : () => openForm('journey');

  return (
    <>
      <SectionLabel>Journey log</SectionLabel>
      <RowsCard>
        <ListRow
          title={JOURNEY_LABELS.arrivalIcao}
          detail={
            isDiverted(log, destIcao)
              ? `${log.arrivalIcao}, diverted from ${destIcao}`
              : `${destIcao}, as planned`
          }
          onPress={edit}
        >
          {log.arrivalIcao !== null && (
            <RecordedBy entry={standingEntries(entries, 'arrival').get('arrivalIcao')} />
          )}
        </ListRow>
        {(['extraFuelReason', 'remarks'] as const).map((field) => (
          <ListRow key={field} title={JOURNEY_LABELS[field]} detail={log[field] ?? 'None'} onPress={edit}>
            {log[field] !== null && <RecordedBy entry={remarks.get(field)} />}
          </ListRow>
        ))}
      </RowsCard>
    </>
  );
}
