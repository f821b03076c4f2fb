import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FieldNote } from '@/components/field-note';
import { useToasts } from '@/components/toasts';
import type { WaypointId } from '@/core/records/entries/trip-bodies';
import { navLogOf, rowsBypassed } from '@/core/records/trip/nav-log';
import type { TripPoint } from '@/core/records/trip/trip-points';
import { useNow } from '@/store/hooks/use-app';
import { useTripAsOpened } from '@/trip/use-open-trip';
import { goBack } from '@/utils/go-back';

export function DirectButton({ point: { id, key, label, directFrom } }: { point: TripPoint }): ReactNode {
  const { revision, entries, record } = useTripAsOpened();
  const { runOrToast } = useToasts();
  const now = useNow();
  if (typeof id === 'string') return null;

  const save = async (value: WaypointId | null): Promise<void> => {
    if (await runOrToast(() => record({ kind: 'directTo', ...id, value }))) goBack();
  };
  if (directFrom) return <Button variant="outlined" label="Cancel the direct" onPress={() => save(null)} />;

  const bypassed = rowsBypassed(navLogOf(revision, entries), key, now);
  const firstId = bypassed[0]?.id;
  if (typeof firstId !== 'object') return null;
  return (
    <View className="gap-1.5">
      <Button
        variant="soft"
        icon="corner-up-right"
        label={`Direct to ${label}`}
        onPress={() => save(firstId)}
      />
      <FieldNote hint={`Bypasses ${bypassed.map((row) => row.label).join(', ')}.`} />
    </View>
  );
}
