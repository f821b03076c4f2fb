import { isSessionEnding } from '@/store/sign-in-store';

import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { FLIGHT_ID, flushPromises, PLAN, signedInApp } from '../support/test-app';

const DAY = 1440;
const CACHE = ['flights', 'entries', 'status', 'plans', 'briefings'];
const cachedKeys = ({ device }) => CACHE.flatMap((name) => [...(device.storage[name]?.keys() ?? [])]);

describe('the seven days', () => {
  test.each([
    [7 * DAY - 1, true],
    [7 * DAY, false],
  ])(
    'a launch %i minutes after the server last accepted the session opens it: %s',
    async (minutes, opens) => {
      const app = await signedInApp();
      app.device.passMinutes(minutes);
      app.launch();
      expect(app.session !== null).toBe(opens);
    },
  );

  test('they start again whenever the server accepts the session', async () => {
    const app = await signedInApp();
    app.device.passMinutes(6 * DAY);
    await app.sync.refreshFlights();
    app.device.passMinutes(6 * DAY);
    app.launch();
    expect(app.session).not.toBeNull();
  });

  test.each([
    ['2027-01-20T07:59:00.000Z', false],
    ['2027-01-20T08:00:00.000Z', true],
  ])('notice is given from day five: at %s it is %s', (now, isGiven) => {
    expect(isSessionEnding('2027-01-15T08:00:00.000Z', now)).toBe(isGiven);
  });

  test('their end locks nobody out while the app stays in front', async () => {
    const app = await signedInApp();
    app.device.setOnline(false);
    jest.useFakeTimers();
    const stop = app.runtime.run();

    app.device.passMinutes(8 * DAY);
    jest.advanceTimersByTime(5 * 60_000);
    stop();
    jest.useRealTimers();
    app.recordUplift();

    expect(app.entries()).toHaveLength(1);
  });

  test('their end asks for sign-in on return', async () => {
    const app = await signedInApp();
    app.device.setOnline(false);
    const stop = app.runtime.run();
    app.device.passMinutes(8 * DAY);
    app.device.returnToApp();
    stop();
    expect(app.session).toBeNull();
  });

  test('their end deletes nothing', async () => {
    const app = await signedInApp();
    const entry = app.recordUplift();
    app.device.passMinutes(8 * DAY);
    app.launch();
    await app.runtime.signIn(CAPTAIN.email, CAPTAIN.password);
    expect([app.status().flight.id, app.entries()]).toEqual([FLIGHT_ID, [entry]]);
  });

  test('another pilot who signs in after their end sees nothing of the first', async () => {
    const app = await signedInApp();
    app.recordNote('Private');
    await app.sync.drain();
    app.device.passMinutes(8 * DAY);
    app.launch();
    await app.signIn(FIRST_OFFICER);
    expect(app.entries()).toEqual([]);
  });
});

describe('a disabled account', () => {
  async function disabledWithUnsentEntry() {
    const app = await signedInApp();
    app.recordUplift();
    app.ground.disabledIds.add(CAPTAIN.id);
    await app.sync.refreshFlights();
    return app;
  }

  test('spends no attempts', async () => {
    const app = await disabledWithUnsentEntry();
    await app.sync.drain();
    expect(app.jobs()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  test('is asked to sign in at the next launch', async () => {
    const app = await disabledWithUnsentEntry();
    app.launch();
    expect(app.session).toBeNull();
  });

  test('sends its work once it can sign in again', async () => {
    const app = await disabledWithUnsentEntry();
    app.ground.disabledIds.clear();
    await app.signIn();
    await app.sync.drain();
    expect(app.ground.uploads.size).toBe(1);
  });
});

describe('sign-out', () => {
  test('clears the cache', async () => {
    const app = await signedInApp();
    await app.sync.updateData(FLIGHT_ID);
    app.runtime.signOut();
    expect(cachedKeys(app)).toEqual([]);
  });

  test('leaves unsent work that the next pilot neither sees nor sends', async () => {
    const app = await signedInApp();
    app.recordUplift();
    app.runtime.signOut();
    await app.signIn(FIRST_OFFICER);
    await app.sync.drain();
    expect([app.entries(), app.jobs(), app.ground.uploads.size]).toEqual([[], [], 0]);
  });

  test('keeps an unsent import, with its file, for its owner', async () => {
    const app = await signedInApp();
    const flightId = app.sync.importPlan(PLAN, null);
    app.runtime.signOut();
    await app.signIn();
    await app.sync.drain();
    expect(app.ground.flights.get(flightId).crewIds).toEqual([CAPTAIN.id]);
  });

  test('stops an update that is under way from writing', async () => {
    const app = await signedInApp();
    let answer;
    app.link = (_, reachGround) => new Promise((resolve) => (answer = () => resolve(reachGround())));
    const update = app.sync.updateData(FLIGHT_ID);
    await flushPromises();
    app.runtime.signOut();
    answer();
    await update;
    expect(cachedKeys(app)).toEqual([]);
  });
});
