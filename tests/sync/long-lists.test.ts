import { range } from 'es-toolkit';
import fc from 'fast-check';

import { readFeed } from '@/core/readers/messages/read-feed';
import { readSnapshot } from '@/core/review/snapshot';

import { CAPTAIN } from '../support/people';
import { deadLink, FLIGHT_ID, signedInApp, workingLink } from '../support/test-app';

function publishNotams(app, serials: number[]) {
  const text = serials
    .map(
      (serial) => `A0${100 + serial}/27 NOTAMN\nA) EGPH B) 2701010600 C) 2701201200\nE) STAND ${serial} CLSD`,
    )
    .join('\n\n');
  app.ground.parts.notices = readFeed(text, app.device.now).notices;
}

const heldNotices = (app) => app.stores.briefings.parts.notices.get(FLIGHT_ID)?.items;

async function updatedWith(serials: number[]) {
  const app = await signedInApp();
  publishNotams(app, serials);
  await app.sync.updateData(FLIGHT_ID);
  return app;
}

function cutAfterOnePage(app) {
  const pages = jest.fn(deadLink).mockImplementationOnce(workingLink);
  app.link = (name, reachGround) => (name === 'fetchPartPage' ? pages : workingLink)(name, reachGround);
}

test('a list that comes in pages is the ground’s, whatever was added, removed or moved', () => {
  const serials = fc.shuffledSubarray(range(20));
  return fc.assert(
    fc.asyncProperty(serials, serials, async (before, after) => {
      const app = await updatedWith(before);
      publishNotams(app, after);
      await app.sync.updateData(FLIGHT_ID);
      expect(heldNotices(app)).toEqual(app.ground.parts.notices);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a list that is cut short leaves the earlier one, marked stale', async () => {
  const app = await updatedWith([1]);
  publishNotams(app, range(20));
  cutAfterOnePage(app);
  const { failedParts } = await app.sync.updateData(FLIGHT_ID);
  expect([failedParts, heldNotices(app).length]).toEqual([['notices'], 1]);
});

test('a flight is not briefed until every page has come', async () => {
  const app = await signedInApp();
  publishNotams(app, range(20));
  cutAfterOnePage(app);
  await app.sync.updateData(FLIGHT_ID);
  expect(app.status().state).toBe('assigned');
});

test('a new phone gets the briefing back as it was signed', async () => {
  const app = await updatedWith([1]);
  app.signOff();
  await app.sync.drain();
  publishNotams(app, [2]);
  const newPhone = await signedInApp(CAPTAIN, app.ground);
  await newPhone.sync.updateData(FLIGHT_ID);
  const { items } = readSnapshot(newPhone.stores.briefings.signed.get(FLIGHT_ID).itemsJson);
  expect(items.filter(({ kind }) => kind === 'NOTAM')).toMatchObject([{ id: heldNotices(app)[0].id }]);
});
