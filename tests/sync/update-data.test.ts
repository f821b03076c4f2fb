import { CallFailure } from '@/core/api/call-failure';
import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { UNFINISHED } from '@/store/part-store';

import { CAPTAIN } from '../support/people';
import {
  deadLink,
  FLIGHT_ID,
  flushPromises,
  groundWithFlight,
  PLAN,
  planFile,
  REVISED_PLAN,
  signedInApp,
  testApp,
  workingLink,
} from '../support/test-app';

const DAY = 1440;

function publishCharts(app, versionsById) {
  app.ground.parts.charts = Object.entries(versionsById).map(([id, version]) => {
    app.ground.files.set(version, new Uint8Array(3));
    return {
      id,
      version,
      flightId: FLIGHT_ID,
      kind: 'sigWx',
      title: id,
      format: 'png',
      sizeBytes: 3,
      publishedUtc: app.device.now,
    };
  });
}

const storedFiles = (app) => [...app.device.files.keys()].map((path) => path.split('/')[1]);
const status = (app) => app.stores.briefings.statusOf(FLIGHT_ID);

async function updatedWithChart() {
  const app = await signedInApp();
  publishCharts(app, { winds: 'a1' });
  await app.sync.updateData(FLIGHT_ID);
  return app;
}

test('a flight is not briefed while one part fails', async () => {
  const app = await signedInApp();
  app.ground.parts.sigmets = null;
  await app.sync.updateData(FLIGHT_ID);
  expect(app.status().state).toBe('assigned');
});

test('a briefed flight stays briefed when a later update fails', async () => {
  const app = await updatedWithChart();
  app.link = deadLink;
  await app.sync.updateData(FLIGHT_ID);
  expect(app.status().state).toBe('briefed');
});

test('a failed part keeps the time of its last fetch, and the others move on', async () => {
  const app = await updatedWithChart();
  app.ground.parts.sigmets = null;
  app.device.passMinutes(30);
  await app.sync.updateData(FLIGHT_ID);
  expect(status(app).parts).toMatchObject({
    sigmets: { isStale: true, fetchedUtc: '2027-01-15T08:00:00.000Z' },
    weather: { isStale: false, fetchedUtc: '2027-01-15T08:30:00.000Z' },
  });
});

test('an update brings a plan that ops have revised, and briefs it', async () => {
  const app = await updatedWithChart();
  app.ground.publish(FLIGHT_ID, REVISED_PLAN);
  await app.sync.updateData(FLIGHT_ID);
  expect(app.status()).toMatchObject({ revisionId: 'revision-2', state: 'briefed' });
});

test('an update sends an unsent import first', async () => {
  const app = await signedInApp();
  const flightId = app.sync.importPlan(PLAN, null);
  await app.sync.updateData(flightId);
  expect(app.status(flightId).state).toBe('briefed');
});

test('an update that is refused finds that the flight was reassigned', async () => {
  const app = await signedInApp();
  app.ground.unassign(FLIGHT_ID, CAPTAIN.id);
  await app.sync.updateData(FLIGHT_ID);
  expect(app.status().isReassigned).toBe(true);
});

