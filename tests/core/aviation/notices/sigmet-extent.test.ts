import { geoContains } from 'd3-geo';

import { readSigmetExtent } from '@/core/aviation/notices/sigmet-extent';

import { at } from '../../readers/messages/messages';

const SQUARE = 'N5000 E01000 - N5200 E01000 - N5200 E01200 - N5000 E01200';
const extentOf = (words) =>
  readSigmetExtent({
    text: `ZZZF SIGMET 1 VALID 101200/101600 ZZZA- ZZZF EXAMPLE FIR SEV TURB ${words}`,
    validFrom: at('10 12:00'),
    validTo: at('10 16:00'),
  });

test.each([
  [`WI ${SQUARE}`, [11, 51]],
  ['WI N50 E012 - N52 E012 - N52 E010 - N50 E010 - N50 E012', [11, 51]],
  ['wi n5000e01000-n5200e01000-\nn5200e01200-n5000e01200.', [11, 51]],
  ['WI S1000 E17800 - S1000 W17800 - S1400 W17800 - S1400 E17800', [180, -12]],
  ['WI N8000 E00000 - N8000 E12000 - N8000 W12000', [0, 90]],
  [`VA ERUPTION PSN N5001 E01001 VA CLD OBS AT 1100Z SFC/FL200 ${SQUARE}`, [11, 51]],
])('%s holds %j and not the rest of the globe', (words, inside) => {
  const { area } = extentOf(words);
  expect([geoContains(area, inside), geoContains(area, [-60, 0])]).toEqual([true, false]);
});

test.each([
  `N OF LINE ${SQUARE}`,
  `WI 50NM WID LINE BTN ${SQUARE}`,
  'WI 100NM OF N5000 E01000',
  'ENTIRE FIR',
  'WI N5000 E01000 - N5200 E01000',
  `WI ${SQUARE} - N4898 E01100`,
  `WI ${SQUARE} - N4800 E011 00`,
  `WI ${SQUARE} - ALDER`,
  `WI ${SQUARE} AND S OF N48`,
  `WI ${SQUARE} FCST AT 1600Z ENTIRE FIR`,
])('%s has no area', (words) => {
  expect(extentOf(`${words} FL280/350 STNR`).area).toBeNull();
});

test.each([
  ['FL280/350', 28_000, 35_000],
  ['SFC/FL130', 0, 13_000],
  ['3000FT/FL100', 3000, 10_000],
  ['2000/8000FT', 2000, 8000],
  ['SFC/3000M', 0, 9843],
  ['TOP FL450', 0, 45_000],
  ['TOP ABV FL450', null, null],
  ['FL280/35', null, null],
  ['FL350/280', null, null],
])('%s is from %s to %s ft', (levels, baseFt, topFt) => {
  expect(extentOf(`WI ${SQUARE} ${levels}`)).toMatchObject({ baseFt, topFt });
});

test.each([
  ['FCST', 'STNR', []],
  ['FCST', 'MOV SE 10KT', [{ towardsDeg: 135, fromNm: 0, toNm: 40 }]],
  ['OBS AT 1100Z', 'MOV N 30KT', [{ towardsDeg: 0, fromNm: 30, toNm: 150 }]],
  ['OBS', `FCST AT 1600Z WI ${SQUARE}`, 'toForecast'],
  ['FCST', 'MOV E', 'unknown'],
  ['FCST', 'NC', 'unknown'],
])('%s with %s moves %j', (when, words, movement) => {
  expect(extentOf(`${when} WI ${SQUARE} ${words}`).movement).toEqual(movement);
});
