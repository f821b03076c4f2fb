import { matchesQuery, searchNotices } from '@/briefing/notices/search';
import { classifyNotice } from '@/core/aviation/notices/classify-notice';
import { rankNotices } from '@/core/aviation/notices/rank-notices';

import {
  ASHTAM,
  between,
  FAA_NOTAM,
  NOTAM,
  notam,
  noticeFrom,
  SNOWTAM,
} from '../../readers/messages/messages';

const notice = (text, rest) => noticeFrom(notam({ text, ...rest }));
const classify = (text, code) => classifyNotice(notice(text, { code }));
const labels = (ranked) => ranked.map(({ label }) => label);

describe('by its words alone', () => {
  test.each([
    ['AD CLSD', 'Aerodrome closed'],
    ['AD AP CLSD EXC PPR', 'Aerodrome closed EXC PPR'],
    ['DUE TO STRIKE THE AIRPORT WILL BE CLOSED', 'Aerodrome closed'],
    ['TWR AND AD CLSD', 'Aerodrome closed'],
    ['DUE TO WORK ON THE APRON AD CLSD', 'Aerodrome closed'],
    ['ZZZA CLSD', 'Aerodrome closed'],
    ['AD CLOSURE DUE TO SNOW', 'Aerodrome closed'],
    ['AD NOT AVBL DUE WIP', 'Aerodrome closed'],
    ['ALL FLT OPS SUSPENDED', '“ALL FLT OPS SUSPENDED”'],
    ['RWY 09/27 DUE TO WIP CLSD', 'Runway 09/27 closed'],
    ['RWY NR 09/27 SHALL BE FULLY CLSD', 'Runway 09/27 closed'],
    ['CLSD RWY 09/27', 'Runway 09/27 closed'],
    ['TEMPORARY CLOSURE OF RWY 09/27', 'Runway 09/27 closed'],
    ['DUE WIP RWY 09/27 NOT AVBL FOR OPS', 'Runway 09/27 closed'],
    ['RWY 09/27 OUT OF SERVICE', 'Runway 09/27 closed'],
    ['PISTE 09/27 FERMEE', 'Runway 09/27 closed'],
    ['RWY 01/19 CLSD', 'Runway 01/19 closed'],
    ['runway 01L / 19R is temporarily closed', 'Runway 01L/19R closed'],
    ['RWY09 CLSD EXC TAX', 'Runway 09 closed EXC TAX'],
    ['RWY 01/19 AND RWY 10/28 CLSD', 'Runway 01/19, 10/28 closed'],
    ['ALL RWYS CLSD', 'Runway closed'],
    ['TWY A AND RWY 09/27 CLSD', 'Runway 09/27 closed'],
    ['RWY 09/27 AND TWY A CLSD', 'Runway 09/27 closed'],
    ['TWY A CLSD. RWY 09/27 CLSD', 'Runway 09/27 closed'],
    ['TWY A LGT U/S\nRWY 09/27 CLSD', 'Runway 09/27 closed'],
    ['DUE TO WIP ON TWY A RWY 09/27 CLSD', 'Runway 09/27 closed'],
    ['RWY 09/27 NOT AVBL DUE WIP', 'Runway 09/27 closed'],
    ['JET A1 NOT AVBL', 'Jet fuel not available'],
    ['NO REFUELLING AVBL', 'Fuel not available'],
    ['AVGAS AND JET A1 NOT AVBL', 'Jet fuel not available'],
    ['VOLCANO EMBER ERUPTION IN PROGRESS', 'Volcanic activity'],
    ['VOLCANIC ASH REPORTED', 'Volcanic activity'],
  ])('"%s" ranks first as "%s"', (text, label) => {
    expect(classify(text)).toMatchObject({ rank: 1, label });
  });

  test.each([
    'TWY B BTN TWY U AND RWY 06/24 CLSD',
    'TWY E BTN TWY G AND APCH END RWY 30R CLSD',
    'TWY B HOLD PAD FOR RWY 17 CLSD',
    'APRON RUNUP PAD FOR RWY 30 N 1000FT CLSD',
    'RWY 09/27 EXIT N1 CLSD',
    'RWY 09 TURN PAD CLSD',
    'EXPECT DELAYS WHEN RWY 09/27 CLSD',
    'PPR WHEN AD CLSD',
    'DUE TO WIP TWY A FM TWY B TO RWY 09 CLSD',
    'TWY A CLSD BTN RWY 09/27 AND TWY B, TWY C CLSD',
    'TWY A USED FOR PRKG DURING RWY 09/27 CLOSURE',
    'RWY 09 NOT AVBL FOR LDG AND TKOF OF CODE F ACFT',
    'RWY 09 LGTD CLOSURE MARKER U/S',
    'AD AP 100LL FUEL NOT AVBL',
    'SVC TWR CLSD',
    'ROAD TO THE AIRPORT CLOSED',
    'FUEL DUMPING NOT AVBL',
    'RWY 27 FICON 1/1/1 100 PCT ICE',
  ])('"%s" does not rank first', (text) => {
    expect(classify(text).rank).toBeGreaterThan(1);
  });

  test.each([
    ['NAV ILS RWY 27 U/S', 2, 'ILS 27 unserviceable'],
    ['ILS RWY 27 GP U/S', 2, 'Glide path 27 unserviceable'],
    ['ILS RWY 27 109.5 MHZ U/S', 2, 'ILS 27 unserviceable'],
    ['ILS RWY 27 WITHDRAWN FOR MAINT', 2, 'ILS 27 withdrawn'],
    ['ILS RWY 27 DOWNGRADED TO CAT I', 2, '“ILS RWY 27 DOWNGRADED TO CAT I”'],
    ['RNP APCH RWY 27 NOT AVBL', 2, '“RNP APCH RWY 27 NOT AVBL”'],
    ['LVP NOT AVBL', 2, 'Low visibility procedures not available'],
    ['LOSS OF GNSS SIGNAL MAY OCCUR', 2, 'GNSS'],
    ['RWY 27 FICON 5/5/5 10 PCT ICE BA POOR', 2, 'Poor braking'],
    ['RWY 09/27 SLIPPERY WHEN WET', 2, '“RWY 09/27 SLIPPERY WHEN WET”'],
    ['GPS SIGNAL JAMMING EXPECTED', 2, 'GNSS'],
    ['AD NOT AVBL AS ALTN', 2, '“AD NOT AVBL AS ALTN”'],
    ['THR RWY 09 DISPLACED 300M', 2, 'Displaced threshold'],
    ['RWY 27 FICON 5/3/3 100 PCT WET SN', 2, 'Runway 27 codes 5/3/3'],
    ['RWY 27 FICON 5/5/4 100 PCT WET', 3, 'Runway 27 codes 5/5/4'],
    ['RWY 27 PAPI U/S', 3, 'PAPI 27 unserviceable'],
    ['TWY A CLSD', 3, 'Taxiway closed'],
    ['BIRD ACTIVITY', 3, 'Other'],
    ['OBST CRANE 120FT AGL', 4, 'Obstacle'],
  ])('"%s" has rank %d as "%s"', (text, rank, label) => {
    expect(classify(text)).toMatchObject({ rank, label });
  });
});

