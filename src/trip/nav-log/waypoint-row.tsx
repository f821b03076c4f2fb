import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { orBlank } from '@/core/aviation/figures';
import { formatMass } from '@/core/aviation/mass';
import { formatTime } from '@/core/aviation/time-format';
import { revisedEstimate, type NavLogRow } from '@/core/records/trip/nav-log';
import { hasActual } from '@/core/records/trip/trip-points';
import { WaypointActuals } from '@/trip/nav-log/waypoint-actuals';
import type { TripRoutes } from '@/trip/use-trip-routes';

const MARKS: Record<NavLogRow['status'], ReactNode> = {
  recorded: <Icon name="check-circle" tone="good" size={18} />,
  skipped: <Pill label="Skipped" />,
  next: <Pill label="Next" tone="action" />,
  ahead: null,
  unmatched: <Pill label="Not in this plan" />,
};

type WaypointRowProps = {
  row: NavLogRow;
  isLast: boolean;
  // Without it the row is read-only.
  onEdit?: TripRoutes['editPoint'];
};

function TimelineRow({ row, isLast, onEdit }: WaypointRowProps): ReactNode {
  const isSkipped = row.status === 'skipped';
  const estimate = orBlank(row.plannedUtc, formatTime);
  const revisedUtc = revisedEstimate(row);

  return (
    <View className="flex-row gap-3">
      <View accessible aria-label={`Estimated ${estimate}`} className="min-w-[52px] items-center pt-2">
        <AppText variant="caption" tone="quiet">
          ETO
        </AppText>
        <AppText variant="mono">{estimate}</AppText>
        {!isLast && <View className="mt-1.5 w-px grow bg-outline" />}
      </View>
      <View className="flex-1 pb-2">
        <Card
          isHighlighted={row.status === 'next'}
          className="min-h-control gap-0.5 p-3"
          onPress={onEdit && (() => onEdit(row.key, isSkipped ? 'time' : 'fuel'))}
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="strong" tone={isSkipped ? 'quiet' : 'plain'} className="shrink">
              {row.label}
            </AppText>
            {MARKS[row.status]}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            {revisedUtc && (
              <AppText variant="small" tone="quiet">{`Revised ${formatTime(revisedUtc)}`}</AppText>
            )}
            {row.plannedKg !== null && (
              <AppText variant="small" tone="quiet">{`Plan ${formatMass(row.plannedKg)}`}</AppText>
            )}
          </View>
          {hasActual(row) && <WaypointActuals row={row} />}
        </Card>
      </View>
    </View>
  );
}

// Every entry makes all the rows anew, and changes few of them.
export const WaypointRow = memo(TimelineRow, isEqual);
