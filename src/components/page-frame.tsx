import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Backdrop } from '@/components/backdrop';
import { ErrorBoundary } from '@/components/error-boundary';
import { ScrollBody } from '@/components/scroll-body';
import { TitleBar, type TitleBarProps } from '@/components/title-bar';

type PageFrameProps = TitleBarProps & {
  // For content that scrolls by itself or does not scroll
  isBare?: boolean;
  fillsScreen?: boolean;
  children: ReactNode;
};

export function PageFrame({ isBare, fillsScreen, children, ...titleBar }: PageFrameProps): ReactNode {
  return (
    <Backdrop fillsScreen={fillsScreen}>
      <TitleBar {...titleBar} />
      <ErrorBoundary>
        {isBare ? <View className="flex-1">{children}</View> : <ScrollBody>{children}</ScrollBody>}
      </ErrorBoundary>
    </Backdrop>
  );
}
