import { attempt } from 'es-toolkit';

import { FORMAT } from '@/core/records/flight/migrations';

import { FLIGHT_ID, flushPromises, PLAN, planFile, REVISED_PLAN, signedInApp } from '../support/test-app';

function fillStorage(app, fullStore) {
  app.device.freeBytes = 0;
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

function unseenDamage(app) {
  return app.runtime.stores.damage.state.getState().records.filter(({ isSeen }) => !isSeen);
}

describe('a write that fails with space to spare', () => {
  async function withBrokenOutbox() {
    const app = await signedInApp();
    app.device.beforeWrite = (store) => {
      if (store === 'outbox') throw new Error('Read-only file system');
    };
    return app;
  }

  test('is not called full storage', async () => {
    const app = await withBrokenOutbox();

    expect(() => app.recordUplift()).toThrow('Not saved: this phone could not write to its storage');
  });

  test('has its cause in the log', async () => {
    const app = await withBrokenOutbox();

    attempt(() => app.recordUplift());

    expect(app.services.log.read()).toMatch(/A write to outbox failed\s+Error: Read-only file system/);
  });
});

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
    expect(unseenDamage(app)).toHaveLength(1);
  });

  test('is not reported again once the pilot has been told', async () => {
    const app = await signedInApp();
    damage(app, 'outbox', app.recordUplift().id);
    await flushPromises();
    app.runtime.stores.damage.markSeen();
    app.launch();
    await flushPromises();
    expect(unseenDamage(app)).toHaveLength(0);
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
    app.sync.importPlan(REVISED_PLAN, FLIGHT_ID);
    damage(app, 'imports', `xml/${app.status().revisionId}`);
    app.sync.importPlan(planFile({ ofpNumber: '3' }), FLIGHT_ID);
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
  app.device.storage.device.set('format', String(FORMAT + 1));
  app.device.beforeWrite = jest.fn();
  expect(() => app.launch()).toThrow('A newer version of Chocks');
  expect(app.device.beforeWrite).not.toHaveBeenCalled();
});
