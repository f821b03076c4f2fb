import { planXml } from '../../dev/demo/plan-xml';
import { readRoster } from '../../ops/sheets/read-roster';
import { asOps, callAs, publishContents, publishPlan, resetGround, setGroundTime } from '../support/ground';
import { ops, opsJson, saveFile } from '../support/ground-cli';
import { importRequest, NOW, storedFlight } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, OPS, OTHER_PILOT } from '../support/people';
import { at } from '../support/trip-entries';

let flightId: string;

const row = ({ email }, role = '', flight = 'CK101', from = '') =>
  `${flight};15 Jan 2027;${email};${role};${from}`;
const sheet = (...rows: string[]) => ['Flight;Date;E-mail;Role;From', ...rows].join('\n');
const roster = (...rows: string[]) => asOps('setRoster', readRoster(sheet(...rows)));
const crewIds = async (id = flightId) => (await storedFlight(id)).crewIds;

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml(), [CAPTAIN]);
});

test('the command prints what changed, and fails for a bad row', async () => {
  const file = saveFile(
    'roster.csv',
    sheet(row(OTHER_PILOT, 'cpt', 'ck 0101'), row(FIRST_OFFICER, 'FO', 'CK999')),
  );
  expect(await ops('roster', file)).toEqual({
    stdout: `${flightId}: added ${OTHER_PILOT.email} (Captain), took off ${CAPTAIN.email}\n1 flight changed, 0 unchanged.\n`,
    stderr: 'Failed: Line 3: There is no flight CK999 on 2027-01-15.\n',
    exitCode: 1,
  });
});

test('the roles go onto the flight', async () => {
  await roster(row(CAPTAIN, 'Captain'), row(FIRST_OFFICER, 'F/O'));
  expect((await storedFlight(flightId)).crewRoles).toEqual({
    [CAPTAIN.id]: 'Captain',
    [FIRST_OFFICER.id]: 'First officer',
  });
});

test('the report names a rostered pilot who has recorded nothing', async () => {
  await roster(row(FIRST_OFFICER, 'F/O'));
  const { stdout } = await ops('report', '--flight', flightId, '--csv');
  expect(stdout).toContain(`${FIRST_OFFICER.name} (First officer)`);
});

test('the same roster again changes nothing', async () => {
  await roster(row(FIRST_OFFICER, 'FO'));
  const before = await storedFlight(flightId);
  expect(await roster(row(FIRST_OFFICER, 'FO'))).toMatchObject({ changes: [], unchangedCount: 1 });
  expect(await storedFlight(flightId)).toEqual(before);
});

test('a flight that it does not name keeps its crew', async () => {
  const otherId = await publishPlan(planXml({ flightNumber: 'CK103', stdUtc: at('16:00') }), [CAPTAIN]);
  await roster(row(FIRST_OFFICER));
  expect(await crewIds(otherId)).toEqual([CAPTAIN.id]);
});

test('a mistyped address takes nobody off its flight', async () => {
  const { warnings } = await roster(row({ email: 'captian@chocks.test' }), row(FIRST_OFFICER));
  expect(warnings).toEqual([
    expect.stringContaining(`${CAPTAIN.email} stays on ${flightId}, since line 2 failed`),
  ]);
  expect(await crewIds()).toEqual([CAPTAIN.id, FIRST_OFFICER.id]);
});

test('nobody is taken off a flight that is past its departure time', async () => {
  setGroundTime(at('10:01'));
  await roster(row(FIRST_OFFICER));
  expect(await crewIds()).toEqual([CAPTAIN.id, FIRST_OFFICER.id]);
});

test('an ops account is not put on a flight', async () => {
  expect((await roster(row(OPS))).failures).toEqual([`Line 2: ${OPS.email} is not an active crew account.`]);
});

test('a flight that overlaps one that the pilot already has gives a warning', async () => {
  const laterId = await publishPlan(planXml({ flightNumber: 'CK103', stdUtc: at('12:00') }), []);
  expect((await roster(row(CAPTAIN, '', 'CK103'))).warnings).toEqual([
    `${CAPTAIN.email} is on both ${flightId} and ${laterId}, which overlap.`,
  ]);
});

test('a pilot’s own import of the flight is no overlap', async () => {
  await callAs(FIRST_OFFICER, 'importPlan', importRequest(FIRST_OFFICER, 'own-import', planXml()));
  expect((await roster(row(FIRST_OFFICER, 'FO'))).warnings).toEqual([]);
});

describe('two legs with one number', () => {
  let returnId: string;
  beforeEach(async () => {
    returnId = await publishPlan(planXml({ dep: 'LPFR', dest: 'EGPH', stdUtc: at('15:00') }), []);
  });

  test('are not guessed between', async () => {
    expect((await roster(row(FIRST_OFFICER))).failures).toEqual([
      expect.stringContaining(`could be ${flightId} or ${returnId}`),
    ]);
  });

  test('are told apart by their departure', async () => {
    await roster(row(FIRST_OFFICER, '', 'CK101', 'lpfr'));
    expect(await crewIds(returnId)).toEqual([FIRST_OFFICER.id]);
  });
});

test('publishing with --crew again does not put back a pilot who was taken off', async () => {
  await roster(row(FIRST_OFFICER));
  const { warnings } = await publishContents([planXml({ ofpNumber: '2' })], { crew: [CAPTAIN] });
  expect(warnings).toEqual([
    expect.stringContaining(`To put them back: assign ${flightId} ${CAPTAIN.email}`),
  ]);
  expect(await crewIds()).toEqual([FIRST_OFFICER.id]);
});

test('user add makes one working account for each new address in a file', async () => {
  const rows = [
    'ines@chocks.test;Inês Varga;Captain',
    'INES@chocks.test;Inês Varga;',
    `${CAPTAIN.email};F;`,
    'nils@chocks.test;Nils;boss',
  ];
  const outcome = await opsJson(
    'user',
    'add',
    saveFile('pilots.csv', ['E-mail;Name;Role', ...rows].join('\r\n')),
  );
  expect(outcome).toMatchObject({
    added: [{ name: 'Inês Varga', role: 'crew' }],
    skipped: [`${CAPTAIN.email} already has an account`],
    failures: ['Line 5: "boss" is not a role. Write crew or ops.'],
  });
  await expect(
    callAs(outcome.added[0], 'fetchCrewUpdates', { known: {}, flights: [] }),
  ).resolves.toMatchObject({ flights: [] });
});
