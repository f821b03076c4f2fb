import { callAs, resetGround, storedDocuments } from '../support/ground';
import { NOW } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

const DIAGNOSTICS = { position: { latitude: 56, longitude: -3 }, failedAttempts: 4, failedJobs: 1 };

beforeEach(() => resetGround(NOW));

test('no user, device, flight or time of day is stored, even when sent', async () => {
  await callAs(CAPTAIN, 'recordDiagnostics', { ...DIAGNOSTICS, userId: CAPTAIN.id, flightId: 'flight' });
  expect(await storedDocuments('diagnostics')).toEqual([{ ...DIAGNOSTICS, date: '2027-01-15' }]);
});

test('a position finer than whole degrees is refused', async () => {
  const call = callAs(CAPTAIN, 'recordDiagnostics', {
    ...DIAGNOSTICS,
    position: { latitude: 55.95, longitude: -3 },
  });
  await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
});
