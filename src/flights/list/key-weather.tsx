import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { OwnMinimaNote } from '@/components/own-minima-note';
import { WeatherChip } from '@/components/weather-chip';
import { describePartAge } from '@/core/aviation/briefing/parts';
import {
  greyJudgement,
  judgeConditions,
  observedNow,
  type Judgement,
} from '@/core/aviation/weather/judgement';
import type { FlightStatus } from '@/store/flight-status';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useMinima } from '@/store/hooks/use-pilot';

// The METAR colours of the departure, the destination and the alternates.
export function KeyWeather({ status: { flight, header } }: { status: FlightStatus }): ReactNode {
  const { keyMetars, parts } = useBriefingStatus(flight.id);
  const minima = useMinima();
  const now = useNow();

  function judge(icao: string): Judgement {
    const metar = keyMetars.find((report) => report.icao === icao);
    if (!metar) return greyJudgement('not received');
    return observedNow({ metar, observed: judgeConditions(metar, minima) }, now);
  }

  const age = describePartAge(parts.weather, now);
  const groups = [
    { role: 'Dep', icaos: [header.depIcao] },
    { role: 'Dest', icaos: [header.destIcao] },
    { role: header.altIcaos.length > 1 ? 'Alternates' : 'Alternate', icaos: header.altIcaos },
  ].filter(({ icaos }) => icaos.length > 0);
  const chips = groups.flatMap(({ icaos }) => icaos).map((icao) => ({ icao, ...judge(icao) }));

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-1">
        {groups.map(({ role, icaos }) => (
          <View key={role} className="max-w-full gap-1">
            <AppText variant="caption" tone="quiet">
              {role}
            </AppText>
            <View className="flex-row flex-wrap gap-1">
              {icaos.map((icao) => (
                <WeatherChip key={icao} colour={judge(icao).colour} label={icao} />
              ))}
            </View>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone={age.state === 'old' || age.state === 'stale' ? 'caution' : 'quiet'}>
        METAR · {age.text}
      </AppText>
      <OwnMinimaNote chips={chips} />
    </View>
  );
}
