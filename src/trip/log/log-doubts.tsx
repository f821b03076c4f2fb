import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { formatKg } from '@/core/aviation/mass';
import { mergedOrderError } from '@/core/records/trip/time-order';
import { logFigures } from '@/core/records/trip/trip-comparison';
import type { TripLog } from '@/core/records/trip/trip-log';

// Figures that were each accepted, but do not agree with one another.
export function LogDoubts({ log }: { log: TripLog }): ReactNode {
  const orderFault = mergedOrderError(log);
  const { usedKg, gaugeUsedKg, usedDiffersFromGauges } = logFigures(log);

  return (
    <>
      {orderFault && <Banner tone="caution" message={`The crew’s times are out of order. ${orderFault}.`} />}
      {usedDiffersFromGauges && (
        <Banner
          tone="caution"
          message={`Fuel used was typed as ${formatKg(usedKg)}, but off-block less on-block is ${formatKg(gaugeUsedKg)}.`}
        />
      )}
    </>
  );
}
