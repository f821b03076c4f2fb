import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import type { ReserveLimit } from '@/core/aviation/fuel/fuel-check';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { keepUnitsOnLine } from '@/utils/line-breaks';

export function ShortfallPill({ limit }: { limit: ReserveLimit }): ReactNode {
  const icon = limit.level === 'warning' ? 'alert-octagon' : 'alert-triangle';
  const label = keepUnitsOnLine(describeShortfall(limit));
  return <Pill tone={limit.level} icon={icon} label={label} spokenLabel={`Fuel ${limit.level}: ${label}`} />;
}
