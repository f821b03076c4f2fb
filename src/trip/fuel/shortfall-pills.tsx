import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import type { FuelCheck } from '@/core/aviation/fuel/fuel-check';
import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { keepUnitsOnLine } from '@/utils/line-breaks';

export function ShortfallPills({ check }: { check: FuelCheck | null | undefined }): ReactNode {
  const unit = useMassUnit();
  return check?.shortfalls.map((limit) => {
    const icon = limit.level === 'warning' ? 'alert-octagon' : 'alert-triangle';
    const label = keepUnitsOnLine(describeShortfall(limit, unit));
    return (
      <Pill
        key={limit.name}
        tone={limit.level}
        icon={icon}
        label={label}
        spokenLabel={`Fuel ${limit.level}: ${label}`}
      />
    );
  });
}
