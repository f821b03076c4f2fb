import { screen, within } from '@testing-library/react-native';

import { planXml } from '../../../dev/demo/plan-xml';
import { press, type, updateData } from '../../support/app';
import { publishPlan, setGroundTime } from '../../support/ground';
import { AT_ALDER, figure, planWith } from '../../support/plan-details';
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

    expect(waypoint('ALDER')).toHaveTextContent(/10:56Z.*9,750/);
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

    expect(within(waypoint('ALDER')).getByLabelText('Expected 11:07Z')).toBeOnTheScreen();
  });

  test('shows a waypoint passed without an entry as not logged', async () => {
    await openTrip('navlog', { now: at('11:30') });

    await enter(/^BIRCH/, { time: '1145' });

    expect(waypoint('ALDER')).toHaveTextContent(/Not logged/);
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

    expect(waypoint('ALDER')).toHaveTextContent(/−1,800.*Below alternate plus final reserve \(2,100 kg\)/);
  });

  test('give the fuel expected at the destination, with the ETA', async () => {
    await openTrip('navlog', { now: at('11:05') });

    await enter(/^ALDER/, { fuel: '8000' });

    expect(screen.getByRole('button', { name: /^Expected at LPFR/ })).toHaveTextContent(
      /ETA 13:20Z.*2,000 kg/,
    );
  });

  test('show a shortfall on the Log too', async () => {
    await openTrip('navlog', { now: at('11:05') });
    await enter(/^ALDER/, { fuel: '8000' });

    await press('Log');

    expect(screen.getByText('Below alternate plus final reserve (2,100 kg)')).toBeOnTheScreen();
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

describe('the plan’s figures for a leg', () => {
  const xml = planWith({
    [AT_ALDER]: [
      '<Function>TopOfClimb</Function><Airway>UN57</Airway>',
      '<Tracks><SegmentTrack><Value type="magnetic" unit="deg">92</Value></SegmentTrack></Tracks>',
      figure('GroundDistance', 73, 'NM'),
      figure('MinimumSafeAltitude', 4320, 'ft'),
      figure('MinimumFuelOnBoard', 8100, 'kg'),
      figure('Tropopause', 36_100, 'ft'),
    ].join(''),
  });

  test('are in its row', async () => {
    await openTrip('navlog', { xml });

    expect(waypoint('ALDER')).toHaveTextContent(/UN57.*Top of climb.*092.*73.*044.*11:00Z.*9,800.*min 8,100/);
  });

  test('go on in its sheet', async () => {
    await openTrip('navlog', { xml });

    await press(/^ALDER/);

    expect(screen.getByLabelText('Tropopause, 36,100 ft')).toBeOnTheScreen();
  });
});
