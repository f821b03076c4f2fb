import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { delay } from 'es-toolkit';

import { addressesFromEnv } from '../../dev/emulators/addresses';
import { holdPort } from '../../dev/hold-port';

const START_MS = 240_000;

async function until(isDone) {
  while (!isDone()) await delay(20);
}

// Starts the emulators in a process of its own, as `npm run dev` does, with a temporary folder to itself.
function startElsewhere(ports = {}) {
  const TMPDIR = mkdtempSync(join(addressesFromEnv().folder, 't'));
  const script = `require('./dev/emulators/start').startEmulators(${JSON.stringify(ports)})
    .then(({ addresses }) => console.log(JSON.stringify(addresses)))`;
  const parent = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    env: { ...process.env, TMPDIR },
  });
  const processes = () =>
    execFileSync('ps', ['-Aww', '-o', 'args='], { encoding: 'utf8' })
      .split('\n')
      .filter((line) => line.includes(TMPDIR));
  const folders = () => readdirSync(TMPDIR).filter((name) => name.startsWith('chocks-'));
  return { parent, processes, folders };
}

test(
  'a port that is taken during start-up is replaced by another',
  async () => {
    const free = await holdPort(0);
    const { port } = free.address();
    await once(free.close(), 'close');
    const { parent, processes } = startElsewhere({ firestore: port });

    await until(() => processes().length > 0);
    const otherProgram = await holdPort(port);
    const [printed] = await once(parent.stdout, 'data');
    parent.kill();
    await once(parent, 'exit');
    otherProgram.close();

    expect(JSON.parse(printed).firestorePort).not.toBe(port);
  },
  START_MS,
);

test(
  'a start that is killed half way leaves no process and no folder',
  async () => {
    const { parent, processes, folders } = startElsewhere();
    await until(() => processes().some((line) => line.includes('java')));

    parent.kill('SIGKILL');
    await until(() => processes().length === 0);

    expect(folders()).toEqual([]);
  },
  START_MS,
);
