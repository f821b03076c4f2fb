import { compact } from 'es-toolkit';

import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import { plannedFigures, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { hasLeft } from '@/core/records/flight/flight-state';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { describeOldOrder } from '@/core/records/report/trip-wording';
import { useFuelOrder, useMassUnit, useOpenFlight } from '@/store/hooks/use-open-flight';

type CurrentLoad = {
  // The latest saved recalculation's, or else the plan's
  figures: LoadFigures;
  warnings: string[];
  cautions: string[];
  // Newest first
  saved: EntryOf<'recalc'>[];
};

// Until off-block, after which no order can be made
export function useOldOrderCaution(): string | null {
  const { entries } = useOpenFlight();
  const order = useFuelOrder();
  const unit = useMassUnit();
  return order && !order.isForCurrentPlan && !hasLeft(entries)
    ? describeOldOrder(order.blockFuelKg, unit)
    : null;
}

export function useCurrentLoad(): CurrentLoad {
  const { revision, entries } = useOpenFlight();
  const oldOrder = useOldOrderCaution();
  const saved = savedRecalcs(entries, revision.revisionId);
  const figures = saved[0] ?? plannedFigures(revision.plan);
  return {
    figures,
    warnings: limitWarnings(figures, revision.plan),
    cautions: compact([oldOrder, ...loadCautions(figures, revision.plan)]),
    saved,
  };
}
