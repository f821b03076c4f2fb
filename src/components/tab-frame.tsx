import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Backdrop } from '@/components/backdrop';
import { ErrorBoundary } from '@/components/error-boundary';
import { Pinned } from '@/components/pinned';

type TabFrameProps = { title: string; actions?: ReactNode; children: ReactNode };

export function TabFrame({ title, actions, children }: TabFrameProps): ReactNode {
  return (
    <Backdrop>
      <Pinned className="min-h-16 flex-row flex-wrap items-center gap-2 px-gutter pb-1 pt-4">
        <AppText role="heading" variant="display" className="grow py-1">
          {title}
        </AppText>
        {actions}
      </Pinned>
      <ErrorBoundary>{children}</ErrorBoundary>
    </Backdrop>
  );
}
