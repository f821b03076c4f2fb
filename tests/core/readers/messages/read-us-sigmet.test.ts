import { at, read } from './messages';

const convective = (states, end = '1355') =>
  `CONVECTIVE SIGMET 12W\nVALID UNTIL ${end}Z\n${states}\nFROM 20N AAA-40E BBB\nLINE TS 20 NM WIDE MOV FROM 25015KT. TOPS TO FL380.`;
const firsOf = (text) => read(text).sigmets.map(({ fir }) => fir);

test.each([
  ['WA', ['KZSE']],
  ['ME AND FL CSTL WTRS', ['KZBW', 'KZHU', 'KZJX', 'KZMA']],
  ['LS', ['KZMP']],
])('a convective SIGMET over %s reaches %j', (states, firs) => {
  expect(firsOf(convective(states))).toEqual(firs);
});

test('every mainland state has a centre', () => {
  const states =
    'AL AR AZ CA CO CT DC DE FL GA IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY';
  expect(states.split(' ').filter((state) => firsOf(convective(state)).length === 0)).toEqual([]);
});

test('it runs from its bulletin’s time, over midnight', () => {
  expect(read(`WSUS33 KKCI 092355\nSIGW\nMKCW WST 092355\n${convective('WA', '0155')}`)).toMatchObject({
    sigmets: [{ hazard: 'Thunderstorms', validFrom: at('09 23:55'), validTo: at('10 01:55') }],
    problems: [],
  });
});

test('with no bulletin it lasts the two hours before its end', () => {
  expect(read(convective('WA')).sigmets).toMatchObject([
    { validFrom: at('10 11:55'), validTo: at('10 13:55') },
  ]);
});

test('it is read when its line ends were taken out', () => {
  const text =
    `WSUS33 KKCI 101155 SIGW ${convective('WA')} OUTLOOK VALID 101355-101755 TS NOT EXPD`.replaceAll(
      '\n',
      ' ',
    );
  expect(read(text)).toMatchObject({
    sigmets: [{ fir: 'KZSE', text: expect.stringMatching(/FL380.$/) }],
    problems: [],
  });
});

test('a domestic SIGMET for turbulence goes by its states too', () => {
  expect(
    read('SFOO WS 101200\nSIGMET OSCAR 2 VALID UNTIL 101600\nWA\nFROM AAA TO BBB\nOCNL SEV TURB BLW FL180.')
      .sigmets,
  ).toMatchObject([{ fir: 'KZSE', hazard: 'Severe turbulence', validTo: at('10 16:00') }]);
});

test('one that names no state is a problem', () => {
  expect(read(convective('')).problems).toEqual([expect.stringContaining('names no state')]);
});

test('an oceanic cancellation may repeat its FIR', () => {
  expect(
    read('PAZA SIGMET LIMA 3 VALID 101200/101215 PANC-\nANCHORAGE FIR. CNL PAZA SIGMET LIMA 2 WEF 101200.'),
  ).toMatchObject({ sigmets: [], withdrawals: [{ location: 'PAZA' }] });
});

test('a domestic cancellation is named as skipped', () => {
  expect(read('CANCEL SIGMET OSCAR 2. CONDS HV ENDED.')).toMatchObject({
    skipped: [expect.stringContaining('stays until its end')],
    problems: [],
  });
});
