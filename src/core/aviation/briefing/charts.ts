import { chartKindSchema, type ChartDoc, type ChartKind } from '@/core/aviation/briefing/briefing-schema';
import { formatDayAndTime } from '@/core/aviation/time-format';

const KIND_LABELS: Record<ChartKind, string> = {
  upperWind: 'Upper wind and temperature',
  sigWx: 'Significant weather',
  document: 'Documents',
};

type ChartGroup<Chart> = { label: string; charts: Chart[] };

// FL50 comes before FL100.
const titleOrder = new Intl.Collator('en', { numeric: true });

// Every kind has its group, so a kind with no chart is seen to be missing.
export function groupCharts<Chart extends ChartDoc>(charts: readonly Chart[]): ChartGroup<Chart>[] {
  return chartKindSchema.options.map((kind) => ({
    label: KIND_LABELS[kind],
    charts: charts
      .filter((chart) => chart.kind === kind)
      .sort((a, b) => titleOrder.compare(a.title, b.title)),
  }));
}

export function isPicture({ format }: ChartDoc): boolean {
  return format !== 'pdf' && format !== 'txt';
}

export function describePublishing({ publishedUtc }: ChartDoc): string {
  return `Published ${formatDayAndTime(publishedUtc)}`;
}
