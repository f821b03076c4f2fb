import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { WASH_CLASSES, type Tone } from '@/theme/tones';

type PillProps = { label: string; tone?: Tone; icon?: IconName; spokenLabel?: string };

export function Pill({ label, tone = 'quiet', icon, spokenLabel }: PillProps): ReactNode {
  return (
    // The outer row keeps the pill as wide as its words, in a column too.
    <View className="shrink flex-row items-center">
      <View
        className={`min-h-6 shrink flex-row items-center gap-1 rounded-button py-0.5 pr-2 ${icon ? 'pl-1.5' : 'pl-2'} ${WASH_CLASSES[tone]}`}
      >
        {icon && <Icon name={icon} tone={tone} size={12} />}
        <AppText aria-label={spokenLabel} variant="caption" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
