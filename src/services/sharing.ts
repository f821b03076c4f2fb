import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { removeFolder, sharedFolder } from '@/services/folders';
import type { SharedFile } from '@/services/types';

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const folder = sharedFolder();
  removeFolder(folder);
  folder.create();
  const file = new File(folder, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
