import { hazardOf } from '@/core/aviation/notices/hazard';
import { quotedIdOf, sigmetId } from '@/core/aviation/notices/ids';

import { at, read, SIGMET } from './messages';

const [sigmet] = read(SIGMET).sigmets;
const cancelling = (target) =>
  read(`ZZZU SIGMET A3 VALID 101400/101600 ZZZM-\nZZZF EXAMPLE FIR CNL SIGMET ${target}=`);

test('gives the hazard, the period and the text', () => {
  expect(sigmet).toMatchObject({
    hazard: 'Severe turbulence',
    validFrom: at('10 12:00'),
    validTo: at('10 16:00'),
    text: SIGMET,
  });
});

test.each([
  ['ZZZU', 'ZZZF EXAMPLE FIR', ['ZZZF']],
  ['ZZZU', 'ZZZF NORTH FIR/UIR AND ZZZG SOUTH FIR', ['ZZZF', 'ZZZG']],
  ['ZZZU', 'HONG KONG FIR', ['ZZZU']],
  ['ZZZU YYYU', 'NEW YORK OCEANIC FIR SAN JUAN OCEANIC FIR', ['ZZZU', 'YYYU']],
  ['EZZU', 'EZZF EXAMPLE FIR EMBD TS FCST ENTIRE FIR', ['EZZF']],
])('takes the FIRs of "%s SIGMET … %s" as %j', (units, body, firs) => {
  const { sigmets } = read(`${units} SIGMET MIKE 21 VALID 101200/101600 ZZZM-\n${body} SEV ICE FCST`);
  expect(sigmets.map(({ fir }) => fir)).toEqual(firs);
});

test('does not take a weather office without its dash for the FIR', () => {
  expect(read(SIGMET.replace('ZZZM-', 'ZZZM')).sigmets).toMatchObject([{ fir: 'ZZZF' }]);
});

test('stays a warning when it also cancels the last', () => {
  expect(read(`${SIGMET}. CNL SIGMET A1`)).toMatchObject({
    sigmets: [{ hazard: 'Severe turbulence' }],
    withdrawals: [{ kind: 'sigmet' }],
  });
});

test('ends in the next month', () => {
  const { sigmets } = read(SIGMET.replace('101200/101600', '312345/010245'), at('31 23:40'));
  expect(sigmets[0].validTo).toBe('2027-02-01T02:45:00.000Z');
});

test('lists a SIGMET with a damaged period as a problem', () => {
  expect(read(SIGMET.replace('/101600', '/1016'))).toMatchObject({
    sigmets: [],
    problems: [expect.any(String)],
  });
});

test.each(['A2 101200/101600', 'A02 101400/101600', 'A2', 'NR A2'])(
  'is withdrawn by CNL SIGMET %s',
  (target) => {
    expect(cancelling(target)).toMatchObject({
      sigmets: [],
      withdrawals: [{ kind: 'sigmet', targetId: quotedIdOf(sigmet.id), location: 'ZZZF' }],
    });
  },
);

test("is not withdrawn with yesterday's of the same number", () => {
  expect(cancelling('A2 091200/091600').withdrawals[0].targetId).not.toBe(quotedIdOf(sigmet.id));
});

test('has the id of the same SIGMET from a flight folder', () => {
  expect(sigmetId({ ...sigmet, text: `WSZZ31 ZZZM 101150 ${SIGMET.replace('-\n', ' - ')}=` })).toBe(
    sigmet.id,
  );
});

test.each([
  ['FIR VA ERUPTION MT EMBER', 'Volcanic ash'],
  ['FIR VA EMBER PSN N5000 E00100', 'Volcanic ash'],
  ['FIR/SRR VA EMBER PSN N5000 E00100', 'Volcanic ash'],
  ['FIR TC ANNA OBS. FRQ TS TOP FL500', 'Tropical cyclone'],
  ['FIR EMBD TS OBS', 'Embedded thunderstorms'],
  ['FIR SEV ICE (FZRA) FCST', 'Severe icing'],
  ['FIR SEV MTW FCST', 'Severe mountain waves'],
  ['FIR SOMETHING NEW', 'See text'],
])('names the hazard in "%s" as %s', (text, hazard) => {
  expect(hazardOf(text)).toBe(hazard);
});

test('a FIR that also goes by its unit’s code gets the SIGMET under both', () => {
  const { sigmets } = read('MMEX SIGMET A1 VALID 101200/101600 MMMX- MMFR MEXICO FIR SEV TURB FCST');
  expect(sigmets.map(({ fir }) => fir)).toEqual(['MMFR', 'MMEX']);
});
