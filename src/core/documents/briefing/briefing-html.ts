import { formatDayAndTime } from '@/core/aviation/time-format';
import { item, paragraph } from '@/core/documents/blocks';
import { agesSection, partSection } from '@/core/documents/briefing/ages';
import type { AttachedChart, BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { chartsSection } from '@/core/documents/briefing/charts';
import { attentionSection, flightFacts, signOffSection } from '@/core/documents/briefing/front';
import { airfieldNoticesSection, firNoticesSection, sigmetSection } from '@/core/documents/briefing/notices';
import { planSection, recalculationsSection } from '@/core/documents/briefing/plan';
import { weatherSection } from '@/core/documents/briefing/weather';
import type { Markup } from '@/core/documents/markup';
import { mastheadOf, titleOf, type Naming } from '@/core/documents/naming';
import { pageHtml } from '@/core/documents/page';

function opsNoticesSection(data: BriefingPdfData): Markup {
  const items = data.opsNotices.map(({ title, body, publishedUtc, isRead }) =>
    item(title, [formatDayAndTime(publishedUtc), isRead ? 'read' : 'unread'], paragraph(body)),
  );
  return partSection('opsNotices', data, items.length > 0 ? items : paragraph('None in force.'));
}

export function briefingHtml(data: BriefingPdfData, attached: AttachedChart[], naming: Naming): string {
  return pageHtml(titleOf(naming), [
    mastheadOf(naming),
    flightFacts(data),
    attentionSection(data),
    signOffSection(data),
    agesSection(data),
    planSection(data),
    recalculationsSection(data),
    opsNoticesSection(data),
    weatherSection(data),
    sigmetSection(data),
    airfieldNoticesSection(data),
    firNoticesSection(data),
    chartsSection(data, attached),
  ]);
}
