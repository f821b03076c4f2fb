import type { PartAnswer } from '@/core/api/crew-calls';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { UNFINISHED } from '@/store/part-store';
import type { SyncContext } from '@/sync/sync-context';

async function download({ api, services, isSignedIn }: SyncContext, chart: ChartDoc): Promise<void> {
  const bytes = await api.downloadChart(chart);
  if (isSignedIn()) await services.chartFiles.save(chart, bytes);
}

// Stores the list of charts with their files, and tells whether all of it arrived. Each file fails alone.
export async function downloadCharts(
  context: SyncContext,
  flightId: string,
  answer: PartAnswer<ChartDoc>,
  onProgress: (done: number, total: number) => void,
): Promise<boolean> {
  const { chartFiles, log } = context.services;
  const store = context.stores.briefings.parts.charts;
  const existing = store.get(flightId)?.items ?? [];
  if (!answer) return false;

  const wanted = answer.items ?? existing;
  const missing = wanted.filter((chart) => !chartFiles.has(chart));
  // A chart whose new file has not arrived keeps its earlier one.
  function saveUnfinished(): void {
    const items = wanted.map((chart) =>
      chartFiles.has(chart)
        ? chart
        : (existing.find((earlier) => earlier.id === chart.id && chartFiles.has(earlier)) ?? chart),
    );
    store.save(flightId, { versions: { items: UNFINISHED, coverage: UNFINISHED }, items, coverage: [] });
  }

  // First, so that an app that is closed half way does not take the old set for the current one.
  if (missing.length > 0) saveUnfinished();
  for (const [done, chart] of missing.entries()) {
    onProgress(done, missing.length);
    if (context.canCall())
      await download(context, chart).catch((error: unknown) => log.write('A chart was not fetched', error));
  }

  if (missing.every(chartFiles.has)) {
    store.save(flightId, { versions: answer.versions, items: wanted, coverage: [] });
    chartFiles.keepOnly(flightId, wanted);
    return true;
  }
  saveUnfinished();
  return false;
}
