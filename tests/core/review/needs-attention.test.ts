import { mapValues } from 'es-toolkit';

import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';

import { ASHTAM, at, notam } from '../readers/messages/messages';
import { ALL_FETCHED, attention, briefingWith, reviewOf, revision, sigmet, snowtam, titles } from './flight';

const CLOSURE = notam({ place: 'LPFR', text: 'RWY 10/28 CLSD' });

test.each([
  ['warning', 'LPFR visibility 300 m', 'METAR LPFR 150850Z 0300 FG NSC'],
  ['caution', 'LEZL visibility 1,200 m', 'METAR LEZL 150850Z 1200 BR NSC'],
  ['unknown', 'LEZL ceiling not known', 'METAR LEZL 150850Z 9999 VV///'],
  ['warning', 'LPFR visibility 300 m', 'TAF LPFR 150500Z 1506/1606 CAVOK TEMPO 1512/1514 0300 FG'],
  ['unknown', 'LPFR TAF does not cover our time', 'TAF LPFR 150500Z 1506/1512 CAVOK'],
  ['warning', 'LPFR runway 10/28 closed', CLOSURE],
  ['warning', 'LPFR runway 10 codes 5/1/3', snowtam('5/1/3')],
  ['caution', 'LPFR runway 10 codes 5/3/3', snowtam('5/3/3')],
  ['caution', 'LPFR poor braking', notam({ place: 'LPFR', text: 'RWY 10 FICON BA NIL' })],
  ['warning', 'EGPX “SCOTTISH FIR CLSD”', notam({ place: 'EGPX', text: 'SCOTTISH FIR CLSD' })],
  ['warning', 'EGPX volcano, orange alert', ASHTAM.replace('ZZZF 0110', 'EGPX 0115')],
  ['warning', 'EGPX volcanic activity', notam({ place: 'EGPX', code: 'QWWLW', text: 'ERUPTION' })],
  ['warning', 'EGPX SIGMET: volcanic ash', sigmet('VA CLD')],
  ['caution', 'EGPX SIGMET: severe icing', sigmet('SEV ICE')],
])('lists as a %s: %s', (level, title, message) => {
  expect(attention(briefingWith(message))).toMatchObject([{ level, title }]);
});

test.each([
  ['a closed taxiway', notam({ place: 'LPFR', text: 'TWY A CLSD' })],
  [
    'a closure at another time',
    notam({ place: 'LPFR', times: 'B) 2701152200 C) 2701160500', text: 'AD CLSD' }),
  ],
  ['good runway codes', snowtam('5/4/5')],
  ['a SIGMET after we land', sigmet('SEV ICE', '151500/151900')],
])('leaves out %s', (_, message) => {
  expect(attention(briefingWith(message))).toEqual([]);
});

test('puts the worst first', () => {
  const briefing = briefingWith(
    sigmet('SEV ICE'),
    'METAR LEST 150850Z 0300 NSC',
    'METAR LPFR 150850Z 1200 NSC',
    CLOSURE,
  );
  expect(titles(briefing, { exceededLimits: ['Takeoff weight above maximum'] })).toEqual([
    'LPFR runway 10/28 closed',
    'Takeoff weight above maximum',
    'LEST visibility 300 m',
    'LPFR visibility 1,200 m',
    'EGPX SIGMET: severe icing',
  ]);
});

test("puts the destination's closed runway first among 2,000 NOTAMs, and points to it", () => {
  const others = Array.from({ length: 1999 }, (_, index) =>
    notam({
      number: `B${1000 + index}/27 NOTAMN`,
      ...(index % 2
        ? { place: 'LPFR', text: 'TWY A CLSD' }
        : { place: 'EGPH', text: `RWY ${index % 36} CLSD` }),
    }),
  );
  expect(attention(briefingWith(...others, CLOSURE))[0]).toMatchObject({
    title: 'LPFR runway 10/28 closed',
    link: { page: 'airfield', place: 'LPFR', itemId: 'LPFR_A0001-27' },
  });
});

test('says a thing once for an airfield with two roles', () => {
  const airfields = [...revision.airfields, { ...revision.airfields[0], role: 'alt' }];
  const briefing = briefingWith('METAR EGPH 150850Z 0300 NSC');
  expect(titles(briefing, { review: reviewOf(briefing, { revision: { ...revision, airfields } }) })).toEqual([
    'EGPH visibility 300 m',
  ]);
});

test("lists weather that is green only by the pilot's lower minima", () => {
  const briefing = briefingWith('METAR LPFR 150850Z 1200 NSC');
  const review = reviewOf(briefing, { minima: [{ ...DEFAULT_MINIMA, scope: 'user', amberVisM: 1000 }] });
  expect(attention(briefing, { review })).toMatchObject([
    { level: 'caution', detail: 'Destination · observed 08:50Z · by your lower minima, company amber' },
  ]);
});

describe('what is not known', () => {
  const never = { fetchedUtc: null, isStale: true };

  test('is one line before the first update', () => {
    const empty = { ...briefingWith(), weather: [], coverage: [] };
    expect(titles(empty, { parts: mapValues(ALL_FETCHED, () => never) })).toEqual(['Briefing not received']);
  });

  test.each([
    ['SIGMET not received', never],
    ['SIGMET not updated', { fetchedUtc: at('15 07:00'), isStale: true }],
  ])('includes a part: %s', (title, sigmets) => {
    expect(titles(briefingWith(), { parts: { ...ALL_FETCHED, sigmets } })).toEqual([title]);
  });

  test('names the places that nothing was published for', () => {
    const briefing = briefingWith();
    const coverage = briefing.coverage.filter(
      ({ kind, place }) => kind !== 'NOTAM' || !place.startsWith('LE'),
    );
    expect(attention({ ...briefing, coverage })).toMatchObject([
      { title: 'NOTAM not received', detail: 'LEZL, LEST' },
    ]);
  });

  test('includes a feed that has gone silent', () => {
    const briefing = briefingWith();
    const silent = { place: 'EGPX', kind: 'SIGMET', publishedUtc: at('15 02:59'), isComplete: true };
    expect(titles({ ...briefing, coverage: [silent, ...briefing.coverage] })).toEqual([
      'SIGMET last published over 6 h ago',
    ]);
  });

  test('includes an old green METAR', () => {
    expect(attention(briefingWith('METAR LPFR 150650Z CAVOK'))).toMatchObject([
      { title: 'METAR out of date', detail: 'LPFR' },
    ]);
  });

  test('includes a route with no FIRs', () => {
    const briefing = { ...briefingWith(), firs: [] };
    const review = reviewOf(briefing, { revision: { ...revision, firs: [] } });
    expect(titles(briefing, { review })).toEqual(['No FIRs known for this route']);
  });

  test('includes a takeoff time that is more than an hour past', () => {
    expect(titles(briefingWith(), { now: at('15 11:16') })).toContain(
      'Judged for takeoff at 10:15Z, which has passed',
    );
  });
});
