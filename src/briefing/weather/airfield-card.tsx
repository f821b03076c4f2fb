import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countHeld } from '@/aviation/briefing/held-wording';
import type { AirfieldReview } from '@/aviation/review/review-types';
import { formatAge, formatTime } from '@/aviation/time/format';
import { COLOUR_LABELS } from '@/aviation/weather/colour';
import { observedNow } from '@/aviation/weather/report-age';
import { usePageOpener } from '@/briefing/use-page-opener';
import { ReportBlock } from '@/briefing/weather/report-block';
import { TafLines } from '@/briefing/weather/taf-lines';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Tappable } from '@/components/tappable';
import { useNow } from '@/store/hooks/use-phone';

type AirfieldCardProps = { review: AirfieldReview; isHighlighted: boolean };

export function AirfieldCard({ review, isHighlighted }: AirfieldCardProps): ReactNode {
  const { metar, taf, forecast, window } = review;
  const now = useNow();
  const observed = observedNow(review, now);

  return (
    <Card isHighlighted={isHighlighted} className="px-4 pb-1">
      <AirfieldLink review={review} />
      <ReportBlock
        title="METAR"
        when={metar && `Observed ${formatAge(metar.obsTimeUtc, now)}`}
        judgement={{ ...observed, label: COLOUR_LABELS[observed.colour] }}
      >
        {metar && <AppText variant="mono">{metar.raw}</AppText>}
      </ReportBlock>
      <ReportBlock
        title={`Forecast ${formatTime(window.fromUtc)}–${formatTime(window.toUtc)}`}
        when={taf && formatAge(taf.obsTimeUtc, now)}
        judgement={forecast}
      >
        {taf && <TafLines forecast={forecast} />}
      </ReportBlock>
    </Card>
  );
}

function AirfieldLink({ review: { airfield, coverage, notices } }: { review: AirfieldReview }): ReactNode {
  const { openSource } = usePageOpener();
  const worst = notices.inForce[0];

  return (
    <Tappable
      accessibilityHint="Opens its NOTAM and SNOWTAM"
      className="flex-row items-center gap-3 py-3"
      onPress={() => openSource({ page: 'airfield', place: airfield.icao })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <AppText variant="figureTitle">{airfield.icao}</AppText>
          <AppText tone="quiet" numberOfLines={1} className="flex-1">
            {airfield.name}
          </AppText>
        </View>
        <AppText variant="small" tone="action">
          {countHeld([coverage.NOTAM, coverage.SNOWTAM])}
        </AppText>
        {worst?.rank === 1 && <Pill tone="warning" icon="alert-octagon" label={worst.label} />}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
