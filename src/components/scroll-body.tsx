import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/theme/sizes';

// The gutter and the room above the home bar, as a list's contentContainerStyle.
export function useListPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingTop' | 'paddingBottom'> {
  return { paddingHorizontal: SIZES.gutter, paddingTop: 8, paddingBottom: useSafeAreaInsets().bottom + 24 };
}

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const padding = useListPadding();

  return (
    <ScrollView
      className="flex-1"
      contentContainerStyle={{ ...padding, gap: 12 }}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
