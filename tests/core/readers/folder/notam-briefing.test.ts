import { airport, airspaces, contentOf, notam, notamsXml } from '../../../support/arinc-documents';

const noticesOf = (...notams: Parameters<typeof notam>[0][]) =>
  contentOf(notamsXml(...notams.map((one) => notam(one)))).notices;
const placesOf = (fields) => noticesOf(fields).map(({ type, location }) => `${type} ${location}`);

test('a NOTAM is read with its number, times and Q-code', () => {
  expect(noticesOf({})).toMatchObject([
    {
      type: 'NOTAM',
      location: 'LPFR',
      number: 'A0041/27',
      text: 'RWY 10/28 CLSD',
      validFrom: '2027-01-14T06:00:00.000Z',
      validTo: '2027-01-20T18:00:00.000Z',
      isEndEstimated: false,
      qCode: 'QMRLC',
      fir: 'LPPC',
      schedule: null,
    },
  ]);
});

test('the same NOTAM has one id in XML and in a text feed', () => {
  const text =
    'A0041/27 NOTAMN\nQ) LPPC/QMRLC/IV/NBO/A/000/999/\nA) LPFR B) 2701140600 C) 2701201800\nE) RWY 10/28 CLSD';
  expect(noticesOf({})[0].id).toBe(contentOf(text).notices[0].id);
});

test('the hours and heights are shown with the body', () => {
  const items = '<ItemD>DAILY 2200-0500</ItemD><ItemF>SFC</ItemF><ItemG>FL100</ItemG>';
  expect(noticesOf({ items })).toMatchObject([
    { schedule: 'DAILY 2200-0500', text: 'RWY 10/28 CLSD\nD) DAILY 2200-0500\nF) SFC\nG) FL100' },
  ]);
});

test.each([
  ['item C', { items: '<ItemC>2701201800EST</ItemC>' }],
  ['an attribute', { number: 'endValidTimeQualifier="EST"' }],
  [
    "the producer's own element",
    { more: '<x:Other xmlns:x="urn:own"><x:EndValidTimeQualifier value="EST"/></x:Other>' },
  ],
])('an estimated end is found in %s', (_, fields) => {
  expect(noticesOf(fields)).toMatchObject([{ validTo: '2027-01-20T18:00:00.000Z', isEndEstimated: true }]);
});

test.each([
  { end: '2038-01-01T00:00:00' },
  { end: '2037-12-31T23:59:59' },
  { end: '9999-12-31T23:59:59Z' },
  { end: '' },
  { items: '<ItemC>PERM</ItemC>' },
])('%j means no end', (fields) => {
  expect(noticesOf(fields)).toMatchObject([{ validTo: null }]);
});

test.each([
  [
    'each of its airfields',
    { keys: `<Airports>${airport('LPFR')}${airport('LPPT')}</Airports>` },
    ['NOTAM LPFR', 'NOTAM LPPT'],
  ],
  [
    'each of its FIRs once',
    { keys: airspaces('LECM', 'LECM', 'LECB') },
    ['FIR_NOTAM LECM', 'FIR_NOTAM LECB'],
  ],
  ['the FIR in item A when it has no keys', { keys: '', items: '<ItemA>LPPC</ItemA>' }, ['FIR_NOTAM LPPC']],
  [
    "a state's FIRs in item A",
    { keys: '', fir: 'LEXX', items: '<ItemA>LECM LECB</ItemA>' },
    ['FIR_NOTAM LECM', 'FIR_NOTAM LECB'],
  ],
  [
    'its FIR too when its airfield is off the route',
    { keys: '', items: '<ItemA>LPBJ</ItemA>' },
    ['NOTAM LPBJ', 'FIR_NOTAM LPPC'],
  ],
  ['the FIR of its Q-line when it has no item A', { keys: '', items: '' }, ['FIR_NOTAM LPPC']],
  [
    'the FIR in its heading as a last resort',
    { keys: '', items: null, text: 'AIP SUP\nLPPC/LISBOA FIR\nRADAR U/S' },
    ['FIR_NOTAM LPPC'],
  ],
])('a notice reaches %s', (_, fields, places) => {
  expect(placesOf(fields)).toEqual(places);
});

test('a notice with no place is named, and the others still go in', () => {
  const placeless = notam({ number: 'series="B" serial="7" year="2027"', keys: '', items: null });
  expect(contentOf(notamsXml(placeless, notam()))).toMatchObject({
    notices: [{ number: 'A0041/27' }],
    problems: ['NOTAM B0007/27: it names no airfield or FIR'],
  });
});

test("a company notice never overwrites the state's notice of the same number", () => {
  const [state, company] = noticesOf(
    {},
    { number: 'source="CMP" series="A" serial="41" year="27"', text: 'USE STAND 4' },
  );
  expect(company.id).not.toBe(state.id);
});

test('a SNOWTAM is told by its heading', () => {
  expect(
    placesOf({ text: '(SNOWTAM 0012 LPFR 01140600 10 5/5/5 100/100/100 NR/NR/NR WET/WET/WET)' }),
  ).toEqual(['SNOWTAM LPFR']);
});

test('a NOTAM that only mentions a SNOWTAM stays a NOTAM', () => {
  expect(placesOf({ text: 'SNOWTAM SERVICE NOT AVBL AT NIGHT' })).toEqual(['NOTAM LPFR']);
});
