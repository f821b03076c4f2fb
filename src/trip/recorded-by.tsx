import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { usePilot } from '@/store/hooks/use-pilot';

type Owned = { ownerId: string; ownerName: string };

// Names the other pilot beside what they recorded. The pilot's own entries need no name.
export function RecordedBy({ entry }: { entry: Owned | null | undefined }): ReactNode {
  const pilot = usePilot();
  if (!entry || entry.ownerId === pilot.id) return null;

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="user" tone="quiet" size={12} />
      <AppText
        aria-label={`Recorded by ${entry.ownerName}`}
        variant="caption"
        tone="quiet"
        numberOfLines={1}
        className="shrink"
      >
        {entry.ownerName}
      </AppText>
    </View>
  );
}
