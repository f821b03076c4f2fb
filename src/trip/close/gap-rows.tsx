import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import type { LogGap } from '@/trip/close/log-gaps';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';

// Each blank leads to where it is filled in.
export function GapRows({ gaps }: { gaps: LogGap[] }): ReactNode {
  const { log } = useOpenTrip();
  const { show, openForm, editPoint } = useTripRoutes();
  if (gaps.length === 0) return <Banner tone="good" message="Nothing in the log is blank." />;

  function fill({ subject }: LogGap): void {
    if (subject === 'uplift') openForm('fuel', 'upliftKg');
    else if (subject === 'extraFuel') openForm('journey', 'extraFuelReason');
    else if (subject === 'delays') show('delays');
    else if (subject === 'navLog') show('navlog');
    else editPoint(subject, log[subject] ? 'fuel' : 'time');
  }

  return (
    <>
      <SectionLabel>Still blank</SectionLabel>
      <RowsCard>
        {gaps.map((gap) => (
          <ListRow key={gap.subject} title={gap.title} detail={gap.detail} onPress={() => fill(gap)} />
        ))}
      </RowsCard>
    </>
  );
}
