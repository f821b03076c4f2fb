import { opsFlightId } from '@/core/records/flight/flight-record';
import { flagCopies } from '@/core/records/report/copies';
import { reportTotals } from '@/core/records/report/totals';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { at, fuel } from '../support/trip-entries';
import { memoryGround } from '../support/memory-ground';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { FLIGHT_ID, PLAN, planFile, REVISED_PLAN, signedInApp, twoPilots } from '../support/test-app';

const OPS_ID = opsFlightId(PLAN.document.header);

const ofpAt = (ofpNumber: string, time: string) => planFile({ ofpNumber, computedUtc: at(time) });
const flownOfp = (app, flightId = FLIGHT_ID) =>
  app.stores.plans.get(app.status(flightId).flight.id, app.status(flightId).revisionId).plan.ofpNumber;

describe('with OFP 3 published', () => {
  async function unawareOfOfp3() {
    const ground = memoryGround();
    ground.publish(FLIGHT_ID, ofpAt('1', '05:00'), [CAPTAIN.id]);
    const app = await signedInApp(CAPTAIN, ground);
    ground.publish(FLIGHT_ID, ofpAt('3', '07:00'));
    return app;
  }

  test('OFP 2 that was imported later gives way to it', async () => {
    const app = await unawareOfOfp3();
    app.sync.importPlan(ofpAt('2', '06:00'), FLIGHT_ID);
    await app.sync.updateData(FLIGHT_ID);
    expect(flownOfp(app)).toBe('3');
  });

  test.each([
    ['2', '06:00', 'older'],
    ['3', '07:00', 'same'],
    ['4', '07:30', 'newer'],
  ])('OFP %s from %s is known to be %s', async (number, time, fileIs) => {
    const app = await unawareOfOfp3();
    await app.catchUp();
    expect(app.sync.findDuplicate(ofpAt(number, time)).fileIs).toBe(fileIs);
  });
});

describe.each(['before', 'after'])('an import that reaches the ground %s ops publish the flight', (when) => {
  async function joined() {
    const app = await signedInApp(CAPTAIN, memoryGround());
    const importedId = app.sync.importPlan(PLAN, null);
    app.signOff(importedId);
    app.record(fuel('upliftKg', 4200), importedId);
    if (when === 'before') await app.catchUp();
    app.ground.publish(OPS_ID, PLAN, [CAPTAIN.id, FIRST_OFFICER.id]);
    await app.catchUp();
    return { app, importedId };
  }

  test('becomes one flight with it', async () => {
    const { app } = await joined();
    expect(app.stores.flights.all()).toMatchObject([{ id: OPS_ID }]);
  });

  test('keeps its sign-off', async () => {
    const { app } = await joined();
    expect(app.status(OPS_ID).state).toBe('signedOff');
  });

  test('gives its entries to the other pilot', async () => {
    const { app } = await joined();
    const firstOfficer = await signedInApp(FIRST_OFFICER, app.ground);
    expect(tripLogOf(firstOfficer.counted(OPS_ID)).upliftKg).toBe(4200);
  });

  test('gets ops’ next revision on a screen that is still open', async () => {
    const { app, importedId } = await joined();
    app.ground.publish(OPS_ID, ofpAt('2', '09:00'));
    await app.catchUp();
    expect(flownOfp(app, importedId)).toBe('2');
  });
});

test('an import keeps its briefing when it joins the flight', async () => {
  const app = await signedInApp(CAPTAIN, memoryGround());
  await app.sync.updateData(app.sync.importPlan(PLAN, null));
  app.ground.publish(OPS_ID, PLAN, [CAPTAIN.id]);
  await app.catchUp();
  expect(app.status(OPS_ID).state).toBe('briefed');
});

test('Replace is offered for the flight that is still on, and not its cancelled twin', async () => {
  const app = await signedInApp();
  app.ground.setCancelled(FLIGHT_ID, true);
  const importedId = app.sync.importPlan(PLAN, null);
  await app.catchUp();
  expect(app.sync.findDuplicate(REVISED_PLAN).flight.id).toBe(importedId);
});

test('a file that both pilots import and close is flagged, and counted once', async () => {
  const { captain, firstOfficer, ground, meet } = await twoPilots(memoryGround());
  for (const app of [captain, firstOfficer]) {
    const flightId = app.sync.importPlan(PLAN, null);
    app.record(fuel('upliftKg', 4200), flightId);
    app.close(flightId);
  }
  await meet();
  const reports = flagCopies([...ground.flights.keys()].map(ground.report));
  expect(reports[0].flags).toContainEqual(expect.objectContaining({ kind: 'separateCopies' }));
  expect(reportTotals(reports)).toMatchObject({ flights: 1, upliftKg: 4200 });
});
