import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';

import { fileRefusal, pathAsTyped } from '../input-files';

// Renamed into place, so that no reader meets half a file and a failure leaves the old one.
export async function replaceFile(path: string, content: string, mode?: number): Promise<void> {
  const draft = `${pathAsTyped(path)}.${randomUUID()}`;
  try {
    await writeFile(draft, content, { mode });
    await rename(draft, pathAsTyped(path));
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    throw fileRefusal(`${path} could not be written`, error);
  }
}
