import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { attempt } from '@/components/toast';
import { useServices } from '@/store/hooks/use-app';

export type PdfFile = { name: string; bytes: Uint8Array };

export function usePdfSharing(make: () => Promise<PdfFile>): { isMaking: boolean; share: () => void } {
  const { sharePdf } = useServices();
  const navigation = useNavigation();
  const [isMaking, setIsMaking] = useState(false);

  async function makeAndShare(): Promise<void> {
    setIsMaking(true);
    const { name, bytes } = await make().finally(() => setIsMaking(false));
    // A pilot who has moved on does not want the sheet over another screen.
    if (navigation.isFocused()) await sharePdf(name, bytes);
  }

  return { isMaking, share: () => void attempt(makeAndShare) };
}
