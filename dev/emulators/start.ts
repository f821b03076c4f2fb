import { spawn, spawnSync, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';

import { once as onlyOnce } from 'es-toolkit';
import which from 'which';

import { Refusal } from '@/core/aviation/refusal';

import { emulatorEnv, type EmulatorAddresses } from './addresses';
import { functionsUrl } from './admin';
import { prepareProject, type Ports } from './project';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const START_LIMIT_MS = 300_000;
const KEPT_OUTPUT_CHARACTERS = 8000;
const MAX_STARTS = 3;
const PORT_TAKEN = /port taken|is not open|address already in use|EADDRINUSE|Firestore Emulator has exited/i;

type Emulators = { addresses: EmulatorAddresses; stop: () => Promise<void> };

type Supervisor = ChildProcessByStdio<Writable, Readable, Readable>;

function checkPrerequisites(): void {
  // macOS has a `java` command even with no Java installed, so finding it proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Refusal('Java is missing. The Firestore emulator needs a JDK: see the README.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Refusal('The Firebase CLI is missing. It runs the emulators: see the README.');
  }
}

function spawnSupervisor(addresses: EmulatorAddresses): Supervisor {
  const { CHOCKS_EMULATORS, METADATA_SERVER_DETECTION } = emulatorEnv(addresses);
  const command = ['emulators:start', '--only', 'auth,firestore,functions', '--project', addresses.projectId];
  return spawn(process.execPath, [join(__dirname, 'supervisor.js'), addresses.folder, ...command], {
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
    // Ctrl-C must not end it before it has cleaned up.
    detached: true,
  });
}

function whenReady(supervisor: Supervisor, addresses: EmulatorAddresses): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    const fail = (cause: string): void => reject(new Error(`${cause}\n${output}`));

    // The CLI says that it is ready even when the functions failed to load.
    const callAsStranger = onlyOnce(async () => {
      const { status } = await fetch(`${functionsUrl(addresses)}/chartFile`);
      if (status === 401) resolve();
      else fail('The functions did not load.');
    });

    for (const stream of [supervisor.stdout, supervisor.stderr]) {
      stream.on('data', (text) => {
        output = `${output}${text}`.slice(-KEPT_OUTPUT_CHARACTERS);
        if (output.includes('All emulators ready')) callAsStranger().catch(reject);
      });
    }
    supervisor.on('error', reject).on('close', () => fail('The emulators stopped while starting.'));
    setTimeout(() => fail('The emulators did not start in time.'), START_LIMIT_MS).unref();
  });
}

const running = new Set<Emulators>();

// Waits, so that the ports are free when the prompt returns.
const stopOnSignals = onlyOnce(() => {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, async () => {
      await Promise.all([...running].map(({ stop }) => stop()));
      process.exit(128 + constants.signals[signal]);
    });
  }
});

async function startOn(ports: Partial<Ports>): Promise<Emulators> {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'chocks-')));
  const addresses = await prepareProject(folder, ports).catch(async (error: unknown) => {
    await rm(folder, { recursive: true });
    throw error;
  });
  const supervisor = spawnSupervisor(addresses);
  const exited = once(supervisor, 'exit');
  const emulators: Emulators = {
    addresses,
    async stop() {
      supervisor.stdin.destroy();
      await exited;
      running.delete(emulators);
    },
  };
  running.add(emulators);
  try {
    await whenReady(supervisor, addresses);
    return emulators;
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}

// Starts Auth, Firestore and Functions on free ports, so that several sets can run side by side.
export async function startEmulators(preferred: Partial<Ports> = {}): Promise<Emulators> {
  checkPrerequisites();
  stopOnSignals();
  for (let start = 1; ; start += 1) {
    try {
      return await startOn(start === 1 ? preferred : {});
    } catch (error) {
      // Another program can take a port in the seconds before the emulators open it.
      if (start === MAX_STARTS || !PORT_TAKEN.test(String(error))) throw error;
    }
  }
}
