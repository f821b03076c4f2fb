import Constants from 'expo-constants';
import { strToU8 } from 'fflate';
import { Platform } from 'react-native';

import { useToasts } from '@/components/toasts';
import { useServices } from '@/store/hooks/use-app';

// From Settings, and from the sign-in page for a pilot who can't get that far
export function useShareLog(): () => void {
  const { log, shareFile } = useServices();
  const { runOrToast } = useToasts();

  function share(): Promise<void> {
    const text = `Chocks ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}\n${log.read()}\n`;
    return shareFile({ name: 'Chocks-app-log.txt', mimeType: 'text/plain', bytes: strToU8(text) });
  }

  return () => void runOrToast(share);
}
