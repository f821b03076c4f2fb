import { planXml } from '../../../../dev/demo/plan-xml';
import {
  airport,
  areaBulletin,
  contentOf,
  documentXml,
  notam,
  notamsXml,
  observation,
  PDF,
  weatherXml,
} from '../../../support/arinc-documents';

test('a plan brings its flight and FIRs', () => {
  expect(contentOf(planXml())).toMatchObject({
    plan: { xml: planXml() },
    flightKey: { flightNumber: 'CK101', date: '2027-01-15', depIcao: 'EGPH', destIcao: 'LPFR' },
    firs: ['EGPX', 'LPPC'],
    problems: [],
  });
});

test('an invalid plan comes back as a problem', () => {
  expect(contentOf(planXml({ waypoints: [] }))).toMatchObject({
    plan: null,
    problems: ['Invalid flight plan file\nThe plan has fewer than two waypoints.'],
  });
});

test('raw text is read as a feed, also when saved as UTF-16', () => {
  const bytes = Buffer.from('\ufeffMETAR EGPH 150850Z 24005KT 1200 BR OVC004 03/02 Q1001=', 'utf16le');
  expect(contentOf(bytes).weather).toMatchObject([{ icao: 'EGPH', visibilityM: 1200 }]);
});

test('a PDF on its own is a document with no flight', () => {
  expect(contentOf(PDF)).toMatchObject({
    flightKey: null,
    charts: [{ title: null, kind: 'document', format: 'pdf' }],
  });
});

test('an unknown binary file is a problem that names what can be read', () => {
  expect(contentOf(new Uint8Array([77, 90, 0, 1])).problems).toEqual([
    'The file is not text, XML, a flight folder, a PDF, or a PNG, JPEG or GIF.',
  ]);
});

test('airspace data on its own gives the FIRs of its flight in flying order', () => {
  const entered = (fir, time) =>
    `<Airspace airspaceICAOCode="${fir}"><Entry cumulatedFlightTime="${time}"/></Airspace>`;
  expect(
    contentOf(documentXml('AirspaceData', entered('EGTT', 'PT20M') + entered('EGPX', 'PT0S'))),
  ).toMatchObject({
    flightKey: { flightNumber: 'CK101' },
    firs: ['EGPX', 'EGTT'],
  });
});

test('airport data on its own gives airfields', () => {
  const listed = `<Airport>${airport('LPPR', 'ETOPSAdequateAirport', 'AirportIdentification')}</Airport>`;
  expect(contentOf(documentXml('AirportData', listed)).airfields).toMatchObject([
    { icao: 'LPPR', role: 'enroute' },
  ]);
});

test('an envelope gives every document in it', () => {
  const plan = planXml().replace(/<\?xml.*?>/, '');
  const envelope = `<Briefing>${plan}${notamsXml(notam())}${weatherXml(observation('LPFR', 'CAVOK'))}</Briefing>`;
  expect(contentOf(envelope)).toMatchObject({
    plan: { document: { header: { flightNumber: 'CK101' } } },
    notices: [{ location: 'LPFR' }],
    weather: [{ icao: 'LPFR' }],
  });
});

test('a document in an envelope that is not read is listed as skipped', () => {
  const envelope = `<Briefing>${notamsXml(notam())}${documentXml('HazardBriefing', '')}</Briefing>`;
  expect(contentOf(envelope).skipped).toEqual(['Chocks does not read <HazardBriefing> documents']);
});

test('a second plan in an envelope is listed as skipped', () => {
  const plan = planXml().replace(/<\?xml.*?>/, '');
  expect(contentOf(`<Plans>${plan}${plan}</Plans>`).skipped).toEqual(['Only the first of 2 plans is read']);
});

test.each([
  ['\n', 'The file is empty.'],
  ['503', 'The file holds no message.'],
  ['*** SERVICE UNAVAILABLE ***', 'The file holds no message.'],
  ['NOTAM for EGPH:', 'The file holds no message.'],
  [notamsXml(), 'The file holds no message.'],
  ['<!DOCTYPE html><html><p>Sign in', 'The file is a web page.'],
  ['HTTP/1.1 502\n\n<HTML><BODY>Bad gateway', 'The file is a web page.'],
  ['<iwxxm:METAR xmlns:iwxxm="urn:example"/>', 'Chocks does not read <METAR> documents.'],
])('a download that went wrong is a problem: %#', (text, problem) => {
  expect(contentOf(text).problems).toEqual([expect.stringContaining(problem)]);
});

test('a Windows-1252 feed names its encoding, and loses no notice', () => {
  const bytes = Buffer.from('A0001/27 NOTAMN A) ESMS B) 2701150000 C) PERM E) MALMÖ AD CLSD', 'latin1');
  expect(contentOf(bytes)).toMatchObject({
    notices: [{ location: 'ESMS' }],
    problems: [expect.stringContaining('Windows-1252')],
  });
});

test.each([
  ['notices', documentXml('NOTAMBriefing', notam())],
  ['weather', documentXml('AirportWeather', observation('LPFR', 'CAVOK'))],
  ['sigmets', documentXml('RegionWeatherBriefing', areaBulletin('SEV TURB', ['LPPC']))],
])('%s outside their usual list are read', (kind, xml) => {
  expect(contentOf(xml)[kind]).toHaveLength(1);
});

test('an encoding that cannot be read is a problem that says what to do', () => {
  expect(contentOf('<?xml version="1.0" encoding="ISO-2022-KR"?><FlightPlan/>').problems).toEqual([
    "The file's encoding cannot be read. Save it as UTF-8.",
  ]);
});
