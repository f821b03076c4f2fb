import { range } from 'es-toolkit';

import { readsOfTripData } from '../../bench/document-reads';
import { planXml } from '../../dev/demo/plan-xml';
import { publishPlan, publishText, resetGround } from '../support/ground';
import { notam, NOW, tripData } from '../support/ground-trip';
import { CAPTAIN } from '../support/people';

const notams = (serials: number[]) =>
  serials
    .map((serial) => notam({ number: `A0${100 + serial}/27`, text: `STAND ${serial} CLSD` }))
    .join('\n\n');

let flightId: string;

const servedNumbers = async () => (await tripData(flightId)).notices.items.map(({ number }) => number);
const reads = () => readsOfTripData(flightId, CAPTAIN.id, NOW);

beforeEach(async () => {
  await resetGround(NOW);
  flightId = await publishPlan(planXml());
  await publishText(notams([1, 2]));
  await tripData(flightId);
});

test.each([
  ['a new notice', () => publishText(notams([3])), ['A0101/27', 'A0102/27', 'A0103/27']],
  [
    'a cancellation',
    () => publishText(notam({ number: 'A0300/27', action: 'NOTAMC A0101/27' })),
    ['A0102/27'],
  ],
  ['a complete set', () => publishText(notams([2]), { kinds: ['NOTAM'], places: ['EGPH'] }), ['A0102/27']],
])('the next update shows %s', async (_change, publish, numbers) => {
  await publish();
  expect(await servedNumbers()).toEqual(numbers);
});

test('one new notice costs one more read than none', async () => {
  const unchanged = await reads();
  await publishText(notams([1, 2, 3]));
  expect(await reads()).toBe(unchanged + 1);
});

test('more changes than the place can name all arrive', async () => {
  await publishText(notams(range(3, 60)));
  await publishText(notams(range(60, 121)));
  expect(await servedNumbers()).toHaveLength(120);
});
