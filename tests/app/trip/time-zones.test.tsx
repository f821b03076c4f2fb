/** @jest-environment ./tests/support/time-zone-environment.js */
import { screen } from '@testing-library/react-native';

import { press } from '../../support/app';
import { enter, openTrip } from '../../support/trip-app';
import { at } from '../../support/trip-entries';

function actualTimes({ times, navLog }) {
  const { offBlockUtc, takeoffUtc, landingUtc } = times;
  return [offBlockUtc.actual, takeoffUtc.actual, navLog[1].ataUtc, landingUtc.actual];
}

describe.each([
  ['Pacific/Honolulu', 600],
  ['Europe/Stockholm', -60],
  ['Asia/Kathmandu', -345],
])('on a phone in %s', (zone, minutesBehindUtc) => {
  beforeEach(() => {
    globalThis.setTimeZone(zone);
    expect(new Date(at('12:00')).getTimezoneOffset()).toBe(minutesBehindUtc);
  });

  test('logs a flight across midnight UTC', async () => {
    const { app, stamp, report } = await openTrip('log', { plan: { stdUtc: at('23:00') }, now: at('23:00') });

    await enter(/^Off-block time/, { time: '2258' });
    await stamp('takeoff', at('23:12:40'));
    await app.setTime(at('06:00', 16));
    await enter(/^Landing time/, { time: '0210' });
    await press('NavLog');
    await enter(/^ALDER/, { time: '2356' });

    expect(screen.getByRole('button', { name: /^ALDER/ })).toHaveTextContent(/23:56Z−4 min/);
    expect(actualTimes(await report())).toEqual([at('22:58'), at('23:12'), at('23:56'), at('02:10', 16)]);
  });

  test('logs a flight that leaves 16 hours late', async () => {
    const { app, stamp, report } = await openTrip('log', { now: at('02:00', 16) });

    await enter(/^Off-block time/, { time: '0200' });
    await stamp('takeoff', at('02:15:40', 16));
    await app.setTime(at('06:00', 16));
    await enter(/^Landing time/, { time: '0512' });
    await press('NavLog');
    await enter(/^ALDER/, { time: '0300' });

    expect(screen.getByRole('button', { name: /^ALDER/ })).toHaveTextContent(/03:00Z\+960 min/);
    expect(actualTimes(await report())).toEqual(
      ['02:00', '02:15', '03:00', '05:12'].map((clock) => at(clock, 16)),
    );
  });
});
