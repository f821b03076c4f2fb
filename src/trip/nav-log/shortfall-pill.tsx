import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import type { ReserveLimit } from '@/core/aviation/fuel/fuel-check';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';

export function ShortfallPill({ limit }: { limit: ReserveLimit }): ReactNode {
  const icon = limit.level === 'warning' ? 'alert-octagon' : 'alert-triangle';
  // A no-break space keeps the figure with its unit when the pill wraps.
  const label = describeShortfall(limit).replace(' kg', '\u00a0kg');
  return <Pill tone={limit.level} icon={icon} label={label} spokenLabel={`Fuel ${limit.level}: ${label}`} />;
}
