import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { haptic } from '@/utils/haptics';

// Null stands for every FIR.
type FirFilterProps = { firs: string[]; chosen: string | null; onChange: (fir: string | null) => void };

export function FirFilter({ firs, chosen, onChange }: FirFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="gap-1 px-gutter"
    >
      {[null, ...firs].map((fir) => (
        <Tappable
          key={fir ?? 'all'}
          role="tab"
          aria-selected={fir === chosen}
          className={`min-h-target justify-center rounded-button px-3 ${fir === chosen ? 'bg-action-wash' : ''}`}
          onPress={() => {
            haptic('choice');
            onChange(fir);
          }}
        >
          <AppText variant="label" tone={fir === chosen ? 'action' : 'quiet'}>
            {fir ?? 'All FIRs'}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}
