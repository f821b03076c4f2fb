import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { orBlank } from '@/core/aviation/figures';
import { formatLoggedMass } from '@/core/aviation/mass';
import { formatMinutes } from '@/core/aviation/time-format';
import { logFigures } from '@/core/records/trip/trip-comparison';
import type { TripLog } from '@/core/records/trip/trip-log';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FigureStrip } from '@/trip/figure-strip';

export function LogTotals({ log }: { log: TripLog }): ReactNode {
  const unit = useMassUnit();
  const { blockMinutes, airMinutes, usedKg } = logFigures(log);
  return (
    <Card>
      <FigureStrip
        figures={{
          'Block time': orBlank(blockMinutes, formatMinutes),
          'Air time': orBlank(airMinutes, formatMinutes),
          'Fuel used': formatLoggedMass(usedKg, unit),
        }}
      />
    </Card>
  );
}
