import type { ReactNode } from 'react';

import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/scroll-body';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { entriesOfKind } from '@/core/records/entries/merge';
import { ShareJourneyLogButton } from '@/pdf/share-journey-log-button';
import { CloseReview } from '@/trip/close/close-review';
import { UploadRow } from '@/trip/close/upload-row';
import { JourneyRows } from '@/trip/log/journey-rows';
import { LogTotals } from '@/trip/log/log-totals';
import { useOpenTrip } from '@/trip/use-open-trip';

export function ClosePage(): ReactNode {
  const { entries, log, isClosed } = useOpenTrip();
  const [close] = entriesOfKind(entries, 'close');
  if (!isClosed) return <CloseReview />;

  return (
    <ScrollBody>
      <RowsCard>
        <ListRow
          icon="lock"
          iconTone="quiet"
          title="Flight closed"
          detail={close && `${formatDayAndTime(close.madeUtc)} by ${close.ownerName}`}
        />
        <UploadRow />
      </RowsCard>
      <LogTotals log={log} />
      <ShareJourneyLogButton />
      <JourneyRows />
    </ScrollBody>
  );
}
