import type { ReactNode } from 'react';

import { formatKg } from '@/aviation/figures/format';
import { logFigures } from '@/aviation/trip/log-figures';
import { mergedOrderFault } from '@/aviation/trip/time-order';
import type { TripLog } from '@/aviation/trip/trip-log';
import { Banner } from '@/components/banner';

// Figures that were each accepted, but do not agree with one another.
export function LogDoubts({ log }: { log: TripLog }): ReactNode {
  const orderFault = mergedOrderFault(log);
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
