import { once } from 'node:events';
import { copyFile, symlink, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { bundleFunctions } from '../../functions/bundle';
import { writeServerTime } from '../functions/server-time';
import { holdPort } from '../hold-port';
import type { EmulatorAddresses } from './addresses';

const ROOT = join(__dirname, '../..');
const HOST = '127.0.0.1';

// The Firebase CLI opens the last five unasked, on fixed ports that two sets would share.
const PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;
export type Ports = Record<(typeof PORT_NAMES)[number], number>;

// Each is held until all are found, so that no two are the same.
async function findPorts(preferred: Partial<Ports>): Promise<Ports> {
  const held = await Promise.all(
    PORT_NAMES.map(async (name) => {
      const server = await holdPort(preferred[name] ?? 0);
      return { name, server, port: (server.address() as AddressInfo).port };
    }),
  );
  await Promise.all(held.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(held.map(({ name, port }) => [name, port])) as Ports;
}

function firebaseConfig({ websocket, firestore, ...others }: Ports): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(Object.entries(others).map(([name, port]) => [name, { host: HOST, port }])),
      firestore: { host: HOST, port: firestore, websocketPort: websocket },
      ui: { enabled: false },
    },
  };
}

// Makes `folder` a Firebase project with the shipped rules and the functions' dev entry.
export async function prepareProject(folder: string, preferred: Partial<Ports>): Promise<EmulatorAddresses> {
  await bundleFunctions(join(ROOT, 'dev/functions/index.ts'), join(folder, 'functions'));
  for (const file of ['functions/package.json', 'firestore.rules']) {
    await copyFile(join(ROOT, file), join(folder, file));
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  writeServerTime(folder, null);

  const ports = await findPorts(preferred);
  await writeFile(join(folder, 'firebase.json'), JSON.stringify(firebaseConfig(ports)));
  return {
    projectId: 'demo-chocks',
    apiKey: 'demo-key',
    host: HOST,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    folder,
  };
}
