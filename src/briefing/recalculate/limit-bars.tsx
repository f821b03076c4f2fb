import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { checkLimits, type LimitCheck, type LimitName } from '@/core/aviation/fuel/limits';
import type { LoadFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { useMassUnit } from '@/store/hooks/use-open-flight';

// The three results come before the two figures that were typed.
const ORDER: LimitName[] = ['tow', 'lw', 'margin', 'zfw', 'tanks'];

// The limit's mark stands short of the bar's end, so an excess has room to show.
const MARK_PERCENT = 80;

export function LimitBars({ figures, plan }: { figures: LoadFigures; plan: FlightPlan }): ReactNode {
  const checks = sortBy(checkLimits(figures, plan), [({ name }) => ORDER.indexOf(name)]);
  return (
    <RowsCard>
      {checks.map((check) => (
        <LimitRow key={check.name} check={check} />
      ))}
    </RowsCard>
  );
}

function captionOf({ name, valueKg, limitLabel, limitKg, spareKg }: LimitCheck, unit: MassUnit): string {
  if (spareKg === null) return `Not checked against ${limitLabel}`;
  if (name === 'margin')
    return `${formatMass(valueKg, unit)} at takeoff · ${formatMass(limitKg, unit)} needed`;
  if (spareKg === 0) return `At ${limitLabel} of ${formatMass(limitKg, unit)}`;
  return `${formatMass(Math.abs(spareKg), unit)} ${spareKg < 0 ? 'above' : 'below'} ${limitLabel} of ${formatMass(limitKg, unit)}`;
}

function LimitRow({ check }: { check: LimitCheck }): ReactNode {
  const unit = useMassUnit();
  const isMargin = check.name === 'margin';
  const label = isMargin ? 'Fuel margin' : check.label;
  const figure = formatMass(isMargin ? check.spareKg : check.valueKg, unit);
  const caption = captionOf(check, unit);

  return (
    <View accessible aria-label={`${label}, ${figure}, ${caption}`} className="gap-1 py-3">
      <View className="flex-row items-center gap-2">
        <AppText variant="strong" className="flex-1">
          {label}
        </AppText>
        {check.isExceeded && <Icon name="alert-octagon" tone="warning" size={16} />}
        <AppText variant="figure" tone={check.isExceeded ? 'warning' : 'plain'}>
          {figure}
        </AppText>
      </View>
      <LimitBar check={check} />
      <AppText variant="small" tone={check.isExceeded ? 'warning' : 'quiet'}>
        {caption}
      </AppText>
    </View>
  );
}

function LimitBar({ check: { name, valueKg, limitKg, isExceeded } }: { check: LimitCheck }): ReactNode {
  if (valueKg === null || !limitKg) return null;
  const percent = Math.min(100, Math.max(0, (valueKg / limitKg) * MARK_PERCENT));

  return (
    <View className="h-3.5 justify-center">
      <View className="h-1.5 overflow-hidden rounded-full bg-well">
        <View
          className={`h-full rounded-full ${isExceeded ? 'bg-warning' : 'bg-action'}`}
          style={{ width: `${percent}%` }}
        />
        {/* The fuel that is needed is greyed, so that what stands out past the mark is the margin. */}
        {name === 'margin' && !isExceeded && (
          <View className="absolute h-full bg-outline" style={{ width: `${MARK_PERCENT}%` }} />
        )}
      </View>
      <View className="absolute h-full w-0.5 rounded-full bg-plain" style={{ left: `${MARK_PERCENT}%` }} />
    </View>
  );
}
