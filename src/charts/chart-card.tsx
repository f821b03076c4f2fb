import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnPhone } from '@/charts/use-charts-on-phone';
import { useOtherPlanLabel } from '@/charts/use-other-plan';
import { usePaper } from '@/charts/use-paper';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { describeChartTimes, isPicture } from '@/core/aviation/briefing/charts';
import { useServices } from '@/store/hooks/use-app';

export function openChart({ flightId, id }: ChartDoc): void {
  router.navigate({ pathname: '/flights/[flightId]/chart/[chartId]', params: { flightId, chartId: id } });
}

export function ChartCard({ chart }: { chart: ChartDoc }): ReactNode {
  const { chartFiles } = useServices();
  const isOnPhone = useIsOnPhone(chart);
  const otherPlan = useOtherPlanLabel(chart);
  const paper = usePaper();
  const [isDamaged, setIsDamaged] = useState(false);

  return (
    <Card className="flex-row items-center gap-3 p-2.5" onPress={() => openChart(chart)}>
      <View
        aria-hidden
        className="h-[72px] w-24 items-center justify-center gap-1 overflow-hidden rounded-input border border-rule bg-well"
      >
        {isOnPhone && isPicture(chart) && !isDamaged ? (
          <Image
            source={{ uri: chartFiles.uriOf(chart) }}
            // A copy on disk would outlast sign-out.
            cachePolicy="memory"
            onError={() => setIsDamaged(true)}
            style={[StyleSheet.absoluteFill, paper]}
          />
        ) : (
          <>
            <Icon name={isPicture(chart) ? 'image' : 'file-text'} tone="quiet" size={24} />
            <AppText variant="caption" tone="quiet">
              {chart.format.toUpperCase()}
            </AppText>
          </>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" maxFontSizeMultiplier={1.5}>
          {chart.title}
        </AppText>
        {describeChartTimes(chart).map((time) => (
          <AppText key={time} variant="small" tone="quiet">
            {time}
          </AppText>
        ))}
        {otherPlan && <Pill tone="caution" icon="alert-triangle" label={otherPlan} />}
        {!isOnPhone && <Pill tone="caution" icon="download-cloud" label="Not on this phone" />}
        {isDamaged && <Pill tone="caution" icon="alert-triangle" label="Can’t be opened" />}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Card>
  );
}
