import { readdir, readFile, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { getSystemErrorMap } from 'node:util';

import { sortBy } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { binaryFormatOf, checkEncoding, decodeText, isText } from '@/core/readers/files/bytes';
import { checkSize } from '@/core/readers/files/limits';
import { mergeContent } from '@/core/readers/folder/file-content';

import { readDownload, type InputContent } from './downloads/read-download';

// Read only when its turn comes, so a folder of a thousand plans is never in memory at once.
export type InputFile = { name: string; read: () => Promise<Uint8Array> };

// npm runs a script from the project's root, and keeps the user's own folder in INIT_CWD.
export function pathAsTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

// Any error that is not the file system's is given back as it is.
export function fileRefusal(failure: string, error: unknown): unknown {
  const [, cause] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
  return cause ? new Refusal(`${failure}: ${cause}.`) : error;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  try {
    checkSize('file', (await stat(pathAsTyped(path))).size);
    return await readFile(pathAsTyped(path));
  } catch (error) {
    throw fileRefusal('The file could not be read', error);
  }
}

export async function readText(path: string): Promise<string> {
  const bytes = await readBytes(path);
  const text = decodeText(bytes);
  if (binaryFormatOf(bytes) || !isText(text)) throw new Refusal(`${path} is not a plain text file.`);
  checkEncoding(bytes);
  return text.replace(/\r\n?/g, '\n');
}

async function filesAt(path: string): Promise<string[]> {
  // Whatever is not a readable folder is tried as a file, which gives the failure its name.
  const entries = await readdir(pathAsTyped(path), { withFileTypes: true }).catch(() => null);
  if (!entries) return [path];
  const visible = sortBy(entries, ['name']).filter(({ name }) => !name.startsWith('.'));
  // A link to a folder is not followed, since it can lead back here.
  const found = visible.map((entry) =>
    entry.isDirectory() ? filesAt(join(path, entry.name)) : join(path, entry.name),
  );
  return (await Promise.all(found)).flat();
}

export async function inputFilesAt(paths: string[]): Promise<InputFile[]> {
  const files = (await Promise.all(paths.map(filesAt))).flat();
  return files.map((name) => ({ name, read: () => readBytes(name) }));
}

export async function contentOf(input: InputFile, now: Instant): Promise<InputContent> {
  try {
    return readDownload(await input.read(), now);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return mergeContent([{ problems: [error.message] }]);
  }
}
