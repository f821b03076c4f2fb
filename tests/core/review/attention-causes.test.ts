import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';

import { notam } from '../readers/messages/messages';
import { attention, briefingWith, reviewOf, revision, titles } from './flight';

const CLOSURE = notam({ place: 'LPFR', text: 'RWY 10/28 CLSD' });
const numbered = (...notices) =>
  notices.map((fields, index) => notam({ number: `A000${index + 1}/27 NOTAMN`, place: 'LPFR', ...fields }));

describe('by the role of the airfield', () => {
  test.each([
    ['LEZL', 'AD NOT AVBL AS ALTN', '“AD NOT AVBL AS ALTN”'],
    ['EGPH', 'RWY 06 CLSD TO TKOF', 'runway 06 closed TO TKOF'],
    ['LPFR', 'RFFS NOT AVBL', 'fire cover not available'],
    ['LPFR', 'RFFS DOWNGRADED TO CAT 0', '“RFFS DOWNGRADED TO CAT 0”'],
    ['LPFR', 'ALL RWY LGT U/S', '“ALL RWY LGT U/S”'],
    ['LPFR', 'ILS RWY 28 U/S', 'ILS 28 unserviceable'],
    ['LEZL', 'ILS RWY 27 GP U/S', 'glide path 27 unserviceable'],
  ])('lists %s %s', (place, text, words) => {
    expect(titles(briefingWith(notam({ place, text, code: 'QFALT' })))).toEqual([`${place} ${words}`]);
  });

  test.each([
    ['LPFR', 'AD NOT AVBL AS ALTN'],
    ['LPFR', 'AD CLSD FOR TRAINING FLT'],
    ['LPFR', 'RFFS DOWNGRADED TO CAT 7'],
    ['EGPH', 'ILS RWY 24 U/S'],
  ])('leaves out %s %s', (place, text) => {
    expect(titles(briefingWith(notam({ place, text })))).toEqual([]);
  });

  describe('where the departure is also an alternate', () => {
    const airfields = [...revision.airfields, { ...revision.airfields[0], role: 'alt' }];
    const listedFor = (message) => {
      const briefing = briefingWith(message);
      return attention(briefing, { review: reviewOf(briefing, { revision: { ...revision, airfields } }) });
    };

    test('names the role whose time is hit', () => {
      const closure = notam({ place: 'EGPH', text: 'AD CLSD', times: 'B) 2701151300 C) 2701151500' });
      expect(listedFor(closure)).toMatchObject([{ detail: 'Alternate · 15 Jan 13:00Z to 15 Jan 15:00Z' }]);
    });

    test('opens the forecast of that role', () => {
      expect(listedFor('TAF EGPH 150500Z 1506/1606 CAVOK FM151300 0300 FG NSC')).toMatchObject([
        { link: { page: 'weather', place: 'EGPH', itemId: 'Alternate' } },
      ]);
    });
  });
});

describe('closed runways', () => {
  const first = { text: 'RWY 10/28 CLSD' };
  const second = { text: 'RWY 01/19 CLSD' };
  const EACH = ['LPFR runway 10/28 closed', 'LPFR runway 01/19 closed'];

  test('that leave none open are one item, which names them', () => {
    expect(attention(briefingWith(...numbered(first, second)))).toMatchObject([
      {
        title: 'LPFR all known runways closed',
        detail: 'Destination · runway 10/28 closed · runway 01/19 closed',
      },
    ]);
  });

  test('are each listed while another is known', () => {
    expect(titles(briefingWith(...numbered(first, second, { text: 'PAPI RWY 15 U/S' })))).toEqual(EACH);
  });

  test('that take turns are not all closed', () => {
    const inTurn = numbered(
      { ...first, times: 'B) 2701151200 C) 2701151300' },
      { ...second, times: 'B) 2701151300 C) 2701151400' },
    );
    expect(titles(briefingWith(...inTurn))).toEqual(EACH);
  });

  test('say so when there is only one', () => {
    expect(attention(briefingWith(CLOSURE))[0].detail).toContain('no other runway known');
  });
});

describe('a volcano', () => {
  const eruption = (place) => ({ place, code: 'QWWXX', text: `ERUPTION OF EMBER AFFECTS ${place}` });

  test('is one item wherever it is notified, and leaves room for the weather', () => {
    const briefing = briefingWith(
      ...numbered(...['EGPX', 'LEZL', 'LPFR'].map(eruption)),
      'METAR LPFR 150850Z 9999 OVC004',
    );
    expect(titles(briefing)).toEqual(['LPFR, LEZL, EGPX volcanic activity', 'LPFR ceiling 400 ft']);
  });
});

describe("the pilot's own minima are named", () => {
  const own = (thresholds) => [{ ...DEFAULT_MINIMA, scope: 'user', ...thresholds }];

  test.each([
    ['higher minima, company green', { amberVisM: 3000 }, 'METAR LPFR 150850Z 2000 NSC'],
    ['lower minima, company amber', { amberVisM: 1000 }, 'METAR LPFR 150650Z 1200 NSC'],
    ['higher minima, company grey', { amberVisM: 3000 }, 'METAR LPFR 150650Z 2000 NSC'],
    ['higher minima, company green', { amberVisM: 3000 }, 'TAF LPFR 150500Z 1506/1606 2000 NSC'],
    [
      'lower minima, company amber, TEMPO red',
      { amberVisM: 1000 },
      'TAF LPFR 150500Z 1506/1606 1200 NSC TEMPO 1512/1514 0300',
    ],
  ])('as "%s" with %j on %s', (words, thresholds, report) => {
    const briefing = briefingWith(report);
    const [first] = attention(briefing, { review: reviewOf(briefing, { minima: own(thresholds) }) });
    expect(first.detail).toMatch(new RegExp(`by your ${words}$`));
  });
});

test('a plain TEMPO names the forecast, though a worse PROB follows', () => {
  const taf = 'TAF LPFR 150500Z 1506/1606 CAVOK TEMPO 1512/1514 0700 PROB30 TEMPO 1512/1514 0200';
  expect(attention(briefingWith(taf))).toMatchObject([
    { title: 'LPFR visibility 700 m', detail: 'Destination · TEMPO 12:00–14:00Z' },
  ]);
});

test('NOTAMs that were not received open at their airfield', () => {
  const briefing = briefingWith();
  const coverage = briefing.coverage.filter(({ kind, place }) => kind !== 'NOTAM' || place !== 'LEZL');
  expect(attention({ ...briefing, coverage })).toMatchObject([{ link: { page: 'airfield', place: 'LEZL' } }]);
});
