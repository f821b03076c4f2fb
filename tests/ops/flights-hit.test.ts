import { planXml } from '../../dev/demo/plan-xml';
import { asOps, publishContents, publishPlan, publishText, resetGround } from '../support/ground';
import { ops, saveFile } from '../support/ground-cli';
import { signAs } from '../support/ground-day';
import { closeAs, notam, NOW } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';
import { at } from '../support/trip-entries';

let flightId: string;

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
});

test('a closure names the open flights that it hits, and those already signed', async () => {
  await signAs(CAPTAIN, flightId);
  await publishPlan(planXml({ flightNumber: 'CK103', stdUtc: at('11:00') }));
  await publishPlan(planXml({ flightNumber: 'CK105', dep: 'EGPF' }));
  await closeAs(CAPTAIN, await publishPlan(planXml({ flightNumber: 'CK107' })));

  expect((await ops('publish', saveFile('notam.txt', notam()))).stdout).toContain(
    'EGPH runway 06/24 closed hits 2 open flights. Already signed: CK101 15 Jan 10:00Z. Not yet signed: CK103 15 Jan 11:00Z.',
  );
});

test('a closure that was already published is not named again', async () => {
  await publishText(notam());
  expect((await ops('publish', saveFile('notam.txt', notam()))).stdout).not.toContain('hits');
});

test('a new plan names the pilots who had signed the last', async () => {
  await signAs(CAPTAIN, flightId);
  expect((await publishContents([planXml({ ofpNumber: '2' })])).warnings).toEqual([
    `file-1: ${CAPTAIN.name} had already signed the last plan of ${flightId}.`,
  ]);
});

describe('a plan that differs from a flight only in its destination', () => {
  const warnings = async () => (await publishContents([planXml({ dest: 'EKCH' })])).warnings;

  test('gives the command that cancels that flight', async () => {
    expect(await warnings()).toEqual([expect.stringContaining(`cancel ${flightId}`)]);
  });

  test('gives no warning once that flight is cancelled', async () => {
    await asOps('setCancelled', { flightId, isCancelled: true });
    expect(await warnings()).toEqual([]);
  });
});

test('place lists what is held there, and whom it hits', async () => {
  await publishText(`${notam()}\n\n${notam({ number: 'A0200/27', at: 'LPFR', text: 'AD CLSD' })}`);
  const { stdout } = await ops('place', 'egph');
  expect(stdout).toMatch(
    /hits 1 open flight.*METAR +│ 0 +│ never.*NOTAM +│ 1 +│ 15 Jan 08:00Z.*RWY 06\/24 CLSD/s,
  );
  expect(stdout).not.toContain('LPFR');
});
