import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldNote } from '@/components/field-note';
import { useColours, useScheme } from '@/theme/scheme';

// Any larger, and a half-width field would hide a figure's last digit.
const MAX_FIGURE_SCALE = 1.3;

export type InputProps = Omit<TextInputProps, 'className' | 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  // Shown inside the field, after the value: kg, min, Z
  unit?: string;
  // A small control inside the field, after the unit
  trailing?: ReactNode;
  // The number pad and Geist Mono
  isFigure?: boolean;
  ref?: Ref<TextInput>;
};

export function Input({
  label,
  hint,
  error,
  unit,
  trailing,
  isFigure,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colours = useColours();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-action' : 'border-outline';
  // Sizes with no line height, which on iOS would push the text off centre
  const font = isFigure ? 'font-figure text-[20px]' : 'font-regular text-[16px]';
  const height = props.multiline ? 'min-h-32 py-3' : 'min-h-[49px] py-2';

  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View
        className={`flex-row items-center rounded-input border-[1.5px] bg-card ${error ? 'border-warning' : restingBorder}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          className={`min-w-0 flex-1 px-3 text-plain ${font} ${height}`}
          keyboardType={isFigure ? 'number-pad' : 'default'}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={isFigure ? MAX_FIGURE_SCALE : 2}
          placeholderTextColor={colours.quiet}
          cursorColor={colours.action}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit ? (
          <AppText tone="quiet" maxFontSizeMultiplier={MAX_FIGURE_SCALE} className="pr-3">
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
