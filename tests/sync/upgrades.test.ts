import { omit } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import { entrySchema } from '@/core/records/entries/entry-schema';
import { MAX_ATTEMPTS } from '@/sync/upload-queue';

import { FIRST_OFFICER } from '../support/people';
import { FLIGHT_ID, signedInApp } from '../support/test-app';

afterEach(() => jest.restoreAllMocks());

function changeStoredPlan(app, change) {
  const [[key, text]] = app.device.storage.plans;
  app.device.storage.plans.set(key, JSON.stringify(change(JSON.parse(text))));
  app.launch();
}

const storedPlan = (app) => app.stores.plans.get(FLIGHT_ID, app.status().revisionId);
const withoutCallSign = (revision) => ({
  ...revision,
  readerVersion: 1,
  plan: omit(revision.plan, ['callSign']),
});

test('a plan that was stored before a field existed opens without it', async () => {
  const app = await signedInApp();

  changeStoredPlan(app, withoutCallSign);

  expect(storedPlan(app).plan).toMatchObject({ callSign: null, blockFuelKg: 12_000 });
});

test('a plan from an older reader gains the new field at the next refresh', async () => {
  const app = await signedInApp();
  changeStoredPlan(app, withoutCallSign);

  await app.sync.refreshFlights();

  expect(storedPlan(app).plan.callSign).toBe('CHK101');
});

test('an entry that the app could not read counts once it can, with no connection', async () => {
  const captain = await signedInApp();
  const entry = captain.recordUplift();
  await captain.sync.drain();
  const olderApp = jest.spyOn(entrySchema, 'safeParse').mockReturnValue({ success: false });
  const firstOfficer = await signedInApp(FIRST_OFFICER, captain.ground);
  const beforeUpdate = firstOfficer.entries();

  olderApp.mockRestore();
  firstOfficer.launch();

  expect([beforeUpdate, firstOfficer.entries()]).toEqual([[], [entry]]);
});

test('a job that waits for one side to be updated never fails', async () => {
  const app = await signedInApp();
  app.recordUplift();
  app.link = () => Promise.reject(new CallFailure('mismatch', 'Update the app'));

  for (let tries = 0; tries < 2 * MAX_ATTEMPTS; tries++) {
    app.device.passMinutes(60);
    await app.sync.drain();
  }

  expect(app.jobs()).toMatchObject([{ status: 'pending', failure: 'Update the app' }]);
});
