import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../../dev/demo/plan-xml';
import { edited, wholeElement } from '../../../support/arinc-documents';

const withoutDeclaration = edited(planXml(), [/<\?xml.*?>/, '']);

test('the flight is read from the header', () => {
  expect(readPlan(planXml()).header).toEqual({
    flightNumber: 'CK101',
    date: '2027-01-15',
    depIcao: 'EGPH',
    destIcao: 'LPFR',
    altIcaos: ['LEZL'],
    etdUtc: '2027-01-15T10:00:00.000Z',
    staUtc: '2027-01-15T13:20:00.000Z',
    planSource: 'ARINC 633-2',
  });
});

test('the aircraft, route and remarks are read', () => {
  expect(readPlan(planXml({ remarks: ['ICE <MOD> & TURB'] })).plan).toMatchObject({
    registration: 'G-CHKA',
    aircraftType: 'A320',
    callSign: 'CHK101',
    route: 'EGPH N864 ALDER DCT BIRCH DCT CEDAR DCT LPFR',
    distanceNm: 1188,
    remarks: ['ICE <MOD> & TURB'],
  });
});

test('a deferred defect is listed among the remarks', () => {
  const item = '<MELCDLItem mELCDLType="MEL"><ReferenceId>49-1</ReferenceId><Title>APU</Title></MELCDLItem>';
  const xml = edited(planXml(), ['<FlightPlanHeader>', `$&<MELCDLItems>${item}</MELCDLItems>`]);
  expect(readPlan(xml).plan.remarks).toEqual(['MEL 49-1 APU']);
});

test('an OFP number keeps its leading zeros', () => {
  expect(readPlan(planXml({ ofpNumber: '00417' })).plan.ofpNumber).toBe('00417');
});

test('a version that nobody has seen is still read', () => {
  const xml = edited(planXml(), ['versionNumber="2"', 'versionNumber="9"']);
  expect(readPlan(xml).header.planSource).toBe('ARINC 633-9');
});

test('a plan made in flight is marked as a reroute', () => {
  expect(readPlan(edited(planXml(), ['"normal"', '"reroute"'])).plan.isReroute).toBe(true);
});

test.each([
  ['with no XML declaration', withoutDeclaration],
  ['after blank lines', `\n\n${planXml()}`],
  ['after a comment', `<!-- exported -->${withoutDeclaration}`],
  ['with Windows line ends', edited(planXml(), [/\n/g, '\r\n'])],
  ['with no namespace', edited(planXml(), [/ xmlns="[^"]+"/, ''])],
  [
    'with a prefix on every element',
    edited(planXml(), [/<(\/?)(?=[A-Z])/g, '<$1a:'], ['xmlns=', 'xmlns:a=']),
  ],
  [
    'with a prefix on some elements',
    edited(planXml(), [/<(\/?)(?=TripFuel)/g, '<$1a:'], [/xmlns(="[^"]+")/, '$& xmlns:a$1']),
  ],
  ['in an envelope', `<s:Envelope xmlns:s="urn:soap"><s:Body>${withoutDeclaration}</s:Body></s:Envelope>`],
  [
    'in an envelope that is also called FlightPlan',
    `<FlightPlan xmlns="urn:other">${withoutDeclaration}</FlightPlan>`,
  ],
  ['in an envelope with a header of its own', `<Package><M633Header/>${withoutDeclaration}</Package>`],
  ['with values in CDATA', edited(planXml(), [/>(\d+)</g, '><![CDATA[$1]]><'])],
  ['with space around values', edited(planXml(), [/>(\w+)</g, '>\n  $1\n<'])],
  ['with codes in lower case', edited(planXml(), ['>EGPH<', '>egph<'], ['CK101', 'ck 101'])],
])('a plan reads the same %s', (_, xml) => {
  expect(readPlan(xml)).toEqual(readPlan(planXml()));
});

test.each([
  ['airline code and number', '<FlightNumber airlineIATACode="CK" number="007">', 'CK007'],
  ['flight identifier', '<FlightIdentifier>CHK7</FlightIdentifier><FlightNumber number="007">', 'CHK7'],
  ['call sign', '<FlightNumber number="007">', 'CHK101'],
])('a placeholder flight number gives way to the %s', (_, opening, flightNumber) => {
  const xml = edited(planXml(), ['>CK101<', '>__007<'], ['<FlightNumber>', opening]);
  expect(readPlan(xml).header.flightNumber).toBe(flightNumber);
});

test('a date with a zone keeps only its day', () => {
  expect(readPlan(edited(planXml(), ['"2027-01-15"', '"2027-01-15Z"'])).header.date).toBe('2027-01-15');
});

test.each(
  [
    ['', 'The file is empty.'],
    ['CK101 EGPH LPFR', 'The file is not XML.'],
    ['<FlightPlan>\n<Waypoints>', 'The XML is damaged or cut short at line 2: unclosed tag: Waypoints'],
    ['<OFP><params/></OFP>', 'The file holds no ARINC 633 flight plan: it starts with <OFP>.'],
    [
      edited(planXml(), [/FlightPlan(?=[ >])/g, 'FlightPlanAtcIcao']),
      'The file holds no ARINC 633 flight plan: it starts with <FlightPlanAtcIcao>.',
    ],
    [edited(planXml(), ['CK101', ''], ['CHK101', '']), 'The plan has no flight number.'],
    [
      edited(planXml(), [wholeElement('DepartureAirport'), '']),
      'The plan has no ICAO code for its departure.',
    ],
    [planXml({ dest: 'FAO' }), 'The plan has no ICAO code for its destination.'],
    [planXml({ waypoints: [{ ident: 'EGPH', minutes: 0 }] }), 'The plan has fewer than two waypoints.'],
    [edited(planXml(), ['01-15T10:15:00.000Z', '02-30T10:15']), '"2027-02-30T10:15" is not a date and time.'],
    [edited(planXml(), ['PT45M', '00:45']), '"00:45" is not a duration.'],
    [edited(planXml(), ['>8000<', '>8,000<']), 'The mass "8,000" is not a number.'],
    [edited(planXml(), ['unit="kg"', 'unit="l"']), 'The mass unit "l" is not known.'],
    [planXml({ zfwKg: -5 }), 'The plan has an impossible value for plan.zfwKg.'],
  ].map(([xml, cause]) => ({ xml, cause })),
)('a file is refused with its cause: $cause', ({ xml, cause }) => {
  expect(() => readPlan(xml)).toThrow(new Error(`Invalid flight plan file\n${cause}`));
});

test('a zone may be written without its colon', () => {
  expect(readPlan(planXml().replace(/(T[\d:.]+)Z/g, '$1+0000'))).toEqual(readPlan(planXml()));
});
