import { planXml } from '../../dev/demo/plan-xml';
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
