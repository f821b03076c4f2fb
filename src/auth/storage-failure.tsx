import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { QuestionSheet } from '@/components/question-sheet';
import { FailedState } from '@/components/states';
import type { Services } from '@/services/types';
import { AppLook } from '@/theme/app-look';

type StorageFailureProps = { reason: string; lostStorage: Services['lostStorage']; onRetry: () => void };

export function StorageFailure({ reason, lostStorage, onRetry }: StorageFailureProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  function startAfresh(): void {
    lostStorage.erase();
    onRetry();
  }

  return (
    <AppLook appearance="system">
      <View className="flex-1 justify-center gap-4 bg-page p-gutter">
        <FailedState title="Chocks can’t open its data" detail={reason} onRetry={onRetry} />
        {lostStorage.isLost() && (
          <Button variant="text" label="Start afresh" onPress={() => setIsAsking(true)} />
        )}
        <AppText variant="small" tone="quiet" className="px-4 text-center">
          Nothing has been changed. Deleting the app also deletes any entries that are not sent yet.
        </AppText>
        {isAsking && (
          <QuestionSheet
            leadsWithCancel
            title="Erase this phone’s saved flights?"
            detail="All that had reached the ground comes back when you sign in. Entries that were never sent are gone from this phone, so send them from the old one if you still have it."
            answers={[{ label: 'Erase and start afresh', onPress: startAfresh }]}
            onClose={() => setIsAsking(false)}
          />
        )}
      </View>
    </AppLook>
  );
}
