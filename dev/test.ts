import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { clamp, range } from 'es-toolkit';

import { emulatorEnv } from './emulators/addresses';
import { startEmulators } from './emulators/start';
import { runScript } from './run-script';

// Leaves a core for the emulators themselves.
const WORKERS = Number(process.env.TEST_WORKERS ?? clamp(availableParallelism() - 1, 1, 3));

// Tests empty the database, so each of Jest's workers gets its own set of emulators.
async function runTests(jestArguments: string[]): Promise<void> {
  const sets = await Promise.all(range(WORKERS).map(() => startEmulators()));
  try {
    const command = [require.resolve('jest/bin/jest'), `--maxWorkers=${WORKERS}`, ...jestArguments];
    const CHOCKS_WORKER_ENVS = JSON.stringify(sets.map(({ addresses }) => emulatorEnv(addresses)));
    const jest = spawn(process.execPath, command, {
      stdio: 'inherit',
      env: { ...process.env, CHOCKS_WORKER_ENVS },
    });
    process.on('exit', () => jest.kill());
    await once(jest, 'exit');
    process.exitCode = jest.exitCode ?? 1;
  } finally {
    await Promise.all(sets.map(({ stop }) => stop()));
  }
}

runScript(() => runTests(process.argv.slice(2)));
