import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Tappable } from '@/components/tappable';
import type { Tone } from '@/theme/tones';

const ROW = 'min-h-control flex-row items-center gap-3 py-3';

type ListRowProps = {
  title: string;
  detail?: string;
  detailTone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  trailing?: ReactNode;
  // Goes under the title and the detail
  children?: ReactNode;
  // Without it the row is read-only and has no chevron.
  onPress?: () => void;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, detailTone = 'quiet', icon, iconTone, trailing, children, onPress } = props;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="small" tone={detailTone}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable className={ROW} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
