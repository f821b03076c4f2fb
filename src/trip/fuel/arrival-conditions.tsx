import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FindingRow } from '@/briefing/finding-row';
import { useReview } from '@/briefing/use-review';
import { WeatherBlock } from '@/briefing/weather/weather-block';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { rankNotices } from '@/core/aviation/notices/rank-notices';
import type { TimeWindow } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import { COLOUR_LABELS } from '@/core/aviation/weather/colour';
import { forecastFor } from '@/core/aviation/weather/forecast';
import { observedNow } from '@/core/aviation/weather/judgement';
import { noticeFindings } from '@/core/review/notice-findings';
import { describeWindow } from '@/core/review/review-wording';
import { useNow } from '@/store/hooks/use-app';

// The briefing's own rules, for the time that the flight would now get there
export function ArrivalConditions({ icao, window }: { icao: string; window: TimeWindow | null }): ReactNode {
  const { airfields, minima } = useReview();
  const now = useNow();
  const uses = airfields.filter(({ airfield }) => airfield.icao === icao);
  const briefed = uses.find(({ airfield }) => airfield.role === 'dest' || airfield.role === 'alt') ?? uses[0];
  if (!briefed)
    return <Banner tone="quiet" message={`The briefing has no weather or notices for ${icao}.`} />;

  const when = window ?? briefed.window;
  const observed = observedNow(briefed, now);
  const notices = [...briefed.notices.inForce, ...briefed.notices.notInForce].map(({ notice }) => notice);
  const closures = noticeFindings([{ ...briefed, window: when, notices: rankNotices(notices, [when]) }], []);
  const { publishedUtc } = briefed.coverage.NOTAM;

  return (
    <View>
      <WeatherBlock
        title="METAR"
        judgement={{ ...observed, label: COLOUR_LABELS[observed.colour] }}
        ages={[]}
      >
        {null}
      </WeatherBlock>
      <WeatherBlock
        title={`Forecast for ${describeWindow(when, now)}`}
        judgement={forecastFor(briefed.taf, when, minima)}
        ages={[]}
      >
        {null}
      </WeatherBlock>
      {closures.map((finding) => (
        <FindingRow key={finding.key} finding={finding} />
      ))}
      {closures.length === 0 && (
        <AppText variant="small" tone="quiet">
          {publishedUtc
            ? `No closure in the NOTAMs of ${formatAge(publishedUtc, now)}`
            : 'NOTAMs not received'}
        </AppText>
      )}
    </View>
  );
}
