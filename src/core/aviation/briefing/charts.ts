import { compact } from 'es-toolkit';

import { chartKindSchema, type ChartDoc, type ChartKind } from '@/core/aviation/briefing/briefing-schema';
import { formatDayAndTime } from '@/core/aviation/time-format';

const KIND_LABELS: Record<ChartKind, string> = {
  upperWind: 'Upper wind and temperature',
  sigWx: 'Significant weather',
  document: 'Documents',
};

// The two text documents that Chocks makes from a flight folder are known by their titles.
export const FILED_PLAN_TITLE = 'Filed ATC flight plan';
export const LEFT_OUT_TITLE = 'In the folder but not shown';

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

// "Valid 15 Jan 12:00Z", where that is known, and "Published 15 Jan 08:00Z"
export function describeChartTimes({ validUtc, publishedUtc }: ChartDoc): string[] {
  return compact([
    validUtc && `Valid ${formatDayAndTime(validUtc)}`,
    `Published ${formatDayAndTime(publishedUtc)}`,
  ]);
}

export function isFromOtherPlan(chart: ChartDoc, revisionId: string): boolean {
  return chart.revisionId !== undefined && chart.revisionId !== revisionId;
}
