import { mapValues, withTimeout } from 'es-toolkit';
import { deleteApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';

import { openFirebase } from '@/services/firebase';
import { serverServices } from '@/services/server-services';
import type { ApiClient, KeyValueStore, OpenStore } from '@/services/types';

import type { EmulatorAddresses } from '../../dev/emulators/addresses';
import { functionsUrl } from '../../dev/emulators/admin';

// A call on a link that a test has cut never ends.
const LONGEST_CALL_MS = 3000;

// The app handles each refusal that the SDK would also log.
setLogLevel('silent');

// The shipped Firebase services, for one run of the app against the emulators.
export function appServer(addresses: EmulatorAddresses, openStore: OpenStore) {
  const { apiKey, projectId, host, authPort, firestorePort } = addresses;
  const calls: Promise<unknown>[] = [];
  let firebaseApp: FirebaseApp | undefined;

  function connect(tokens: KeyValueStore) {
    const clients = openFirebase({ apiKey, projectId, functionsUrl: functionsUrl(addresses) }, tokens);
    connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(clients.firestore, host, firestorePort);
    firebaseApp = clients.auth.app;
    return clients;
  }

  function noting(call: (...request: never[]) => Promise<unknown>) {
    return (...request: never[]) => {
      const answer = call(...request);
      calls.push(answer);
      return answer;
    };
  }

  const server = serverServices(connect, openStore);
  return {
    services: { ...server, apiFor: (id: string) => mapValues(server.apiFor(id), noting) as ApiClient },
    // Waits for calls under way, or an upload could land in the next test's ground.
    async close() {
      await withTimeout(() => Promise.allSettled(calls), LONGEST_CALL_MS).catch(() => {});
      if (firebaseApp) await deleteApp(firebaseApp);
    },
  };
}
