import { runwayCodeColour, runwayCodesOf } from '@/core/aviation/notices/runway-codes';
import { withoutSuperseded } from '@/core/aviation/notices/superseding';

import { ASHTAM, at, notam, noticeFrom, read, SNOWTAM } from './messages';

describe('a SNOWTAM', () => {
  test('lasts eight hours from its newest assessment', () => {
    expect(noticeFrom(SNOWTAM)).toMatchObject({
      type: 'SNOWTAM',
      location: 'ZZZA',
      validFrom: at('10 05:30'),
      validTo: at('10 13:30'),
    });
  });

  test('needs no heading', () => {
    expect(noticeFrom(SNOWTAM.replace(/.*\n/, ''))).toMatchObject({ type: 'SNOWTAM', location: 'ZZZA' });
  });

  test("from New Year's Eve is last year's", () => {
    expect(noticeFrom(SNOWTAM.replaceAll('0110', '1231')).validFrom).toBe('2026-12-31T05:30:00.000Z');
  });

  test('is not a NOTAM that mentions one', () => {
    expect(read(notam({ text: 'SEE\nSNOWTAM 0042 FOR RWY STATE' })).notices).toMatchObject([
      { type: 'NOTAM' },
    ]);
  });

  test.each([
    ['a later one', SNOWTAM.replaceAll('01100530', '01100900')],
    ['the next number', SNOWTAM.replaceAll('0042', '0043')],
    ['its correction', SNOWTAM.replace('01100530', '01100530 COR').replace('5/3/2', '5/3/1')],
  ])('gives way to %s, whichever arrives first', (_, text) => {
    const [older, newer] = [noticeFrom(SNOWTAM), noticeFrom(text)];
    expect([withoutSuperseded([older, newer]), withoutSuperseded([newer, older])]).toEqual([
      [newer],
      [newer],
    ]);
  });
});

describe('runway codes', () => {
  test('are read by thirds for each runway', () => {
    expect(runwayCodesOf(noticeFrom(SNOWTAM.replace('5/5/5', '5/NR/0')))).toEqual([
      { runway: '09L', codes: [5, null, 0] },
      { runway: '09R', codes: [5, 3, 2] },
    ]);
  });

  test.each(['RWY 27 FICON 3/2/1 100 PCT ICE', 'RSC 27 3/2/1 100 PCT ICE'])('are read from %s', (text) => {
    expect(runwayCodesOf(noticeFrom(notam({ text })))).toEqual([{ runway: '27', codes: [3, 2, 1] }]);
  });

  test.each([
    ['with item letters', 'A) ZZZA B) 01100530 C) 09R D) 1/1/2 E) 100/100/100'],
    ['with the word RWY', 'ZZZA 01100530 RWY 09R 1/1/2 100/100/100'],
    ['with one time for two runways', 'ZZZA 01100530 09L 5/5/5 100/100/25 NR/NR/NR WET/WET/WET\n09R 1/1/2'],
    ['before spaced figures', 'ZZZA 01100530 09R 1/1/2 100 / 100 / 25 3 / 3 / 3'],
  ])('are read from a SNOWTAM %s', (_, lines) => {
    const runways = runwayCodesOf(noticeFrom(`(SNOWTAM 0042\n${lines})`));
    expect(runways.at(-1)).toEqual({ runway: '09R', codes: [1, 1, 2] });
  });

  test('are not read from the older SNOWTAM, whose digits mean other things', () => {
    expect(
      runwayCodesOf(noticeFrom('(SNOWTAM 0042\nA) ZZZA\nB) 01100530 C) 09\nF) 5/5/5 H) 1/1/1)')),
    ).toEqual([]);
  });

  test.each([
    [0, 'red'],
    [1, 'red'],
    [2, 'amber'],
    [3, 'amber'],
    [4, 'none'],
    [null, 'none'],
  ])('of %s have the colour %s', (code, colour) => {
    expect(runwayCodeColour(code)).toBe(colour);
  });
});

describe('an ASHTAM', () => {
  const withoutHeading = ASHTAM.replace(/.*\n/, '');
  const later = ASHTAM.replace('01100600', '01101100');

  test('lasts a day from its issue, however old the eruption', () => {
    expect(noticeFrom(ASHTAM)).toMatchObject({
      type: 'ASHTAM',
      location: 'ZZZF',
      validFrom: at('10 06:00'),
      validTo: at('11 06:00'),
    });
  });

  test.each(['01100415', '2701100415'])('without a heading is read from items A and B (%s)', (time) => {
    const text = withoutHeading.replace('EXAMPLE FIR', 'ZZZG').replace('01080415', time);
    expect(noticeFrom(text)).toMatchObject({ location: 'ZZZG', validFrom: at('10 04:15') });
  });

  test.each([
    ['ROMA FIR', ['LIRR']],
    ['EXAMPLE FIR (ZZZF)', ['ZZZF']],
    ['ZZZF ZZZG', ['ZZZF', 'ZZZG']],
  ])('for "%s" reaches %j', (itemA, firs) => {
    const { notices } = read(withoutHeading.replace('EXAMPLE FIR', itemA));
    expect(notices.map(({ location }) => location)).toEqual(firs);
  });

  test('that gives only a name we do not know is a problem, and goes to no made-up code', () => {
    expect(read(withoutHeading.replace('EXAMPLE', 'OSLO')).problems).toEqual([
      expect.stringContaining('code of its FIR'),
    ]);
  });

  test('replaces the last for its volcano', () => {
    expect(withoutSuperseded([later, ASHTAM].map(noticeFrom))).toEqual([noticeFrom(later)]);
  });

  test("leaves another volcano's in force", () => {
    expect(withoutSuperseded([later.replace('EMBER', 'CINDER'), ASHTAM].map(noticeFrom))).toHaveLength(2);
  });
});
