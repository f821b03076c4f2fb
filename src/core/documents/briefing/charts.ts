import { compact } from 'es-toolkit';

import { describeChartTimes, groupCharts, isFromOtherPlan } from '@/core/aviation/briefing/charts';
import { formatCount } from '@/core/aviation/figures';
import { item, notAvailable, paragraph } from '@/core/documents/blocks';
import { partSection } from '@/core/documents/briefing/ages';
import type { AttachedChart, BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { markup, type Markup } from '@/core/documents/markup';

function chartItem(chart: AttachedChart, revisionId: string): Markup {
  const notes = compact([
    isFromOtherPlan(chart, revisionId) && 'From another plan than this briefing’s',
    ...describeChartTimes(chart),
  ]);
  if ('pageCount' in chart)
    return item(chart.title, [`${formatCount(chart.pageCount, 'page')} attached`, ...notes]);
  if ('text' in chart) return item(chart.title, notes, markup`<pre>${chart.text.trimEnd()}</pre>`);
  return item(chart.title, notes, paragraph(notAvailable(chart.whyLeftOut)));
}

export function chartsSection(data: BriefingPdfData, attached: AttachedChart[]): Markup {
  const groups = groupCharts(attached).map(({ label, charts }) => [
    markup`<h3>${label}</h3>`,
    charts.length > 0
      ? charts.map((chart) => chartItem(chart, data.revision.revisionId))
      : paragraph(notAvailable('none published')),
  ]);
  return partSection('charts', data, groups);
}
