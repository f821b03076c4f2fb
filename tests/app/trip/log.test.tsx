import { screen } from '@testing-library/react-native';

import { press, type, updateData } from '../../support/app';
import { FIRST_OFFICER } from '../../support/people';
import { enter, openTrip } from '../../support/trip-app';
import { at, fuel, time } from '../../support/trip-entries';

describe('stamping a time', () => {
  test('acceptance 7: takeoff stamped at 10:15:42 is stored as 10:15', async () => {
    const { stamp, report } = await openTrip('log');
    await stamp('off-block', at('10:00'));

    await stamp('takeoff', at('10:15:42'));

    expect(screen.getByLabelText('Takeoff time, 10:15Z')).toBeOnTheScreen();
    expect((await report()).times.takeoffUtc.actual).toBe('2027-01-15T10:15:00.000Z');
  });

  test('moves the flight to in progress at off-block, signed or not', async () => {
    const { stamp, report } = await openTrip('log');

    await stamp('off-block', at('10:00'));

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(await report()).toMatchObject({ state: 'inProgress', leftUnsigned: true });
  });

  test('takes two taps from any other section', async () => {
    const { app, stamp } = await openTrip('log');
    await stamp('off-block', at('10:00'));
    await press('Briefing');
    await app.setTime(at('10:17'));

    await press('Trip');
    await press('Set current time for takeoff');

    expect(screen.getByLabelText('Landing is next')).toBeOnTheScreen();
  });

  test.each([
    ['Keep 10:00Z', '10:00Z'],
    ['Replace with 10:07Z', '10:07Z'],
  ])('asks before overwriting, and "%s" leaves %s', async (answer, shown) => {
    const { stamp } = await openTrip('log');
    await stamp('off-block', at('10:00'));

    await stamp('off-block', at('10:07'));
    await press(answer);

    expect(screen.getByLabelText(`Off-block time, ${shown}`)).toBeOnTheScreen();
  });
});

describe('the order of the times', () => {
  test('refuses a stamp that is out of order', async () => {
    const { stamp } = await openTrip('log');
    await stamp('takeoff', at('10:15'));

    await stamp('off-block', at('10:20'));

    expect(await screen.findByText("Off-block can't be after takeoff (15 Jan 10:15Z)")).toBeOnTheScreen();
    expect(screen.getByLabelText('Off-block time, not recorded')).toBeOnTheScreen();
  });

  test('refuses a typed time that is out of order', async () => {
    const { stamp, report } = await openTrip('log');
    await stamp('off-block', at('10:05'));

    await enter(/^Landing time/, { time: '1004', fuel: '3800' });

    expect(screen.getByText("Landing can't be before off-block (15 Jan 10:05Z)")).toBeOnTheScreen();
    expect((await report()).times.landingUtc.actual).toBeNull();
  });
});

describe('a plan that is flown days after its date', () => {
  test('moves the typed times to the day of a stamp', async () => {
    const { stamp, report } = await openTrip('log', { now: at('10:00', 18) });
    await enter(/^Off-block time/, { time: '1005' });
    await enter(/^On-block time/, { time: '1325' });

    await stamp('takeoff', at('10:20', 18));
    await press('Move and save');

    expect((await report()).times).toMatchObject({
      offBlockUtc: { actual: at('10:05', 18) },
      takeoffUtc: { actual: at('10:20', 18) },
      onBlockUtc: { actual: at('13:25', 18) },
    });
  });

  test('moves them with a time whose date is changed', async () => {
    const { report } = await openTrip('log', { now: at('10:00', 18) });
    await enter(/^Off-block time/, { time: '1005' });
    await press(/^On-block time/);
    await type('Actual time (UTC)', '1325');

    await press('A day later');
    await press('Save');
    await press('Save anyway');

    expect(await report()).toMatchObject({
      times: { offBlockUtc: { actual: at('10:05', 16) } },
      blockMinutes: { actual: 200 },
    });
  });
});

describe('typing', () => {
  test('lets the date of a time be changed', async () => {
    const { report } = await openTrip('log', { now: at('10:00', 16) });
    await press(/^Off-block time/);
    await type('Actual time (UTC)', '0930');

    await press('A day later');
    await press('Save');

    expect((await report()).times.offBlockUtc.actual).toBe(at('09:30', 16));
  });

  test('records off-block fuel without an off-block time', async () => {
    const { report } = await openTrip('log');

    await enter(/^Off-block fuel/, { fuel: '12100' });

    expect(await report()).toMatchObject({ state: 'assigned', fuel: { offBlockKg: { actual: 12100 } } });
  });

  test('cautions at once when off-block fuel would not leave the reserves', async () => {
    await openTrip('log');

    await enter(/^Off-block fuel/, { fuel: '10200' });

    expect(screen.getByText('Below alternate plus final reserve (2,100 kg)')).toBeOnTheScreen();
  });

  test('flags a typed fuel used that differs from the gauges', async () => {
    await openTrip('log');
    await enter(/^Off-block fuel/, { fuel: '12100' });
    await enter(/^On-block fuel/, { fuel: '3700' });

    await press(/^Fuel used/);
    await type('Fuel used', '8450');
    await press('Save');

    expect(screen.getByText('Fuel used was typed, and the gauges give 8,400 kg')).toBeOnTheScreen();
  });
});

describe('two pilots', () => {
  test('shows the other pilot’s time with their name', async () => {
    const { firstOfficerSends } = await openTrip('log');
    await firstOfficerSends(time('offBlockUtc', at('10:03')));

    await updateData();

    expect(screen.getByLabelText('Off-block time, 10:03Z')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Recorded by ${FIRST_OFFICER.name}`)).toBeOnTheScreen();
  });

  test('does not hide a figure that this phone has yet to see behind a blank field', async () => {
    const { firstOfficerSends, report } = await openTrip('log', { now: at('10:05') });
    await firstOfficerSends(fuel('fobOffBlockKg', 12100));

    await enter(/^Off-block time/, { time: '1003' });

    expect((await report()).fuel.offBlockKg.actual).toBe(12100);
  });
});
