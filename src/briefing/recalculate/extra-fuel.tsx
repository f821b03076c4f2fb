import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { minus } from '@/core/aviation/figures';
import { holdingFuel, holdingMinutes } from '@/core/aviation/fuel/holding';
import { formatMassDifference } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import { formatLateness } from '@/core/aviation/time-format';
import { EXTRA_REASONS, type ExtraReason } from '@/core/records/entries/briefing-bodies';

const STEP_MINUTES = 5;

type ExtraFuelProps = {
  blockFuelKg: number;
  plan: FlightPlan;
  reason: ExtraReason | null;
  onChangeBlock: (kg: number) => void;
  onChangeReason: (reason: ExtraReason | null) => void;
};

// Only another way to set the block fuel, so there is no fourth figure to disagree with it.
export function ExtraFuel({
  blockFuelKg,
  plan,
  reason,
  onChangeBlock,
  onChangeReason,
}: ExtraFuelProps): ReactNode {
  const extraKg = minus(blockFuelKg, plan.blockFuelKg);
  if (extraKg === null) return null;

  const stepKg = holdingFuel(STEP_MINUTES, plan);
  const minutes = extraKg > 0 ? holdingMinutes(extraKg, plan) : null;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <AppText variant="label">Extra over the plan</AppText>
          <AppText variant="small" tone="quiet">
            {formatMassDifference(extraKg, plan.massUnit)}
            {minutes !== null && ` · ${minutes} min`}
          </AppText>
        </View>
        {stepKg !== null && (
          <>
            <Button
              isCompact
              variant="soft"
              label={formatLateness(-STEP_MINUTES)}
              spokenLabel={`${STEP_MINUTES} minutes less`}
              isDisabled={extraKg <= 0}
              onPress={() => onChangeBlock(blockFuelKg - Math.min(stepKg, extraKg))}
            />
            <Button
              isCompact
              variant="soft"
              label={formatLateness(STEP_MINUTES)}
              spokenLabel={`${STEP_MINUTES} minutes more`}
              onPress={() => onChangeBlock(blockFuelKg + stepKg)}
            />
          </>
        )}
      </View>
      {extraKg > 0 && (
        <Chips label="Reason" options={EXTRA_REASONS} value={reason} onChange={onChangeReason} />
      )}
    </>
  );
}
