import { attempt, attemptAsync } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';

function tryAgain(cause: string): Refusal {
  return new Refusal(`The server is busy or could not be reached (${cause}). It is safe to run this again.`);
}

const BUSY_STATUSES = [408, 429, 502, 503, 504];

// `answer` is null when it is not JSON. A failure that may pass by itself is thrown as such.
export async function postJson(
  url: string,
  body: object,
  { headers, signal }: { headers?: Record<string, string>; signal?: AbortSignal } = {},
): Promise<{ status: number; answer: unknown }> {
  const [, received] = await attemptAsync(async () => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal,
    });
    return { status: response.status, text: await response.text() };
  });
  if (!received) throw tryAgain('no answer');
  const { status, text } = received;
  if (BUSY_STATUSES.includes(status)) throw tryAgain(`status ${status}`);
  return { status, answer: attempt(() => JSON.parse(text))[1] };
}
