import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatKg } from '@/aviation/figures/format';
import { formatTime } from '@/aviation/time/format';
import { revisedEstimate, type NavLogRow } from '@/aviation/trip/nav-log';
import { hasActual } from '@/aviation/trip/trip-points';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { orBlank } from '@/trip/format-recorded';
import { WaypointActuals } from '@/trip/nav-log/waypoint-actuals';

const MARKS: Record<NavLogRow['status'], ReactNode> = {
  recorded: <Icon name="check-circle" tone="good" size={18} />,
  skipped: <Pill label="Skipped" />,
  next: <Pill label="Next" tone="action" />,
  ahead: null,
  unmatched: <Pill label="Not in this plan" />,
};

// Without `onPress` the row is read-only.
export function WaypointRow({ row, onPress }: { row: NavLogRow; onPress?: () => void }): ReactNode {
  const estimate = orBlank(row.plannedUtc, formatTime);
  const revisedUtc = revisedEstimate(row);

  return (
    <View className="flex-row gap-3">
      <View className="min-w-[52px] items-center pt-3.5">
        <AppText aria-label={`Estimated ${estimate}`} variant="mono">
          {estimate}
        </AppText>
        {revisedUtc && (
          <View accessible aria-label={`Revised ${formatTime(revisedUtc)}`} className="items-center">
            <AppText variant="caption" tone="quiet">
              revised
            </AppText>
            <AppText variant="mono" tone="quiet">
              {formatTime(revisedUtc)}
            </AppText>
          </View>
        )}
        <View className="-mb-2 mt-1.5 w-px grow bg-outline" />
      </View>
      <View className="flex-1 pb-2">
        <Card isHighlighted={row.status === 'next'} className="min-h-control gap-0.5 p-3" onPress={onPress}>
          <View className="flex-row items-center justify-between gap-2">
            <AppText variant="strong" tone={row.status === 'skipped' ? 'quiet' : 'plain'} className="shrink">
              {row.label}
            </AppText>
            {MARKS[row.status]}
          </View>
          {hasActual(row) && <WaypointActuals row={row} />}
          {row.actualKg === null && row.plannedKg !== null && (
            <AppText variant="small" tone="quiet">{`Plan ${formatKg(row.plannedKg)}`}</AppText>
          )}
        </Card>
      </View>
    </View>
  );
}
