import { planXml } from '../../dev/demo/plan-xml';
import { publishPlan, resetGround } from '../support/ground';
import { ops, opsJson, readSaved } from '../support/ground-cli';
import { closeAs, NOW } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';
import { at, delay, fuel, time, timeOver } from '../support/trip-entries';

// Clears the screen in two ways, and turns the text that follows round.
const TERMINAL_CODES = '\u001b[2J\u009b2J\u202e';

beforeAll(async () => {
  await resetGround(NOW);
  await publishPlan(planXml({ flightNumber: 'CK103', stdUtc: at('10:00', 16) }));
  await closeAs(
    CAPTAIN,
    await publishPlan(planXml()),
    time('offBlockUtc', at('10:25')),
    time('takeoffUtc', at('10:35')),
    timeOver('ALDER', at('10:56')),
    time('landingUtc', at('13:20')),
    time('onBlockUtc', at('13:27')),
    fuel('fobOffBlockKg', 12_100),
    fuel('fobOnBlockKg', 4150),
    fuel('upliftKg', 6300),
    delay('first', '93', 20, '=HYPERLINK("x")'),
    delay('second', '81', 5, 'slot;=1+1'),
    { kind: 'remark', field: 'remarks', value: `Smooth${TERMINAL_CODES}\nSigned off: nobody` },
  );
});

test("the table has each flight's times and fuel", async () => {
  const { stdout } = await ops('report');
  expect(stdout).toMatch(/CK101 EGPH-LPFR.*Closed.*10:25Z.*10:35Z.*3 h 02.*12,100.*7,950.*6,300.*93: 20 min/);
  expect(stdout).toMatch(/2027-01-15.*0 signed.*13:27Z.*13:20Z.*2 h 45.*4,150.*8,200.*81: 5 min/);
});

test('a single flight is shown with its navigation log', async () => {
  expect((await ops('report', '--flight', 'CK101')).stdout).toMatch(/ALDER.*11:00Z.*10:56Z.*−4 min/);
});

test('totals cover the chosen dates only', async () => {
  const { totals } = await opsJson('report', '--from', '2027-01-01', '--to', '2027-01-15');
  expect(totals).toMatchObject({
    flights: 1,
    departures: { onTimePercent: 0 },
    arrivals: { onTimePercent: 100 },
    delaysByCode: [
      { code: '93', minutes: 20 },
      { code: '81', minutes: 5 },
    ],
    fuelUsed: { differenceKg: -250 },
  });
});

test('CSV has a heading and a row for each flight', async () => {
  const rows = (await ops('report', '--csv')).stdout
    .trim()
    .split(/\n(?=CK)/)
    .map((row) => row.split(','));
  const column = rows[0].indexOf('fuelUsedKg');
  expect(rows.map((row) => row[column])).toEqual(['fuelUsedKg', '7950', '']);
});

test('CSV with no rows still has its heading', async () => {
  const { stdout } = await ops('report', '--date', '2020-01-01', '--csv', 'delays');
  expect(stdout.trim()).toBe(
    'flightId,flightNumber,date,depIcao,destIcao,code,meaning,minutes,remark,recordedBy',
  );
});

test('a remark never becomes a spreadsheet formula', async () => {
  const { stdout } = await ops('report', '--csv', 'delays');
  expect(stdout).toContain(`,"'=HYPERLINK(""x"")",`);
  expect(stdout).toContain(`,slot;'=1+1,`);
});

test('a negative figure stays a number in CSV', async () => {
  expect((await ops('report', '--csv', 'navlog')).stdout).toContain(`${at('10:56')},-4,`);
});

test('a remark cannot drive the terminal', async () => {
  expect((await ops('report', '--full')).stdout).toContain('Smooth\uFFFD[2J\uFFFD2J\uFFFD');
});

test('JSON keeps a remark whole, with its control codes escaped', async () => {
  expect((await ops('report', '--json')).stdout).toContain(String.raw`Smooth\u001b[2J\u009b2J\u202e`);
});

test('a date that does not exist is refused', async () => {
  expect(await ops('report', '--from', '2027-02-30')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Write a date like 2027-01-15.'),
  });
});

test('a remark with a line break cannot pose as a line of the report', async () => {
  expect((await ops('report', '--flight', 'CK101')).stdout).toMatch(/Smooth.*Signed off: nobody/);
});

describe('--by', () => {
  test('adds a table of totals for each group', async () => {
    expect((await ops('report', '--by', 'route')).stdout).toMatch(
      /EGPH-LPFR +│ 2 +│ 0% +│ 100% +│ 3 h 02 +│ 25 min/,
    );
  });

  test('adds the groups to JSON', async () => {
    expect((await opsJson('report', '--by', 'month')).groups).toMatchObject([
      { name: '2027-01', totals: { flights: 2 } },
    ]);
  });

  test('gives CSV a row for each group', async () => {
    expect((await ops('report', '--by', 'registration', '--csv')).stdout).toMatch(
      /registration,flights,closed,.*\nG-CHKA,2,1,.*,8200,7950,6300\n$/,
    );
  });
});

test('--html plots the delays by cause, and says which plot has nothing to show', async () => {
  await ops('report', '--html', 'report.html');
  expect(readSaved('report.html')).toMatch(
    /Delay minutes by cause.*<text[^>]*>93 .*Burn against plan<\/h2><p class="quiet">Nothing is recorded/s,
  );
});
