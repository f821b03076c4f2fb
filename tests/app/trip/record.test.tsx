import { screen } from '@testing-library/react-native';

import { press, type, updateData } from '../../support/app';
import { openTrip } from '../../support/trip-app';
import { at, line } from '../../support/trip-entries';

async function withClearance() {
  const trip = await openTrip('log', { now: at('09:41:30') });
  await press('Add to record');
  await type('Details', 'GOSAM1D squawk 4421');
  await press('Save');
  return trip;
}

test('a clearance takes two taps and the typing', async () => {
  const { report } = await withClearance();

  expect((await report()).events).toMatchObject([
    { type: 'clearance', atUtc: at('09:41'), text: 'GOSAM1D squawk 4421' },
  ]);
});

test('a line keeps its time when its text is corrected the next day', async () => {
  const { app, report } = await withClearance();
  await app.setTime(at('10:30', 16));

  await press(/^09:41Z/);
  await type('Details', 'GOSAM1D squawk 4412');
  await press('Save');

  expect((await report()).events).toMatchObject([{ atUtc: at('09:41'), text: 'GOSAM1D squawk 4412' }]);
});

test('a line can be deleted', async () => {
  const { report } = await withClearance();

  await press(/^09:41Z/);
  await press('Delete this line');
  await press('Delete');

  expect((await report()).events).toEqual([]);
});

test('a mayday needs no typing, and is a warning on the ground', async () => {
  const { report } = await openTrip('log');

  await press('Add to record');
  await press('Kind: Mayday');
  await press('Save');

  expect((await report()).flags).toMatchObject([{ level: 'warning', event: { type: 'mayday' } }]);
});

test('the other pilot’s lines show with their name', async () => {
  const { firstOfficerSends } = await openTrip('log');
  await firstOfficerSends(line('atis', 'atis', at('07:50'), 'K 24 1013'));

  await updateData();

  expect(screen.getByRole('button', { name: /^07:50Z/ })).toHaveTextContent(/ATIS.*K 24 1013.*Tomás Okafor/);
});

test('a waypoint takes the level flown', async () => {
  const { report } = await openTrip('navlog', { now: at('11:00') });

  await press(/^ALDER/);
  await type('Level flown', '370');
  await press('Save');

  expect((await report()).navLog[1].flightLevel).toBe(370);
});

test('Direct to marks the waypoints that it bypasses', async () => {
  const { stamp } = await openTrip('log');
  await stamp('takeoff', at('10:15'));
  await press('NavLog');

  await press(/^CEDAR/);
  await press('Direct to CEDAR');

  expect(await screen.findAllByText('Bypassed')).toHaveLength(2);
});
