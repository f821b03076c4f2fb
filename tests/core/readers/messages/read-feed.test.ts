import { ALL_KINDS, at, FAA_NOTAM, METAR, NOTAM, notam, read, SIGMET, TAF } from './messages';

const CLEAN = ALL_KINDS.join('\n\n');
const stations = (text) => read(text).weather.map(({ icao }) => icao);

test('reads every kind from one file', () => {
  expect(read(CLEAN)).toMatchObject({
    weather: [{ type: 'METAR' }, { type: 'TAF' }],
    notices: [{ text: NOTAM }, { text: FAA_NOTAM }, { type: 'SNOWTAM' }, { type: 'ASHTAM' }],
    sigmets: [{ text: SIGMET }],
    problems: [],
  });
});

describe('a file reads the same', () => {
  test.each([
    ['with no blank lines', ALL_KINDS.join('\n')],
    ['double-spaced', CLEAN.replaceAll('\n', '\n\n')],
    ['with Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['with bare carriage returns', CLEAN.replaceAll('\n', '\r')],
    ['with telex line ends', CLEAN.replaceAll('\n', '\r\r\n')],
    ['indented, with spaces trailing', CLEAN.replaceAll('\n', '  \n\t')],
    ['with no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
    ['with "=" after each message', `${ALL_KINDS.join('=\n')}=`],
    ['with terminal colour codes', CLEAN.replaceAll('\n', '\u001b[0m\n\u001b[32m')],
    ['with a byte order mark', `\ufeff${CLEAN}`],
    ['under a title', `Briefing for CK101, 10 January 2027\n\n${CLEAN}`],
    ['under a title that starts like a report', `METAR data for today\n${CLEAN}`],
    ['with rules between messages', ALL_KINDS.join('\n--------\n')],
    ['with a title over each message', ALL_KINDS.map((text) => `NOTAM and METAR:\n${text}`).join('\n\n')],
    [
      'in telex frames',
      ALL_KINDS.map((text) => `\u0001ZCZC 123\nGG ZZZAYNYX\n101230 ZZZBYNYX\n${text}\nNNNN\u0003`).join('\n'),
    ],
  ])('%s', (_, text) => {
    expect(read(text)).toEqual(read(CLEAN));
  });

  test('in lower case, apart from the case of the text', () => {
    const inCapitals = (text) => JSON.stringify(read(text)).toUpperCase();
    expect(inCapitals(CLEAN.toLowerCase())).toBe(inCapitals(CLEAN));
  });

  test('wherever a report is wrapped', () => {
    const words = METAR.split(' ');
    const wrapped = words.map(
      (_, index) => `${words.slice(0, index).join(' ')}\n${words.slice(index).join(' ')}`,
    );
    expect(wrapped.map((text) => read(text))).toEqual(words.map(() => read(METAR)));
  });
});

describe('bulletins', () => {
  const bulletin = (heading) => `123\n${heading}\nMETAR\nZZZA 101220Z 24005KT CAVOK=\nZZZB NIL=\n`;

  test('give a NIL report the time of their heading', () => {
    expect(read(bulletin('SAZZ31 ZZZM 101220'))).toMatchObject({
      weather: [{ icao: 'ZZZA' }, { icao: 'ZZZB', obsTimeUtc: at('10 12:20'), visibilityM: null }],
      problems: [],
    });
  });

  test('can mark their reports as corrected', () => {
    expect(read(bulletin('SAZZ31 ZZZM 101220 CCA')).weather[0].isCorrection).toBe(true);
  });

  test.each([
    'SAZZ31 ZZZM 101220 ZZZA 101220Z CAVOK= ZZZB 101220Z 0400 FG=',
    'ZZZA 101220Z 24005KT CAVOK Q1010 ZZZB 101220Z 24005KT 0400 FG',
    'METAR ZZZA 101220Z CAVOK METAR ZZZB 101220Z 0400 FG',
  ])('may be all on one line: %s', (text) => {
    expect(stations(text)).toEqual(['ZZZA', 'ZZZB']);
  });

  test('take the month and year from a NOAA date line', () => {
    expect(read(`2025/06/10 12:20\n${METAR}`).weather[0].obsTimeUtc).toBe('2025-06-10T12:20:00.000Z');
  });

  test.each([`TAF ${TAF}`, `TAF\n${TAF}`, TAF.replace('TAF ', 'TAF\n  AMD ')])(
    'may repeat or wrap the keyword TAF',
    (text) => {
      expect(read(text)).toMatchObject({ weather: [{ icao: 'ZZZA', type: 'TAF' }], problems: [] });
    },
  );
});

describe('an unreadable message', () => {
  const text = `${METAR}\nZZZB 10122Z 24005KT 0400 FG VV001\n${TAF}`;

  test('is named with its line, place and cause', () => {
    expect(read(text).problems).toEqual([
      'Line 2, "ZZZB 10122Z 24005KT 0400 FG VV001": its time is missing or is not a day and time such as 101220Z',
    ]);
  });

  test('leaves its neighbours as they are', () => {
    expect(read(text).weather).toEqual(read(`${METAR}\n${TAF}`).weather);
  });

  test.each([
    ['stray words between messages', `${METAR}\nserver busy, try later\n${TAF}`],
    ['a file of prose', 'Nothing to see here'],
    ['the tail of a cut message at the top', `BKN004 05/04 Q1010\n${TAF}`],
    ['a report without a time after a notice', `${NOTAM}\nMETAR ZZZB GARBLED`],

    ['a message of over 20,000 characters', notam({ text: 'WIP '.repeat(5001) })],
  ])('is listed: %s', (_, file) => {
    expect(read(file).problems).toHaveLength(1);
  });

  test('is not found in an empty file', () => {
    expect(read(' \n').problems).toEqual([]);
  });
});

test.each([
  'QNH = 1013\nMORE',
  'AS FLW:\nA) NORTH\nQ) SOUTH',
  'FIRST.\n\nSECOND.',
  'AUTO\nMETAR ONLY DUE STAFF',
  'SEE\nNOTAM',
  'REF A0009/27 NOTAMN FOR DETAILS',
])('keeps the free text %j inside its notice', (text) => {
  const whole = notam({ text });
  expect(read(whole)).toMatchObject({ notices: [{ text: whole.replace('\n\n', '\n') }], problems: [] });
});
