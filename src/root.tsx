import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { StorageFailure } from '@/auth/storage-failure';
import type { Services } from '@/services/types';
import { runtimeOf, type AppRuntime } from '@/sync/app-runtime';
import { RuntimeProvider } from '@/sync/providers';
import { FONT_FILES } from '@/theme/fonts';
import { ErrorLogContext, messageOf } from '@/utils/error-message';

import '@/theme/global.css';
const routes = require.context('./app');

// An Android phone set to Arabic or Hebrew would mirror every row, and so show each route backwards.
const LEFT_TO_RIGHT = { flex: 1, direction: 'ltr' } as const;

void SplashScreen.preventAutoHideAsync();

function openRuntime(services: Services): { runtime: AppRuntime } | { failure: string } {
  try {
    return { runtime: runtimeOf(services) };
  } catch (error) {
    services.log.write('Storage could not be opened', error);
    return { failure: messageOf(error) };
  }
}

// The whole app, on whichever services the entry file hands it.
export function Root({ services }: { services: Services }): ReactNode {
  const [opened, setOpened] = useState(() => openRuntime(services));
  const [hasFonts, fontFailure] = useFonts(FONT_FILES);
  const canDraw = hasFonts || fontFailure !== null;

  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  if (!canDraw) return null;
  if ('failure' in opened) {
    return (
      <KeyboardProvider preload={false}>
        <StorageFailure
          reason={opened.failure}
          lostStorage={services.lostStorage}
          onRetry={() => setOpened(openRuntime(services))}
        />
      </KeyboardProvider>
    );
  }
  return (
    <GestureHandlerRootView style={LEFT_TO_RIGHT}>
      <KeyboardProvider preload={false}>
        <RuntimeProvider runtime={opened.runtime}>
          <ErrorLogContext value={services.log.write}>
            <ExpoRoot context={routes} />
          </ErrorLogContext>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
