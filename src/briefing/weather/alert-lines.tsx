import { groupBy, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEVEL_LOOKS } from '@/briefing/level-looks';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { Alert } from '@/core/aviation/alert';
import type { WeatherCheck } from '@/core/aviation/weather/weather-check';
import {
  describeRunwayWind,
  describeTimedAlert,
  summariseAlerts,
} from '@/core/aviation/weather/weather-wording';
import type { Runway } from '@/core/aviation/weather/wind';
import type { AirfieldAlerts } from '@/core/review/weather-findings';
import { keepUnitsOnLine } from '@/utils/line-breaks';

function AlertLine({ level, text }: { level: Alert; text: string }): ReactNode {
  const { icon, word } = LEVEL_LOOKS[level];
  return (
    <View accessible aria-label={`${text}, ${word}`} className="flex-row gap-1.5">
      <View className="pt-[3px]">
        <Icon name={icon} tone={level} size={14} />
      </View>
      <AppText variant="small" tone={level} className="flex-1">
        {keepUnitsOnLine(text)}
      </AppText>
    </View>
  );
}

// Under one report's chip
export function CheckLines({ check, runway }: { check: WeatherCheck; runway: Runway | null }): ReactNode {
  return (
    <>
      {check.alerts.map((alert) => (
        <AlertLine key={alert.name} level={alert.level} text={upperFirst(describeTimedAlert(alert))} />
      ))}
      {runway && <AppText variant="small">{describeRunwayWind(runway, check.runwayWind)}</AppText>}
    </>
  );
}

// Under a row of chips, one line for each airfield that its colour does not speak for
export function AirfieldAlertLines({ roles }: { roles: AirfieldAlerts[] }): ReactNode {
  return Object.entries(groupBy(roles, ({ icao }) => icao)).map(([icao, ofAirfield]) => {
    const alerts = ofAirfield.flatMap((role) => role.alerts);
    const level = alerts.some((alert) => alert.level === 'warning') ? 'warning' : 'caution';
    return (
      alerts.length > 0 && <AlertLine key={icao} level={level} text={`${icao} ${summariseAlerts(alerts)}`} />
    );
  });
}
