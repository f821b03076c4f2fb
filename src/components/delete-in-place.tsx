import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';

export type Deletion = { label: string; question: string; confirmLabel?: string; onDelete: () => unknown };

export function DeleteInPlace({ label, question, confirmLabel = 'Delete', onDelete }: Deletion): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  if (!isAsking)
    return <Button isCompact variant="destructiveText" label={label} onPress={() => setIsAsking(true)} />;
  return (
    <View className="mt-2 gap-3 rounded-card bg-warning-wash p-3">
      <AppText role="alert" variant="label" tone="warning">
        {question}
      </AppText>
      <View className="flex-row gap-2">
        <Button grows variant="outlined" label="Keep" onPress={() => setIsAsking(false)} />
        <Button grows variant="destructive" label={confirmLabel} onPress={onDelete} />
      </View>
    </View>
  );
}
