import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AirfieldAlertLines } from '@/briefing/weather/alert-lines';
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
import { checkMetar, NO_LIMITS } from '@/core/aviation/weather/weather-check';
import { countEntries } from '@/core/records/flight/counting';
import { flightIdsOf } from '@/core/records/flight/flight-record';
import { cardAlerts } from '@/core/review/flight-card';
import type { FlightStatus } from '@/store/flight-status';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useEntries } from '@/store/hooks/use-entries';
import { useMinima } from '@/store/hooks/use-pilot';

// The METAR colours of the departure, the destination and the alternates.
export function KeyWeather({ status }: { status: FlightStatus }): ReactNode {
  const { flight, header } = status;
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
      <KeyAlerts status={status} />
      <AppText variant="caption" tone={age.state === 'old' || age.state === 'stale' ? 'caution' : 'quiet'}>
        METAR · {age.text}
      </AppText>
      <OwnMinimaNote chips={chips} />
    </View>
  );
}

function KeyAlerts({ status: { flight, revisionId } }: { status: FlightStatus }): ReactNode {
  const { keyMetars, keyTafs, cardPlan } = useBriefingStatus(flight.id);
  const { counted } = countEntries(flight, useEntries(...flightIdsOf(flight)));
  const now = useNow();
  // Until a new plan has had an update, its runways, minima and times are not known here.
  const roles =
    cardPlan?.revisionId === revisionId
      ? cardAlerts(cardPlan, [...keyMetars, ...keyTafs], counted, now)
      : keyMetars.map((metar) => ({ icao: metar.icao, alerts: checkMetar(metar, NO_LIMITS).alerts }));
  return <AirfieldAlertLines roles={roles} />;
}
