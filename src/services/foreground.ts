import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/types';

// iOS is also "inactive" under a system dialog or the control centre, which is not leaving the app.
export function onForeground(listener: () => void): Unsubscribe {
  let wasAway = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true;
    if (state !== 'active' || !wasAway) return;
    wasAway = false;
    listener();
  });
  return () => subscription.remove();
}
