import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { delay } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';

import type { EmulatorAddresses } from './emulators/addresses';
import { holdPort } from './hold-port';

const USUAL_PORT = 8081;
const POLL_MS = 500;

export type Metro = { address: string; process: ChildProcess };

type MetroOptions = {
  // Takes the terminal and the usual port, and reloads on a change
  isInteractive: boolean;
  // Open to the local network, for a phone with no cable
  isOnLan?: boolean;
};

async function freePort(preferred: number): Promise<number> {
  const server = await holdPort(preferred);
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function metroEnv({
  projectId,
  apiKey,
  authPort,
  firestorePort,
  functionsPort,
}: EmulatorAddresses): Record<string, string> {
  return {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_RUN_ID: randomUUID(),
    CHOCKS_RELAY_ROUTES: JSON.stringify({
      '/identitytoolkit.googleapis.com/': authPort,
      '/securetoken.googleapis.com/': authPort,
      [`/v1/projects/${projectId}/`]: firestorePort,
      [`/${projectId}/`]: functionsPort,
    }),
    // Nothing here needs Expo's servers.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
}

export async function startMetro(
  emulators: EmulatorAddresses,
  { isInteractive, isOnLan }: MetroOptions,
): Promise<Metro> {
  const port = await freePort(isInteractive ? USUAL_PORT : 0);
  const command = ['start', '--dev-client', '--port', String(port), isOnLan ? '--lan' : '--localhost'];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    cwd: __dirname,
    env: {
      ...process.env,
      ...metroEnv(emulators),
      ...(!isInteractive && { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
    },
    stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());

  const address = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${address}/status`).catch(() => null))?.ok) {
    if (metro.exitCode !== null) throw new Refusal('Metro stopped while starting.');
    await delay(POLL_MS);
  }
  return { address, process: metro };
}
