import { useStore } from 'zustand';

import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { usePilotStores } from '@/store/hooks/contexts';
import { useServices } from '@/store/hooks/use-app';

type ChartsOnPhone = { stored: number; total: number; text: string };

export function useChartsOnPhone(charts: readonly ChartDoc[]): ChartsOnPhone {
  const { chartFiles } = useServices();
  const { briefings } = usePilotStores();
  // An update can bring a missing file and leave the list as it was.
  const stored = useStore(briefings.updates.state, () => charts.filter(chartFiles.has).length);
  return { stored, total: charts.length, text: `${stored} of ${charts.length} on this phone` };
}

export function useIsOnPhone(chart: ChartDoc): boolean {
  return useChartsOnPhone([chart]).stored === 1;
}
