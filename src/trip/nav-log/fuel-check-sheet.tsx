import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FigureRow } from '@/components/figure-row';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import type { FuelTargets } from '@/core/aviation/fuel/fuel-check';
import { formatMass } from '@/core/aviation/mass';
import { formatTime } from '@/core/aviation/time-format';
import type { LatestFuelCheck } from '@/core/records/trip/fuel-checks';
import type { TripPoint } from '@/core/records/trip/trip-points';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FuelPlot } from '@/trip/nav-log/fuel-plot';
import { fuelProfile } from '@/trip/nav-log/fuel-profile';

type FuelCheckSheetProps = {
  points: TripPoint[];
  targets: FuelTargets;
  check: LatestFuelCheck | null;
  onClose: () => void;
};

export function FuelCheckSheet({ points, targets, check, onClose }: FuelCheckSheetProps): ReactNode {
  const unit = useMassUnit();
  const lastCheck = check && `Last check: ${check.point.label}, ${formatTime(check.checkedUtc)}`;

  return (
    <Sheet title="Fuel against plan" detail={lastCheck ?? undefined} onClose={onClose}>
      <View className="gap-1">
        <FuelPlot profile={fuelProfile(points, targets.limits)} width={320} height={140} />
        <View aria-hidden className="flex-row items-center gap-1">
          <Icon name="minus" tone="action" size={16} />
          <AppText variant="caption" tone="quiet" className="pr-3">
            Actual
          </AppText>
          <Icon name="more-horizontal" tone="quiet" size={16} />
          <AppText variant="caption" tone="quiet">
            Planned
          </AppText>
        </View>
      </View>
      <View className="gap-2">
        {check && (
          <FigureRow isTotal label="Expected at landing" value={formatMass(check.expectedLandingKg, unit)} />
        )}
        <FigureRow label="Planned at landing" value={formatMass(targets.landingKg, unit)} />
        {[...targets.limits].reverse().map(({ level, name, kg }) => (
          <FigureRow
            key={level}
            label={`${upperFirst(level)} below`}
            detail={upperFirst(name)}
            value={formatMass(kg, unit)}
            tone={level}
          />
        ))}
        {targets.limits.length === 0 && <FigureRow label="Reserve" value="not checked" />}
      </View>
      <Button variant="outlined" label="Done" onPress={onClose} />
    </Sheet>
  );
}
