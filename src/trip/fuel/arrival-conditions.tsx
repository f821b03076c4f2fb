import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FindingRow } from '@/briefing/finding-row';
import { useReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { WeatherChip } from '@/components/weather-chip';
import { ifGiven } from '@/core/aviation/figures';
import { rankNotices } from '@/core/aviation/notices/rank-notices';
import type { TimeWindow } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { observedNow } from '@/core/aviation/weather/judgement';
import type { Minima } from '@/core/aviation/weather/minima';
import { checkTaf } from '@/core/aviation/weather/weather-check';
import { noticeFindings } from '@/core/review/notice-findings';
import type { AirfieldReview } from '@/core/review/review-types';
import { describeWindow } from '@/core/review/review-wording';
import { weatherFindings } from '@/core/review/weather-findings';
import { useNow } from '@/store/hooks/use-app';

function judgedFor(window: TimeWindow, briefed: AirfieldReview, minima: Minima[]): AirfieldReview {
  const {
    taf,
    limits,
    notices: { inForce, notInForce },
  } = briefed;
  const notices = [...inForce, ...notInForce].map(({ notice }) => notice);
  return {
    ...briefed,
    window,
    forecast: forecastFor(taf, window, minima),
    tafCheck: checkTaf(taf, window, limits),
    notices: rankNotices(notices, [window], compact([limits.runway?.name])),
  };
}

// The briefing's own rules, for the time that the flight would now get there
export function ArrivalConditions({ icao, window }: { icao: string; window: TimeWindow | null }): ReactNode {
  const { airfields, minima } = useReview();
  const now = useNow();
  const uses = airfields.filter(({ airfield }) => airfield.icao === icao);
  const briefed = uses.find(({ airfield }) => airfield.role === 'dest' || airfield.role === 'alt') ?? uses[0];
  if (!briefed)
    return <Banner tone="quiet" message={`The briefing has no weather or notices for ${icao}.`} />;

  const review = window ? judgedFor(window, briefed, minima) : briefed;
  const { colour } = observedNow(review, now);
  const closures = noticeFindings([review], []);
  const { metar, taf, forecast, coverage } = review;

  return (
    <View className="gap-1">
      <WeatherChip
        colour={colour}
        label={
          metar ? `METAR ${formatAge(metar.obsTimeUtc, now)}: ${COLOUR_LABELS[colour]}` : 'METAR not received'
        }
      />
      <WeatherChip
        colour={forecast.colour}
        label={taf ? `TAF ${describeWindow(review.window, now)}: ${forecast.label}` : 'TAF not received'}
      />
      {[...weatherFindings([review], now), ...closures].map((finding) => (
        <FindingRow key={finding.key} finding={finding} />
      ))}
      {closures.length === 0 && (
        <AppText variant="small" tone="quiet">
          {ifGiven(
            coverage.NOTAM.publishedUtc,
            (then) => `No closure in the NOTAMs published ${formatAge(then, now)}`,
          ) ?? 'NOTAMs not received'}
        </AppText>
      )}
    </View>
  );
}
