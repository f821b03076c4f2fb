import { formatDayAndTime } from '@/aviation/time/format';
import { item, paragraph } from '@/pdf/blocks';
import { agesSection, partSection } from '@/pdf/briefing/ages';
import type { AttachedChart } from '@/pdf/briefing/attach-chart';
import { chartsSection } from '@/pdf/briefing/charts';
import { attentionSection, flightFacts, signOffSection } from '@/pdf/briefing/front';
import { airfieldNoticesSection, firNoticesSection, sigmetSection } from '@/pdf/briefing/notices';
import type { BriefingPaper } from '@/pdf/briefing/paper';
import { planSection, recalculationsSection } from '@/pdf/briefing/plan';
import { weatherSection } from '@/pdf/briefing/weather';
import type { Markup } from '@/pdf/markup';
import { mastheadOf, titleOf, type Naming } from '@/pdf/naming';
import { pageHtml } from '@/pdf/page';

function opsNoticesSection(paper: BriefingPaper): Markup {
  const items = paper.opsNotices.map(({ title, body, publishedUtc, isRead }) =>
    item(title, [formatDayAndTime(publishedUtc), isRead ? 'read' : 'unread'], paragraph(body)),
  );
  return partSection('opsNotices', paper, items.length > 0 ? items : paragraph('None in force.'));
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
