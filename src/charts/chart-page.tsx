import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { PartStates } from '@/charts/charts-page';
import { PictureViewer } from '@/charts/picture-viewer';
import { TextViewer } from '@/charts/text-viewer';
import { useIsOnPhone } from '@/charts/use-charts-on-phone';
import { useOtherPlanLabel } from '@/charts/use-other-plan';
import { usePaper } from '@/charts/use-paper';
import { Banner } from '@/components/banner';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import { BlankState, FailedState } from '@/components/states';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { describeChartTimes } from '@/core/aviation/briefing/charts';
import { useServices } from '@/store/hooks/use-app';
import { useBriefing, useBriefingStatus } from '@/store/hooks/use-briefing';

function ChartViewer({ chart, notReceived }: { chart: ChartDoc; notReceived: ReactNode }): ReactNode {
  const { chartFiles, PdfView } = useServices();
  const isOnPhone = useIsOnPhone(chart);
  const { opacity } = usePaper();
  const [hasFailed, setHasFailed] = useState(false);
  const fail = (): void => setHasFailed(true);

  if (!isOnPhone) return <ScrollBody>{notReceived}</ScrollBody>;
  if (hasFailed) {
    return (
      <ScrollBody>
        <FailedState
          title="This file can’t be opened"
          detail="It may be damaged or locked. Ask operations to publish it again."
          onRetry={() => setHasFailed(false)}
        />
      </ScrollBody>
    );
  }
  if (chart.format === 'txt') return <TextViewer chart={chart} onError={fail} />;
  if (chart.format === 'pdf') {
    return (
      <SafeAreaView edges={['bottom']} style={{ flex: 1, opacity }}>
        <PdfView uri={chartFiles.uriOf(chart)} onError={fail} />
      </SafeAreaView>
    );
  }
  return <PictureViewer uri={chartFiles.uriOf(chart)} title={chart.title} onError={fail} />;
}

function OtherPlanBanner({ chart }: { chart: ChartDoc }): ReactNode {
  const label = useOtherPlanLabel(chart);
  return label && <Banner tone="caution" message={label} />;
}

export function ChartPage({ ageMark, notReceived }: PartStates): ReactNode {
  const { flightId, chartId } = useLocalSearchParams<{ flightId: string; chartId: string }>();
  const chart = useBriefing().charts.find(({ id }) => id === chartId);
  const { fetchedUtc } = useBriefingStatus(flightId).parts.charts;

  if (!chart) {
    return (
      <PageFrame title="Charts and docs">
        <BlankState
          icon="map"
          title="No longer in the briefing"
          detail="Go back for the current charts and documents."
        />
      </PageFrame>
    );
  }
  return (
    <PageFrame isBare fillsScreen title={chart.title} subtitle={describeChartTimes(chart)[0]}>
      <View className="gap-2 px-gutter pb-2">
        <OtherPlanBanner chart={chart} />
        {fetchedUtc && ageMark}
      </View>
      <ChartViewer key={chart.version} chart={chart} notReceived={notReceived} />
    </PageFrame>
  );
}
