import { tripLogOf } from '@/core/records/trip/trip-log';

import { FIRST_OFFICER } from '../support/people';
import { FLIGHT_ID, PLAN, REVISED_PLAN, signedInApp } from '../support/test-app';

const CLOSED = 'This flight is closed';
const NOTICE = {
  id: 'de-icing',
  title: 'De-icing',
  body: 'Pad 2',
  version: 'v1',
  publishedUtc: '2027-01-15T06:00:00.000Z',
  expiresUtc: null,
};

async function withNotice(notice) {
  const app = await signedInApp();
  app.ground.parts.opsNotices = [notice];
  await app.sync.refreshFlights();
  return app;
}

describe('a closed flight', () => {
  test('refuses a figure', async () => {
    const app = await signedInApp();
    app.close();
    expect(() => app.recordUplift()).toThrow(CLOSED);
  });

  test('refuses a new plan', async () => {
    const app = await signedInApp();
    app.close();
    expect(() => app.sync.importPlan(PLAN, FLIGHT_ID)).toThrow(CLOSED);
  });

  test('takes a note', async () => {
    const app = await signedInApp();
    app.close();
    const note = app.recordNote('Hotel bus at 14:00');
    expect(app.entries()).toContainEqual(note);
  });

  test('is closed for the other pilot too', async () => {
    const captain = await signedInApp();
    captain.close();
    await captain.sync.drain();
    const firstOfficer = await signedInApp(FIRST_OFFICER, captain.ground);
    expect(() => firstOfficer.recordUplift()).toThrow(CLOSED);
  });
});

test('a flight is not closed without its on-block time', async () => {
  const app = await signedInApp();
  expect(() => app.record({ kind: 'close' })).toThrow('Record the on-block time');
});

test('when one of several entries is refused, none is saved', async () => {
  const app = await signedInApp();
  const uplift = (value) => ({ kind: 'fuel', field: 'upliftKg', value });
  expect(() => app.sync.record(FLIGHT_ID, uplift(4200), uplift(-1))).toThrow();
  expect(app.jobs()).toEqual([]);
});

describe('sign-off', () => {
  test('is refused a second time', async () => {
    const app = await signedInApp();
    app.signOff();
    expect(() => app.signOff()).toThrow('already signed');
  });

  test('is refused for a notice that came only with the flight list', async () => {
    const app = await withNotice(NOTICE);
    expect(() => app.signOff()).toThrow('1 ops notice is unread');
  });

  test('is refused when only an earlier version of the notice was read', async () => {
    const app = await withNotice({ ...NOTICE, version: 'v2' });
    app.record({ kind: 'readMark', noticeId: NOTICE.id, version: 'v1', isRead: true }, null);
    expect(() => app.signOff()).toThrow('unread');
  });

  test('is not held up by a notice that has expired', async () => {
    const app = await withNotice({ ...NOTICE, expiresUtc: '2027-01-15T08:00:00.000Z' });
    app.signOff();
    expect(app.status().state).toBe('signedOff');
  });

  test('is needed again for a plan that was revised while the phone was offline', async () => {
    const app = await signedInApp();
    app.ground.publish(FLIGHT_ID, REVISED_PLAN);
    app.signOff();
    await app.sync.refreshFlights();
    expect(app.status().state).toBe('assigned');
  });
});

describe('a correction wins', () => {
  test('after the clock was set back', async () => {
    const app = await signedInApp();
    app.recordUplift(4200);
    await app.sync.drain();
    app.device.passMinutes(-90);
    app.launch();
    app.recordUplift(4300);
    expect(tripLogOf(app.entries()).upliftKg).toBe(4300);
  });

  test('over a figure from a phone whose clock is ahead', async () => {
    const captain = await signedInApp();
    captain.device.passMinutes(600);
    captain.recordUplift(4200);
    await captain.sync.drain();
    const firstOfficer = await signedInApp(FIRST_OFFICER, captain.ground);
    firstOfficer.recordUplift(4300);
    expect(tripLogOf(firstOfficer.entries()).upliftKg).toBe(4300);
  });
});
