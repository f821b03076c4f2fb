import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { haptic } from '@/utils/haptics';

// Null stands for every place.
type PlaceFilterProps = {
  allLabel: string;
  codes: string[];
  chosen: string | null;
  onChange: (code: string | null) => void;
};

export function PlaceFilter({ allLabel, codes, chosen, onChange }: PlaceFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="gap-1 px-gutter"
    >
      {[null, ...codes].map((code) => (
        <Tappable
          key={code ?? 'all'}
          role="tab"
          aria-selected={code === chosen}
          className={`min-h-target justify-center rounded-button px-3 ${code === chosen ? 'bg-action-wash' : ''}`}
          onPress={() => {
            haptic('choice');
            onChange(code);
          }}
        >
          <AppText variant="label" tone={code === chosen ? 'action' : 'quiet'}>
            {code ?? allLabel}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}
