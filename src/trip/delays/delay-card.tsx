import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';
import type { Delay } from '@/core/records/trip/delays';
import { RecordedBy } from '@/trip/recorded-by';

type DelayCardProps = AccessibilityProps & { delay: Delay; onPress?: () => void };

export function DelayCard({ delay, ...card }: DelayCardProps): ReactNode {
  const { code, minutes, remark } = delay;

  return (
    <Card className="flex-row items-center gap-3 p-3" {...card}>
      <View className="min-h-target min-w-target items-center justify-center self-start rounded-input bg-action-wash px-2">
        <AppText aria-label={`Code ${code}`} variant="figureTitle" tone="action">
          {code}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="label">{delayCodeMeaning(code) ?? 'Company code'}</AppText>
        {remark ? (
          <AppText variant="small" tone="quiet">
            {remark}
          </AppText>
        ) : null}
        <RecordedBy entry={delay} />
      </View>
      <AppText variant="figure">{`${minutes} min`}</AppText>
    </Card>
  );
}
