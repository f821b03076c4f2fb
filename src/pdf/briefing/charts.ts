import { formatCount } from '@/aviation/figures/format';
import { describePublishing, groupCharts } from '@/charts/chart-docs';
import { item, notAvailable, paragraph } from '@/pdf/blocks';
import { partSection } from '@/pdf/briefing/ages';
import type { AttachedChart } from '@/pdf/briefing/attach-chart';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { markup, type Markup } from '@/pdf/markup';

function chartItem(chart: AttachedChart): Markup {
  const published = describePublishing(chart);
  if ('pageCount' in chart)
    return item(chart.title, [`${formatCount(chart.pageCount, 'page')} attached`, published]);
  if ('text' in chart) return item(chart.title, [published], markup`<pre>${chart.text.trimEnd()}</pre>`);
  return item(chart.title, [published], paragraph(notAvailable(chart.whyLeftOut)));
}

export function chartsSection(paper: BriefingPaper, attached: AttachedChart[]): Markup {
  const groups = groupCharts(attached).map(({ label, charts }) => [
    markup`<h3>${label}</h3>`,
    charts.length > 0 ? charts.map(chartItem) : paragraph(notAvailable('none published')),
  ]);
  return partSection('charts', paper, groups);
}
