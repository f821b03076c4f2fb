import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { haptic } from '@/utils/haptics';

type SegmentsProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  // Tabs switch what the screen shows. Subtabs are a second, lighter row under them.
  kind?: 'choice' | 'tabs' | 'subtabs';
};

export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactNode {
  const { label, options, value, onChange, kind = 'choice' } = props;
  const isChoice = kind === 'choice';
  const isLight = kind === 'subtabs';
  const chosenFill = isLight ? 'bg-action-wash' : 'bg-raised';
  const chosenTone = isLight ? 'action' : 'plain';

  return (
    <View
      role={isChoice ? 'radiogroup' : 'tablist'}
      aria-label={label}
      className={`flex-row ${isLight ? '' : 'px-1'}`}
    >
      {/* The track is slimmer than the 52-point targets that lie over it. */}
      {!isLight && <View className="absolute bottom-1 left-0 right-0 top-1 rounded-button bg-well" />}
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={isChoice ? 'radio' : 'tab'}
            aria-label={option.label}
            {...(isChoice ? { 'aria-checked': isChosen } : { 'aria-selected': isChosen })}
            className="min-h-control min-w-target shrink grow py-2 active:opacity-60"
            onPress={() => {
              if (isChosen) return;
              haptic('choice');
              onChange(option.value);
            }}
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1 ${isChosen ? chosenFill : ''}`}
            >
              <AppText
                variant="label"
                tone={isChosen ? chosenTone : 'quiet'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
