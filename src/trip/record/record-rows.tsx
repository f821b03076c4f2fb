import type { ReactNode } from 'react';

import { RowsCard } from '@/components/card';
import { Footnote } from '@/components/footnote';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { formatTime } from '@/core/aviation/time-format';
import { EVENT_LABELS } from '@/core/records/entries/entry-wording';
import { EVENT_ALERTS, eventsOf } from '@/core/records/trip/events';
import { RecordedBy } from '@/trip/recorded-by';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function RecordRows(): ReactNode {
  const { entries, isReadOnly } = useOpenTrip();
  const { editEvent } = useTripRoutes();
  const events = eventsOf(entries);
  return (
    <>
      <SectionLabel>Flight record</SectionLabel>
      {events.length === 0 ? (
        <Footnote>
          {isReadOnly
            ? 'Nothing recorded.'
            : 'Nothing yet. Add the ATIS, clearances, checks and anything that goes wrong.'}
        </Footnote>
      ) : (
        <RowsCard>
          {events.map((event) => (
            <ListRow
              key={event.id}
              icon={EVENT_ALERTS[event.type] && 'alert-triangle'}
              iconTone={EVENT_ALERTS[event.type]}
              title={`${formatTime(event.atUtc)} · ${EVENT_LABELS[event.type]}`}
              detail={event.text}
              detailTone="plain"
              onPress={isReadOnly ? undefined : () => editEvent(event.id)}
            >
              <RecordedBy entry={event} />
            </ListRow>
          ))}
        </RowsCard>
      )}
    </>
  );
}
