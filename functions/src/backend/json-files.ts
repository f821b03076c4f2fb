import { gunzipSync, gzipSync } from 'node:zlib';

import type { FileStore } from './backend';

export function saveJson(files: FileStore, name: string, value: unknown): Promise<void> {
  return files.save(`${name}.json.gz`, gzipSync(JSON.stringify(value)));
}

export function hasJson(files: FileStore, name: string): Promise<boolean> {
  return files.has(`${name}.json.gz`);
}

// Null when there is no such file
export async function readJson<Value>(files: FileStore, name: string): Promise<Value | null> {
  if (!(await hasJson(files, name))) return null;
  return JSON.parse(gunzipSync(await files.read(`${name}.json.gz`)).toString());
}
