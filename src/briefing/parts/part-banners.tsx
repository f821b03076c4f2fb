import type { ReactNode } from 'react';

import { usePartAges } from '@/briefing/parts/use-part-ages';
import { Banner } from '@/components/banner';
import type { PartName } from '@/core/aviation/briefing/parts';

// Marks a page whose parts are stale, old or missing.
export function PartBanners({ names }: { names: readonly PartName[] }): ReactNode {
  return usePartAges(names).marks.map((mark) => (
    <Banner key={mark} tone="caution" icon="clock" message={mark} />
  ));
}
