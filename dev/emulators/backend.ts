import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Backend } from '../../functions/src/backend/backend';
import { runAction } from '../../functions/src/calls/run-ops-action';
import type { OpsSession } from '../../ops/session';
import { folderStore } from '../functions/folder-store';
import { readServerTime } from '../functions/server-time';
import { emulatorEnv, type EmulatorAddresses } from './addresses';

// Runs the functions' own code in this process, on the emulators' data, which is much quicker than calling them.
export async function withBackend<Result>(
  addresses: EmulatorAddresses,
  work: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  Object.assign(process.env, emulatorEnv(addresses));
  const { projectId, folder } = addresses;
  const app = initializeApp({ projectId }, randomUUID());
  const backend = {
    db: getFirestore(app),
    auth: getAuth(app),
    files: folderStore(() => folder),
    now: () => readServerTime(folder),
  };
  return work(backend).finally(() => deleteApp(app));
}

export function opsOn(backend: Backend): Pick<OpsSession, 'call'> {
  return { call: (action, request) => runAction(backend, action, request, '') };
}
