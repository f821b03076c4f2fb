import { describeFlag } from '@/core/records/report/report-wording';

import { at } from '../support/trip-entries';
import { CAPTAIN } from '../support/people';
import { FLIGHT_ID, signedInApp, twoPilots } from '../support/test-app';

const REMOVED = at('08:30');

async function withCaptainTakenOff() {
  const crew = await twoPilots();
  crew.ground.unassign(FLIGHT_ID, CAPTAIN.id, REMOVED);
  return crew;
}

describe('a pilot who was taken off, and flies on unaware,', () => {
  async function closedByFormerCaptain() {
    const crew = await withCaptainTakenOff();
    crew.captain.device.now = at('13:30');
    crew.captain.close();
    await crew.meet();
    return crew;
  }

  test('does not close the flight for its real crew', async () => {
    const { firstOfficer, ground } = await closedByFormerCaptain();
    expect([firstOfficer.status().state, ground.report(FLIGHT_ID).state]).toEqual(['assigned', 'assigned']);
  });

  test('has each entry listed in the report', async () => {
    const { ground } = await closedByFormerCaptain();
    expect(ground.report(FLIGHT_ID).flags.map((flag) => describeFlag(flag, 'kg'))).toEqual([
      'Not counted: On-block: 15 Jan 13:20Z (Freya Lindqvist, who had been taken off the flight)',
      'Not counted: Flight closed (Freya Lindqvist, who had been taken off the flight)',
    ]);
  });

  test('has it all count once ops assign them again', async () => {
    const { ground } = await closedByFormerCaptain();
    ground.assign(FLIGHT_ID, CAPTAIN.id);
    expect(ground.report(FLIGHT_ID)).toMatchObject({ state: 'closed', listedEntries: [] });
  });
});

describe('what a pilot recorded before being taken off', () => {
  test('fills a field that the present crew left blank', async () => {
    const { captain, ground, meet } = await withCaptainTakenOff();
    captain.recordUplift(4200);
    await meet();
    expect(ground.report(FLIGHT_ID).fuel.upliftKg).toBe(4200);
  });

  test('gives way to the present crew’s figure, even an earlier one', async () => {
    const { captain, firstOfficer, ground, meet } = await withCaptainTakenOff();
    firstOfficer.recordUplift(5000);
    captain.device.passMinutes(10);
    captain.recordUplift(4200);
    await meet();
    expect(ground.report(FLIGHT_ID)).toMatchObject({
      fuel: { upliftKg: 5000 },
      listedEntries: [{ entry: { value: 4200 } }],
    });
  });
});

describe('a pilot who knows that they were taken off', () => {
  test('can record no more on the flight', async () => {
    const { captain, meet } = await withCaptainTakenOff();
    await meet();
    expect(() => captain.recordUplift()).toThrow('no longer on this flight’s crew');
  });

  test('still has the flight and their notes after signing out and in', async () => {
    const { captain, meet } = await withCaptainTakenOff();
    const note = captain.recordNote('Stand 12');
    await meet();
    captain.runtime.signOut();
    await captain.signIn();
    expect([captain.status().isReassigned, captain.entries()]).toEqual([true, [note]]);
  });

  test('gets nothing that the present crew record', async () => {
    const { captain, firstOfficer, meet } = await withCaptainTakenOff();
    firstOfficer.recordUplift();
    await meet();
    expect(captain.entries()).toEqual([]);
  });
});

test('a flight that is cancelled, given to others and reinstated shows as reassigned', async () => {
  const app = await signedInApp();
  app.ground.setCancelled(FLIGHT_ID, true);
  await app.catchUp();
  app.ground.unassign(FLIGHT_ID, CAPTAIN.id);
  app.ground.setCancelled(FLIGHT_ID, false);
  await app.catchUp();
  expect(app.status()).toMatchObject({ isReassigned: true, flight: { isCancelled: false } });
});
