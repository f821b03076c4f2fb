import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { onForeground } from '@/services/foreground';
import type { Network } from '@/services/types';

export function watchNetwork(groundUrl: string): Network {
  // Cabin Wi-Fi may lead nowhere, or only to hosts that the airline allows, so it is our own that is tried.
  // Any answer will do, since a portal can't give one over HTTPS.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: groundUrl,
    reachabilityTest: async () => true,
  });
  // The kind of network. Null until the system gives one, so no attempt is spent before then.
  const link = createStore<string | null>(() => null);
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) =>
    link.setState(isConnected === false || isInternetReachable === false ? null : type, true),
  );
  // iOS tells an app in the background of no change.
  onForeground(() => void NetInfo.refresh());
  return { isOnline: () => link.getState() !== null, onChange: link.subscribe };
}
