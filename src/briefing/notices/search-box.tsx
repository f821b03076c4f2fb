import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useColours, useScheme } from '@/theme/scheme';

type SearchBoxProps = { value: string; onChange: (text: string) => void };

export function SearchBox({ value, onChange }: SearchBoxProps): ReactNode {
  const colours = useColours();
  const scheme = useScheme();

  return (
    <View className="flex-row items-center rounded-input border border-outline bg-card pl-3">
      <Icon name="search" tone="quiet" size={18} />
      <TextInput
        aria-label="Search notices"
        placeholder="Search, such as runway closed"
        className="min-h-target min-w-0 flex-1 px-2 font-regular text-[16px] text-plain"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colours.quiet}
        cursorColor={colours.action}
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <Tappable
          aria-label="Clear search"
          className="h-target w-target items-center justify-center"
          onPress={() => onChange('')}
        >
          <Icon name="x" tone="quiet" size={18} />
        </Tappable>
      )}
    </View>
  );
}
