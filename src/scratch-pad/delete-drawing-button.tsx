import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { QuestionSheet } from '@/components/question-sheet';

export function DeleteDrawingButton({ onDelete }: { onDelete: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <IconButton icon="trash-2" label="Delete drawing" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <QuestionSheet
          title="Delete this drawing?"
          answers={[{ label: 'Delete', variant: 'destructive', onPress: onDelete }]}
          cancelLabel="Keep"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
