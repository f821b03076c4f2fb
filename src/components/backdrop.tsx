import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ToastSlot } from '@/components/toast-slot';
import { useColours } from '@/theme/scheme';

type BackdropProps = {
  children: ReactNode;
  // For a chart or a drawing. Anything else keeps a readable width on a tablet.
  fillsScreen?: boolean;
};

// What every screen stands on. The bottom edge is left to the content, which scrolls under the home bar.
export function Backdrop({ children, fillsScreen }: BackdropProps): ReactNode {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: useColours().page }}>
      <View className={`w-full flex-1 self-center ${fillsScreen ? '' : 'max-w-readable'}`}>
        {children}
        <ToastSlot />
      </View>
    </SafeAreaView>
  );
}
