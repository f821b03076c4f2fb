import { createAccounts } from '@/services/accounts';
import { callFunction, createApiClient } from '@/services/api-client';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';
import type { KeyValueStore, OpenStore, Services } from '@/services/types';

export type ConnectFirebase = (tokens: KeyValueStore) => FirebaseClients;

type ServerServices = Pick<Services, 'accounts' | 'apiFor' | 'sendDiagnostics'>;

export function serverServices(connect: ConnectFirebase, openStore: OpenStore): ServerServices {
  let clients: FirebaseClients | undefined;
  // Opened at the first call, so the flight list is drawn without it.
  const firebase = (): FirebaseClients => (clients ??= connect(openStore('token')));
  return {
    accounts: createAccounts(firebase, openStore),
    apiFor: (userId) => createApiClient(firebase, userId),
    async sendDiagnostics(diagnostics) {
      await timedCall(() => callFunction(firebase(), 'recordDiagnostics', diagnostics));
    },
  };
}
