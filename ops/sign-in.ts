import { createHash, scryptSync } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import { Refusal } from '@/core/aviation/refusal';

import { replaceFile } from './output/files';
import { postJson } from './post-json';

// Firebase's SDK for Node has no way to keep a sign-in, so this uses Authentication's REST API.

type SignInSettings = {
  projectId: string;
  apiKey: string;
  email: string;
  password: string;
  authUrl?: string;
  // Where the sign-in is kept between commands. Left out, it is not kept.
  folder?: string;
};

// A token lasts an hour, and the ground says when it is over.
type SignIn = { idToken: string; refreshToken: string };

const keptSchema = z.object({ refreshToken: z.string(), check: z.string() });

async function askAuth(
  { apiKey, authUrl }: SignInSettings,
  address: string,
  request: object,
): Promise<unknown> {
  const url = authUrl ? `${authUrl}/${address}` : `https://${address}`;
  const { status, answer } = await postJson(`${url}?key=${encodeURIComponent(apiKey)}`, request);
  if (status === 200) return answer;
  const cause = z.object({ error: z.object({ message: z.string() }) }).safeParse(answer).data?.error.message;
  throw new Refusal(`Sign-in failed (${cause ?? `status ${status}`}).`);
}

function keptPath(folder: string, { projectId, email }: SignInSettings): string {
  const account = createHash('sha256').update(`${projectId} ${email.toLowerCase()}`).digest('hex');
  return join(folder, `sign-in-${account.slice(0, 16)}.json`);
}

// So that a kept sign-in never covers for a wrong password, and is never sent to another server
function checkOf({ password, authUrl }: SignInSettings, refreshToken: string): string {
  return scryptSync(JSON.stringify([password, authUrl]), refreshToken, 32).toString('hex');
}

async function keep(settings: SignInSettings, folder: string, refreshToken: string): Promise<void> {
  const kept = JSON.stringify({ refreshToken, check: checkOf(settings, refreshToken) });
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await replaceFile(keptPath(folder, settings), kept, 0o600);
  } catch {
    console.error(`The sign-in could not be kept in ${folder}. Set CHOCKS_HOME to a folder of your own.`);
  }
}

export async function signInWithPassword(settings: SignInSettings): Promise<SignIn> {
  const { email, password, folder } = settings;
  const answer = await askAuth(settings, 'identitytoolkit.googleapis.com/v1/accounts:signInWithPassword', {
    email,
    password,
    returnSecureToken: true,
  });
  const signIn = z.object({ idToken: z.string(), refreshToken: z.string() }).parse(answer);
  if (folder) await keep(settings, folder, signIn.refreshToken);
  return signIn;
}

// The password is used only when Authentication no longer takes the token, since such sign-ins have a quota.
async function renewSignIn(settings: SignInSettings, refreshToken: string): Promise<SignIn> {
  try {
    const answer = await askAuth(settings, 'securetoken.googleapis.com/v1/token', {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    return { idToken: z.object({ id_token: z.string() }).parse(answer).id_token, refreshToken };
  } catch {
    return signInWithPassword(settings);
  }
}

async function keptToken(settings: SignInSettings, folder: string): Promise<string | null> {
  const [, kept] = await attemptAsync(async () =>
    keptSchema.parse(JSON.parse(await readFile(keptPath(folder, settings), 'utf8'))),
  );
  return kept && kept.check === checkOf(settings, kept.refreshToken) ? kept.refreshToken : null;
}

export async function resumeSignIn(settings: SignInSettings): Promise<SignIn> {
  const refreshToken = settings.folder && (await keptToken(settings, settings.folder));
  return refreshToken ? renewSignIn(settings, refreshToken) : signInWithPassword(settings);
}
