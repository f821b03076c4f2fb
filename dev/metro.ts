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
const ANSWER_LIMIT_MS = 5000;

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

// Null when Metro stops while starting
async function startOn(
  port: number,
  emulators: EmulatorAddresses,
  { isInteractive, isOnLan }: MetroOptions,
): Promise<Metro | null> {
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
  while (
    !(await fetch(`${address}/status`, { signal: AbortSignal.timeout(ANSWER_LIMIT_MS) }).catch(() => null))
      ?.ok
  ) {
    if (metro.exitCode !== null) return null;
    await delay(POLL_MS);
  }
  return { address, process: metro };
}

export async function startMetro(emulators: EmulatorAddresses, options: MetroOptions): Promise<Metro> {
  // The second try is for a port that another program took while Metro was starting.
  for (const preferred of [options.isInteractive ? USUAL_PORT : 0, 0]) {
    const metro = await startOn(await freePort(preferred), emulators, options);
    if (metro) return metro;
  }
  throw new Refusal('Metro stopped while starting.');
}
