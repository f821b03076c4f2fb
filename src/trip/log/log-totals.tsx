import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { orBlank } from '@/core/aviation/figures';
import { formatLoggedMass } from '@/core/aviation/mass';
import { formatMinutes } from '@/core/aviation/time-format';
import { logFigures } from '@/core/records/trip/trip-comparison';
import type { TripLog } from '@/core/records/trip/trip-log';
import { useMassUnit } from '@/store/hooks/use-open-flight';

export function LogTotals({ log }: { log: TripLog }): ReactNode {
  const unit = useMassUnit();
  const { blockMinutes, airMinutes, usedKg } = logFigures(log);
  const totals = [
    { label: 'Block time', value: orBlank(blockMinutes, formatMinutes) },
    { label: 'Air time', value: orBlank(airMinutes, formatMinutes) },
    { label: 'Fuel used', value: formatLoggedMass(usedKg, unit) },
  ];

  return (
    <Card className="flex-row flex-wrap justify-between gap-3 p-4">
      {totals.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`}>
          <AppText variant="caption" tone="quiet">
            {label}
          </AppText>
          <AppText variant="figure">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}
