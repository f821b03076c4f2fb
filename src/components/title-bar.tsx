import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { Pinned } from '@/components/pinned';
import { goBack } from '@/utils/go-back';

export type TitleBarProps = { title: string; subtitle?: string; trailing?: ReactNode; isModal?: boolean };

export function TitleBar({ title, subtitle, trailing, isModal }: TitleBarProps): ReactNode {
  return (
    <Pinned className={`flex-row items-center gap-3 px-gutter pb-2 ${isModal ? 'pt-4' : 'pt-2'}`}>
      <IconButton icon={isModal ? 'x' : 'chevron-left'} label={isModal ? 'Close' : 'Back'} onPress={goBack} />
      <View className="flex-1">
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="quiet" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Pinned>
  );
}
