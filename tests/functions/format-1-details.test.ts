import { storedPlanSchema } from '@/core/records/flight/flight-record';

import stored from '../fixtures/format-1/ground.json';
import { loadFormat1Ground } from '../support/format-1-ground';
import { opsJson } from '../support/ground-cli';
import { callAs } from '../support/ground-direct';
import { CAPTAIN } from '../support/people';

const flightId = 'CK102_2027-01-15_LPFR_EGPH';
const [{ revisionId }] = stored.documents[`flights/${flightId}`].revisions;

test('a plan stored in format 1 opens without the details until it is read again', () => {
  const { plan, waypoints } = storedPlanSchema.parse(stored.documents[`plans/${flightId}_${revisionId}`]);
  expect([plan.massUnit, plan.criticalPoints, waypoints[1].trackMagneticDeg]).toEqual(['kg', [], null]);
});

test('a plan stored in format 1 gains these fields with its sign-off intact', async () => {
  await loadFormat1Ground();

  const revision = await callAs(CAPTAIN, 'fetchPlan', { flightId, revisionId });

  expect(revision).toMatchObject({ revisionId, plan: { massUnit: 'lb' } });
  expect(revision.waypoints[1]).toMatchObject({
    trackMagneticDeg: 14,
    trackTrueDeg: 12,
    distanceNm: 297,
    safeAltitudeFt: 6400,
  });
  const { flights } = await opsJson('report');
  expect(flights.find(({ flightNumber }) => flightNumber === 'CK102').signOffs).toMatchObject([
    { name: 'Freya Lindqvist', isForFlownPlan: true },
  ]);
});
