import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadAlerts } from '@/briefing/recalculate/load-alerts';
import { useCurrentLoad } from '@/briefing/recalculate/use-current-load';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { SectionLabel } from '@/components/section-label';
import { formatMass } from '@/core/aviation/mass';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { useFuelOrder, useOpenFlight } from '@/store/hooks/use-open-flight';

const COLUMNS = [
  { label: 'ZFW', figure: 'zfwKg' },
  { label: 'Block', figure: 'blockFuelKg' },
  { label: 'Taxi', figure: 'taxiFuelKg' },
  { label: 'TOW', figure: 'towKg' },
  { label: 'LW', figure: 'lwKg' },
  { label: 'Margin', figure: 'marginKg' },
] as const;

export function SavedRecalculations(): ReactNode {
  const { saved } = useCurrentLoad();
  if (saved.length === 0) return null;

  return (
    <View className="gap-3">
      <SectionLabel>Saved for this plan</SectionLabel>
      {saved.map((recalc) => (
        <SavedCard key={recalc.id} recalc={recalc} />
      ))}
    </View>
  );
}

function SavedCard({ recalc }: { recalc: EntryOf<'recalc'> }): ReactNode {
  const { plan } = useOpenFlight().revision;
  const isSigned = useOwnSignOff()?.recalcId === recalc.id;
  const isOrder = useFuelOrder()?.recalcId === recalc.id;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="flex-1">
          {formatDayAndTime(recalc.madeUtc)} · {recalc.ownerName}
        </AppText>
        {isOrder && <Pill label="Order" tone="action" icon="droplet" />}
        {isSigned && <Pill label="Signed" tone="action" icon="edit-3" />}
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {COLUMNS.map(({ label, figure }) => (
          <View
            key={figure}
            accessible
            aria-label={`${label}, ${formatMass(recalc[figure], plan.massUnit)}`}
            className="w-1/3"
          >
            <AppText variant="caption" tone="quiet">
              {label}
            </AppText>
            <AppText variant="mono">{formatMass(recalc[figure], plan.massUnit)}</AppText>
          </View>
        ))}
      </View>
      {recalc.extra?.reason && (
        <AppText variant="small" tone="quiet">{`Reason for extra fuel: ${recalc.extra.reason}`}</AppText>
      )}
      <LoadAlerts figures={recalc} plan={plan} />
    </Card>
  );
}
