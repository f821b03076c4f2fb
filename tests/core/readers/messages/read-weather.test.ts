import { forecastFor } from '@/core/aviation/weather/forecast';
import { judgeConditions } from '@/core/aviation/weather/judgement';
import { weatherFromParts } from '@/core/readers/messages/read-weather';

import { at, between, read, reportFrom } from './messages';

const metar = (groups) => reportFrom(`METAR ZZZZ 101220Z 24005KT ${groups}`);
const colourOf = (groups) => judgeConditions(metar(groups), []).colour;

describe('faults that users of other tools reported', () => {
  test.each([
    ['reads vertical visibility', '2000 BR VV001 05/05 Q1010', { ceilingFt: 100 }, 'red'],
    ['takes a zero ceiling as a value', '9999 OVC000 05/05 Q1010', { ceilingFt: 0 }, 'red'],
    ['looks past the first layer', '9999 FEW001 BKN020 05/04 Q1010', { ceilingFt: 2000 }, 'green'],
    ['lets no missing value hide the other', '1/4SM FG 05/05 A2992', { visibilityM: 402 }, 'red'],
    ['parts miles from their fraction', '11/4SM BR OVC010 05/04 A2992', { visibilityM: 2012 }, 'green'],
    ['leaves out the trend', '9999 BKN030 05/04 Q1010 TEMPO BKN001', { ceilingFt: 3000 }, 'green'],
  ])('%s', (_, groups, values, colour) => {
    expect({ ...metar(groups), colour: colourOf(groups) }).toMatchObject({ ...values, colour });
  });
});

describe('visibility', () => {
  test.each([
    ['0000', 0],
    ['9999', 10000],
    ['CAVOK', 10000],
    ['0300NDV', 300],
    ['3000 1000S', 3000],
    ['9999 3100', 10000],
    ['0700SW', 700],
    ['0300FG', 300],
    ['1200BR', 1200],
    ['1200M', 1200],
    ['00000KT0600', 600],
    ['1 SM', 1609],
    ['20KMNDV', 20000],
    ['1 1/2SM', 2414],
    ['13/4SM', 2816],
    ['1/16SM', 101],
    ['5/16SM', 503],
    ['P6SM', 9656],
    ['0SM', 0],
    ['16KM', 16000],
    ['CAVOK 0400 FG', 400],
  ])('reads %s as %d m', (groups, metres) => {
    expect(metar(`${groups} 05/04 Q1010`).visibilityM).toBe(metres);
  });

  test.each(['////', '////SM', 'R27/0600', '999', '99999', '1/0SM', 'NCD 05/04 Q 1010'])(
    'is unknown in %s',
    (groups) => {
      expect(metar(groups).visibilityM).toBeNull();
    },
  );

  test('is not taken from a broken wind group', () => {
    expect(reportFrom('METAR ZZZZ 101220Z 2400 5KT 0400 FG VV002').visibilityM).toBe(400);
  });
});

describe('ceiling', () => {
  test.each([
    ['BKN002 VV004', 200],
    ['BKN040CB BKN020', 2000],
    ['OVC004///', 400],
    ['SCT021BKN120', 12000],
    ['FEW005 FEW010 SCT015 SCT020 OVC025', 2500],
    ['BKN035 BKN///', 3500],
  ])('reads %s as %d ft', (groups, ceilingFt) => {
    expect(metar(`9999 ${groups} 05/04 Q1010`)).toMatchObject({ ceilingFt, sky: 'ceiling' });
  });

  test.each(['FEW001 SCT002', 'SKC', 'CLR', 'NSC', 'NCD', 'FEW025/// ///TCU'])(
    'is absent, and green, in %s',
    (groups) => {
      expect(colourOf(`9999 ${groups} ///// Q1010`)).toBe('green');
    },
  );

  test.each([
    '',
    '//////',
    'FEW010 //////CB',
    'FEW010 BKN///',
    'VV///',
    '///003///',
    'BKN/// OVC030',
    'FEW001 BNK002',
    'SCT010 BKN01',
  ])('is never green in "%s"', (groups) => {
    expect(colourOf(`9999 ${groups} 05/04 Q1010`)).toBe('none');
  });

  test.each(['BKNOO1', '0VC001', 'OVC 001', 'BKN/// OVC001'])('is still red in the damaged %s', (groups) => {
    expect(colourOf(`9999 ${groups} 05/04 Q1010`)).toBe('red');
  });
});

