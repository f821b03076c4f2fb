import { range } from 'es-toolkit';

import { MAX_LINES } from '@/core/readers/files/limits';

import { planXml } from '../../dev/demo/plan-xml';
import { zipOf } from '../support/arinc-documents';
import { ONE_PIXEL_PNG } from '../support/ground';
import { opsWith, saveFile } from '../support/ground-cli';
import { notam } from '../support/ground-trip';

function check(...commandLine: string[]) {
  return opsWith(
    { CHOCKS_EMAIL: '', CHOCKS_PASSWORD: '' },
    'check',
    '--now',
    '2027-01-15T08:00Z',
    ...commandLine,
  );
}

test('prints one line of JSON for each file, with no login', async () => {
  const metar = saveFile('metar.txt', 'METAR EGPH 150750Z 24005KT 1200 BR BKN010 05/04 Q1010');
  const { stdout } = await check('--json', saveFile('plan.dat', planXml()), metar);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'plan.dat', problems: [], flight: { flightNumber: 'CK101' }, plan: { towKg: 71_800 } },
    {
      file: 'metar.txt',
      weather: [{ obsTimeUtc: '2027-01-15T07:50:00.000Z', visibilityM: 1200, colour: 'amber' }],
    },
  ]);
});

test('shows a notice that has ended, and says so', async () => {
  const { stdout } = await check(saveFile('old.txt', notam({ end: '2701140900' })));
  expect(stdout).toContain('NOTAM EGPH A0100/27: Runway 06/24 closed. 1 Jan 06:00Z to 14 Jan 09:00Z, ended');
});

test('names what is wrong with each file, and fails', async () => {
  const tooLarge = saveFile('large.eff', new Uint8Array(20 * 1024 * 1024 + 1));
  const { stdout, exitCode } = await check(
    saveFile('cut.xml', planXml().slice(0, 900)),
    'missing.xml',
    tooLarge,
  );
  expect(stdout).toMatch(/Invalid flight plan file.*no such file or directory.*over the limit of 20 MB/s);
  expect(exitCode).toBe(1);
});

test('gives each notice its rank', async () => {
  const { stdout } = await check('--json', saveFile('closure.txt', notam()));
  expect(JSON.parse(stdout).notices).toMatchObject([{ rank: 1 }]);
});

test('fails on a file with no message', async () => {
  expect(await check(saveFile('busy.txt', '503'))).toMatchObject({ exitCode: 1 });
});

const largeFolder = (root: string) => {
  const xml = Buffer.from(`<${root}>${'<a/>'.repeat(1_300_000)}</${root}>`);
  return zipOf(Object.fromEntries(range(19).map((index) => [`${index}.xml`, xml])));
};

test.each([
  ['a folder of 19 members with 5 MB of elements each', () => largeFolder('EFUSUB')],
  ['20 MB of one-letter lines', () => 'a\n'.repeat(10 * 1024 * 1024)],
  ['as many unreadable messages as a file may have lines', () => 'a=\n'.repeat(MAX_LINES - 1)],
])('%s is answered within a heap of 512 MB', async (_, content) => {
  const { stdout } = await opsWith(
    { NODE_OPTIONS: '--max-old-space-size=512' },
    'check',
    '--json',
    saveFile('large', content()),
  );
  expect(JSON.parse(stdout).problems).not.toEqual([]);
});

test.each([
  ['a report from the future', 'METAR EGPH 151150Z 24005KT CAVOK 05/04 Q1010', 'its time is in the future'],
  ['a chart with no flight', ONE_PIXEL_PNG, 'It names no flight'],
])('fails %s, as publish would', async (_, content, cause) => {
  expect(await check(saveFile('refused', content))).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(cause),
  });
});
