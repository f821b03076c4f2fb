import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Refusal } from '@/core/aviation/refusal';

import { emulatorEnv } from './addresses';
import { startEmulators } from './start';

async function runWithEmulators([command, ...commandArguments]: string[]): Promise<void> {
  if (!command) throw new Refusal('Usage: tsx dev/emulators/run-with.ts COMMAND [ARGUMENT…]');
  const { addresses, stop } = await startEmulators();
  try {
    const env = { ...process.env, ...emulatorEnv(addresses) };
    const child = spawn(command, commandArguments, { stdio: 'inherit', env });
    process.on('exit', () => child.kill());
    await once(child, 'exit');
    process.exitCode = child.exitCode ?? 1;
  } finally {
    await stop();
  }
}

runWithEmulators(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
});
