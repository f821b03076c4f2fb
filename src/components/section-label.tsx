import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';

// Names the group of cards under it.
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" tone="quiet" className="px-1 pt-2">
      {children}
    </AppText>
  );
}
