import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { WASH_CLASSES, type Tone } from '@/theme/tones';

const ICONS: Record<Tone, IconName> = {
  plain: 'info',
  quiet: 'info',
  action: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  warning: 'alert-octagon',
};

export type BannerProps = { message: string; tone?: Tone; icon?: IconName; onPress?: () => void };

// Written to fit one line. It wraps when it must, because a warning is never cut short.
export function Banner({ message, tone = 'action', icon, onPress }: BannerProps): ReactNode {
  const classes = `flex-row items-center gap-2 rounded-input px-3 py-1.5 ${WASH_CLASSES[tone]}`;
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone]} tone={tone} size={16} />
      <AppText variant="small" tone={tone} className="flex-1">
        {message}
      </AppText>
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Tappable aria-label={message} className={`min-h-target ${classes}`} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" tone={tone} size={16} />
    </Tappable>
  );
}
