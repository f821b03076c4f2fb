import { screen } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, see, type } from '../../support/app';
import { openBriefing, publishFineDay, signOff } from '../../support/briefed-flight';
import { publishPlan, readReport } from '../../support/ground';
import { CAPTAIN, FIRST_OFFICER } from '../../support/people';
import { openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

async function onBlocksAs(pilot, role) {
  const flightId = await publishFineDay();
  const app = await openBriefing(flightId, { pilot });
  await signOff(role);
  await app.passTimeTo('13:20');
  await press('Trip');
  await press('Set current time for on-block');
  await press('Close flight');
  return async () => {
    await app.sent();
    return readReport(flightId);
  };
}

test('the captain can sign before the close', async () => {
  const report = await onBlocksAs(CAPTAIN, 'Captain');

  await press('Sign');
  await press('Sign as commander');

  expect(await report()).toMatchObject({
    closed: null,
    logSignature: { pilotName: CAPTAIN.name, signedUtc: at('13:20') },
  });
});

test('the captain signs by closing', async () => {
  const report = await onBlocksAs(CAPTAIN, 'Captain');

  await press('Close flight');
  await press('Close and send');

  expect(await report()).toMatchObject({ state: 'closed', logSignature: { pilotName: CAPTAIN.name } });
});

test('a first officer who closes it unsigned is told first, and the report says so', async () => {
  const report = await onBlocksAs(FIRST_OFFICER, 'First officer');

  await press('Close flight');
  await see(/^The captain has not signed the journey log/);
  await press('Close and send');

  expect((await report()).flags).toContainEqual({ level: 'caution', kind: 'closedUnsigned' });
});

test('a pilot’s role is remembered for their next flight', async () => {
  const flightId = await publishFineDay();
  const nextId = await publishPlan(planXml({ flightNumber: 'CK102', stdUtc: at('15:00') }));
  const app = await openBriefing(flightId);
  await signOff('First officer');

  await app.restart();
  await app.open(`/flights/${nextId}/sign-off`);

  expect(screen.getByRole('radio', { name: 'First officer' })).toBeChecked();
});

test('the journey log takes who flew, the persons on board and the nature of the flight', async () => {
  const { report } = await openTrip('log');

  await press(/^Persons on board/);
  await press('Takeoff flown by: Captain');
  await press('Landing flown by: First officer');
  await type('Persons on board', '156');
  await press('Nature of flight: Charter');
  await press('Save');

  expect((await report()).journey).toMatchObject({
    takeoffBy: 'Captain',
    landingBy: 'First officer',
    personsOnBoard: 156,
    nature: 'Charter',
  });
});
