import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '@/services/firebase';

import type { EmulatorAddresses } from '../../dev/emulators/addresses';
import { functionsUrl } from '../../dev/emulators/admin';

// Firebase's Node build on the emulators, for the shipped services to call through
export function nodeClients(addresses: EmulatorAddresses): FirebaseClients {
  const { projectId, apiKey, host, authPort, firestorePort } = addresses;
  const app = initializeApp({ projectId, apiKey }, randomUUID());
  const clients = {
    auth: initializeAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl: functionsUrl(addresses),
  };
  connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);
  return clients;
}
