import { getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocs,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';

import { withProtocol } from '@/core/api/protocol';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';

import { addressesFromEnv } from '../../dev/emulators/addresses';
import { functionsUrl, type Login } from '../../dev/emulators/admin';

// Reaches the emulators without the app or the command line in between.

async function post(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

export async function tokenOf({ email, password }: Login): Promise<string> {
  const { host, authPort, apiKey } = addressesFromEnv();
  const url = `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${apiKey}`;
  const { idToken, error } = await post(url, { email, password, returnSecureToken: true });
  if (error) throw new Error(error.message);
  return idToken;
}

// A login, a token from an earlier sign-in, or null for a stranger
type Caller = Login | string | null;

async function headersFor(caller: Caller): Promise<Record<string, string>> {
  if (caller === null) return {};
  return { Authorization: `Bearer ${typeof caller === 'string' ? caller : await tokenOf(caller)}` };
}

// Rejects with the function's message, and its code such as 'permission-denied'.
export async function callBare(caller: Caller, functionName: string, data: unknown) {
  const url = `${functionsUrl(addressesFromEnv())}/${functionName}`;
  const { result, error } = await post(url, { data }, await headersFor(caller));
  if (!error) return result;
  throw Object.assign(new Error(error.message), { code: error.status.toLowerCase().replace('_', '-') });
}

export function callAs(caller: Caller, functionName: string, request: unknown) {
  return callBare(caller, functionName, withProtocol(request));
}

export async function downloadAs(caller: Caller, flightId: string, { version, format }: ChartDoc) {
  const url = `${functionsUrl(addressesFromEnv())}/chartFile?flightId=${flightId}&version=${version}&format=${format}`;
  return fetch(url, { headers: await headersFor(caller) });
}

function firestoreWithoutRules() {
  const opened = getApps().find(({ name }) => name === 'without-rules');
  if (opened) return getFirestore(opened);
  const { projectId, host, firestorePort } = addressesFromEnv();
  const firestore = getFirestore(initializeApp({ projectId }, 'without-rules'));
  connectFirestoreEmulator(firestore, host, firestorePort, { mockUserToken: 'owner' });
  return firestore;
}

export async function storedDocuments(path: string) {
  const { docs } = await getDocs(collection(firestoreWithoutRules(), path));
  return docs.map((stored) => stored.data());
}

export function storeDocument(path: string, data: object) {
  return setDoc(doc(firestoreWithoutRules(), path), data);
}
