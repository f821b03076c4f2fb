import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { Sheet, type SheetProps } from '@/components/sheet';

type QuestionSheetProps = SheetProps & { answers: ButtonProps[]; cancelLabel?: string };

// Any answer closes the sheet, and so does cancelling.
export function QuestionSheet({
  answers,
  cancelLabel = 'Cancel',
  children,
  ...sheet
}: QuestionSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {children}
      <View className="gap-2">
        {answers.map((answer) => (
          <Button
            key={answer.label}
            {...answer}
            onPress={() => {
              sheet.onClose();
              answer.onPress();
            }}
          />
        ))}
        <Button variant="outlined" label={cancelLabel} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
