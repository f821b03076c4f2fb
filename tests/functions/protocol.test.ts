import { PROTOCOL } from '@/core/api/protocol';

import { planXml } from '../../dev/demo/plan-xml';
import { publishPlan, resetGround } from '../support/ground';
import { callBare, storedDocuments } from '../support/ground-direct';
import { closeRequest, NOW } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

let flightId;

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
});

test('an app that sends no protocol number is told to update', async () => {
  await expect(callBare(CAPTAIN, 'fetchTripData', { flightId })).rejects.toThrow(
    'older than the ground’s. Update it',
  );
});

test('a newer app is told that the ground must be updated', async () => {
  const call = callBare(CAPTAIN, 'fetchTripData', { protocol: PROTOCOL + 1, request: { flightId } });

  await expect(call).rejects.toThrow('The ground runs an older version');
});

test('a close of another protocol stores nothing, so that it can be sent whole later', async () => {
  const data = { protocol: PROTOCOL + 1, request: closeRequest(CAPTAIN, flightId) };

  await callBare(CAPTAIN, 'ingestTripUpload', data).catch(() => {});

  expect(await storedDocuments('uploads')).toEqual([]);
});
