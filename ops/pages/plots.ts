import { init, type EChartsOption } from 'echarts';
import { orderBy, sumBy } from 'es-toolkit';

import { formatFigure, formatSigned } from '@/core/aviation/figures';
import type { Markup } from '@/core/documents/markup';

import { oneLine } from '../output/terminal';

const SIZE = { width: 620, height: 320 };
const MARGINS = { left: 8, right: 48, top: 16, bottom: 8 };
const MAX_BARS = 10;

// The page's own colours, so that one drawing serves light and dark
const QUIET = { color: 'var(--quiet)' };
const AXIS = {
  axisLabel: QUIET,
  axisLine: { lineStyle: { color: 'var(--outline)' } },
  splitLine: { lineStyle: { color: 'var(--rule)' } },
  nameLocation: 'middle',
  nameGap: 28,
  nameTextStyle: QUIET,
} as const;

// Drawn here as SVG, so that the page runs no script and prints as it shows. The library escapes all text.
function plot(option: EChartsOption): Markup {
  const chart = init(null, null, { renderer: 'svg', ssr: true, ...SIZE });
  chart.setOption({
    animation: false,
    color: ['var(--action)', 'var(--outline)'],
    textStyle: { fontFamily: 'Geist, sans-serif' },
    grid: MARGINS,
    ...option,
  });
  const html = chart.renderToSVGString();
  chart.dispose();
  return { html };
}

function barLabel(position: 'top' | 'right'): object {
  return {
    show: true,
    position,
    color: 'var(--plain)',
    formatter: ({ value }: { value: number }) => formatFigure(value),
  };
}

export function columnPlot(categories: string[], series: Record<string, number[]>, unit: string): Markup {
  return plot({
    legend: { top: 0, textStyle: QUIET },
    grid: { ...MARGINS, top: 48 },
    xAxis: { ...AXIS, type: 'category', data: categories, axisLabel: { ...QUIET, interval: 0 } },
    yAxis: { ...AXIS, type: 'value', name: unit, minInterval: 1 },
    series: Object.entries(series).map(([name, data]) => ({
      type: 'bar',
      name,
      data,
      label: barLabel('top'),
      silent: true,
    })),
  });
}

export type Bar = { label: string; value: number };

// The largest first. The smallest share one bar, so that the total is still all there.
export function rankedPlot(bars: Bar[], unit: string): Markup {
  const ranked = orderBy(bars, ['value'], ['desc']);
  const rest = ranked.slice(MAX_BARS - 1);
  const shown =
    rest.length > 1
      ? [
          ...ranked.slice(0, MAX_BARS - 1),
          { label: `${rest.length} others`, value: sumBy(rest, ({ value }) => value) },
        ]
      : ranked;
  return plot({
    xAxis: { ...AXIS, type: 'value', name: unit, splitNumber: 4 },
    yAxis: {
      ...AXIS,
      type: 'category',
      inverse: true,
      data: shown.map(({ label }) => oneLine(label)),
      axisLabel: { ...QUIET, width: 220, overflow: 'truncate' },
    },
    series: [
      {
        type: 'bar',
        data: shown.map(({ value }) => value),
        barMaxWidth: 28,
        label: barLabel('right'),
        silent: true,
      },
    ],
  });
}

export function scatterPlot(points: [x: number, y: number][], xName: string, yName: string): Markup {
  return plot({
    xAxis: { ...AXIS, type: 'value', name: xName },
    yAxis: { ...AXIS, type: 'value', name: yName, axisLabel: { ...QUIET, formatter: formatSigned } },
    series: [{ type: 'scatter', data: points, symbolSize: 8, silent: true }],
  });
}
