import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { ifGiven } from '@/core/aviation/figures';
import type { FuelCheck } from '@/core/aviation/fuel/fuel-check';
import { formatMass } from '@/core/aviation/mass';
import { minutesLate } from '@/core/aviation/time';
import { formatDayFrom, formatLateness, formatTime } from '@/core/aviation/time-format';
import { orderedFuelAt } from '@/core/records/flight/recalculations';
import type { TripPoint } from '@/core/records/trip/trip-points';
import { useNow } from '@/store/hooks/use-app';
import { useFuelOrder, useMassUnit } from '@/store/hooks/use-open-flight';
import { ShortfallPills } from '@/trip/fuel/shortfall-pills';
import { LogValue } from '@/trip/log/log-value';
import { StampButton } from '@/trip/log/stamp-button';
import { useTripRoutes } from '@/trip/use-trip-routes';

type TimeCardProps = { point: TripPoint; fuelCheck?: FuelCheck | null; isDue: boolean; isReadOnly: boolean };

export function TimeCard({ point, fuelCheck, isDue, isReadOnly }: TimeCardProps): ReactNode {
  const { editPoint } = useTripRoutes();
  const now = useNow();
  const unit = useMassUnit();
  const { key, label, plannedUtc, plannedKg, actualUtc, actualKg } = point;
  const orderedKg = orderedFuelAt(point, useFuelOrder());
  const expectedFuel =
    ifGiven(orderedKg, (kg) => `Order ${formatMass(kg, unit)}`) ??
    ifGiven(plannedKg, (kg) => `Plan ${formatMass(kg, unit)}`);
  const lateMinutes = minutesLate(plannedUtc, actualUtc);

  return (
    <Card isHighlighted={isDue} className="gap-2 p-3">
      <View className="min-h-6 flex-row items-center gap-2">
        <Icon name={actualUtc ? 'check-circle' : 'circle'} tone={actualUtc ? 'good' : 'quiet'} size={18} />
        <AppText role="heading" variant="strong" className="flex-1">
          {label}
        </AppText>
        {isDue && <Pill label="Next" spokenLabel={`${label} is next`} tone="action" />}
        {lateMinutes !== null && <Pill label={formatLateness(lateMinutes)} />}
      </View>
      <View className="flex-row gap-2">
        <LogValue
          name={`${label} time`}
          prompt="Type time"
          value={actualUtc && formatTime(actualUtc)}
          detail={actualUtc ? formatDayFrom(actualUtc, now) : plannedUtc && `Plan ${formatTime(plannedUtc)}`}
          entry={point.timeEntry}
          onPress={isReadOnly ? undefined : () => editPoint(key, 'time')}
        />
        <LogValue
          name={`${label} fuel`}
          prompt="Add fuel"
          value={actualKg === null ? null : formatMass(actualKg, unit)}
          detail={expectedFuel ?? 'On board'}
          entry={point.fuelEntry}
          onPress={isReadOnly ? undefined : () => editPoint(key, 'fuel')}
        />
      </View>
      <ShortfallPills check={fuelCheck} />
      {!isReadOnly && <StampButton point={point} isDue={isDue} />}
    </Card>
  );
}
