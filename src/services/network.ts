import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { onForeground } from '@/services/foreground';
import type { Network } from '@/services/types';

export function watchNetwork(): Network {
  // The library's own probe calls a third party, which an aircraft's link may block while ours works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Offline until the system says otherwise, so no attempt is spent before then.
  const online = createStore(() => false);
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  // iOS tells an app in the background of no change.
  onForeground(() => void NetInfo.refresh());
  return { isOnline: online.getState, onChange: online.subscribe };
}
