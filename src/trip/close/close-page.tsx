import type { ReactNode } from 'react';

import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/scroll-body';
import { BlankState } from '@/components/states';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { entriesOfKind } from '@/core/records/entries/merge';
import { ShareJourneyLogButton } from '@/pdf/share-journey-log-button';
import { useFlightReport } from '@/store/hooks/use-flight-report';
import { CloseReview } from '@/trip/close/close-review';
import { SignatureRow } from '@/trip/close/signature-row';
import { UploadRow } from '@/trip/close/upload-row';
import { DifferenceCards } from '@/trip/difference-cards';
import { FlagBanners } from '@/trip/flag-banners';
import { JourneyRows } from '@/trip/log/journey-rows';
import { LogTotals } from '@/trip/log/log-totals';
import { useOpenTrip } from '@/trip/use-open-trip';

export function ClosePage(): ReactNode {
  const { entries, log, isClosed, isReassigned } = useOpenTrip();
  const [close] = entriesOfKind(entries, 'close');
  const report = useFlightReport();
  if (isReassigned) {
    return (
      <ScrollBody>
        <BlankState
          icon="user-x"
          tone="quiet"
          title="Its present crew close this flight"
          detail="If you did fly it, ask operations to assign you again. All that you recorded is kept."
        />
      </ScrollBody>
    );
  }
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
        <SignatureRow />
        <UploadRow />
      </RowsCard>
      <LogTotals log={log} />
      <FlagBanners flags={report.flags} kinds={['lowArrivalFuel', 'listedEntry']} />
      <DifferenceCards />
      <ShareJourneyLogButton />
      <JourneyRows report={report} />
    </ScrollBody>
  );
}
