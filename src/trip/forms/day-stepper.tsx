import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import type { Instant } from '@/core/aviation/time';
import { formatDayFrom } from '@/core/aviation/time-format';
import { useNow } from '@/store/hooks/use-app';

const ARROW = 'min-h-[49px] w-target items-center justify-center';

export function DayStepper({ day, onStep }: { day: Instant; onStep: (days: number) => void }): ReactNode {
  const now = useNow();

  return (
    <View className="flex-row items-center">
      <Tappable aria-label="A day earlier" className={ARROW} hitSlop={4} onPress={() => onStep(-1)}>
        <Icon name="chevron-left" tone="action" />
      </Tappable>
      <AppText aria-live="polite" variant="label" maxFontSizeMultiplier={1.3}>
        {formatDayFrom(day, now)}
      </AppText>
      <Tappable aria-label="A day later" className={ARROW} hitSlop={4} onPress={() => onStep(1)}>
        <Icon name="chevron-right" tone="action" />
      </Tappable>
    </View>
  );
}
