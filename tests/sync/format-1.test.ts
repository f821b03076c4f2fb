import { attempt, omit, range } from 'es-toolkit';

import { minimaInUse, opsNoticesInForce } from '@/core/records/entries/personal';
import { signOffBy } from '@/core/records/flight/sign-off';
import { flightReport } from '@/core/records/report/flight-report';
import { readSnapshot } from '@/core/review/snapshot';
import { readDrawing } from '@/scratch-pad/drawing';
import { draftNotes, notesOf } from '@/scratch-pad/notes';

import stored from '../fixtures/format-1/phone.json';
import { CAPTAIN } from '../support/people';
import { FLIGHT_ID, flushPromises, testApp } from '../support/test-app';

// A phone's storage as format 1 wrote it, with every kind of record. Every later version must open it whole.
function storedPhone() {
  const app = testApp();
  for (const [store, records] of Object.entries(stored))
    app.device.storage[store] = new Map(Object.entries(records));
  return app;
}

function openStoredPhone() {
  const app = storedPhone();
  app.launch();
  return Object.assign(app, { revision: app.stores.plans.get(FLIGHT_ID, app.status().revisionId) });
}

test('the session and the preferences open', () => {
  const { stores, runtime } = openStoredPhone();
  expect([stores.pilot.id, runtime.stores.preferences.get().appearance]).toEqual([CAPTAIN.id, 'dark']);
});

test('the flight opens with its plan and its log, sent and unsent', () => {
  const app = openStoredPhone();
  expect(
    flightReport({ flight: app.status().flight, revisions: [app.revision], entries: app.entries() }),
  ).toMatchObject({
    state: 'closed',
    blockMinutes: { actual: 175 },
    fuel: { offBlockKg: { planned: 12000, actual: 12050 } },
    delays: [{ code: '93', minutes: 25, remark: 'Late inbound' }],
    navLog: expect.arrayContaining([
      expect.objectContaining({ ident: 'ALDER', ataUtc: '2027-01-15T11:21:00.000Z', fobKg: 9750 }),
    ]),
    journey: { arrivalIcao: 'LEZL', remarks: 'Diverted for fog' },
  });
});

test('the sign-off opens with what was signed', () => {
  const app = openStoredPhone();
  const { recalcId, itemsJson } = signOffBy(app.entries(), CAPTAIN.id, app.revision.revisionId);
  expect(app.entries().find(({ id }) => id === recalcId).towKg).toBe(72300);
  expect(readSnapshot(itemsJson).items).toContainEqual(
    expect.objectContaining({ label: 'runway 10/28 closed' }),
  );
});

test('the briefing opens', () => {
  const app = openStoredPhone();
  expect(app.stores.briefings.briefingOf(app.revision)).toMatchObject({
    weather: [{ type: 'METAR', visibilityM: 1200 }, { type: 'TAF' }],
    notices: [{ number: 'A0001/27' }, { number: 'A0002/27' }],
    sigmets: [{ fir: 'LPPC' }],
    charts: [{ title: 'Wind FL340' }],
    coverage: [{ place: 'LPFR', isComplete: true }],
  });
});

test('the age of the briefing opens', () => {
  const { parts } = openStoredPhone().stores.briefings.statusOf(FLIGHT_ID);
  expect(parts.weather.fetchedUtc).toBe('2027-01-15T08:00:00.000Z');
});

test('ops notices open with their read marks', () => {
  const app = openStoredPhone();
  const notices = opsNoticesInForce(app.stores.company.opsNotices(), app.entries(CAPTAIN.id), app.device.now);
  expect(notices).toMatchObject([{ title: 'De-icing', isRead: true }]);
});

test('minima open', () => {
  const app = openStoredPhone();
  expect(minimaInUse(app.stores.company.minima(), app.entries(CAPTAIN.id))).toMatchObject([
    { scope: 'company', redVisM: 600 },
    { scope: 'user', redVisM: 900 },
  ]);
});

test('notes open', () => {
  const notes = notesOf(openStoredPhone().entries());
  expect(notes.map((note) => note.text ?? readDrawing(note.strokesJson).strokes)).toEqual([
    [{ tool: 'pen', points: [10, 20, 30, 40] }],
    'Stand 12',
  ]);
});

test('a draft opens', () => {
  expect(draftNotes(openStoredPhone().stores.drafts.state.getState(), FLIGHT_ID)).toMatchObject([
    { text: 'Hotel bus at' },
  ]);
});

test('all the unsent work can be sent, an imported plan included', async () => {
  const app = openStoredPhone();
  const storedIds = Object.values(stored.outbox).map((job) => JSON.parse(job).id);
  await app.sync.retry(storedIds);
  expect([...app.ground.uploads.keys()]).toEqual(expect.arrayContaining(storedIds));
});

test('no record is damaged', async () => {
  const app = openStoredPhone();
  app.entries();
  await flushPromises();

  expect(app.runtime.stores.damage.state.getState().records).toEqual([]);
});

test('a kill at any write of the migration ends the same as no kill', () => {
  const storageOf = ({ device }) => omit(device.storage, ['log']);
  const undisturbed = storedPhone();
  undisturbed.device.beforeWrite = jest.fn();
  undisturbed.launch();

  for (const writesBeforeKill of range(undisturbed.device.beforeWrite.mock.calls.length)) {
    const app = storedPhone();
    let writes = 0;
    app.device.beforeWrite = () => {
      if (writes++ >= writesBeforeKill) throw new Error('The app was killed');
    };
    attempt(() => app.launch());
    app.device.beforeWrite = () => {};
    app.launch();

    expect(storageOf(app)).toEqual(storageOf(undisturbed));
  }
});

test('entries that format 1 skipped are asked for again', () => {
  const { cursors } = openStoredPhone().stores;

  expect([cursors.entries.ids(), cursors.flights.get()]).toEqual([[], null]);
});

test('a job that a newer ground refused is tried again unasked', () => {
  const app = storedPhone();
  const { outbox } = app.device.storage;
  outbox.set(
    'captain/id-15',
    JSON.stringify({ ...JSON.parse(outbox.get('captain/id-15')), status: 'failed' }),
  );

  app.launch();

  expect(app.jobs().find(({ id }) => id === 'id-15').status).toBe('pending');
});
