import { Fragment, type ReactNode } from 'react';

import { PlanChangesCard } from '@/briefing/changes/plan-changes-card';
import { MapCard } from '@/briefing/map/map-card';
import { PartsCard } from '@/briefing/plan/parts-card';
import { useFiledPlan } from '@/briefing/plan/use-filed-plan';
import { LoadResult } from '@/briefing/recalculate/load-result';
import { Banner } from '@/components/banner';
import { Footnote } from '@/components/footnote';
import { PageFrame } from '@/components/page-frame';
import { SectionLabel } from '@/components/section-label';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import { describeSumErrors, planName } from '@/core/aviation/plan/plan-wording';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { planSections } from '@/core/documents/briefing/plan-sections';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function PlanPage(): ReactNode {
  const { revision } = useOpenFlight();
  const plan = { ...revision.plan, filedAtcPlan: useFiledPlan() };
  const made = plan.computedUtc ? ` · ${formatDayAndTime(plan.computedUtc)}` : '';

  return (
    <PageFrame title="Flight plan" subtitle={planName(plan) + made}>
      {describeSumErrors(plan).map((error) => (
        <Banner key={error} tone="caution" message={error} />
      ))}
      {plan.isReroute && (
        <Banner message="Made in flight: it starts en route, with the fuel on board there." />
      )}
      <PlanChangesCard />
      {planSections({ ...revision, plan }).map(({ title, cards, drawing, footnote }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          {cards.map((card, position) => (
            <PartsCard key={position} parts={card} />
          ))}
          {drawing === 'limits' && <LoadResult figures={plannedFigures(plan)} plan={plan} />}
          {drawing === 'route' && <MapCard />}
          {footnote ? <Footnote>{footnote}</Footnote> : null}
        </Fragment>
      ))}
    </PageFrame>
  );
}
