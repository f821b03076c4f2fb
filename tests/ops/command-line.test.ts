import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { delay } from 'es-toolkit';

import { opsEnv } from '../../dev/emulators/admin';
import { openOpsSession } from '../../ops/session';
import { asOps, emulators, resetGround, storeDocument } from '../support/ground';
import { deskPath, ops } from '../support/ground-cli';
import { NOW } from '../support/ground-trip';
import { OPS } from '../support/people';

beforeEach(() => resetGround(NOW));
afterEach(() => jest.restoreAllMocks());

describe('the kept sign-in', () => {
  const open = (login = OPS) => openOpsSession(opsEnv(emulators(), login), deskPath('kept'));
  const keptFile = () => join(deskPath('kept'), readdirSync(deskPath('kept'))[0]);

  beforeEach(async () => {
    rmSync(deskPath('kept'), { recursive: true, force: true });
    await open();
  });

  test('spares the next command a sign-in by password', async () => {
    const sent = jest.spyOn(globalThis, 'fetch');
    await (await open()).call('listMinima', {});
    expect(sent.mock.calls.map(([url]) => url).join()).not.toContain('signInWithPassword');
  });

  test('can be read only by its owner', () => {
    expect(statSync(keptFile()).mode & 0o777).toBe(0o600);
  });

  test('does not cover for a wrong password', async () => {
    await expect(open({ ...OPS, password: 'wrong' })).rejects.toThrow('Sign-in failed');
  });

  test('is replaced when its file is damaged', async () => {
    writeFileSync(keptFile(), '{');
    await expect((await open()).call('listMinima', {})).resolves.toEqual([]);
  });

  test('is replaced when the ground has ended its session', async () => {
    const session = await open();
    // Authentication keeps the time of a sign-in in whole seconds.
    await delay(1000);
    await asOps('changeUser', { email: OPS.email, password: OPS.password });
    await expect(session.call('listMinima', {})).resolves.toEqual([]);
  });
});

describe('"safe to run this again"', () => {
  test('is said when no answer came', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    await expect(asOps('listMinima', {})).rejects.toThrow('It is safe to run this again.');
  });

  test('is not said of a fault that would come back', async () => {
    await storeDocument('minima/company', { entries: 'damaged' });
    await expect(asOps('listMinima', {})).rejects.toThrow(
      /^The server failed on this\. The function’s log has the cause\.$/,
    );
  });
});

test.each([
  [
    ['report', '--date', '2027-01-15', '--from', '2027-01-01'],
    /'--date <date>' cannot be used with option '--from <date>'/,
  ],
  [['publish', '--complete', 'NOTAM', '--for', ''], /--for.*It is empty/],
  [['status', '--flight', ''], /--flight is empty/],
  [['publish', ''], /<path> is empty/],
  [['notice', 'list', '--date', '2027-01-15'], /--date goes with --flight/],
])('%j is refused by name', async (commandLine, message) => {
  expect(await ops(...commandLine)).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(message) });
});
