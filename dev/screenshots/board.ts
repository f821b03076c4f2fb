import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { closureText, loadBusyDay } from '../demo/load-busy-day';
import { DEMO_LOGINS } from '../demo/logins';
import type { EmulatorAddresses } from '../emulators/addresses';
import { opsEnv } from '../emulators/admin';
import { withBackend } from '../emulators/backend';
import { readServerTime } from '../functions/server-time';
import { runOps } from '../run-ops';
import type { Tour } from './tour';

const DESK_SCREEN = { width: 1440, height: 900 };
const AIRCRAFT = 8;

// It leaves the app for the dispatcher's page, so it comes last.
export async function tourBoard({ page, see, shoot }: Tour, emulators: EmulatorAddresses): Promise<void> {
  const [closure, board] = [join(emulators.folder, 'closure.txt'), join(emulators.folder, 'board.html')];
  await withBackend(emulators, (backend) => loadBusyDay(backend, AIRCRAFT));
  await writeFile(closure, closureText(readServerTime(emulators.folder)));
  for (const commandLine of [
    ['publish', closure],
    ['board', '--once', '--out', board],
  ]) {
    const { exitCode, stderr } = await runOps(commandLine, opsEnv(emulators, DEMO_LOGINS.ops));
    if (exitCode !== 0) throw new Error(stderr);
  }

  // The flight has put the browser's clock ahead, which would make the board look stale.
  await page.clock.setSystemTime(Date.now());
  await page.setViewportSize(DESK_SCREEN);
  await page.goto(pathToFileURL(board).href);
  await see(/^ENZV .*closed/);
  await shoot('dispatch-board');
}
