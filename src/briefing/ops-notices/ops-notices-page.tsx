import { orderBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PartBanners } from '@/briefing/parts/part-banners';
import { PartPage } from '@/briefing/parts/part-page';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import type { Spotlight } from '@/briefing/use-page-opener';
import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Pill } from '@/components/pill';
import { RowEntrance } from '@/components/row-entrance';
import { ScrollBody } from '@/components/scroll-body';
import { BlankState } from '@/components/states';
import { useToasts } from '@/components/toasts';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { MarkedOpsNotice } from '@/core/records/entries/personal';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useOpsNotices } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

const PARTS = ['opsNotices'] as const;

export function OpsNoticesPage(): ReactNode {
  const { itemId } = useLocalSearchParams<Spotlight>();
  // The one that was asked for, then the newest. Not unread first, so a card never moves from under the
  // thumb that marks it.
  const notices = orderBy(useOpsNotices(), [({ id }) => id === itemId, 'publishedUtc'], ['desc', 'desc']);

  return (
    <PartPage title="Ops notices" names={PARTS}>
      <ScrollBody>
        <PartBanners names={PARTS} />
        {notices.length === 0 && (
          <BlankState
            icon="inbox"
            tone="quiet"
            title="None in force"
            detail="New notices come with each update."
          />
        )}
        {notices.map((notice, index) => (
          <RowEntrance key={notice.id} index={index}>
            <OpsNoticeCard notice={notice} />
          </RowEntrance>
        ))}
      </ScrollBody>
    </PartPage>
  );
}

function OpsNoticeCard({ notice }: { notice: MarkedOpsNotice }): ReactNode {
  const { runOrToast } = useToasts();
  const { id: noticeId, version, title, body, publishedUtc, expiresUtc } = notice;
  const { record } = useSync();
  const hasSigned = useOwnSignOff() !== null;
  const { flight, header, state } = useOpenFlight();
  const isForThisFlight = flight.opsNotices.some(({ id }) => id === noticeId);
  // A signed briefing is read-only, but a notice that came afterwards can still be marked.
  const isLocked = state === 'closed' || (hasSigned && notice.isRead);

  return (
    <RowsCard>
      <View className="gap-2 py-4">
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText>{body}</AppText>
        <AppText variant="small" tone="quiet">
          {isForThisFlight && `For ${header.flightNumber} only · `}
          {formatDayAndTime(publishedUtc)}
          {expiresUtc && ` · until ${formatDayAndTime(expiresUtc)}`}
        </AppText>
      </View>
      <View className="min-h-control flex-row items-center gap-2">
        <View className="flex-1">
          {!isLocked && (
            <Checkbox
              label="Read"
              spokenLabel={`Read: ${title}`}
              isChecked={notice.isRead}
              onChange={(isRead) =>
                void runOrToast(() => record(null, { kind: 'readMark', noticeId, version, isRead }))
              }
            />
          )}
        </View>
        {!notice.isRead && <Pill label="Unread" tone="caution" icon="mail" />}
        {notice.isRead && isLocked && <Pill label="Read" icon="check" />}
      </View>
    </RowsCard>
  );
}
