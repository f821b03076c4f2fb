import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Instant } from '@/core/aviation/time';

// A file, because each emulated function runs in a process of its own.
const TIME_FILE = 'server-time.txt';

// Holds the functions' clock at `time`. With null it runs on the real time.
export function writeServerTime(folder: string, time: Instant | null): void {
  const file = join(folder, TIME_FILE);
  // Renamed into place, so that a call under way never reads half a file.
  writeFileSync(`${file}.next`, time ?? '');
  renameSync(`${file}.next`, file);
}

export function readServerTime(folder: string): Instant {
  return readFileSync(join(folder, TIME_FILE), 'utf8') || new Date().toISOString();
}