describe('by its Q-code', () => {
  test.each([
    [1, 'QFALC QMRLC QFUAU QWWLW'],
    [2, 'QFALT QFAAH QFFCG QMDCH QMTCM QICAS QIGAS QILAS QISAS QITAS QIUAS QPIAU QPMCH QPOCH QGAAU QGWAU'],
    [3, 'QLAAS QLEAS QLRAS QPDCH QPACH QNVAS QRDCA QFIAU QMXLC'],
    [4, 'QOBCE QOLAS QPITT QKKKK'],
  ])('rank %d has %s', (rank, codes) => {
    expect(new Set(codes.split(' ').map((code) => classify('SEE AIP', code).rank))).toEqual(new Set([rank]));
  });

  test('a closure in the text beats a milder code', () => {
    expect(classify('CRANE ERECTED. RWY 09 CLSD', 'QOBCE').rank).toBe(1);
  });

  test('a cancellation from a flight folder ranks last though it says CLSD', () => {
    const text = 'A0002/27 NOTAMC A0001/27 RWY 09/27 CLSD';
    expect(classifyNotice({ ...noticeFrom(NOTAM), text }).rank).toBe(4);
  });
});

test.each([
  ['Runway 02/20 closed DLY 0900-1500', 1, FAA_NOTAM],
  ['Volcano, orange alert', 1, ASHTAM],
  ['Runway 09R codes 5/3/2', 2, SNOWTAM],
  ['Runway 18 closed. Runway 09R codes 5/3/2', 1, SNOWTAM.replace('ALL TWYS POOR', 'RWY 18 CLSD')],
])('labels a notice of another form "%s", with rank %d', (label, rank, text) => {
  expect(classifyNotice(noticeFrom(text))).toMatchObject({ rank, label });
});

describe('around our time', () => {
  const closure = (times) => notice('AD CLSD', { times });
  const nightly = closure('B) 2701102200 C) 2701150500 D) DAILY 2200-0500');

  test.each([
    ['12 12:00', 'Outside its hours'],
    ['10 21:59', 'Starts 10 Jan 22:00Z'],
    ['15 23:00', 'Only until 15 Jan 05:00Z'],
  ])('a nightly closure is set aside at %s: %s', (time, whyNotInForce) => {
    expect(rankNotices([nightly], [between(time)])).toMatchObject({
      inForce: [],
      notInForce: [{ whyNotInForce }],
    });
  });

  test.each([
    ['a nightly closure at night', nightly, [between('12 23:00')]],
    ['a closure in the second of two windows', nightly, [between('12 12:00'), between('12 23:00')]],
    ['a closure past its estimated end', closure('B) 2701010000 C) 2701020000EST'), [between('12 12:00')]],
    ['the last SNOWTAM, though it runs out before we land', noticeFrom(SNOWTAM), [between('10 20:00')]],
  ])('%s is in force', (_, item, windows) => {
    expect(rankNotices([item], windows).inForce).toHaveLength(1);
  });
});

describe('a list of notices', () => {
  const texts = ['OBST CRANE NEAR RWY 09', 'TWY A CLSD', 'ILS RWY 27 U/S', 'RWY 09 CLSD', 'AD CLSD'];
  const { inForce } = rankNotices(
    texts.map((text) => notice(text)),
    [between('12 12:00')],
  );

  test('is in order of consequence', () => {
    expect(labels(inForce)).toEqual([
      'Aerodrome closed',
      'Runway 09 closed',
      'ILS 27 unserviceable',
      'Taxiway closed',
      'Obstacle',
    ]);
  });

  test.each([
    ['crane runway', ['Obstacle']],
    [' u/s ', ['ILS 27 unserviceable']],
    ['closed runway', ['Runway 09 closed']],
    ['(.*', []],
    ['', labels(inForce)],
  ])('searched for "%s" gives %j', (query, found) => {
    expect(labels(searchNotices(inForce, query))).toEqual(found);
  });
});

test.each([
  ['LOCALIZER 27 U/S', true],
  ['GP 27 ON TEST', true],
  ['LOCAL FLT ONLY', false],
])('a search for ILS finds "%s": %s', (text, isFound) => {
  expect(matchesQuery(text, 'ils')).toBe(isFound);
});
