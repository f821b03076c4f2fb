import { range } from 'es-toolkit';
import { z } from 'zod';

import { createLog } from '@/services/log';

import { memoryDevice } from '../support/memory-device';

function logAfter(error) {
  const { log } = memoryDevice().services;
  log.write('A refresh failed', error);
  return log.read();
}

test('an event has its time, its error and that error’s cause', () => {
  expect(logAfter(new Error('No answer', { cause: new RangeError('Reset') }))).toBe(
    '2027-01-07T09:00:00.000Z A refresh failed\n  Error: No answer\n  RangeError: Reset',
  );
});

test.each([
  ['token', new Error(`Bad header Bearer eyJhbGciOi.${'a1B'.repeat(30)}.c2ln`), 'eyJhbGciOi'],
  [
    'note in damaged JSON',
    new SyntaxError('Unexpected token, "{"text":"Call Anna"x" is not valid JSON'),
    'Anna',
  ],
  ['note that failed its schema', z.object({ text: z.int() }).safeParse({ text: 'Call Anna' }).error, 'Anna'],
  ['position', new Error('No fix near 55.9508, -3.3615'), '55.9'],
  ['e-mail address', new Error('No account for anna@example.com'), 'anna'],
])('the log holds no %s', (_kind, error, secret) => {
  expect(logAfter(error)).not.toContain(secret);
});

test('only the last 500 events are kept, across a restart', () => {
  const { openStore, now } = memoryDevice().services;

  for (const launch of ['first', 'second']) {
    const log = createLog(openStore, now);
    for (const number of range(300)) log.write(`${launch} ${number}`);
  }

  const lines = createLog(openStore, now).read().split('\n');
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([500, `${now()} first 100`, `${now()} second 299`]);
});
