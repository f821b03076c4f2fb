import { screen } from '@testing-library/react-native';
import { press, see, updateData } from '../../support/app';
import { publish, runwayClosure, taf } from '../../support/briefed-flight';
import { enter, openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

// On the Log, after a check 100 kg under plan
async function overCedar() {
  const trip = await openTrip('navlog', { now: at('12:30') });
  await enter(/^CEDAR/, { fuel: '5700' });
  await press('Log');
  return trip;
}

test('the time left to hold is one tap from the Log, offline', async () => {
  const { app } = await overCedar();
  await app.setOnline(false);
  await app.setTime(at('12:42'));

  await press(/^Expected at LPFR/);

  expect(screen.getByLabelText('LEZL, Holding left, 48 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('LEZL, Leave by, 14:03Z')).toBeOnTheScreen();
  await see(/^An estimate from the check at CEDAR, 12 min ago/);
});

test('an alternate shows its forecast and closures for when the flight would get there', async () => {
  await overCedar();
  await publish(
    taf('LEZL', 'CAVOK FM151400 24005KT 0300 FG VV001'),
    runwayClosure(1, { place: 'LEZL', from: '2701151500' }),
  );
  await updateData();

  await press(/^Expected at LPFR/);

  await see(/^TAF 13:40Z.*Red$/);
  await see(/^LEZL runway 10\/28 closed/);
});

test('Divert sets the arrival airport, and the NavLog leaves the old destination', async () => {
  const { report } = await overCedar();
  await press(/^Expected at LPFR/);

  await press('Divert to LEZL');
  await press('Divert');

  await press('NavLog');
  await see('Expected at LEZL · ETA 13:40Z');
  expect(screen.queryByText('LPFR')).toBeNull();
  expect((await report()).journey.arrivalIcao).toBe('LEZL');
});

test('an overdue check is cautioned as time passes', async () => {
  const { app } = await overCedar();

  await app.setTime(at('13:01'));

  await see('Fuel check overdue');
});
