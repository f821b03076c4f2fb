import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@/core/aviation/time';
import type { Role } from '@/core/aviation/user';

import { writeServerTime } from '../functions/server-time';
import type { EmulatorAddresses } from './addresses';

export type Login = { email: string; password: string };
export type TestAccount = Login & { id: string; name: string; role: Role | null };

function authUrl({ host, authPort }: EmulatorAddresses): string {
  return `http://${host}:${authPort}`;
}

export function functionsUrl({ host, functionsPort, projectId }: EmulatorAddresses): string {
  return `http://${host}:${functionsPort}/${projectId}/us-central1`;
}

// The emulators take the word "owner" as the project owner's token.
async function sendAsOwner(method: 'POST' | 'DELETE', url: string, body?: object): Promise<void> {
  const headers = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const answer = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} failed: ${answer}`);
}

export async function addAccount(addresses: EmulatorAddresses, account: TestAccount): Promise<void> {
  const { id: localId, name: displayName, email, password, role } = account;
  const url = `${authUrl(addresses)}/identitytoolkit.googleapis.com/v1/projects/${addresses.projectId}/accounts`;
  await sendAsOwner('POST', url, { localId, displayName, email, password });
  if (role)
    await sendAsOwner('POST', `${url}:update`, { localId, customAttributes: JSON.stringify({ role }) });
}

export async function clearEmulators(addresses: EmulatorAddresses): Promise<void> {
  const { host, firestorePort, projectId } = addresses;
  const project = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    rm(join(addresses.folder, 'files'), { recursive: true, force: true, maxRetries: 3 }),
    sendAsOwner('DELETE', `${authUrl(addresses)}/${project}/accounts`),
    sendAsOwner('DELETE', `http://${host}:${firestorePort}/${project}/databases/(default)/documents`),
  ]);
}

export function setServerTime(addresses: EmulatorAddresses, time: Instant | null): void {
  writeServerTime(addresses.folder, time);
}

// The settings that point `npm run ops` at the emulators
export function opsEnv(addresses: EmulatorAddresses, { email, password }: Login): Record<string, string> {
  return {
    CHOCKS_PROJECT_ID: addresses.projectId,
    CHOCKS_API_KEY: addresses.apiKey,
    CHOCKS_EMAIL: email,
    CHOCKS_PASSWORD: password,
    CHOCKS_HOME: addresses.folder,
    CHOCKS_AUTH_URL: authUrl(addresses),
    CHOCKS_FUNCTIONS_URL: functionsUrl(addresses),
  };
}
