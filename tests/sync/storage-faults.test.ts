import { FLIGHT_ID, PLAN, flushPromises, signedInApp } from '../support/test-app';

function fillStorage(app, fullStore) {
  app.device.beforeWrite = (store, _key, value) => {
    if (store === fullStore && value !== null) throw new Error('No space left on device');
  };
}

function damage(app, storeName, keyEnd) {
  const store = app.device.storage[storeName];
  const key = [...store.keys()].find((existing) => existing.endsWith(keyEnd));
  store.set(key, store.get(key).slice(0, 20));
  app.launch();
}

describe('full storage', () => {
  test('says that the entry was not saved, and does not show it', async () => {
    const app = await signedInApp();
    fillStorage(app, 'outbox');
    expect(() => app.recordUplift()).toThrow('Not saved: this phone’s storage is full');
    expect(app.entries()).toEqual([]);
  });

  test('leaves nothing of an import', async () => {
    const app = await signedInApp();
    fillStorage(app, 'outbox');
    expect(() => app.sync.importPlan(PLAN, null)).toThrow('Not saved');
    expect([app.stores.flights.all().length, app.device.storage.imports.size]).toEqual([1, 0]);
  });

  test('keeps a sent entry in the outbox until it can be stored elsewhere', async () => {
    const app = await signedInApp();
    const entry = app.recordUplift();
    fillStorage(app, 'entries');
    await app.sync.drain();
    app.launch();
    expect(app.entries()).toEqual([entry]);
  });

  test('fails an update with the reason', async () => {
    const app = await signedInApp();
    fillStorage(app, 'briefings');
    expect((await app.sync.updateData(FLIGHT_ID)).failure).toMatch('storage is full');
  });
});

describe('a damaged record', () => {
  test('takes no other unsent entry with it', async () => {
    const app = await signedInApp();
    const [lost, kept] = [app.recordUplift(), app.recordNote('Stand 12')];
    damage(app, 'outbox', lost.id);
    expect(app.entries()).toEqual([kept]);
  });

  test('is reported', async () => {
    const app = await signedInApp();
    damage(app, 'outbox', app.recordUplift().id);
    await flushPromises();
    expect(app.runtime.stores.damage.state.getState().unseenCount).toBe(1);
  });

  test('is not reported again once the pilot has been told', async () => {
    const app = await signedInApp();
    damage(app, 'outbox', app.recordUplift().id);
    app.runtime.stores.damage.markSeen();
    app.launch();
    await flushPromises();
    expect(app.runtime.stores.damage.state.getState().unseenCount).toBe(0);
  });

  test('comes back with a refresh when the ground has it', async () => {
    const app = await signedInApp();
    const note = app.recordNote('Stand 12');
    await app.sync.drain();
    await app.sync.refreshFlights();
    damage(app, 'entries', note.id);
    expect(app.entries()).toEqual([]);
    await app.sync.refreshFlights();
    expect(app.entries()).toEqual([note]);
  });

  test('of an imported file does not hold up the plan that replaces it', async () => {
    const app = await signedInApp();
    app.sync.importPlan(PLAN, FLIGHT_ID);
    damage(app, 'imports', `xml/${app.status().revisionId}`);
    app.sync.importPlan(PLAN, FLIGHT_ID);
    await app.sync.updateData(FLIGHT_ID);
    expect(app.status().state).toBe('briefed');
  });

  test('of a briefing part is fetched whole at the next update', async () => {
    const app = await signedInApp();
    await app.sync.updateData(FLIGHT_ID);
    damage(app, 'briefings', `sigmets/${FLIGHT_ID}`);
    expect(await app.sync.updateData(FLIGHT_ID)).toEqual({ failedParts: [], failure: null });
  });
});

test('data from a newer format is refused and left untouched', async () => {
  const app = await signedInApp();
  app.recordUplift();
  app.device.storage.device.set('format', '2');
  app.device.beforeWrite = jest.fn();
  expect(() => app.launch()).toThrow('A newer version of Chocks');
  expect(app.device.beforeWrite).not.toHaveBeenCalled();
});
