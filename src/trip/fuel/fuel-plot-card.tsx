import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Icon } from '@/components/icon';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import type { FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { useMassUnit } from '@/store/hooks/use-open-flight';
import { FuelPlot } from '@/trip/fuel/fuel-plot';
import { fuelProfile } from '@/trip/fuel/fuel-profile';

export function FuelPlotCard({ outlook }: { outlook: FuelOutlook }): ReactNode {
  const { points, targets, check, burns } = outlook;
  const unit = useMassUnit();
  return (
    <Card>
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
        {burns.map(({ since, overPlanKg, isHigh }) => (
          <FigureRow
            key={since}
            label={`Overburn since ${since}`}
            detail={isHigh ? 'Well above plan' : undefined}
            value={formatMassDifference(overPlanKg, unit)}
            tone={isHigh ? 'caution' : 'plain'}
          />
        ))}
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
    </Card>
  );
}
