import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { PageFrame } from '@/components/page-frame';
import { useColours } from '@/theme/scheme';

function isForm(routeName: string): boolean {
  return routeName.startsWith('forms/');
}

// A stack whose screens fail alone, and whose routes under forms/ are modals.
export function AppStack({ children }: { children?: ReactNode }): ReactNode {
  const colours = useColours();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take a row's swipe or a chart's pan.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colours.page },
        presentation: isForm(route.name) ? 'modal' : 'card',
      })}
      screenLayout={({ route, children: screen }) => (
        <ErrorBoundary frame={(message) => <PageFrame title="Something went wrong">{message}</PageFrame>}>
          {/* An iOS modal starts below the status bar, so it measures its own safe area. */}
          {isForm(route.name) ? <SafeAreaProvider>{screen}</SafeAreaProvider> : screen}
        </ErrorBoundary>
      )}
    >
      {children}
    </Stack>
  );
}
