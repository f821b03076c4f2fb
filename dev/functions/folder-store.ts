import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../../functions/src/backend/backend';

// Stands in for the Storage bucket.
export function folderStore(folder: () => string): FileStore {
  return {
    save: async (path, bytes) => {
      const file = join(folder(), 'files', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, bytes);
    },
    read: (path) => readFile(join(folder(), 'files', path)),
  };
}
