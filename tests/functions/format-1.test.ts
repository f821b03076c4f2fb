import { describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { READER_VERSION } from '@/core/readers/plan/read-plan';
import { storedPlanSchema } from '@/core/records/flight/flight-record';

import stored from '../fixtures/format-1/ground.json';
import { loadFormat1Ground } from '../support/format-1-ground';
import { publishContents } from '../support/ground';
import { ops, opsJson } from '../support/ground-cli';
import { callAs, downloadAs } from '../support/ground-direct';
import { notam, tripData } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

// Flown, with two pilots disagreeing, a clear, a removed pilot and an entry after the close
const FLOWN = 'CK101_2027-01-15_EGPH_LPFR';
// In pounds, and signed by the captain
const SIGNED = 'CK102_2027-01-15_LPFR_EGPH';

const revisionIdsOf = (flightId) =>
  stored.documents[`flights/${flightId}`].revisions.map(({ revisionId }) => revisionId);
const xmlOf = (flightId, position) =>
  stored.files[`plans/${flightId}/${revisionIdsOf(flightId)[position]}.xml`];
const outcomeOf = async (xml) => (await publishContents([xml])).plans[0].outcome;

beforeEach(loadFormat1Ground);

test('the report has the same JSON', async () => {
  expect(await opsJson('report')).toMatchObject(stored.reports.json);
});

test.each(['flights', 'delays', 'navlog'])('each row of the %s CSV starts as it did', async (sheet) => {
  const before = stored.reports[sheet].split('\n');

  const rows = (await ops('report', '--csv', sheet)).stdout.split('\n');

  expect(rows.map((row, index) => row.slice(0, before[index].length))).toEqual(before);
});

test('publishing a stored plan again changes nothing', async () => {
  expect(await outcomeOf(xmlOf(SIGNED, 0))).toBe('unchanged');
});

test('publishing a stored plan again changes nothing when FIRs were added to it', async () => {
  expect(await outcomeOf(xmlOf(FLOWN, 1))).toBe('unchanged');
});

test('a plan that was replaced stays replaced', async () => {
  expect(await outcomeOf(xmlOf(FLOWN, 0))).toBe('superseded');
});

test('a plan is read again from its XML, and keeps its id and its added FIR', async () => {
  const revisionId = revisionIdsOf(FLOWN)[1];

  expect(await callAs(CAPTAIN, 'fetchPlan', { flightId: FLOWN, revisionId })).toMatchObject({
    revisionId,
    readerVersion: READER_VERSION,
    firs: ['EGPX', 'LPPC', 'LECM'],
  });
});

test('without its XML, a plan still has the sums that it gets wrong', () => {
  const plan = stored.documents[`plans/imported-1_${revisionIdsOf('imported-1')[0]}`];

  expect(describeSumErrors(storedPlanSchema.parse(plan).plan)).toEqual(plan.plan.sumFaults);
});

test('the briefing opens', async () => {
  expect(await tripData(SIGNED)).toMatchObject({
    weather: { items: [{ type: 'METAR' }, { type: 'TAF' }] },
    notices: {
      items: [{ number: 'A0100/27' }],
      coverage: expect.arrayContaining([expect.objectContaining({ place: 'LPFR', isComplete: true })]),
    },
    charts: { items: [{ title: 'Handling' }] },
    opsNotices: { items: [{ title: 'De-icing' }] },
    minima: { items: [{ icao: 'LPFR' }] },
  });
});

test('a stored document downloads', async () => {
  const [chart] = (await tripData(SIGNED)).charts.items;

  expect(await (await downloadAs(CAPTAIN, SIGNED, chart)).text()).toBe('Stand 4, bus at 15:20');
});

test('a cancellation still keeps its NOTAM out', async () => {
  expect((await publishContents([notam({ number: 'A0090/27' })])).skipped).toEqual([
    expect.stringContaining('replaced or cancelled'),
  ]);
});
