import { getStorage } from 'firebase-admin/storage';

import type { FileStore } from './backend';

export const bucketStore: FileStore = {
  save: (path, bytes) => getStorage().bucket().file(path).save(bytes, { resumable: false }),
  read: async (path) => {
    const [bytes] = await getStorage().bucket().file(path).download();
    return bytes;
  },
  has: async (path) => {
    const [exists] = await getStorage().bucket().file(path).exists();
    return exists;
  },
};
