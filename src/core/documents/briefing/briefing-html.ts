import { sumBy } from 'es-toolkit';

import { PART_LABELS } from '@/core/aviation/briefing/parts';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { item, paragraph, section, table } from '@/core/documents/blocks';
import { agesSection, partSection } from '@/core/documents/briefing/ages';
import type { AttachedChart, BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { chartsSection } from '@/core/documents/briefing/charts';
import { attentionSection, flightFacts, signOffSection } from '@/core/documents/briefing/front';
import { navigationLogSection } from '@/core/documents/briefing/navigation-log';
import { airfieldNoticesSection, firNoticesSection, sigmetSection } from '@/core/documents/briefing/notices';
import { planSection, recalculationsSection } from '@/core/documents/briefing/plan';
import { routeMapSection } from '@/core/documents/briefing/route-map';
import { weatherSection } from '@/core/documents/briefing/weather';
import type { Content, Markup } from '@/core/documents/markup';
import { mastheadOf, titleOf, type Naming } from '@/core/documents/naming';
import { pageHtml } from '@/core/documents/page';

function opsNoticesSection(data: BriefingPdfData): Markup {
  const items = data.opsNotices.map(({ title, body, publishedUtc, isRead }) =>
    item(title, [formatDayAndTime(publishedUtc), isRead ? 'read' : 'unread'], paragraph(body)),
  );
  return partSection('opsNotices', data, items.length > 0 ? items : paragraph('None in force.'));
}

type Chapter = { title: string; html: string };
export type ContentsEntry = { title: string; pageCount: number };

// A web view can't say which page a heading fell on. So each chapter is printed by itself, and its pages counted.
export function briefingChapters(data: BriefingPdfData, attached: AttachedChart[]): Chapter[] {
  const bodies: Record<string, Content> = {
    'Flight plan and recalculations': [planSection(data.revision), recalculationsSection(data)],
    'Navigation log': navigationLogSection(data.revision),
    'Ops notices, weather and SIGMET': [
      opsNoticesSection(data),
      weatherSection(data),
      sigmetSection(data),
      routeMapSection(data),
    ],
    [PART_LABELS.notices]: airfieldNoticesSection(data),
    [PART_LABELS.area]: firNoticesSection(data),
    [PART_LABELS.charts]: chartsSection(data, attached),
  };
  return Object.entries(bodies).map(([title, body]) => ({ title, html: pageHtml(title, body) }));
}

export function contentsSection(entries: ContentsEntry[], frontPageCount: number): Markup {
  const rows = entries.map(({ title }, index) => {
    const pagesBefore = frontPageCount + sumBy(entries.slice(0, index), ({ pageCount }) => pageCount);
    return [title, pagesBefore + 1];
  });
  return section('Contents', table([{ kind: 'text' }, { kind: 'figure' }], rows));
}

export function briefingFrontHtml(data: BriefingPdfData, contents: Markup, naming: Naming): string {
  return pageHtml(titleOf(naming), [
    mastheadOf(naming),
    flightFacts(data),
    attentionSection(data),
    signOffSection(data),
    contents,
    agesSection(data),
  ]);
}
