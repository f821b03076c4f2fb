import { takeWhile } from 'es-toolkit';

import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { isFromOtherPlan } from '@/core/aviation/briefing/charts';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// Null for a chart of the plan that the pilot is flying.
export function useOtherPlanLabel(chart: ChartDoc): string | null {
  const { flight, revisionId } = useOpenFlight();
  if (!isFromOtherPlan(chart, revisionId)) return null;
  const earlier = takeWhile(flight.revisions, (revision) => revision.revisionId !== revisionId);
  const isEarlier = earlier.some((revision) => revision.revisionId === chart.revisionId);
  return isEarlier ? 'From an earlier plan' : 'From another plan';
}
