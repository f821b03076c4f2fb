import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FailedState } from '@/components/states';
import { AppLook } from '@/theme/app-look';

export function StorageFailure({ reason, onRetry }: { reason: string; onRetry: () => void }): ReactNode {
  return (
    <AppLook appearance="system">
      <View className="flex-1 justify-center gap-4 bg-page p-gutter">
        <FailedState title="Chocks can’t open its data" detail={reason} onRetry={onRetry} />
        <AppText variant="small" tone="quiet" className="px-4 text-center">
          Nothing has been changed. Deleting the app also deletes any entries that are not sent yet.
        </AppText>
      </View>
    </AppLook>
  );
}
