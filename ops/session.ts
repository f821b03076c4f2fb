import { randomUUID } from 'node:crypto';

import { isUndefined, omitBy } from 'es-toolkit';
import { deleteApp, FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import type { OpsAnswers } from '@/core/api/ops-answers';
import type { OpsAction, OpsRequest } from '@/core/api/ops-requests';
import { mismatchBehind, withProtocol } from '@/core/api/protocol';
import { Refusal } from '@/core/aviation/refusal';

const REQUIRED_SETTINGS = ['CHOCKS_PROJECT_ID', 'CHOCKS_API_KEY', 'CHOCKS_EMAIL', 'CHOCKS_PASSWORD'];
const CALL_TIMEOUT_MS = 300_000;
const NO_ANSWER_CODES = ['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded'];

// A call that fails rejects with a Refusal that says why.
export type OpsSession = {
  call: <Action extends OpsAction>(
    action: Action,
    request: OpsRequest<Action>,
  ) => Promise<OpsAnswers[Action]>;
  close: () => Promise<void>;
};

function refusalFor(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const { code, message } = error;
  if (code.startsWith('auth/')) return new Refusal(`Sign-in failed (${code}).`);

  if (NO_ANSWER_CODES.includes(code)) {
    return new Refusal(`The server failed or could not be reached (${code}). It is safe to run this again.`);
  }
  // The SDK adds the HTTP status to the server's sentence.
  const sentence = message.replace(/ \[\d+\]$/, '');
  // An answer that did not come from our function has only its code.
  if (code.endsWith(sentence)) return new Refusal(`The function did not answer (${code}). See DEPLOY.md.`);
  return new Refusal(mismatchBehind(error) ?? sentence);
}

export async function openOpsSession(env: Record<string, string | undefined>): Promise<OpsSession> {
  const missing = REQUIRED_SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0) throw new Refusal(`Set ${missing.join(', ')} first. See docs/ground.md.`);

  const app = initializeApp({ projectId: env.CHOCKS_PROJECT_ID, apiKey: env.CHOCKS_API_KEY }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  if (env.CHOCKS_AUTH_URL) connectAuthEmulator(auth, env.CHOCKS_AUTH_URL, { disableWarnings: true });
  try {
    await signInWithEmailAndPassword(auth, env.CHOCKS_EMAIL ?? '', env.CHOCKS_PASSWORD ?? '');
  } catch (error) {
    await deleteApp(app);
    throw refusalFor(error);
  }

  const functions = getFunctions(app, env.CHOCKS_FUNCTIONS_URL);
  const runOpsAction = httpsCallable(functions, 'runOpsAction', { timeout: CALL_TIMEOUT_MS });
  return {
    call: async (action, request) => {
      try {
        // The SDK would send an option that was not given as null.
        const { data } = await runOpsAction(withProtocol({ action, request: omitBy(request, isUndefined) }));
        return data as OpsAnswers[typeof action];
      } catch (error) {
        throw refusalFor(error);
      }
    },
    close: () => deleteApp(app),
  };
}
