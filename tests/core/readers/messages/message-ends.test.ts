import {
  ALL_KINDS,
  at,
  FAA_NOTAM,
  METAR,
  notam,
  NOTAM,
  noticeFrom,
  read,
  SIGMET,
  SNOWTAM,
  TAF,
} from './messages';

const textsOf = (text) => read(text).notices.map((notice) => notice.text);

describe('a message whose opening bracket never closes', () => {
  test.each([
    ['cut inside item E', NOTAM.replace('/27 CLSD DUE WIP)', '')],
    ['cut after words in brackets', NOTAM.replace('DUE WIP)', '(NIGHT ONLY)')],
    ['cut below a lone item letter', NOTAM.replace('E) ', 'E)\n').slice(0, -9)],
    ['a SNOWTAM cut after its first runway', SNOWTAM.split('\n').slice(0, 4).join('\n')],
    ['with another download behind it', `${NOTAM.slice(0, -9)}\n${METAR}`],
  ])('is a problem and no notice: %s', (_, text) => {
    expect(read(text)).toMatchObject({ notices: [], problems: [expect.stringContaining('never closes')] });
  });

  test.each([
    ['ends in a single letter', NOTAM.replace('DUE WIP', 'USE TWY B')],
    ['ends in a letter on its own line', NOTAM.replace('DUE WIP', 'USE TWY\nE')],
    ['has a footer', `${NOTAM}\nCREATED: 10 Jan 2027 09:00:00\nSOURCE: ZZZAYNYX`],
    ['has a stray bracket in mid-file', `${NOTAM.replace('DUE', '(DUE')}\n\n${METAR}`],
  ])('is not one that %s', (_, text) => {
    expect(read(text)).toMatchObject({ notices: [{ number: 'A1234/27' }], problems: [] });
  });
});

describe('a notice keeps to its own text', () => {
  test('before a military notice, which is read too', () => {
    const military = '!PHOG M0009/27 OGG APRON EAST CLSD 2701312100-2702011300';
    expect(textsOf(`${FAA_NOTAM}\n${military}`)).toEqual([FAA_NOTAM, military]);
  });

  test.each([FAA_NOTAM, NOTAM])('before one of an unknown form, which is listed: %#', (first) => {
    expect(read(`${first}\nOGG L0012/27 - APRON CLSD 2701312100-2702011300`)).toMatchObject({
      notices: [{ text: first }],
      problems: [expect.stringContaining('L0012/27')],
    });
  });

  test('before the title of the next airfield', () => {
    expect(read(`${NOTAM}\n\nPHOG KAHULUI\n${FAA_NOTAM}`)).toEqual(read(`${NOTAM}\n${FAA_NOTAM}`));
  });

  test.each([' ', '\n'])('when it ends by quoting a heading after %j', (gap) => {
    const text = notam({ text: `CRANE ERECTED. REF ORIG${gap}A0292/26 NOTAMR A9946/26` });
    expect(read(text)).toMatchObject({ notices: [{ text }], withdrawals: [], problems: [] });
  });

  test('when the next heading is on its last line', () => {
    expect(textsOf(`${notam({ text: 'WIP' })} ${NOTAM}`)).toEqual([notam({ text: 'WIP' }), NOTAM]);
  });
});

test.each(['.', ''])('a period in the text of an FAA notice does not end it (closing %j)', (stop) => {
  const text = `!OGG 01/128 OGG RWY 02 FICON 5/5/5 WET OBS AT 2701100501. COND NOT MNT 2701100613-2701100900${stop}`;
  expect(noticeFrom(text)).toMatchObject({ validFrom: at('10 05:01'), validTo: null });
});

