import type { ReactNode } from 'react';

import { AppStack } from '@/components/app-stack';
import { ToastScope } from '@/components/toasts';
import { PilotProvider } from '@/sync/providers';

// A flight opened by a link still has the list behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return (
    <PilotProvider>
      <ToastScope>
        <AppStack />
      </ToastScope>
    </PilotProvider>
  );
}
