import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { WASH_CLASSES, type Tone } from '@/theme/tones';

type IconTileProps = { icon: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'action', isLarge }: IconTileProps): ReactNode {
  const shape = isLarge ? 'h-14 w-14 rounded-card' : 'h-9 w-9 rounded-input';

  return (
    <View className={`items-center justify-center ${shape} ${WASH_CLASSES[tone]}`}>
      <Icon name={icon} tone={tone} size={isLarge ? 26 : 18} />
    </View>
  );
}
