import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { formatMass, formatMassDifference } from '@/core/aviation/mass';
import { formatLateness, formatTime } from '@/core/aviation/time-format';
import type { NavLogRow } from '@/core/records/trip/nav-log';
import { ShortfallPill } from '@/trip/nav-log/shortfall-pill';
import { RecordedBy } from '@/trip/recorded-by';

type ActualLineProps = { label: string; value: string; difference: string | null };

function ActualLine({ label, value, difference }: ActualLineProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="caption" tone="quiet" className="min-w-6">
        {label}
      </AppText>
      <AppText variant="figure" className="grow">
        {value}
      </AppText>
      {difference !== null && <AppText variant="mono">{difference}</AppText>}
    </View>
  );
}

export function WaypointActuals({ row }: { row: NavLogRow }): ReactNode {
  const { actualUtc, actualKg, differenceMinutes, fuelCheck, timeEntry, fuelEntry } = row;
  const { differenceKg = null, expectedLandingKg = null, shortOf } = fuelCheck ?? {};
  const hasOneAuthor = timeEntry?.ownerId === fuelEntry?.ownerId;

  return (
    <View className="mt-1.5 gap-0.5 border-t border-rule pt-1.5">
      {actualUtc && (
        <ActualLine
          label="ATA"
          value={formatTime(actualUtc)}
          difference={differenceMinutes === null ? null : formatLateness(differenceMinutes)}
        />
      )}
      {!hasOneAuthor && <RecordedBy entry={timeEntry} />}
      {actualKg !== null && (
        <ActualLine
          label="FOB"
          value={formatMass(actualKg)}
          difference={differenceKg === null ? null : formatMassDifference(differenceKg)}
        />
      )}
      {expectedLandingKg !== null && (
        <AppText variant="small" tone="quiet">{`At landing ${formatMass(expectedLandingKg)}`}</AppText>
      )}
      {shortOf && <ShortfallPill limit={shortOf} />}
      <RecordedBy entry={fuelEntry} />
    </View>
  );
}
