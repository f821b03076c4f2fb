import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { haptic } from '@/utils/haptics';

type ChipsProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  // Left out, each option is its own label.
  labels?: Record<Value, string>;
  value: Value | null;
  // A second tap on the chosen one gives null, unless one is required.
  onChange: (value: Value | null) => void;
  isRequired?: boolean;
};

// One tap to choose, among more options than Segments has room for.
export function Chips<Value extends string>({
  label,
  options,
  labels,
  value,
  onChange,
  isRequired,
}: ChipsProps<Value>): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isChosen = option === value;
          const text = labels?.[option] ?? option;
          return (
            <Tappable
              key={option}
              role="radio"
              aria-label={`${label}: ${text}`}
              aria-checked={isChosen}
              hitSlop={4}
              className={`min-h-target min-w-target items-center justify-center rounded-button px-3 ${isChosen ? 'bg-action' : 'bg-well'}`}
              onPress={() => {
                haptic('choice');
                onChange(isChosen && !isRequired ? null : option);
              }}
            >
              <AppText variant="label" tone={isChosen ? 'inverse' : 'plain'}>
                {text}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

type FormChipsProps<Typed extends FieldValues, Parsed> = Omit<ChipsProps<string>, 'value' | 'onChange'> & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
};

export function FormChips<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...chips
}: FormChipsProps<Typed, Parsed>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <Chips {...chips} value={field.value} onChange={field.onChange} />}
    />
  );
}
