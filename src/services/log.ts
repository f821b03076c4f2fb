import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { Instant } from '@/core/aviation/time';
import type { Log, OpenStore } from '@/services/types';

const MAX_EVENTS = 500;
const MAX_CAUSES = 4;
const MAX_MESSAGE_CHARACTERS = 200;
const STACK_LINES = 3;

// A message can quote the data that it choked on. These take out notes, tokens, positions and addresses.
const PRIVATE_PARTS = /".*"|[\w.+/=-]{40,}|-?\d+\.\d+|\S+@\S+/gs;

function safeMessage(error: Error): string {
  if (error instanceof z.ZodError)
    return error.issues.map(({ path, code }) => `${path.join('.')} ${code}`).join(', ');
  return error.message.replace(PRIVATE_PARTS, '…');
}

function describeError(error: unknown, depth: number = 1): string[] {
  if (!(error instanceof Error) || depth > MAX_CAUSES) return [];
  const code = 'code' in error ? ` ${error.code}` : '';
  const line = `${error.name}${code}: ${safeMessage(error).slice(0, MAX_MESSAGE_CHARACTERS)}`;
  const where = error instanceof TypeError ? (error.stack?.match(/^ +at .*/gm) ?? []) : [];
  return [line, ...where.slice(0, STACK_LINES), ...describeError(error.cause, depth + 1)];
}

// Each event has its own numbered key, so writing one costs the same however many there are.
export function createLog(openStore: OpenStore, now: () => Instant): Log {
  const open = memoize(openStore);
  const numbers = (): number[] =>
    open('log')
      .keys()
      .map(Number)
      .sort((a, b) => a - b);
  let last: number | undefined;

  return {
    write(event, error) {
      try {
        last = (last ?? numbers().at(-1) ?? 0) + 1;
        open('log').set(String(last), [`${now()} ${event}`, ...describeError(error)].join('\n  '));
        open('log').remove(String(last - MAX_EVENTS));
      } catch {
        // Storage may be the very thing that failed, and the log must not hide that error behind its own.
      }
    },
    read: () =>
      numbers()
        .map((number) => open('log').get(String(number)))
        .join('\n'),
  };
}
