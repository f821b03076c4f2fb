import { pick } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';

import { openFirebase } from '@/services/firebase';
import { guardedFetch } from '@/services/guarded-fetch';

import { appServer } from '../support/app-server';
import { emulators, resetGround } from '../support/ground';
import { memoryDevice } from '../support/memory-device';
import { CAPTAIN } from '../support/people';
import { standIn } from '../support/stand-in-server';

const plainFetch = globalThis.fetch;

beforeEach(async () => {
  await resetGround();
  globalThis.fetch = guardedFetch(plainFetch);
});
afterEach(() => void (globalThis.fetch = plainFetch));

// Auth's React Native build, as the phone opens it, with a stand-in that gives this answer to everything
async function userAfterLaunchWith(status: number, message: string) {
  const { openStore } = memoryDevice().services;
  const earlierRun = appServer(emulators(), openStore);
  await earlierRun.services.accounts.signIn(CAPTAIN.email, CAPTAIN.password);
  await earlierRun.close();

  const address = await standIn((_, response) =>
    response.writeHead(status).end(JSON.stringify({ error: { message } })),
  );
  const { auth } = openFirebase(
    { ...pick(emulators(), ['apiKey', 'projectId']), functionsUrl: address },
    openStore('token'),
  );
  connectAuthEmulator(auth, address, { disableWarnings: true });
  await auth.authStateReady();
  await deleteApp(auth.app);
  return auth.currentUser?.uid ?? null;
}

test.each([
  [503, 'UNAVAILABLE'],
  [400, 'QUOTA_EXCEEDED'],
])('a %i %s at launch keeps the session', async (status, message) => {
  expect(await userAfterLaunchWith(status, message)).toBe(CAPTAIN.id);
});

test.each(['USER_DISABLED', 'TOKEN_EXPIRED'])('%s at launch ends it', async (message) => {
  expect(await userAfterLaunchWith(400, message)).toBeNull();
});
