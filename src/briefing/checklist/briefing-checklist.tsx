import type { ReactNode } from 'react';

import { AttentionCard } from '@/briefing/attention/attention-card';
import { ChangesLink } from '@/briefing/changes/changes-link';
import { RecalculateRow, SignOffRow } from '@/briefing/checklist/crew-rows';
import {
  AreaRow,
  ChartsRow,
  NotamsRow,
  OpsNoticesRow,
  WeatherRow,
} from '@/briefing/checklist/published-rows';
import { WhatIfBar } from '@/briefing/late/what-if-bar';
import { PageHead } from '@/briefing/page-head';
import { usePageOpener } from '@/briefing/use-page-opener';
import { Banner } from '@/components/banner';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { planHeadline } from '@/core/aviation/plan/plan-wording';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { keepUnitsOnLine } from '@/utils/line-breaks';

export function BriefingChecklist(): ReactNode {
  const { revision, state } = useOpenFlight();
  const { plan } = revision;
  const { openPage } = usePageOpener();
  const addsUp = plan.sumErrors.length === 0;

  return (
    <>
      <PageHead>
        <WhatIfBar />
      </PageHead>
      <ScrollBody>
        {state === 'closed' ? (
          <Banner tone="quiet" icon="lock" message="Read-only: this flight is closed." />
        ) : (
          <AttentionCard />
        )}
        <ChangesLink />
        <SectionLabel>Checklist</SectionLabel>
        <RowsCard>
          <ListRow
            icon="navigation"
            title="Flight plan"
            detail={addsUp ? keepUnitsOnLine(planHeadline(plan)) : 'Its own figures do not add up'}
            detailTone={addsUp ? 'quiet' : 'caution'}
            onPress={() => openPage('plan')}
          />
          <WeatherRow />
          <NotamsRow />
          <AreaRow />
          <ListRow
            icon="map"
            title="Route map"
            detail="With alternates and SIGMETs"
            onPress={() => openPage('map')}
          />
          <ChartsRow />
          <OpsNoticesRow />
          <RecalculateRow />
          <ListRow icon="share" title="PDF" detail="Share the briefing" onPress={() => openPage('pdf')} />
          <SignOffRow />
        </RowsCard>
      </ScrollBody>
    </>
  );
}
