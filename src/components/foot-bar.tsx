import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pinned } from '@/components/pinned';

// Holds a screen's main button under its scrolling content, in reach of a thumb.
export function FootBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Pinned
      className="gap-1 bg-page px-gutter pt-3"
      style={{ paddingBottom: useSafeAreaInsets().bottom + 12 }}
    >
      {children}
    </Pinned>
  );
}
