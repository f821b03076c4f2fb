import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import type { KeyValueStore } from '@/services/types';

export type FirebaseSettings = {
  apiKey: string;
  projectId: string;
  // https://REGION-PROJECT.cloudfunctions.net
  functionsUrl: string;
};

export type FirebaseClients = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
};

export function openFirebase(settings: FirebaseSettings, tokens: KeyValueStore): FirebaseClients {
  const { functionsUrl, ...options } = settings;
  const app = initializeApp(options);
  const persistence = getReactNativePersistence({
    getItem: async (key) => tokens.get(key) ?? null,
    setItem: async (key, value) => tokens.set(key, value),
    removeItem: async (key) => tokens.remove(key),
  });
  return {
    auth: initializeAuth(app, { persistence }),
    // The full SDK answers an offline query with an empty success, and keeps a queue of its own.
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
