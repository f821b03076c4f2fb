import { recalcBody } from '@/core/records/flight/recalculations';

import { FLIGHT_ID, PLAN, signedInApp, twoPilots } from '../support/test-app';
import { at } from '../support/trip-entries';

const SIGNATURE = { kind: 'logSignature' };

test('the journey log cannot be signed before on-block', async () => {
  const app = await signedInApp();

  expect(() => app.record(SIGNATURE)).toThrow('Record the on-block time before you sign');
});

test('a pilot whom ops rostered as first officer cannot sign it', async () => {
  const app = await signedInApp();
  app.stores.flights.save({
    ...app.stores.flights.get(FLIGHT_ID),
    crewRoles: { [app.stores.pilot.id]: 'First officer' },
  });
  app.recordTime('onBlockUtc', at('13:20'));

  expect(() => app.record(SIGNATURE)).toThrow('Only the captain signs');
});

test('a signature made unaware of the other pilot’s close still counts', async () => {
  const { ground, captain, firstOfficer, meet } = await twoPilots();
  firstOfficer.close();
  captain.device.passMinutes(5);
  captain.recordTime('onBlockUtc', at('13:20'));
  captain.record(SIGNATURE);

  await meet();

  expect(ground.report(FLIGHT_ID)).toMatchObject({ state: 'closed', closedUnsigned: false });
});

test('two fuel orders made unaware of each other show as a difference', async () => {
  const { ground, captain, firstOfficer, meet } = await twoPilots();
  const revision = { ...PLAN.document, revisionId: captain.status().revisionId };
  const order = (blockFuelKg) => recalcBody({ zfwKg: 60_000, blockFuelKg, taxiFuelKg: 200 }, revision);
  captain.record(order(13_000));
  firstOfficer.record(order(12_200));

  await meet();

  expect(ground.report(FLIGHT_ID)).toMatchObject({
    fuelOrder: { blockFuelKg: 12_200 },
    disagreements: [[{ blockFuelKg: 12_200 }, { blockFuelKg: 13_000 }]],
  });
});
