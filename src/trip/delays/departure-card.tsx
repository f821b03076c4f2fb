import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { formatFigure } from '@/core/aviation/figures';
import type { Instant } from '@/core/aviation/time';
import { formatSpan, formatTime } from '@/core/aviation/time-format';
import { delayAccount, type Delay, type DelayAccount } from '@/core/records/trip/delays';

function headline(lateMinutes: number | null): string {
  if (lateMinutes === null) return 'No off-block time';
  if (lateMinutes === 0) return 'Left on time';
  return `Left ${formatSpan(Math.abs(lateMinutes))} ${lateMinutes > 0 ? 'late' : 'early'}`;
}

function Balance({ lateMinutes, explainedMinutes, unexplainedMinutes }: DelayAccount): ReactNode {
  if (lateMinutes === null || (lateMinutes <= 0 && explainedMinutes === 0)) return null;
  if (unexplainedMinutes > 0) {
    return (
      <Pill
        tone="caution"
        icon="alert-triangle"
        label={`${formatFigure(unexplainedMinutes)} min unexplained`}
      />
    );
  }
  if (explainedMinutes === lateMinutes) return <Pill tone="good" icon="check" label="All explained" />;
  return <Pill label={`${formatFigure(explainedMinutes)} min recorded`} />;
}

type DepartureCardProps = { delays: Delay[]; scheduledUtc: Instant; offBlockUtc: Instant | null };

export function DepartureCard({ delays, scheduledUtc, offBlockUtc }: DepartureCardProps): ReactNode {
  const account = delayAccount(delays, scheduledUtc, offBlockUtc);

  return (
    <Card className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="strong">{headline(account.lateMinutes)}</AppText>
        <Balance {...account} />
      </View>
      <AppText variant="small" tone="quiet">
        STD {formatTime(scheduledUtc)}
        {offBlockUtc && ` · off-block ${formatTime(offBlockUtc)}`}
      </AppText>
    </Card>
  );
}
