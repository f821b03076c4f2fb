import { createAccounts } from '@/services/accounts';
import { callFunction, createGround } from '@/services/api-client';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';
import type { OpenShelf, Services, Shelf } from '@/services/types';

export type ConnectFirebase = (tokens: Shelf) => FirebaseClients;

type ServerServices = Pick<Services, 'accounts' | 'groundFor' | 'sendDiagnostics'>;

export function serverServices(connect: ConnectFirebase, openShelf: OpenShelf): ServerServices {
  let clients: FirebaseClients | undefined;
  // Opened at the first call, so the flight list is drawn without it.
  const firebase = (): FirebaseClients => (clients ??= connect(openShelf('token')));
  return {
    accounts: createAccounts(firebase, openShelf),
    groundFor: (userId) => createGround(firebase, userId),
    async sendDiagnostics(diagnostics) {
      await timedCall(() => callFunction(firebase(), 'recordDiagnostics', diagnostics));
    },
  };
}