describe('a briefing office’s bulletin', () => {
  const Q_LINE = 'Q) ZZZF / QMRLC / IV / NBO / A / 000/999 / 5000N00100E005';

  test.each([
    `ZZZN-A0042/27\nDU: 20 01 2027 06:30 AU: 02 03 2027 18:00 EST\nA) ZZZA\n${Q_LINE}`,
    `A0042/27\t${Q_LINE}\tA) ZZZA B) FROM: 27/01/20 06:30 TO: 27/03/02 18:00 EST`,
    `A0042/27\n${Q_LINE}\nA) ZZZA B) FROM: 2027-01-20 06:30 C) TO: 2027-03-02 18:00 EST`,
    `A0042/27 NOTAMN\n${Q_LINE}\nFROM: 20 JAN 2027 06:30 TO: 02 MAR 2027 18:00 EST\nA) ZZZA`,
    `A0042/27 NOTAMN\n${Q_LINE}\nA) ZZZA\nFROM: 20 JAN 2027 06:30 TO: 02 MAR 2027 18:00 EST`,
  ])('gives its notice without the titles around it: %#', (heading) => {
    const text = `Aérodrome : ZZZA\nPistes\n\n${heading}\nE) RWY 09 CLSD\n\nBalisage\n\nNIL\n\nEN-ROUTE\n\nNIL`;
    expect(read(text)).toMatchObject({
      notices: [
        {
          number: 'A0042/27',
          qCode: 'QMRLC',
          validFrom: at('20 06:30'),
          validTo: '2027-03-02T18:00:00.000Z',
          isEndEstimated: true,
          text: expect.stringMatching(/CLSD$/),
        },
      ],
      problems: [],
    });
  });
});

test.each([
  ['a part number', `${METAR}\nPART 2 OF 2\n${TAF}`],
  ['a part number on the same line', `${METAR}=\nPART 2 OF 2 ${TAF}`],
  ['a US product’s headings', `${METAR}=\n768\nFTUS41 KZZZ 101100 RTD\nTAFZZA\n${TAF}`],
  ['a line that names a type and a hazard', `${METAR}\n$$\nType: SIGMET Hazard: CONVECTIVE\n${TAF}`],
  ['a line that names a hazard', `${METAR}=\n-----\nHazard: ICE\n${TAF}`],
])('%s is framing', (_, text) => {
  expect(read(text)).toEqual(read(`${METAR}\n${TAF}`));
});

test.each([
  SIGMET.replace('SIGMET', 'AIRMET'),
  'WAUS41 KKCI 101445\nWA1S\nBOSS WA 101445\nAIRMET SIERRA UPDT 2 FOR IFR VALID UNTIL 102100\n.\nCIG BLW 010.',
  'CONVECTIVE SIGMET...NONE',
  'ACUS01 KWNS 101200\nSWODY1\nSPC AC 101200\n\nDay 1 Convective Outlook\n\nStorms are possible.',
  'OUTLOOK VALID 101355-101755\nTS ARE NOT EXPD.\n\nREFER TO LATER ISSUES.',
  'FVXX20 ZZZM 101200\nVA ADVISORY\nDTG: 20270110/1200Z\n\nVOLCANO: EMBER\nFCST VA CLD +6HR: 10/1800Z SFC/FL200',
  'ZZZ1 CWA 101200\nAREA OF LOW CIG',
  '(NAT-1/2 TRACKS FLS 340/400 INCLUSIVE\nJAN 10/1130Z TO JAN 10/1900Z\nPART ONE OF TWO PARTS-\nA ALDER 55/20 56/30 BIRCH\nEND OF PART ONE OF TWO PARTS)',
])('a message that is not shown is named as skipped, and changes nothing else: %#', (other) => {
  const { skipped, ...rest } = read([NOTAM, other, ...ALL_KINDS].join('\n'));
  expect(skipped).toEqual([expect.stringMatching(/^Line \d+, ".+": .* not shown$/)]);
  expect(read([NOTAM, ...ALL_KINDS].join('\n'))).toMatchObject(rest);
});

test.each([NOTAM, FAA_NOTAM])('a notice stays whole wherever it is wrapped: %#', (whole) => {
  const words = whole.split(/\s/);
  const wrapped = words.map(
    (_, index) => `${words.slice(0, index).join(' ')}\n${words.slice(index).join(' ')}`,
  );
  expect(wrapped.flatMap(textsOf).map((text) => text.split(/\s/))).toEqual(words.map(() => words));
});
