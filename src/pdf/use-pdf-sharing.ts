import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useToasts } from '@/components/toasts';
import type { SharedFile } from '@/services/types';
import { useServices } from '@/store/hooks/use-app';

export function usePdfSharing(make: () => Promise<SharedFile>): { isMaking: boolean; share: () => void } {
  const { runOrToast } = useToasts();
  const { shareFile } = useServices();
  const navigation = useNavigation();
  const [isMaking, setIsMaking] = useState(false);

  async function makeAndShare(): Promise<void> {
    setIsMaking(true);
    const file = await make().finally(() => setIsMaking(false));
    // A pilot who has moved on does not want the sheet over another screen.
    if (navigation.isFocused()) await shareFile(file);
  }

  return { isMaking, share: () => void runOrToast(makeAndShare) };
}
