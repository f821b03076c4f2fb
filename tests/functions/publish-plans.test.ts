import { planXml } from '../../dev/demo/plan-xml';
import { asOps, publishContents, publishPlan, resetGround, storedDocuments } from '../support/ground';
import { closeAs, NOW, storedFlight } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, OPS } from '../support/people';
import { at } from '../support/trip-entries';

const FIRST = planXml({ computedUtc: at('06:00') });
const SECOND = planXml({ ofpNumber: '2', computedUtc: at('07:30'), alternates: ['LPPT'] });

async function currentPlan(flightId: string) {
  const { revisionId } = (await storedFlight(flightId)).revisions.at(-1);
  return (await storedDocuments('plans')).find((plan) => plan.revisionId === revisionId)!;
}

beforeEach(() => resetGround(NOW));

describe('publishing a plan', () => {
  test('makes a flight for its crew', async () => {
    const flightId = await publishPlan(FIRST, [CAPTAIN, FIRST_OFFICER]);
    expect(await storedFlight(flightId)).toMatchObject({
      id: 'CK101_2027-01-15_EGPH_LPFR',
      ownerId: null,
      crewIds: [CAPTAIN.id, FIRST_OFFICER.id],
    });
  });

  test.each([
    ['as it was', FIRST],
    ['with other line ends', `${FIRST.replace(/\n/g, '\r\n')}\r\n`],
  ])('again %s changes nothing', async (_, again) => {
    const flightId = await publishPlan(FIRST);
    const before = await storedFlight(flightId);
    await publishPlan(again);
    expect(await storedFlight(flightId)).toEqual(before);
  });

  test('that is newer revises the flight and keeps its crew', async () => {
    const flightId = await publishPlan(FIRST);
    await publishPlan(SECOND, []);
    expect(await storedFlight(flightId)).toMatchObject({ altIcaos: ['LPPT'], crewIds: [CAPTAIN.id] });
  });

  test('that was computed earlier is listed as skipped', async () => {
    await publishPlan(SECOND);
    const { skipped } = await publishContents([FIRST]);
    expect(skipped).toEqual([expect.stringContaining('already has a newer plan')]);
  });

  test('that was computed earlier leaves the newer one', async () => {
    const flightId = await publishPlan(SECOND);
    await publishContents([FIRST]);
    expect((await currentPlan(flightId)).plan.ofpNumber).toBe('2');
  });

  test('that was replaced does not bring it back, even when both were computed in one minute', async () => {
    const flightId = await publishPlan(FIRST);
    await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('06:00') }));
    await publishPlan(FIRST, [], ['LECM']);
    expect((await currentPlan(flightId)).plan.ofpNumber).toBe('2');
  });

  test('with the same number and date but other airports makes another flight', async () => {
    await publishPlan(FIRST);
    await publishPlan(planXml({ dep: 'LPFR', dest: 'EGPH' }));
    expect(await storedDocuments('flights')).toHaveLength(2);
  });

  test('again with one more FIR makes no revision, so sign-offs stay', async () => {
    const flightId = await publishPlan(planXml());
    await publishPlan(planXml(), [], ['LECM']);
    expect((await storedFlight(flightId)).revisions).toHaveLength(1);
  });

  test('keeps the FIRs that ops added to an earlier revision', async () => {
    const flightId = await publishPlan(FIRST, [CAPTAIN], ['LECM']);
    await publishPlan(SECOND);
    expect((await currentPlan(flightId)).firs).toEqual(['EGPX', 'LPPC', 'LECM']);
  });

  test('cannot replace that of a closed flight', async () => {
    await closeAs(CAPTAIN, await publishPlan(FIRST));
    expect((await publishContents([SECOND])).failures).toEqual([expect.stringContaining('is closed')]);
  });

  test('that a closed flight already has is no failure', async () => {
    await closeAs(CAPTAIN, await publishPlan(FIRST));
    expect(await publishContents([FIRST], { crew: [CAPTAIN] })).toMatchObject({
      failures: [],
      plans: [{ outcome: 'unchanged' }],
    });
  });

  test.each([
    ['nobody@chocks.test', 'There is no account for nobody@chocks.test.'],
    [OPS.email, 'ops@chocks.test is not an active crew account.'],
  ])('for %s saves nothing', async (email, message) => {
    await expect(publishPlan(FIRST, [CAPTAIN, { email }])).rejects.toThrow(message);
    expect(await storedDocuments('flights')).toEqual([]);
  });

  test('finds a pilot whatever the case of their address', async () => {
    const flightId = await publishPlan(FIRST, [{ email: ' Captain@Chocks.TEST' }]);
    expect((await storedFlight(flightId)).crewIds).toEqual([CAPTAIN.id]);
  });

  test('of 2,000 waypoints stores them all', async () => {
    const waypoints = Array.from({ length: 2000 }, (_, index) => {
      return {
        ident: `W${index}`,
        minutes: Math.floor(index / 4),
        latitude: 50.5,
        longitude: -3.5,
        level: 350,
        airway: 'N864',
      };
    });
    const flightId = await publishPlan(planXml({ waypoints }));
    expect((await currentPlan(flightId)).waypoints).toHaveLength(2000);
  });
});

describe('changing a flight', () => {
  test('a pilot who is taken off stays among those whose entries count', async () => {
    const flightId = await publishPlan(FIRST);
    await asOps('assign', { flightId, crew: [FIRST_OFFICER.email] });
    await asOps('unassign', { flightId, crew: [CAPTAIN.email] });
    expect(await storedFlight(flightId)).toMatchObject({
      crewIds: [FIRST_OFFICER.id],
      everCrewIds: [CAPTAIN.id, FIRST_OFFICER.id],
    });
  });

  test('its time of update rises even when the clock stands still', async () => {
    const flightId = await publishPlan(FIRST);
    const before = await storedFlight(flightId);
    await asOps('setCancelled', { flightId, isCancelled: true });
    expect((await storedFlight(flightId)).lastUpdatedUtc > before.lastUpdatedUtc).toBe(true);
  });

  test('a cancelled flight stays cancelled when its plan is published again', async () => {
    const flightId = await publishPlan(FIRST);
    await asOps('setCancelled', { flightId, isCancelled: true });
    await publishPlan(SECOND);
    expect((await storedFlight(flightId)).isCancelled).toBe(true);
  });

  test('a closed flight cannot be cancelled', async () => {
    const flightId = await publishPlan(FIRST);
    await closeAs(CAPTAIN, flightId);
    await expect(asOps('setCancelled', { flightId, isCancelled: true })).rejects.toThrow('is closed');
  });
});
