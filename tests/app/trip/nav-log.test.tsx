import { screen } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, type, updateData } from '../../support/app';
import { publishPlan, setGroundTime } from '../../support/ground';
import { enter, openTrip } from '../../support/trip-app';
import { at, fuelOver } from '../../support/trip-entries';

function waypoint(ident) {
  return screen.getByRole('button', { name: new RegExp(`^${ident}`) });
}

async function airborne(options) {
  const trip = await openTrip('log', options);
  await trip.stamp('off-block', at('10:05'));
  await trip.stamp('takeoff', at('10:22'));
  return trip;
}

describe('recording a waypoint', () => {
  test('acceptance 8: an ATA of 10:56 against an ETO of 11:00 shows −4 min', async () => {
    await openTrip('navlog', { now: at('11:30') });

    await enter(/^ALDER/, { time: '1056' });

    expect(screen.getByLabelText('Estimated 11:00Z')).toBeOnTheScreen();
    expect(screen.getByText('\u22124 min')).toBeOnTheScreen();
  });

  test('takes three taps and the fuel digits', async () => {
    const { app, report } = await airborne();
    await app.setTime(at('11:06:30'));

    await press('NavLog');
    await press(/^ALDER/);
    expect(screen.getByLabelText('Fuel on board')).toHaveProp('autoFocus', true);
    await type('Fuel on board', '9700');
    await press('Save');

    expect((await report()).navLog[1]).toMatchObject({ ident: 'ALDER', ataUtc: at('11:06'), fobKg: 9700 });
  });

  test('keeps the recorded time when the fuel is corrected later', async () => {
    const { app } = await openTrip('navlog', { now: at('11:30') });
    await enter(/^ALDER/, { time: '1056', fuel: '9700' });
    await app.setTime(at('11:30'));

    await enter(/^ALDER/, { fuel: '9750' });

    expect(waypoint('ALDER')).toHaveTextContent(/10:56Z.*9,750 kg/);
  });

  test('can be cleared', async () => {
    const { report } = await openTrip('navlog', { now: at('11:30') });
    await enter(/^ALDER/, { time: '1056', fuel: '9700' });

    await press(/^ALDER/);
    await press('Clear time and fuel');
    await press('Clear');

    expect((await report()).navLog[1]).toMatchObject({ ataUtc: null, fobKg: null });
  });
});

describe('the timeline', () => {
  test('revises the estimates after takeoff', async () => {
    await airborne();

    await press('NavLog');

    expect(waypoint('ALDER')).toHaveTextContent(/Revised 11:07Z/);
  });

  test('shows a waypoint passed without an entry as skipped', async () => {
    await openTrip('navlog', { now: at('11:30') });

    await enter(/^BIRCH/, { time: '1145' });

    expect(waypoint('ALDER')).toHaveTextContent(/Skipped/);
  });

  test('still lists an actual whose waypoint a new plan has dropped', async () => {
    await openTrip('navlog', { now: at('11:30') });
    await enter(/^ALDER/, { time: '1056' });
    const waypoints = ['EGPH', 'DELTA', 'LPFR'].map((ident, index) => ({ ident, minutes: index * 90 }));

    setGroundTime(at('11:10'));
    await publishPlan(planXml({ ofpNumber: '2', computedUtc: at('11:05'), waypoints }));
    await updateData();

    expect(waypoint('ALDER')).toHaveTextContent(/Not in this plan.*10:56Z/);
  });
});

describe('fuel checks', () => {
  test('caution when the fuel expected at landing is below alternate plus final reserve', async () => {
    await openTrip('navlog', { now: at('11:30') });

    await enter(/^ALDER/, { fuel: '8000' });

    expect(waypoint('ALDER')).toHaveTextContent(
      /−1,800 kg.*At landing 2,000 kg.*Below alternate plus final reserve \(2,100 kg\)/,
    );
  });

  test('ask for a new one when the plan no longer has the waypoint of the last', async () => {
    const { firstOfficerSends } = await openTrip('navlog', { now: at('11:30') });
    await firstOfficerSends(fuelOver('OAKEN', 5000));

    await updateData();

    expect(screen.getByText('Check the fuel against the new plan')).toBeOnTheScreen();
  });

  test('show the time since the last one', async () => {
    const { app } = await openTrip('navlog', { now: at('11:30') });
    await enter(/^ALDER/, { time: '1100', fuel: '9800' });

    await app.setTime(at('11:35'));

    expect(screen.getByText('Last check 35 min ago')).toBeOnTheScreen();
  });

  test.each([
    ['Correct it', null],
    ['Save anyway', 980],
  ])('ask about a dropped digit, and "%s" records %s', async (answer, fobKg) => {
    const { report } = await openTrip('navlog', { now: at('11:30') });

    await enter(/^ALDER/, { fuel: '980' });
    await press(answer);

    expect((await report()).navLog[1].fobKg).toBe(fobKg);
  });
});
