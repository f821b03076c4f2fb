import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PartRow } from '@/briefing/checklist/part-row';
import { usePageOpener } from '@/briefing/use-page-opener';
import { useReview } from '@/briefing/use-review';
import { AirfieldAlertLines } from '@/briefing/weather/alert-lines';
import { useChartsOnPhone } from '@/charts/use-charts-on-phone';
import { OwnMinimaNote } from '@/components/own-minima-note';
import { WeatherChip } from '@/components/weather-chip';
import { observedNow } from '@/core/aviation/weather/judgement';
import { isKeyAirfield } from '@/core/review/airfield-use';
import { countCoverage } from '@/core/review/coverage';
import { keyAlertsOf } from '@/core/review/weather-findings';
import { useNow } from '@/store/hooks/use-app';
import { useBriefing } from '@/store/hooks/use-briefing';
import { useOpsNotices } from '@/store/hooks/use-pilot';
import { keepUnitsOnLine } from '@/utils/line-breaks';

export function WeatherRow(): ReactNode {
  const { openPage } = usePageOpener();
  const now = useNow();
  const briefing = useReview();
  const keyAirfields = briefing.airfields.filter(isKeyAirfield);
  const chips = uniqBy(keyAirfields, ({ airfield }) => airfield.icao).map((review) => ({
    icao: review.airfield.icao,
    ...observedNow(review, now),
  }));

  return (
    <PartRow icon="cloud" title="Weather" names={['weather']} onPress={() => openPage('weather')}>
      <View className="flex-row flex-wrap gap-1 py-1">
        {chips.map(({ icao, colour }) => (
          <WeatherChip key={icao} colour={colour} label={icao} />
        ))}
      </View>
      <AirfieldAlertLines roles={keyAlertsOf(briefing)} />
      <OwnMinimaNote chips={chips} />
    </PartRow>
  );
}

export function NotamsRow(): ReactNode {
  const { openPage } = usePageOpener();
  const airfields = uniqBy(useReview().airfields, ({ airfield }) => airfield.icao);
  const counts = countCoverage(airfields.flatMap(({ coverage }) => [coverage.NOTAM, coverage.SNOWTAM]));
  return (
    <PartRow
      icon="list"
      title="Airfield NOTAMs"
      names={['notices']}
      detail={keepUnitsOnLine(counts)}
      onPress={() => openPage('notams')}
    />
  );
}

export function AreaRow(): ReactNode {
  const { openPage } = usePageOpener();
  const coverages = useReview().firs.flatMap(({ coverage }) => [
    coverage.SIGMET,
    coverage.FIR_NOTAM,
    coverage.ASHTAM,
  ]);

  return (
    <PartRow
      icon="globe"
      title="Area"
      names={['area', 'sigmets']}
      detail={keepUnitsOnLine(countCoverage(coverages)) || 'No FIRs are known'}
      onPress={() => openPage('area')}
    />
  );
}

export function ChartsRow(): ReactNode {
  const { openPage } = usePageOpener();
  const { stored, total, text } = useChartsOnPhone(useBriefing().charts);

  return (
    <PartRow
      icon="file-text"
      title="Charts and docs"
      names={['charts']}
      detail={total === 0 ? 'None published' : text}
      detailTone={stored < total ? 'caution' : 'quiet'}
      onPress={() => openPage('charts')}
    />
  );
}

export function OpsNoticesRow(): ReactNode {
  const { openPage } = usePageOpener();
  const notices = useOpsNotices();
  const unread = notices.filter(({ isRead }) => !isRead).length;
  const whenNoneUnread = notices.length === 0 ? 'None in force' : 'All read';

  return (
    <PartRow
      icon="inbox"
      title="Ops notices"
      names={['opsNotices']}
      detail={unread > 0 ? `${unread} unread` : whenNoneUnread}
      detailTone={unread > 0 ? 'caution' : 'quiet'}
      onPress={() => openPage('ops-notices')}
    />
  );
}
