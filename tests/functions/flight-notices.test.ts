import { range } from 'es-toolkit';

import { opsNoticesFor } from '@/core/records/flight/flight-record';

import { planXml } from '../../dev/demo/plan-xml';
import { asOps, callAs, publishOpsNotice, publishPlan, resetGround } from '../support/ground';
import { NOW } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

let flightId: string;

const publishStand = (fields = {}) =>
  publishOpsNotice({ flightId, id: 'stand', title: 'Stand', body: 'Stand 14.', ...fields });

async function noticesOnPhone(id = flightId) {
  const { flights, opsNotices } = await callAs(CAPTAIN, 'fetchCrewUpdates', {
    known: {},
    flights: [{ flightId: id }],
  });
  return opsNoticesFor(flights[0].flight, opsNotices.items);
}

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
  await publishStand();
});

test("a flight's notice does not show on the same pilot's next flight", async () => {
  expect(await noticesOnPhone(await publishPlan(planXml({ flightNumber: 'CK102' })))).toEqual([]);
});

test('a pilot who was taken off does not get it', async () => {
  await asOps('unassign', { flightId, crew: [CAPTAIN.email] });
  expect(await noticesOnPhone()).toEqual([]);
});

test('a changed one takes the place of its earlier wording', async () => {
  await publishStand({ body: 'Stand 15.' });
  expect(await noticesOnPhone()).toMatchObject([{ body: 'Stand 15.' }]);
});

test('publishing it twice makes one notice', async () => {
  await publishStand();
  expect(await noticesOnPhone()).toHaveLength(1);
});

test('a withdrawn one leaves the phone', async () => {
  await asOps('expireOpsNotice', { flightId, id: 'stand', expiresUtc: null });
  expect(await noticesOnPhone()).toEqual([]);
});

test('a new plan keeps it', async () => {
  await publishPlan(planXml({ ofpNumber: '2' }));
  expect(await noticesOnPhone()).toHaveLength(1);
});

test('a flight takes at most twenty wordings', async () => {
  for (const stand of range(19)) await publishStand({ body: `Gate ${stand}.` });
  await expect(publishStand()).rejects.toThrow('at most 20 notices');
});
