import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@/services/types';

export async function pickPlanFile(): Promise<PickedFile | null> {
  // Neither system has a type for .eff, so any narrower choice would grey out flight folders.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;

  const copy = new File(picked.uri);
  return {
    name: picked.name,
    // Some of Android's file providers give the picker no size.
    sizeBytes: copy.size,
    read: () => copy.bytes().finally(() => copy.delete()),
  };
}

export function openedFile(uri: string): PickedFile {
  const file = new File(uri);
  // iOS puts a copy in the app's Inbox. Android lends the other app's own file.
  const isOurCopy = uri.startsWith('file:') && uri.includes('Inbox/');
  return {
    name: file.name,
    sizeBytes: file.size,
    read: () => file.bytes().finally(() => isOurCopy && file.delete()),
  };
}
