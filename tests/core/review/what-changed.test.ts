import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { snapshotOf } from '@/core/review/snapshot';
import { compareSnapshots } from '@/core/review/what-changed';

import { at, notam } from '../readers/messages/messages';
import { briefingWith, NOW, reviewOf, sigmet, snowtam } from './flight';

const atFaro = (text, rest) => notam({ place: 'LPFR', text, ...rest });
const CLOSURE = atFaro('RWY 10/28 CLSD');
const OPS_NOTICE = { id: 'fuel', title: 'Fuel policy', version: 'a', expiresUtc: null };
const CHART = { id: 'winds', title: 'Winds FL340', version: 'a' };

const data = (...messages) => ({ briefing: briefingWith(...messages), opsNotices: [], minima: [] });
const withCharts = (...charts) => ({ ...data(), briefing: { ...briefingWith(), charts } });

function compare(before, after, now = NOW) {
  const review = reviewOf(after.briefing, { minima: after.minima });
  return compareSnapshots(snapshotOf(before), snapshotOf(after), review, now);
}
const titles = (before, after) => compare(before, after).items.map(({ title }) => title);

test.each([
  ['LPFR amber to red', data('METAR LPFR 150820Z 1200 NSC'), data('METAR LPFR 150850Z 0300 NSC')],
  ['LPFR new METAR, still green', data('METAR LPFR 150820Z CAVOK'), data()],
  [
    'LPFR forecast green to green, TEMPO red',
    data(),
    data('TAF AMD LPFR 150800Z 1508/1606 CAVOK TEMPO 1512/1514 0300'),
  ],
  ['New: runway 10/28 closed', data(), data(CLOSURE)],
  ['Withdrawn: runway 10/28 closed', data(CLOSURE), data()],
  [
    'Changed: runway 10/28 closed',
    data(CLOSURE),
    data(atFaro('RWY 10/28 CLSD', { number: 'A0002/27 NOTAMR A0001/27' })),
  ],
  ['Changed: runway 10 codes 2/2/2', data(snowtam('5/5/5', '01150600')), data(snowtam('2/2/2'))],
  ['New: severe icing', data(), data(sigmet('SEV ICE'))],
  ['New: Fuel policy', data(), { ...data(), opsNotices: [OPS_NOTICE] }],
  ['Changed: Winds FL340', withCharts(CHART), withCharts({ ...CHART, version: 'b' })],
  ['Changed: minima for all airfields', data(), { ...data(), minima: [{ ...DEFAULT_MINIMA, redVisM: 550 }] }],
])('says "%s"', (title, before, after) => {
  expect(compare(before, after)).toMatchObject({ items: [{ title }], hasChanged: true });
});

test.each([
  ['the same messages in another order', data(CLOSURE, snowtam('5/5/5')), data(snowtam('5/5/5'), CLOSURE)],
  ['a notice wrapped differently', data(CLOSURE), data(atFaro('RWY 10/28\nCLSD'))],
  ['a report without its keyword', data(), data('LPFR 150850Z CAVOK')],
  [
    "the pilot's own minima",
    data(),
    { ...data(), minima: [{ ...DEFAULT_MINIMA, scope: 'user', redVisM: 550 }] },
  ],
  ["another airfield's minima", data(), { ...data(), minima: [{ ...DEFAULT_MINIMA, icao: 'ZZZZ' }] }],
])('finds no change in %s', (_, before, after) => {
  expect(compare(before, after)).toMatchObject({ items: [], hasChanged: false });
});

test('lists what simply ran out as ended, which is no change', () => {
  expect(compare(data(sigmet('SEV ICE')), data(), at('15 12:00'))).toMatchObject({
    items: [{ title: 'Ended: severe icing' }],
    hasChanged: false,
  });
});

test('takes a notice that has gone after its estimated end as withdrawn', () => {
  const estimated = atFaro('AD CLSD', { times: 'B) 2701010000 C) 2701020000EST' });
  expect(titles(data(estimated), data())).toEqual(['Withdrawn: aerodrome closed']);
});

test('plays down a new closure that is not in force around our time', () => {
  const later = atFaro('AD CLSD', { times: 'B) 2701200000 C) 2701210000' });
  expect(compare(data(), data(later)).items).toMatchObject([
    { level: 'info', detail: 'LPFR NOTAM · not in force around our time' },
  ]);
});

test('puts the worst first', () => {
  const after = data(
    atFaro('OBST CRANE', { number: 'A0003/27 NOTAMN' }),
    'METAR LEZL 150855Z 1200 NSC',
    CLOSURE,
  );
  expect(titles(data(), after)).toEqual(['New: runway 10/28 closed', 'LEZL green to amber', 'New: obstacle']);
});

test('counts what is unchanged', () => {
  // Five METARs, five TAFs, the company minima and the closure
  expect(compare(data(CLOSURE), data(CLOSURE, sigmet('SEV ICE'))).unchangedCount).toBe(12);
});

test('points to the page and the item', () => {
  expect(compare(data(), data(CLOSURE)).items[0].link).toEqual({
    page: 'airfield',
    place: 'LPFR',
    itemId: 'LPFR_A0001-27',
  });
});

test('takes nothing as unchanged from a damaged snapshot', () => {
  const changes = compareSnapshots('{"weather":', snapshotOf(data()), reviewOf(briefingWith()), NOW);
  expect(changes).toMatchObject({ hasChanged: true, unchangedCount: 0 });
});

test('fits 5,000 notices in a third of a Firestore document', () => {
  const notices = Array.from({ length: 5000 }, (_, index) =>
    atFaro('ILS RWY 28 U/S', { number: `A${1000 + index}/27 NOTAMN` }),
  );
  expect(snapshotOf(data(...notices)).length).toBeLessThan(2 ** 20 / 3);
});

test("says when weather is still green only by the pilot's own minima", () => {
  const minima = [{ ...DEFAULT_MINIMA, scope: 'user', redVisM: 300, amberVisM: 500 }];
  expect(compare(data(), { ...data('METAR LPFR 150855Z 0600 NSC'), minima }).items).toMatchObject([
    {
      level: 'caution',
      title: 'LPFR new METAR, still green by your minima',
      detail: 'METAR · 600 m · by your lower minima, company red',
    },
  ]);
});
