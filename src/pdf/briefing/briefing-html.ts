import type { ChartDoc } from '@/aviation/briefing/briefing-schema';
import { formatCount } from '@/aviation/figures/format';
import { formatDayAndTime } from '@/aviation/time/format';
import { describePublishing, groupCharts } from '@/charts/chart-docs';
import { notAvailable, paragraph, table } from '@/pdf/blocks';
import { agesSection, partSection } from '@/pdf/briefing/ages';
import type { Attachment } from '@/pdf/briefing/attach-chart';
import { attentionSection, flightFacts, signOffSection } from '@/pdf/briefing/front';
import { airfieldNoticesSection, firNoticesSection, sigmetSection } from '@/pdf/briefing/notices';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { planSection, recalculationsSection } from '@/pdf/briefing/plan';
import { weatherSection } from '@/pdf/briefing/weather';
import { markup, type Content, type Markup } from '@/pdf/markup';
import { mastheadOf, titleOf, type Naming } from '@/pdf/naming';
import { pageHtml } from '@/pdf/page';

export type AttachedChart = ChartDoc & Attachment;

function opsNoticesSection(paper: BriefingPaper): Markup {
  const items = paper.opsNotices.map(
    ({ title, body, publishedUtc, isRead }) => markup`<div class="item">
      <p class="spread"><b>${title}</b><small>${formatDayAndTime(publishedUtc)} · ${isRead ? 'read' : 'unread'}</small></p>
      ${paragraph(body)}
    </div>`,
  );
  return partSection('opsNotices', paper, items.length > 0 ? items : paragraph('None in force.'));
}

function chartRow(chart: AttachedChart): Content[] {
  return [
    markup`<b>${chart.title}</b> &ensp;<small>${describePublishing(chart)}</small>`,
    'pageCount' in chart
      ? `attached, ${formatCount(chart.pageCount, 'page')}`
      : notAvailable(chart.whyLeftOut),
  ];
}

function chartsSection(paper: BriefingPaper, attached: AttachedChart[]): Markup {
  const groups = groupCharts(attached).map(({ label, charts }) => [
    markup`<h4>${label}</h4>`,
    charts.length > 0
      ? table([{ kind: 'text' }, { kind: 'figure' }], charts.map(chartRow))
      : paragraph(notAvailable('none published')),
  ]);
  return partSection('charts', paper, groups);
}

export function briefingHtml(paper: BriefingPaper, attached: AttachedChart[], naming: Naming): string {
  return pageHtml(titleOf(naming), [
    mastheadOf(naming),
    flightFacts(paper),
    attentionSection(paper),
    signOffSection(paper),
    agesSection(paper),
    planSection(paper),
    recalculationsSection(paper),
    opsNoticesSection(paper),
    weatherSection(paper),
    sigmetSection(paper),
    airfieldNoticesSection(paper),
    firNoticesSection(paper),
    chartsSection(paper, attached),
  ]);
}
