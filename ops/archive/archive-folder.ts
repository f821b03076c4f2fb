import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { deburr } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';

import { fileRefusal, pathAsTyped } from '../input-files';

export type SaveFile = (path: string, content: string | Buffer) => Promise<void>;

// (0, "Wind FL340 / 12Z") -> "1-Wind-FL340-12Z". The number keeps two alike apart.
export function numberedName(index: number, title: string): string {
  return [
    index + 1,
    ...(deburr(title)
      .slice(0, 60)
      .match(/[A-Za-z0-9]+/g) ?? []),
  ].join('-');
}

// The folder appears only when it is whole, and never takes the place of an earlier archive.
export async function writeFolder<Result>(
  out: string,
  fill: (save: SaveFile) => Promise<Result>,
): Promise<Result> {
  const folder = pathAsTyped(out);
  if ((await readdir(folder).catch(() => [])).length > 0)
    throw new Refusal(`${out} is not empty. Give --out a new folder.`);
  const draft = `${folder}.${randomUUID()}`;
  try {
    const sums: string[] = [];
    const result = await fill(async (path, content) => {
      await mkdir(dirname(join(draft, path)), { recursive: true });
      await writeFile(join(draft, path), content);
      sums.push(`${createHash('sha256').update(content).digest('hex')}  ${path}\n`);
    });
    await writeFile(join(draft, 'SHA256SUMS'), sums.join(''));
    await rename(draft, folder);
    return result;
  } catch (error) {
    await rm(draft, { recursive: true }).catch(() => {});
    throw fileRefusal(`${out} could not be written`, error);
  }
}
