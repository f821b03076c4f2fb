import { kebabCase } from 'es-toolkit';
import { z } from 'zod';

import type { OpsAnswers } from '@/core/api/ops-answers';
import type { OpsAction, OpsRequest } from '@/core/api/ops-requests';
import { mismatchBehind, withProtocol } from '@/core/api/protocol';
import { Refusal } from '@/core/aviation/refusal';

import { postJson } from './post-json';
import { resumeSignIn, signInWithPassword } from './sign-in';

const REQUIRED_SETTINGS = ['CHOCKS_PROJECT_ID', 'CHOCKS_API_KEY', 'CHOCKS_EMAIL', 'CHOCKS_PASSWORD'];

type Env = Record<string, string | undefined>;

// A call that fails rejects with a Refusal that says why.
export type OpsSession = {
  call: <Action extends OpsAction>(
    action: Action,
    request: OpsRequest<Action>,
  ) => Promise<OpsAnswers[Action]>;
  // Gives up the calls that are still under way.
  close: () => Promise<void>;
};

// As Cloud Functions' callable protocol has it
const failureSchema = z.object({ status: z.string(), message: z.string(), details: z.unknown().optional() });
const answerSchema = z.union([z.object({ error: failureSchema }), z.object({ result: z.unknown() })]);
type Answer = z.infer<typeof answerSchema>;

function functionUrl({ CHOCKS_FUNCTIONS_URL: place, CHOCKS_PROJECT_ID: projectId }: Env): string {
  if (place && URL.canParse(place)) return `${place.replace(/\/$/, '')}/runOpsAction`;
  return `https://${place || 'us-central1'}-${projectId}.cloudfunctions.net/runOpsAction`;
}

function refusalFor({ status, message, details }: z.infer<typeof failureSchema>): Refusal {
  if (status === 'INTERNAL')
    return new Refusal('The server failed on this. The function’s log has the cause.');
  return new Refusal(mismatchBehind({ code: `functions/${kebabCase(status)}`, details }) ?? message);
}

function isSignedOut(answer: Answer): boolean {
  return 'error' in answer && answer.error.status === 'UNAUTHENTICATED';
}

// The sign-in is kept in `folder`, if one is given.
export async function openOpsSession(env: Env, folder?: string): Promise<OpsSession> {
  const missing = REQUIRED_SETTINGS.filter((name) => !env[name]);
  if (missing.length > 0) throw new Refusal(`Set ${missing.join(', ')} first. See docs/ground.md.`);
  const [projectId = '', apiKey = '', email = '', password = ''] = REQUIRED_SETTINGS.map((name) => env[name]);
  const settings = { projectId, apiKey, email, password, authUrl: env.CHOCKS_AUTH_URL, folder };
  const closing = new AbortController();
  let signIn = await resumeSignIn(settings);

  async function send(data: object): Promise<Answer> {
    const headers = { Authorization: `Bearer ${signIn.idToken}` };
    const { status, answer } = await postJson(
      functionUrl(env),
      { data },
      { headers, signal: closing.signal },
    );
    const ours = answerSchema.safeParse(answer).data;
    if (ours && ('error' in ours || status === 200)) return ours;
    throw new Refusal(`The function did not answer (status ${status}). See DEPLOY.md.`);
  }

  return {
    async call(action, request) {
      const data = withProtocol({ action, request });
      let answer = await send(data);
      if (isSignedOut(answer)) {
        signIn = await signInWithPassword(settings);
        answer = await send(data);
      }
      if ('error' in answer) throw refusalFor(answer.error);
      return answer.result as OpsAnswers[typeof action];
    },
    close: async () => closing.abort(),
  };
}