describe('the end of the observation', () => {
  test.each(['TEMPO', 'BECMG', 'NOSIG', 'RMK', 'FM1300', 'INTER 1300/1500', 'Q1010', 'A2992', 'BLU', 'AMB'])(
    'is at %s',
    (word) => {
      expect(metar(`//// ${word} 9999 SCT030`)).toMatchObject({ visibilityM: null, sky: 'unknown' });
    },
  );
});

describe('the heading', () => {
  test.each([
    'METAR COR ZZZZ 101220Z',
    'METAR ZZZZ 101220Z COR AUTO',
    'ZZZZ 101220Z CCA',
    'TAF AMD ZZZZ 101220Z 1012/1112',
  ])('marks %s as a correction', (heading) => {
    expect(reportFrom(`${heading} 24005KT CAVOK`)).toMatchObject({ icao: 'ZZZZ', isCorrection: true });
  });

  test('tells a TAF without its keyword from a METAR', () => {
    expect(reportFrom('ZZZZ 101100Z 1012/1112 24005KT CAVOK').type).toBe('TAF');
  });

  test('dates a TAF with no time of issue by its validity', () => {
    expect(reportFrom('TAF ZZZZ 1012/1112 24005KT CAVOK').obsTimeUtc).toBe(at('10 12:00'));
  });

  test.each([
    ['312350Z', '2027-01-01T00:10:00.000Z', '2026-12-31T23:50:00.000Z'],
    ['010005Z', '2026-12-31T23:59:00.000Z', '2027-01-01T00:05:00.000Z'],
    ['311200Z', '2027-03-01T00:10:00.000Z', '2027-01-31T12:00:00.000Z'],
    ['201200Z', '2027-01-10T12:30:00.000Z', '2026-12-20T12:00:00.000Z'],
  ])('dates %s received at %s as %s', (time, now, obsTimeUtc) => {
    expect(reportFrom(`METAR ZZZZ ${time} 24005KT CAVOK`, now).obsTimeUtc).toBe(obsTimeUtc);
  });

  test.each(['10122Z', '321220Z', '102520Z', '101260Z', '001220Z', ''])('refuses the time "%s"', (time) => {
    expect(read(`METAR ZZZZ ${time} 24005KT CAVOK`).problems).toEqual([expect.stringContaining('its time')]);
  });
});

describe('a report from an ARINC 633 bulletin', () => {
  const bulletin = { icao: 'ZZZZ', obsTimeUtc: at('10 11:00') };

  test.each(['SA 101100 ', '', 'METAR ZZZZ 101100Z '])(
    'that starts "%s" equals the one from a feed',
    (start) => {
      const report = weatherFromParts({
        ...bulletin,
        type: 'METAR',
        text: `${start}24005KT 0600\nFG OVC001=`,
      });
      expect(report).toEqual(reportFrom('METAR ZZZZ 101100Z 24005KT 0600 FG OVC001'));
    },
  );

  test.each(['FT 101100 1012/1112 ', ''])('that starts "%s" has its validity once', (start) => {
    const validity = { validFrom: at('10 12:00'), validTo: at('11 12:00') };
    const report = weatherFromParts({
      ...bulletin,
      ...validity,
      type: 'TAF',
      text: `${start}24005KT CAVOK=`,
    });
    expect(report.raw).toBe('TAF ZZZZ 101100Z 1012/1112 24005KT CAVOK');
  });
});

test.each(['AUTO', 'METAR AUTO'])('reads a report with %s before its station', (words) => {
  expect(reportFrom(`${words} ZZZA 101150Z 10002KT 9999NDV NCD 01/M00 Q1015`)).toMatchObject({
    icao: 'ZZZA',
    type: 'METAR',
    visibilityM: 10_000,
    sky: 'none',
  });
});

test.each([
  ['TAF', 'ZZZA 100559Z VRB02KT 3000 BR SCT008 TEMPO 1006/1008 1500'],
  ['TAF', 'FTZZ31 ZZZM 100500\nZZZA 100559Z VRB02KT 3000 BR SCT008'],
  ['METAR', 'ZZZA 100600Z VRB02KT 9999 SCT008 20/18 Q1010 INTER 0600/0900 3000'],
])('a report with no keyword and no validity is a %s: %s', (type, text) => {
  expect(reportFrom(text).type).toBe(type);
});

test('a military forecast’s later wind leaves its colour standing', () => {
  const taf = reportFrom(
    'TAF ZZZA 101100Z 1012/1118 24005KT 9999 SKC BECMG 1016/1017 30009KT 9999 FEW200 QNH2992INS WND 06006KT AFT 1108 TX12/1020Z',
  );
  expect(forecastFor(taf, between('11 09:00'), []).colour).toBe('green');
});
