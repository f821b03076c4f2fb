import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../../functions/src/backend/backend';

// Stands in for the Storage bucket.
export function folderStore(folder: () => string): FileStore {
  return {
    save: async (path, bytes) => {
      const file = join(folder(), 'files', path);
      await mkdir(dirname(file), { recursive: true });
      // As in a bucket, a reader gets a whole file or none.
      const draft = `${file}.${randomUUID()}`;
      await writeFile(draft, bytes);
      await rename(draft, file);
    },
    has: async (path) => existsSync(join(folder(), 'files', path)),
    read: (path) => readFile(join(folder(), 'files', path)),
  };
}
