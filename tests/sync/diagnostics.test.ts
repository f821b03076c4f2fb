import { FIRST_OFFICER } from '../support/people';
import { deadLink, flushPromises, signedInApp, workingLink } from '../support/test-app';

async function failOnceThenReconnect(app) {
  app.link = deadLink;
  app.recordUplift();
  await app.sync.drain();
  app.link = workingLink;
  await app.sync.refreshFlights();
  await flushPromises();
}

async function withDiagnosticsOn() {
  const app = await signedInApp();
  app.stores.sendsDiagnostics.save(true);
  return app;
}

test('nothing is sent until the pilot switches diagnostics on', async () => {
  const app = await signedInApp();
  await failOnceThenReconnect(app);
  expect(app.diagnostics).toEqual([]);
});

test('a report holds a rough position and failure counts, and nothing else', async () => {
  const app = await withDiagnosticsOn();
  await failOnceThenReconnect(app);
  expect(app.diagnostics).toEqual([
    { position: { latitude: 56, longitude: -3 }, failedAttempts: 1, failedJobs: 0 },
  ]);
});

test('without location the report goes all the same', async () => {
  const app = await withDiagnosticsOn();
  app.position = null;
  await failOnceThenReconnect(app);
  expect(app.diagnostics).toMatchObject([{ position: null, failedAttempts: 1 }]);
});

test('one pilot’s consent is not the next pilot’s', async () => {
  const app = await withDiagnosticsOn();
  await app.signIn(FIRST_OFFICER);
  await failOnceThenReconnect(app);
  expect(app.diagnostics).toEqual([]);
});
