import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ToastSlot } from '@/components/toast-slot';
import { useColours } from '@/theme/scheme';

// What every screen stands on. The bottom edge is left to the content, which scrolls under the home bar.
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: useColours().page }}>
      {children}
      <ToastSlot />
    </SafeAreaView>
  );
}
