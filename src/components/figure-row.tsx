import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Tone } from '@/theme/tones';

type FigureRowProps = { label: string; value: string; detail?: string; tone?: Tone; isTotal?: boolean };

export function FigureRow({ label, value, detail, tone = 'plain', isTotal }: FigureRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      className="flex-row items-start justify-between gap-3"
    >
      <View className="flex-1">
        <AppText variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'plain' : 'quiet'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText variant="figure" tone={tone} className="max-w-[60%] text-right">
        {value}
      </AppText>
    </View>
  );
}
