import { CallFailure } from '@/core/api/call-failure';
import { sendInBackground } from '@/sync/app-runtime';

import { at, fuelOver, timeOver } from '../support/trip-entries';
import { deadLink, FLIGHT_ID, PLAN, signedInApp, workingLink } from '../support/test-app';

async function failAttempts(app, count) {
  app.link = deadLink;
  for (let attempt = 0; attempt < count; attempt++) {
    app.device.passMinutes(60);
    await app.sync.drain();
  }
}

test('all the entries of one Save, and their jobs, are saved in one write', async () => {
  const app = await signedInApp();
  const writes = [];
  app.device.beforeWrite = (store) => writes.push(store);
  app.sync.record(FLIGHT_ID, timeOver('ALDER', at('11:20')), fuelOver('ALDER', 9700));
  expect(writes).toEqual(['outbox']);
});

test('a sent entry leaves the queue and stays in the flight', async () => {
  const app = await signedInApp();
  const entry = app.recordUplift();
  await app.sync.drain();
  app.launch();
  expect([app.jobs(), app.entries()]).toEqual([[], [entry]]);
});

test('no attempt is counted while offline', async () => {
  const app = await signedInApp();
  app.device.setOnline(false);
  app.recordUplift();
  await failAttempts(app, 3);
  expect(app.jobs()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test.each([
  [9, 'pending'],
  [10, 'failed'],
])('after %i attempts a job is %s', async (attempts, status) => {
  const app = await signedInApp();
  const entry = app.recordUplift();
  await failAttempts(app, attempts);
  expect(app.jobs()).toMatchObject([{ status, attempts, entry }]);
});

test('a failed job is not tried again by itself', async () => {
  const app = await signedInApp();
  app.recordUplift();
  await failAttempts(app, 12);
  expect(app.jobs()[0].attempts).toBe(10);
});

test('Retry sends a failed job', async () => {
  const app = await signedInApp();
  const entry = app.recordUplift();
  await failAttempts(app, 10);
  app.link = workingLink;
  await app.sync.retry([entry.id]);
  expect(app.ground.uploads.get(entry.id)).toEqual(entry);
});

test('Retry stops at the first job that gets no answer', async () => {
  const app = await signedInApp();
  const entries = [app.recordUplift(), app.recordNote('Stand 12')];
  app.link = jest.fn(deadLink);
  await app.sync.retry(entries.map(({ id }) => id));
  expect(app.link).toHaveBeenCalledTimes(1);
});

test('a refusal fails the job at once, with the reason', async () => {
  const app = await signedInApp();
  app.link = () => Promise.reject(new CallFailure('refused', 'Not yours'));
  app.recordUplift();
  await app.sync.drain();
  expect(app.jobs()).toMatchObject([{ status: 'failed', attempts: 1, failure: 'Not yours' }]);
});

test('a failed job blocks no other', async () => {
  const app = await signedInApp();
  app.recordUplift();
  await failAttempts(app, 10);
  app.link = workingLink;
  const note = app.recordNote('Stand 12');
  await app.sync.drain();
  expect([...app.ground.uploads.values()]).toEqual([note]);
});

test.each([
  [19, 3],
  [20, 4],
])('%i s after the third attempt and a restart, %i attempts have been made', async (seconds, attempts) => {
  const app = await signedInApp();
  app.recordUplift();
  await failAttempts(app, 3);
  app.launch();
  app.device.passMinutes(seconds / 60);
  await app.sync.drain();
  expect(app.jobs()[0].attempts).toBe(attempts);
});

test('a clock that is set back does not hold a job', async () => {
  const app = await signedInApp();
  app.recordUplift();
  await failAttempts(app, 1);
  app.link = workingLink;
  app.device.passMinutes(-600);
  await app.sync.drain();
  expect(app.jobs()).toEqual([]);
});

test('the close carries an entry whose own job failed', async () => {
  const app = await signedInApp();
  const uplift = app.recordUplift();
  await failAttempts(app, 10);
  app.link = workingLink;
  app.close();
  await app.sync.drain();
  expect(app.ground.uploads.get(uplift.id)).toEqual(uplift);
});

test('a flight shows no failed upload once its close has carried the entry', async () => {
  const app = await signedInApp();
  app.recordUplift();
  await failAttempts(app, 10);
  app.link = workingLink;
  app.close();
  await app.sync.drain();
  expect(app.status().upload).toBe('sent');
});

test('an unsent note does not make a received flight pending', async () => {
  const app = await signedInApp();
  app.close();
  await app.sync.drain();
  app.recordNote('Hotel bus at 14:00');
  expect(app.status().upload).toBe('sent');
});

test('the close carries no note', async () => {
  const app = await signedInApp();
  const note = app.recordNote('Private');
  await failAttempts(app, 10);
  app.link = workingLink;
  app.close();
  await app.sync.drain();
  expect(app.ground.uploads.has(note.id)).toBe(false);
});

test('a failed job that the ground turns out to have is sent after all', async () => {
  const app = await signedInApp();
  const entry = app.recordUplift();
  await failAttempts(app, 10);
  app.ground.uploads.set(entry.id, entry);
  app.link = workingLink;
  await app.sync.refreshFlights();
  expect(app.jobs()).toEqual([]);
});

test('a closed flight knows when the ground received it', async () => {
  const app = await signedInApp();
  app.close();
  await app.sync.drain();
  expect(app.status().flight.receivedUtc).toBe(app.ground.flights.get(FLIGHT_ID).receivedUtc);
});

test('a close that arrives before its import is tried again', async () => {
  const app = await signedInApp();
  const flightId = app.sync.importPlan(PLAN, null);
  app.close(flightId);
  app.link = (name, reachGround) => (name === 'sendImport' ? deadLink() : reachGround());
  await app.sync.drain();
  app.link = workingLink;
  app.device.passMinutes(1);
  await app.sync.drain();
  expect(app.ground.flights.get(flightId).receivedUtc).not.toBeNull();
});

test('the background task sends with no screen mounted', async () => {
  const app = await signedInApp();
  const entry = app.recordUplift();
  await sendInBackground({ ...app.services });
  expect(app.ground.uploads.has(entry.id)).toBe(true);
});

describe('while the app runs', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function runningWithUnsentEntry(prepare = async (_app) => {}) {
    const app = await signedInApp();
    app.recordUplift();
    await prepare(app);
    app.runtime.run();
    await jest.advanceTimersByTimeAsync(1);
    return app;
  }

  test('the queue drains on launch', async () => {
    expect((await runningWithUnsentEntry()).jobs()).toEqual([]);
  });

  test('the queue drains on reconnect', async () => {
    const app = await runningWithUnsentEntry(async ({ device }) => device.setOnline(false));
    app.device.setOnline(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.jobs()).toEqual([]);
  });

  test('a job does not sit out its wait after a change of network', async () => {
    const app = await runningWithUnsentEntry((waiting) => failAttempts(waiting, 8));
    app.link = workingLink;
    app.device.setOnline(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(app.jobs()).toEqual([]);
  });

  test('the queue drains on return, though its timer slept', async () => {
    const app = await runningWithUnsentEntry((waiting) => failAttempts(waiting, 8));
    app.link = workingLink;
    app.device.passMinutes(30);
    app.device.returnToApp();
    await jest.advanceTimersByTimeAsync(1);
    expect(app.jobs()).toEqual([]);
  });

  test('a job is tried again when its wait is over', async () => {
    const app = await runningWithUnsentEntry((waiting) => failAttempts(waiting, 1));
    app.link = workingLink;
    app.device.passMinutes(5 / 60);
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.jobs()).toEqual([]);
  });
});
