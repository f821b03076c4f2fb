import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { planName } from '@/core/aviation/plan/plan-wording';
import { LoadTable } from '@/trip/summary/load-table';
import { TripTables } from '@/trip/summary/trip-tables';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

export function SummaryPage(): ReactNode {
  const { offBlockPlan, revisionId, isClosed } = useOpenTrip();
  const { openForm } = useTripRoutes();

  return (
    <>
      <ScrollBody>
        <LoadTable />
        <SectionLabel>{isClosed ? 'The trip as flown' : 'The trip so far'}</SectionLabel>
        {offBlockPlan.revisionId !== revisionId && (
          <Banner
            tone="quiet"
            message={`Compared with the plan current at off-block (${planName(offBlockPlan.plan)}).`}
          />
        )}
        <TripTables />
      </ScrollBody>
      {!isClosed && (
        <FootBar>
          <Button icon="sliders" label="Recalculate" onPress={() => openForm('recalculate')} />
        </FootBar>
      )}
    </>
  );
}
