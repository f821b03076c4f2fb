import { attemptAsync } from 'es-toolkit';

import type { PartAnswer } from '@/core/api/crew-calls';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import type { Link } from '@/sync/sync-context';

// Matches no version of the ground's, so the whole list is sent again at the next update.
const UNFINISHED = 'unfinished';

async function download({ ground, services, isSignedIn }: Link, chart: ChartDoc): Promise<void> {
  const bytes = await ground.downloadChart(chart);
  if (isSignedIn()) await services.chartFiles.save(chart, bytes);
}

// Stores the list of charts with their files, and tells whether all of it arrived. Each file fails alone.
export async function downloadCharts(
  link: Link,
  flightId: string,
  answer: PartAnswer<ChartDoc>,
  onProgress: (done: number, total: number) => void,
): Promise<boolean> {
  const { chartFiles } = link.services;
  const store = link.stores.briefings.parts.charts;
  const held = store.read(flightId)?.items ?? [];
  if (!answer) return false;

  const wanted = answer.items ?? held;
  const missing = wanted.filter((chart) => !chartFiles.has(chart));
  for (const [done, chart] of missing.entries()) {
    onProgress(done, missing.length);
    if (link.isOpen()) await attemptAsync(() => download(link, chart));
  }

  if (missing.every(chartFiles.has)) {
    const isAccepted = store.accept(flightId, answer);
    if (isAccepted) chartFiles.keepOnly(flightId, wanted);
    return isAccepted;
  }
  // A chart whose new file did not arrive keeps its earlier one.
  const items = wanted.map((chart) =>
    chartFiles.has(chart)
      ? chart
      : (held.find((earlier) => earlier.id === chart.id && chartFiles.has(earlier)) ?? chart),
  );
  store.write(flightId, { versions: { items: UNFINISHED, coverage: UNFINISHED }, items, coverage: [] });
  return false;
}
