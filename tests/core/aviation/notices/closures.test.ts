import { classifyNotice } from '@/core/aviation/notices/classify-notice';

import { notam, noticeFrom } from '../../readers/messages/messages';

const classify = (text, code) => classifyNotice(noticeFrom(notam({ text, code })));

test.each([
  ['runway', 'RWY 04/22 CLSD TO TAKE-OFF/LANDING TFC'],
  ['runway', 'RWY 04 NOT AVBL FOR LANDING'],
  ['runway', 'RWY-04/22 CLSD FOR FIXED WING ACFT'],
  ['runway', 'TKOF PROHIBITED RWY 22'],
  ['runway', 'LDG ON RWY 22 NOT PERMITTED'],
  ['runway', 'RWY 22 NO LDG'],
  ['runway', 'NO LDG RWY 22'],
  ['runway', 'RWY 04/22 CLSD FOR SNOW REMOVAL'],
  ['runway', 'RWY 04/22 CLSD FOR LDG/TKOF/TAX'],
  ['runway', 'RWY 04/22, FATO AND ALL TWY CLSD'],
  ['runway', 'RWY 04/22 AND TWY C NOT AVBL'],
  ['runway', 'MAIN RWY 04/22 (ASPH) CLSD'],
  ['runway', 'EXAMPLE AIRPORT, RWY 04/22 CLSD'],
  ['aerodrome', 'AD CLSD TO IFR FLT'],
  ['aerodrome', 'AD CLSD TO VFR AND IFR TFC'],
  ['aerodrome', 'EXAMPLE AIRPORT NOT AVBL FOR FLT OPS'],
  ['aerodrome', 'MANOEUVRING AREA CLSD'],
  ['fuel', 'JET A1 OUT OF STOCK'],
  ['fuel', 'FUEL AND DE-ICING NOT PROVIDED'],
  ['airspace', 'EXAMPLE FIR CLSD'],
  ['airspace', 'EXAMPLE FIR PARTLY CLOSED. ENTRY ONLY VIA ABCDE'],
  ['airspace', 'USE OF AIRSPACE WITHIN FIR NORTH, FIR SOUTH IS PROHIBITED FOR ALL ACFT'],
  ['airspace', 'ALL FLT WI EXAMPLE FIR ARE SUSPENDED'],
])('the loss of the %s ranks first: %s', (loss, text) => {
  expect(classify(text)).toMatchObject({ rank: 1, losses: [loss] });
});

test.each([
  ['runway', 'RWY 09/27 W 1000FT CLSD'],
  ['runway', 'FIRST 300M OF RWY 09 CLSD'],
  ['runway', 'RWY 09/27 CLSD BTN TWY A AND THR 27'],
  ['runway', 'RWY 09/27 CLSD TO ZEPPELINS'],
  ['runway', 'RWY 09/27 CLSD FOR TAX, TKOF AND LDG'],
  ['runway', 'SOUTHERN RWY 09/27 NOT AVBL'],
  ['runway', 'RWY 09/27 BLOCKED BY DISABLED ACFT'],
  ['runway', 'WIP ABM TWY C RWY 09 CLSD'],
  ['aerodrome', 'AD CLSD FOR MIL PARADE'],
  ['aerodrome', 'AD CLSD TO GLIDERS AND AIRPLANES'],
  ['aerodrome', 'EXAMPLE AIRPORT WINTER NIGHT CLOSURES'],
  ['aerodrome', 'AD HR: MON-FRI 0600-2000, SAT CLSD'],
  ['fuel', 'JET A1 NOT AVBL TO VISITORS'],
  ['airspace', 'EXAMPLE AIRSPACE CLSD TO FOREIGN ACFT'],
])('doubt about the %s is a caution that quotes the notice: %s', (loss, text) => {
  expect(classify(text)).toMatchObject({ rank: 2, losses: [loss], label: `“${text}”` });
});

test.each(['RWY 09 CLSD TO ACFT WINGSPAN MORE THAN 118FT', 'RWY 09 CLSD EXC SKED FLT'])(
  'a closure that may spare us is a caution: %s',
  (text) => {
    expect(classify(text, 'QMRLC')).toMatchObject({ rank: 2, losses: ['runway'] });
  },
);

test.each([
  ['QFALC', 'AD CLSD FOR TRAINING FLT'],
  ['QFALC', 'ZZA AD AP CLSD TO NON-SKED GA ACFT EXC PPR'],
  ['QFALC', 'AD CLSD DUE WIP TO VFR TFC'],
  ['QFALC', 'TWY E CLSD'],
  ['QMRLC', 'RWY 09/27 CLSD TO VFR TFC'],
  ['QFUAU', 'AVGAS 100/130 FUEL NOT AVBL'],
  ['QFUXX', 'JET A1 TRUCK U/S'],
  ['QICXX', 'RWY 09 U/S'],
  ['QXXXX', 'WDI RWY 09 U/S'],
  ['QXXXX', 'ENG TESTS ON RWY 09 PROHIBITED'],
  ['QXXXX', 'RWY 09 IS NOT CLSD'],
  ['QXXXX', 'TWY A CLSD BTN TWY B AND RWY 09, TWY C CLSD'],
  ['QXXXX', 'CPDLC IN EXAMPLE FIR NOT AVBL'],
  ['QXXXX', 'GPS NOT AVBL'],
  ['QXXXX', 'WORKS MAY DELAY AD OPS, TWY A WILL BE CLSD'],
  ['QRTCA', 'AIRSPACE CLSD WI 2KM OF 500000N0010000E'],
])('%s "%s" takes nothing from a scheduled flight', (code, text) => {
  expect(classify(text, code).losses).toEqual([]);
});

test.each([
  [1, 'QMRLC', 'BAAN 09/27 GESLOTEN'],
  [1, 'QMRLC', 'SOUTHERN RWY 09/27 NOT AVBL'],
  [2, 'QFALC', 'CARGO TERMINAL CLSD'],
  [2, 'QICAS', 'RWY 09 110.3 MHZ U/S'],
])('where the text leaves doubt, rank %d comes from the code %s: %s', (rank, code, text) => {
  expect(classify(text, code)).toMatchObject({ rank, label: `“${text}”` });
});

test.each([
  ['QIUAS', 'CAT III NOT AVBL. CAT II AVBL', '“CAT III NOT AVBL”'],
  ['QLPAS', 'PAPI U/S', 'PAPI unserviceable'],
  ['QFALC', 'AD CLSD FOR TRAINING FLT', 'Aerodrome closed FOR TRAINING FLT'],
  ['QMRLC', 'RWY 09 CLSD TO LDG DUE WIP', 'Runway 09 closed TO LDG'],
  ['QMRLC', 'RWY 09 CLSD DUE WIP EXC 30MIN PPR', 'Runway 09 closed EXC 30MIN PPR'],
  ['QMRLC', 'GRASS RWY 09 CLSD', '“GRASS RWY 09 CLSD”'],
  ['QMRLC', 'RWY 09L CLSD. RWY 09R CLSD', 'Runway 09L closed. Runway 09R closed'],
  ['QMXAS', 'TWY A SIGN U/S', 'Taxiway'],
  ['QLAAS', 'TWO APCH LGT RWY 09 U/S', '“TWO APCH LGT RWY 09 U/S”'],
])('the heading of %s "%s" says no more than it does', (code, text, label) => {
  expect(classify(text, code).label).toBe(label);
});
