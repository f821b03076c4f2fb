import type { ReactNode } from 'react';

import { Pinned } from '@/components/pinned';

// Stays put above a page's list, for what must be seen wherever the list has scrolled to.
export function PageHead({ children }: { children: ReactNode }): ReactNode {
  return <Pinned className="gap-2 px-gutter pb-2">{children}</Pinned>;
}
