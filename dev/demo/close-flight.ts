import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { withProtocol } from '@/core/api/protocol';
import type { Entry } from '@/core/records/entries/entry-schema';

import type { EmulatorAddresses } from '../emulators/addresses';
import { functionsUrl, type Login } from '../emulators/admin';

// Sends a flight's entries, the last of which is the close, as the pilot's phone would.
export async function closeFlight(
  addresses: EmulatorAddresses,
  pilot: Login,
  entries: Entry[],
): Promise<void> {
  const { projectId, apiKey, host, authPort } = addresses;
  const app = initializeApp({ projectId, apiKey }, pilot.email);
  try {
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    await signInWithEmailAndPassword(auth, pilot.email, pilot.password);
    const ingest = httpsCallable(getFunctions(app, functionsUrl(addresses)), 'ingestTripUpload');
    await ingest(withProtocol({ job: entries.at(-1), entries: entries.slice(0, -1) }));
  } finally {
    await deleteApp(app);
  }
}
