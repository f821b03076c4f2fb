import { range } from 'es-toolkit';

import { planXml } from '../../dev/demo/plan-xml';
import {
  callAs,
  ONE_PIXEL_PNG,
  publishPlan,
  publishText,
  resetGround,
  storedDocuments,
} from '../support/ground';
import { ops, opsJson, opsWith, saveFile } from '../support/ground-cli';
import { importRequest, notam, NOW, tripData } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

const FLIGHT_ID = 'CK101_2027-01-15_EGPH_LPFR';

beforeEach(() => resetGround(NOW));

test('a folder of mixed files reaches the pilot, each told by its content', async () => {
  saveFile('today/a.txt', planXml());
  saveFile('today/feeds/b.xml', notam({ at: 'LECM', scope: 'E' }));
  saveFile('today/.DS_Store', Uint8Array.of(0, 0, 0, 1));
  const run = await ops('publish', 'today', '--crew', CAPTAIN.email, '--fir', 'lecm');
  expect(run).toMatchObject({ exitCode: 0, stdout: expect.stringContaining(`Plan created: ${FLIGHT_ID}`) });
  expect((await tripData(FLIGHT_ID)).area!.items).toMatchObject([{ location: 'LECM' }]);
});

test('a file that fails gives a failing exit code', async () => {
  const run = await ops('publish', saveFile('wind.png', ONE_PIXEL_PNG), saveFile('plan.xml', planXml()));
  expect(run).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Failed: wind.png: It names no flight'),
  });
});

test('a file that fails does not keep the rest out', async () => {
  await ops('publish', saveFile('wind.png', ONE_PIXEL_PNG), saveFile('plan.xml', planXml()));
  expect(await storedDocuments('flights')).toHaveLength(1);
});

test('a complete set needs no file', async () => {
  await publishPlan(planXml());
  await publishText(notam({ at: 'EGPH LPFR' }));
  await ops('publish', '--complete', 'notam', '--for', 'egph,LPFR');
  expect((await tripData(FLIGHT_ID)).notices!.items).toEqual([]);
});

test('a folder typed after --for is not taken for a place and an empty set', async () => {
  saveFile('feed/notams.txt', notam());
  const run = await ops('publish', '--complete', 'NOTAM', '--for', 'EGPH', 'feed');
  expect(run).toMatchObject({ exitCode: 1, stderr: 'Put the path feed before --for.\n' });
});

test('a folder left empty by a failed download is not taken for an empty set', async () => {
  saveFile('download/.keep', '');
  const run = await ops('publish', 'download', '--complete', 'NOTAM', '--for', 'EGPH');
  expect(run).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('download holds no files') });
});

test('--fir with no plan says that it did nothing', async () => {
  const { stdout } = await ops('publish', saveFile('notams.txt', notam()), '--fir', 'LECM');
  expect(stdout).toContain('Warning: --crew and --fir did nothing');
});

test('a flight that its pilot has already imported is named as a second one', async () => {
  await callAs(CAPTAIN, 'importPlan', importRequest(CAPTAIN, 'own-copy', planXml()));
  const { stdout } = await ops('publish', saveFile('plan.xml', planXml()));
  expect(stdout).toContain(
    `${CAPTAIN.email} also imported this flight, so there are two. To join them, assign that pilot. To drop theirs: cancel own-copy`,
  );
});

test.each([
  ['a missing setting', { CHOCKS_API_KEY: '' }, 'Set CHOCKS_API_KEY first'],
  ['a wrong password', { CHOCKS_PASSWORD: 'wrong' }, 'Sign-in failed'],
  [
    "a pilot's login",
    { CHOCKS_EMAIL: CAPTAIN.email, CHOCKS_PASSWORD: CAPTAIN.password },
    'Only ops accounts',
  ],
])('%s is named, and the command fails', async (_, env, message) => {
  const run = await opsWith(env, 'publish', saveFile('plan.xml', planXml()));
  expect(run).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
});

test('--confirm-withdrawals lets a set withdraw most of many notices', async () => {
  await publishText(
    range(20)
      .map((index) => notam({ number: `A${1000 + index}/27` }))
      .join('\n'),
  );
  const command = ['publish', saveFile('few.txt', notam()), '--complete', 'NOTAM', '--for', 'EGPH'];
  expect(await ops(...command)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--confirm-withdrawals'),
  });
  expect((await opsJson(...command, '--confirm-withdrawals')).tallies.NOTAM.withdrawn).toBe(20);
});
