import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldNote } from '@/components/field-note';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { haptic } from '@/utils/haptics';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  spokenLabel?: string;
};

export function Checkbox({ label, isChecked, onChange, error, spokenLabel }: CheckboxProps): ReactNode {
  const emptyBox = error ? 'border-warning bg-card' : 'border-outline bg-card';

  return (
    <View>
      <Tappable
        role="checkbox"
        aria-label={spokenLabel ?? label}
        aria-checked={isChecked}
        className="min-h-control flex-row items-center gap-3"
        onPress={() => {
          haptic('choice');
          onChange(!isChecked);
        }}
      >
        <View
          className={`h-7 w-7 items-center justify-center rounded-lg border-[1.5px] ${isChecked ? 'border-action bg-action' : emptyBox}`}
        >
          {isChecked && <Icon name="check" tone="inverse" size={18} />}
        </View>
        <AppText variant="strong" className="shrink">
          {label}
        </AppText>
      </Tappable>
      <FieldNote error={error} />
    </View>
  );
}