describe('chart files', () => {
  test('one that the phone has is not fetched again', async () => {
    const app = await updatedWithChart();
    app.link = jest.fn(app.link);
    await app.sync.updateData(FLIGHT_ID);
    expect(app.link.mock.calls.map(([name]) => name)).toEqual(['fetchTripData']);
  });

  test('a new file replaces the earlier one', async () => {
    const app = await updatedWithChart();
    publishCharts(app, { winds: 'a2' });
    const { failedParts } = await app.sync.updateData(FLIGHT_ID);
    expect([failedParts, storedFiles(app)]).toEqual([[], ['a2.png']]);
  });

  test('one that does not arrive fails alone', async () => {
    const app = await signedInApp();
    publishCharts(app, { winds: 'a1', weather: 'b1' });
    app.ground.files.delete('a1');
    const { failedParts } = await app.sync.updateData(FLIGHT_ID);
    expect([failedParts, storedFiles(app)]).toEqual([['charts'], ['b1.png']]);
  });

  test('a chart whose new file does not arrive keeps its earlier one', async () => {
    const app = await updatedWithChart();
    publishCharts(app, { winds: 'a2' });
    app.ground.files.delete('a2');
    await app.sync.updateData(FLIGHT_ID);
    expect(app.stores.briefings.parts.charts.get(FLIGHT_ID).items).toMatchObject([{ version: 'a1' }]);
  });

  test('a new file that failed once replaces the earlier one at the next update', async () => {
    const app = await updatedWithChart();
    publishCharts(app, { winds: 'a2' });
    app.ground.files.delete('a2');
    await app.sync.updateData(FLIGHT_ID);
    publishCharts(app, { winds: 'a2' });
    await app.sync.updateData(FLIGHT_ID);
    expect(storedFiles(app)).toEqual(['a2.png']);
  });

  test('one that arrives after sign-out is not stored', async () => {
    const app = await signedInApp();
    publishCharts(app, { winds: 'a1' });
    app.link = async (name, reachGround) => {
      if (name === 'downloadChart') await flushPromises().then(app.runtime.signOut);
      return reachGround();
    };
    await app.sync.updateData(FLIGHT_ID);
    expect(storedFiles(app)).toEqual([]);
  });
});

describe('a downloaded briefing', () => {
  async function closedAndSent() {
    const app = await updatedWithChart();
    app.close();
    await app.sync.drain();
    return app;
  }

  async function refreshAfter(app, days) {
    app.device.passMinutes(days * DAY);
    await app.sync.refreshFlights();
  }

  test('is kept for 30 days after the flight is closed and sent', async () => {
    const app = await closedAndSent();
    await refreshAfter(app, 29);
    expect(storedFiles(app)).toEqual(['a1.png']);
  });

  test('is removed after that, and the log stays', async () => {
    const app = await closedAndSent();
    await refreshAfter(app, 31);
    expect([storedFiles(app), app.device.storage.briefings.size, app.entries().length]).toEqual([[], 0, 2]);
  });

  test('is kept while the flight has unsent work', async () => {
    const app = await closedAndSent();
    app.recordNote('Not sent yet');
    await refreshAfter(app, 31);
    expect(storedFiles(app)).toEqual(['a1.png']);
  });
});

test('a refused update of one flight leaves the parts of the others fresh', async () => {
  const app = await signedInApp();
  app.ground.unassign(FLIGHT_ID, CAPTAIN.id);
  await app.sync.updateData(FLIGHT_ID);
  expect(app.stores.company.status.get().opsNotices.isStale).toBe(false);
});

test('an app that is closed while a new chart downloads does not take its charts for current', async () => {
  const app = await updatedWithChart();
  publishCharts(app, { winds: 'a2' });
  app.link = (name, reachGround) => (name === 'downloadChart' ? new Promise(() => {}) : reachGround());
  void app.sync.updateData(FLIGHT_ID);
  await flushPromises();
  app.launch();
  expect([status(app).parts.charts.isStale, app.stores.briefings.known(FLIGHT_ID).charts.items]).toEqual([
    true,
    UNFINISHED,
  ]);
});

test('minima that come with the flight list count as a change to the briefing', async () => {
  const app = await updatedWithChart();
  app.ground.parts.minima = [{ ...DEFAULT_MINIMA, redVisM: 2000 }];
  await app.sync.refreshFlights();
  expect(app.stores.briefings.earlier.get(FLIGHT_ID).isSeen).toBe(false);
});

test('one flight that can’t be fetched fails alone', async () => {
  const ground = groundWithFlight();
  ground.publish('flight-2', planFile({ flightNumber: 'CK202' }), [CAPTAIN.id]);
  const app = testApp(ground);
  const failOnce = jest.fn(workingLink).mockRejectedValueOnce(new CallFailure('broken', 'Damaged'));
  app.link = (name, reachGround) => (name === 'getPlan' ? failOnce : workingLink)(name, reachGround);
  await app.signIn();
  expect([app.stores.flights.all().length, app.stores.activity.getState().refreshFailure]).toEqual([
    1,
    '1 flight could not be fetched.',
  ]);
});
