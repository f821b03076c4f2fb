import { planXml } from '../../dev/demo/plan-xml';
import { runOps } from '../../dev/run-ops';
import {
  addChart,
  asOps,
  callAs,
  emulators,
  ONE_PIXEL_PNG,
  publishOpsNotice,
  publishPlan,
  readReport,
  resetGround,
} from '../support/ground';
import { ops, opsJson, saveFile } from '../support/ground-cli';
import { closeAs, NOW, storedFlight, tripData } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, OPS } from '../support/people';
import { at } from '../support/trip-entries';

let flightId: string;

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
});

describe('flights', () => {
  test('assign finds a flight by its number and date', async () => {
    await publishPlan(planXml({ stdUtc: at('10:00', 16) }));
    await ops('assign', 'ck101', FIRST_OFFICER.email, '--date', '2027-01-15');
    expect((await storedFlight(flightId)).crewIds).toEqual([CAPTAIN.id, FIRST_OFFICER.id]);
  });

  test('cancel finds a flight by its id', async () => {
    await ops('cancel', flightId);
    expect((await storedFlight(flightId)).isCancelled).toBe(true);
  });

  test('reopen opens a closed flight, and the report says who did it and why', async () => {
    await closeAs(CAPTAIN, flightId);
    await ops('reopen', 'CK101', '--reason', 'Wrong on-block time');
    expect(await readReport(flightId)).toMatchObject({
      state: 'assigned',
      reopenings: [{ byEmail: OPS.email, reason: 'Wrong on-block time' }],
    });
  });

  test('a number that fits two flights is refused with their ids', async () => {
    const returnId = await publishPlan(planXml({ dep: 'LPFR', dest: 'EGPH', stdUtc: at('15:00') }));
    expect(await ops('cancel', 'CK101')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`${flightId}\n  ${returnId}`),
    });
  });
});

describe('charts', () => {
  test("add takes the title from the file's name", async () => {
    await ops('chart', 'add', 'CK101', saveFile('SIGWX 12Z.png', ONE_PIXEL_PNG), '--kind', 'sigWx');
    expect((await tripData(flightId)).charts!.items).toMatchObject([{ title: 'SIGWX 12Z', kind: 'sigWx' }]);
  });

  test('remove takes one off the flight', async () => {
    const { title } = await addChart(flightId);
    await ops('chart', 'remove', 'CK101', title);
    expect((await tripData(flightId)).charts!.items).toEqual([]);
  });
});

describe('ops notices', () => {
  test('publish reads a text file saved by Windows', async () => {
    const file = saveFile('notice.txt', Buffer.from('\uFEFFBelow −5 °C\r\nPad 2 only.\r\n', 'utf16le'));
    await ops('notice', 'publish', '--title', 'De-icing', '--file', file);
    expect((await tripData(flightId)).opsNotices!.items).toMatchObject([
      { body: 'Below −5 °C\nPad 2 only.' },
    ]);
  });

  test('expire takes a time with no zone as UTC', async () => {
    await publishOpsNotice({ id: 'pads', title: 'De-icing', body: 'Pad 2 only.' });
    await ops('notice', 'expire', 'pads', '2027-01-15 18:00');
    expect((await tripData(flightId)).opsNotices!.items).toMatchObject([{ expiresUtc: at('18:00') }]);
  });

  test('withdraw ends one at once', async () => {
    await publishOpsNotice({ id: 'pads', title: 'De-icing', body: 'Pad 2 only.' });
    await ops('notice', 'withdraw', 'pads');
    expect((await tripData(flightId)).opsNotices!.items).toEqual([]);
  });
});

describe('minima', () => {
  test('set reaches the pilots', async () => {
    await ops('minima', 'set', 'lpfr', '--red', '550/200', '--amber', '1600/600');
    expect((await tripData(flightId)).minima!.items).toEqual([
      { scope: 'company', icao: 'LPFR', redVisM: 550, redCeilFt: 200, amberVisM: 1600, amberCeilFt: 600 },
    ]);
  });

  test('amber below red is refused', async () => {
    expect(await ops('minima', 'set', '*', '--red', '800/200', '--amber', '700/500')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Amber visibility must be at or above red'),
    });
  });
});

describe('users', () => {
  test('add prints a password that lets the pilot in', async () => {
    const login = await opsJson('user', 'add', 'ines@chocks.test', '--name', 'Inês Varga');
    await expect(callAs(login, 'fetchCrewUpdates', { known: {}, flights: [] })).resolves.toMatchObject({
      flights: [],
    });
  });

  test('disable shows in the list', async () => {
    await ops('user', 'disable', CAPTAIN.email);
    expect(await asOps('listUsers', {})).toContainEqual(
      expect.objectContaining({ id: CAPTAIN.id, isDisabled: true }),
    );
  });

  test('the first ops user is made without any login', async () => {
    const commandLine = ['first@chocks.test', '--name', 'Ada Quist', '--project', emulators().projectId];
    const { stdout } = await runOps(commandLine, {}, 'ops/first-user.ts');
    const login = { email: 'first@chocks.test', password: stdout.trim().split(' ').at(-1)! };
    await expect(callAs(login, 'runOpsAction', { action: 'listMinima', request: {} })).resolves.toEqual([]);
  });
});
