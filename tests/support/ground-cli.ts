import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { addressesFromEnv } from '../../dev/emulators/addresses';
import { opsEnv } from '../../dev/emulators/admin';
import { runOps } from '../../dev/run-ops';
import { OPS } from './people';

// The folder that the dispatcher types in. It is deleted with the emulators' own.
const desk = () => join(addressesFromEnv().folder, 'desk');

export function deskPath(path: string) {
  mkdirSync(desk(), { recursive: true });
  return join(desk(), path);
}

export function readSaved(path: string) {
  return readFileSync(deskPath(path), 'utf8');
}

export function saveFile(path: string, content: string | Uint8Array) {
  mkdirSync(dirname(join(desk(), path)), { recursive: true });
  writeFileSync(join(desk(), path), content);
  return path;
}

export function opsWith(env: Record<string, string>, ...commandLine: string[]) {
  return runOps(commandLine, {
    ...opsEnv(addressesFromEnv(), OPS),
    INIT_CWD: deskPath('.'),
    ...env,
  });
}

export function ops(...commandLine: string[]) {
  return opsWith({}, ...commandLine);
}

export async function opsJson(...commandLine: string[]) {
  return JSON.parse((await ops(...commandLine, '--json')).stdout);
}
