import { spawn, spawnSync, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { once as onlyOnce } from 'es-toolkit';
import which from 'which';

import { Refusal } from '@/core/aviation/refusal';

import { emulatorEnv, type EmulatorAddresses } from './addresses';
import { functionsUrl } from './admin';
import { prepareProject, type Ports } from './project';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const START_LIMIT_MS = 300_000;
const KEPT_OUTPUT_CHARACTERS = 8000;

type Emulators = { addresses: EmulatorAddresses; stop: () => Promise<void> };

type Cli = ChildProcessByStdio<null, Readable, Readable>;

function checkPrerequisites(): void {
  // macOS has a `java` command even with no Java installed, so finding it proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Refusal('Java is missing. The Firestore emulator needs a JDK: see the README.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Refusal('The Firebase CLI is missing. It runs the emulators: see the README.');
  }
}

function spawnCli(addresses: EmulatorAddresses): Cli {
  const { CHOCKS_EMULATORS, METADATA_SERVER_DETECTION } = emulatorEnv(addresses);
  const command = ['emulators:start', '--only', 'auth,firestore,functions', '--project', addresses.projectId];
  return spawn('firebase', command, {
    cwd: addresses.folder,
    env: {
      ...process.env,
      CHOCKS_EMULATORS,
      METADATA_SERVER_DETECTION,
      // The CLI keeps a locator file for each project id in the temporary folder.
      TMPDIR: addresses.folder,
      // Lists the functions through a file instead of a guessed port, and allows for a busy machine.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // On a second signal the CLI quits and leaves Java running, so Ctrl-C must reach it only through us.
    detached: true,
  });
}

function whenReady(cli: Cli, addresses: EmulatorAddresses): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    const fail = (cause: string): void => reject(new Error(`${cause}\n${output}`));

    // The CLI says that it is ready even when the functions failed to load.
    const callAsStranger = onlyOnce(async () => {
      const { status } = await fetch(`${functionsUrl(addresses)}/chartFile`);
      if (status === 401) resolve();
      else fail('The functions did not load.');
    });

    for (const stream of [cli.stdout, cli.stderr]) {
      stream.on('data', (text) => {
        output = `${output}${text}`.slice(-KEPT_OUTPUT_CHARACTERS);
        if (output.includes('All emulators ready')) callAsStranger().catch(reject);
      });
    }
    cli.on('error', reject).on('exit', () => fail('The emulators stopped while starting.'));
    setTimeout(() => fail('The emulators did not start in time.'), START_LIMIT_MS).unref();
  });
}

async function stopCli(cli: Cli): Promise<void> {
  if (cli.kill('SIGTERM')) await once(cli, 'exit');
}

// Starts Auth, Firestore and Functions on free ports, so that several sets can run side by side.
export async function startEmulators({ ports = {} }: { ports?: Partial<Ports> } = {}): Promise<Emulators> {
  checkPrerequisites();
  const folder = await mkdtemp(join(tmpdir(), 'chocks-'));
  let cli: Cli | undefined;

  const stop = onlyOnce(async () => {
    if (cli) await stopCli(cli);
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  });
  process.on('exit', () => void stop());
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void stop().finally(() => process.exit(128 + constants.signals[signal])));
  }

  try {
    const addresses = await prepareProject(folder, ports);
    cli = spawnCli(addresses);
    await whenReady(cli, addresses);
    return { addresses, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
