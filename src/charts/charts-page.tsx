import { Fragment, type ReactNode } from 'react';

import { ChartCard, openChart } from '@/charts/chart-card';
import { useChartsOnPhone } from '@/charts/use-charts-on-phone';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { PageFrame } from '@/components/page-frame';
import { SectionLabel } from '@/components/section-label';
import { BlankState } from '@/components/states';
import { groupCharts, LEFT_OUT_TITLE } from '@/core/aviation/briefing/charts';
import { PART_LABELS } from '@/core/aviation/briefing/parts';
import { useBriefing, useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// The route hands these in, so they are the same as on the briefing's other pages.
export type PartStates = { ageMark: ReactNode; notReceived: ReactNode };

export function ChartsPage({ ageMark, notReceived }: PartStates): ReactNode {
  const { charts } = useBriefing();
  const { fetchedUtc } = useBriefingStatus(useOpenFlight().flight.id).parts.charts;
  const onPhone = useChartsOnPhone(charts);
  const leftOut = charts.find(({ title }) => title === LEFT_OUT_TITLE);

  if (charts.length === 0 && !fetchedUtc)
    return <PageFrame title={PART_LABELS.charts}>{notReceived}</PageFrame>;
  if (charts.length === 0) {
    return (
      <PageFrame title={PART_LABELS.charts}>
        {ageMark}
        <BlankState
          icon="map"
          title="None published"
          detail="Operations have published no chart or document for this flight. Update data to look again."
        />
      </PageFrame>
    );
  }
  return (
    <PageFrame title={PART_LABELS.charts} subtitle={onPhone.text}>
      {fetchedUtc && ageMark}
      {leftOut && <Banner message="Some of the folder can’t be shown" onPress={() => openChart(leftOut)} />}
      {groupCharts(charts).map((group) => (
        <Fragment key={group.label}>
          <SectionLabel>{group.label}</SectionLabel>
          {group.charts.map((chart) => (
            <ChartCard key={`${chart.id} ${chart.version}`} chart={chart} />
          ))}
          {group.charts.length === 0 && (
            <AppText
              variant="small"
              tone="quiet"
              className="rounded-card border border-dashed border-outline p-4"
            >
              None published
            </AppText>
          )}
        </Fragment>
      ))}
    </PageFrame>
  );
}
