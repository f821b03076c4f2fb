import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { Sheet, type SheetProps } from '@/components/sheet';

type QuestionSheetProps = SheetProps & {
  answers: ButtonProps[];
  cancelLabel?: string;
  // For a question about a likely mistake, where a hurried tap should change nothing
  leadsWithCancel?: boolean;
};

// Any answer closes the sheet, and so does cancelling.
export function QuestionSheet({
  answers,
  cancelLabel = 'Cancel',
  leadsWithCancel,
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
            variant={leadsWithCancel ? 'outlined' : 'filled'}
            {...answer}
            onPress={() => {
              sheet.onClose();
              answer.onPress();
            }}
          />
        ))}
        <Button
          variant={leadsWithCancel ? 'filled' : 'outlined'}
          label={cancelLabel}
          onPress={sheet.onClose}
        />
      </View>
    </Sheet>
  );
}
