import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describePartAge } from '@/aviation/briefing/part-age';
import { judgeConditions } from '@/aviation/weather/colour';
import { observedNow } from '@/aviation/weather/report-age';
import type { Colour } from '@/aviation/weather/weather-schema';
import { AppText } from '@/components/app-text';
import { WeatherChip } from '@/components/weather-chip';
import type { FlightStanding } from '@/store/flight-standing';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useNow } from '@/store/hooks/use-phone';
import { useMinima } from '@/store/hooks/use-pilot';

// The METAR colours of the departure, the destination and the alternates.
export function KeyWeather({ standing: { flight, header } }: { standing: FlightStanding }): ReactNode {
  const { keyMetars, parts } = useBriefingStatus(flight.id);
  const minima = useMinima();
  const now = useNow();
  const age = describePartAge(parts.weather, now);

  function colourAt(icao: string): Colour {
    const metar = keyMetars.find((report) => report.icao === icao);
    return metar ? observedNow({ metar, observed: judgeConditions(metar, minima) }, now).colour : 'none';
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <WeatherChip colour={colourAt(header.depIcao)} label={header.depIcao} />
        <WeatherChip colour={colourAt(header.destIcao)} label={header.destIcao} />
        {header.altIcaos.map((icao) => (
          <WeatherChip key={icao} colour={colourAt(icao)} label={`Alt ${icao}`} />
        ))}
      </View>
      <AppText variant="caption" tone={age.state === 'old' || age.state === 'stale' ? 'caution' : 'quiet'}>
        METAR · {age.text}
      </AppText>
    </View>
  );
}
