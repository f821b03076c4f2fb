import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { loadDemoDay } from './demo/load-demo-day';
import { DEMO_LOGINS } from './demo/logins';
import type { EmulatorAddresses } from './emulators/addresses';
import { opsEnv } from './emulators/admin';
import { startEmulators } from './emulators/start';
import { startMetro } from './metro';
import { runScript } from './run-script';

const USUAL_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

function welcome(preview: string, emulators: EmulatorAddresses, sparePlanPath: string): string {
  const { captain, firstOfficer, standby, ops } = DEMO_LOGINS;
  const { host, authPort, firestorePort, functionsPort } = emulators;
  const opsSettings = Object.entries(opsEnv(emulators, ops)).map(([name, value]) => `${name}=${value}`);
  return `
Chocks is ready. Ctrl-C stops everything.

  Browser preview   ${preview}
  Emulators         ${host}: Auth ${authPort}, Firestore ${firestorePort}, Functions ${functionsPort}

  Captain           ${captain.email}
  First officer     ${firstOfficer.email}
  No flights        ${standby.email}
  Password          ${captain.password}
  A plan to import  ${sparePlanPath}

To use \`npm run ops\` in another terminal, first run:

  export ${opsSettings.join(' ')}
`;
}

async function runDev(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  console.log('Starting the emulators…');
  const { addresses, stop } = await startEmulators(USUAL_PORTS);
  try {
    console.log('Loading the demo day…');
    const { sparePlanPath } = await loadDemoDay(addresses, new Date().toISOString());
    const metro = await startMetro(addresses, { isInteractive: true, isOnLan: values.lan });
    console.log(welcome(metro.address, addresses, sparePlanPath));
    // Metro reads the keyboard, so it is the one that hears Ctrl-C.
    await once(metro.process, 'exit');
  } finally {
    await stop();
  }
}

runScript(runDev);
