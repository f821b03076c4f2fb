import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';

// A quiet sentence under the card that it explains.
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="small" tone="quiet" className="px-1">
      {children}
    </AppText>
  );
}
