import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '@/components/app-stack';
import { usePreferences } from '@/store/hooks/use-app';
import { useAccess } from '@/sync/use-access';
import { AppLook } from '@/theme/app-look';

export default function GuardedLayout(): ReactNode {
  const { isSignedIn } = useAccess();
  const [{ appearance }] = usePreferences();

  return (
    <AppLook appearance={appearance}>
      <AppStack>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </AppStack>
    </AppLook>
  );
}
