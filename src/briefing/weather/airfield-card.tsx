import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePageOpener } from '@/briefing/use-page-opener';
import { CheckLines } from '@/briefing/weather/alert-lines';
import { TafLines } from '@/briefing/weather/taf-lines';
import { WeatherBlock } from '@/briefing/weather/weather-block';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Tappable } from '@/components/tappable';
import { formatAge } from '@/core/aviation/time-format';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { observedNow } from '@/core/aviation/weather/judgement';
import { countCoverage, describeCoverage } from '@/core/review/coverage';
import { alertOfNotice } from '@/core/review/levels';
import type { AirfieldReview } from '@/core/review/review-types';
import { describeWindow } from '@/core/review/review-wording';
import { useNow } from '@/store/hooks/use-app';
import { keepSignsOnLine } from '@/utils/line-breaks';

type AirfieldCardProps = { review: AirfieldReview; isHighlighted: boolean };

export function AirfieldCard({ review, isHighlighted }: AirfieldCardProps): ReactNode {
  const { airfield, metar, taf, forecast, window, coverage, limits } = review;
  const { openLink } = usePageOpener();
  const now = useNow();
  const observed = observedNow(review, now);
  const openNotices = (): void => openLink({ page: 'airfield', place: airfield.icao });

  return (
    <Card isHighlighted={isHighlighted} className="px-4 pb-1">
      <AirfieldLink review={review} onPress={openNotices} />
      {/* A tap anywhere opens the notices, but a screen reader still steps through the reports. */}
      <Pressable accessible={false} onPress={openNotices}>
        <WeatherBlock
          title="METAR"
          judgement={{ ...observed, label: COLOUR_LABELS[observed.colour] }}
          ages={[
            metar && `Observed ${formatAge(metar.obsTimeUtc, now)}`,
            describeCoverage(coverage.METAR, now).age,
          ]}
        >
          {metar && (
            <>
              <CheckLines check={review.metarCheck} runway={limits.runway} />
              <AppText variant="mono">{keepSignsOnLine(metar.raw)}</AppText>
            </>
          )}
        </WeatherBlock>
        <WeatherBlock
          title={`Forecast for ${describeWindow(window, now)}`}
          judgement={forecast}
          ages={[taf && `Issued ${formatAge(taf.obsTimeUtc, now)}`, describeCoverage(coverage.TAF, now).age]}
        >
          {taf && (
            <>
              <CheckLines check={review.tafCheck} runway={limits.runway} />
              <TafLines forecast={forecast} />
            </>
          )}
        </WeatherBlock>
      </Pressable>
    </Card>
  );
}

function AirfieldLink({ review, onPress }: { review: AirfieldReview; onPress: () => void }): ReactNode {
  const { airfield, coverage, notices } = review;
  const worst = notices.inForce.find((ranked) => alertOfNotice(ranked) === 'warning');

  return (
    <Tappable
      accessibilityHint="Opens its NOTAM and SNOWTAM"
      className="flex-row items-center gap-3 py-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="figureTitle">{airfield.icao}</AppText>
          <AppText variant="small" tone="quiet" numberOfLines={1} className="flex-1">
            {airfield.name}
          </AppText>
        </View>
        <AppText variant="small" tone="action">
          {countCoverage([coverage.NOTAM, coverage.SNOWTAM])}
        </AppText>
        {worst && <Pill tone="warning" icon="alert-octagon" label={worst.label} />}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
