import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import type { FirebaseClients, FirebaseSettings } from '@/services/firebase';

// The app finds all three emulators at Metro's address, which relays to them. dev/metro.ts sets the names.
export function emulatorSettings(metro: URL): FirebaseSettings {
  const projectId = String(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  return {
    projectId,
    apiKey: String(process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    functionsUrl: `${metro.origin}/${projectId}/us-central1`,
  };
}

export function onEmulators(clients: FirebaseClients, metro: URL): FirebaseClients {
  connectAuthEmulator(clients.auth, metro.origin, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, metro.hostname, Number(metro.port));
  return clients;
}
