import { strFromU8 } from 'fflate';

import { FILED_PLAN_TITLE, LEFT_OUT_TITLE } from '@/core/aviation/briefing/charts';

import { planXml } from '../../../../dev/demo/plan-xml';
import {
  airspaces,
  contentOf,
  documentXml,
  folderOf,
  GIF,
  notam,
  notamsXml,
  observation,
  paragraphs,
  PDF,
  weatherXml,
  zipOf,
} from '../../../support/arinc-documents';

const withPlan = (members) => contentOf(folderOf({ 'ofp.xml': planXml(), ...members }));

const listing = (file: string, title: string, topic: string) =>
  `<Document file="${file}" title="${title}"><Topic name="${topic}"/></Document>`;
const tableOfContents = (...listings: string[]) =>
  documentXml('EFUSUB', `<SubFolder><SubFolder>${listings.join('')}</SubFolder></SubFolder>`);

test('a folder gives its plan, weather and notices', () => {
  expect(
    withPlan({ 'a.xml': weatherXml(observation('LPFR', 'CAVOK')), 'b.xml': notamsXml(notam()) }),
  ).toMatchObject({
    plan: { xml: planXml() },
    weather: [{ icao: 'LPFR' }],
    notices: [{ location: 'LPFR' }],
    problems: [],
    skipped: [],
  });
});

test("FIRs come from the airspace list, then the plan, then the folder's notices", () => {
  const { firs } = withPlan({
    'a.xml': notamsXml(notam({ keys: airspaces('GMMM') })),
    'b.xml': documentXml(
      'AirspaceData',
      '<Airspace airspaceICAOCode="EGPX"/><Airspace airspaceICAOCode="EGTT"/>',
    ),
  });
  expect(firs).toEqual(['EGPX', 'EGTT', 'LPPC', 'GMMM']);
});

test('only an airfield that the plan lacks is added, as en route', () => {
  const { airfields } = withPlan({
    'a.xml': weatherXml(observation('LPFR', 'CAVOK'), observation('LPPR', 'CAVOK')),
  });
  expect(airfields.map(({ icao, role }) => `${icao} ${role}`)).toEqual([
    'EGPH dep',
    'LPFR dest',
    'LEZL alt',
    'LPPR enroute',
  ]);
});

test('charts take their title and kind from the table of contents', () => {
  const contents = tableOfContents(
    listing('a.gif', 'Wind FL340', 'Weather/Upper Winds'),
    listing('b.gif', 'Europe 12Z', 'Weather/Route SigWx'),
    listing('c.pdf', 'Paper plan', 'Paper Flight Plan'),
  );
  expect(withPlan({ 'eff.xml': contents, 'a.GIF': GIF, 'b.gif': GIF, 'c.pdf': PDF }).charts).toMatchObject([
    { title: 'Wind FL340', kind: 'upperWind', format: 'gif' },
    { title: 'Europe 12Z', kind: 'sigWx', format: 'gif' },
    { title: 'Paper plan', kind: 'document', format: 'pdf' },
  ]);
});

test('a chart that the table of contents misses goes by its file name', () => {
  expect(withPlan({ 'met/SIGWX 18Z.gif': GIF }).charts).toMatchObject([
    { title: 'SIGWX 18Z', kind: 'sigWx' },
  ]);
});

test('two charts with one title both stay', () => {
  const contents = tableOfContents(listing('a.gif', 'Wind', ''), listing('b.gif', 'Wind', ''));
  const { charts } = withPlan({ 'eff.xml': contents, 'a.gif': GIF, 'b.gif': GIF });
  expect(charts.map(({ title }) => title)).toEqual(['Wind', 'Wind (2)']);
});

test('a text file becomes a document in UTF-8', () => {
  const [document] = withPlan({ 'alert.txt': Buffer.from('\ufeffMALMÖ', 'utf16le') }).charts;
  expect([document.format, strFromU8(document.bytes)]).toEqual(['txt', 'MALMÖ']);
});

test('whatever is left out is listed with its reason', () => {
  const { skipped } = withPlan({
    'winds.xml': documentXml('UpperAirData', ''),
    'raim.xml': '<RaimBriefing/>',
    'crew.docx': zipOf({ 'word/document.xml': '<document/>' }),
    'blank.txt': '\n',
  });
  expect(skipped).toEqual([
    'winds.xml: Chocks does not read <UpperAirData> documents',
    'raim.xml: Chocks does not read <RaimBriefing> documents',
    'crew.docx: a phone cannot show this kind of file',
    'blank.txt: it is empty',
  ]);
});

test('a damaged document is named, and the rest of the folder is still read', () => {
  expect(withPlan({ 'notams.xml': notamsXml(notam()).slice(0, -30) })).toMatchObject({
    plan: { xml: planXml() },
    problems: [expect.stringMatching(/^notams.xml: The XML is damaged or cut short/)],
  });
});

test('a folder with no plan still says which flight its charts are for', () => {
  expect(contentOf(folderOf({ 'eff.xml': tableOfContents(), 'a.gif': GIF }))).toMatchObject({
    plan: null,
    flightKey: { flightNumber: 'CK101', date: '2027-01-15' },
    charts: [{ title: 'a' }],
  });
});

describe('a chart’s title', () => {
  const chartsTitled = (topic, ...titles) => {
    const contents = tableOfContents(...titles.map((title, index) => listing(`${index}.gif`, title, topic)));
    return withPlan({
      'eff.xml': contents,
      ...Object.fromEntries(titles.map((_, index) => [`${index}.gif`, GIF])),
    }).charts;
  };

  test.each([
    ['Biscay 1800000900', 'Weather/Chart/Sat', 'Satellite Biscay', '2027-01-15T08:15:00.000Z'],
    ['SIGWX_MED_EUR_151800', 'SigWx', 'Medium-level significant weather EUR', '2027-01-15T18:00:00.000Z'],
    ['UAD FL340', 'Upper Winds', 'Wind and temperature FL340', undefined],
    ['FuelOrder 1234567890', '', 'Fuel Order 1234567890', undefined],
  ])('%s is put in words, apart from its validity', (given, topic, title, validUtc) => {
    const [chart] = chartsTitled(topic, given);
    expect([chart.title, chart.validUtc]).toEqual([title, validUtc]);
  });

  test('has its time where only that tells two apart', () => {
    expect(chartsTitled('', 'Wind 151200', 'Wind 151800').map(({ title }) => title)).toEqual([
      'Wind 12:00Z',
      'Wind 18:00Z',
    ]);
  });
});

test('the filed ATC plan becomes a text document', () => {
  const xml = documentXml('FlightPlanAtcIcao', paragraphs('AtcMessageText', '(FPL-CKS101-IS', '-A320/M)'));
  const [{ title, bytes }] = withPlan({ 'atc.xml': xml }).charts;
  expect([title, strFromU8(bytes)]).toEqual([FILED_PLAN_TITLE, '(FPL-CKS101-IS\n-A320/M)']);
});

test('the pilot gets a list of what is not shown', () => {
  const [{ title, bytes }] = withPlan({
    'RaimOutages.xml': '<RaimBriefing/>',
    'Wind.gif': GIF.slice(0, -1),
  }).charts;
  expect(title).toBe(LEFT_OUT_TITLE);
  expect(strFromU8(bytes)).toMatch(/^Raim Outages\n.*cannot show\n\nWind\n +Damaged/);
});

test('a Windows-1252 document is named with the cause, and not garbled', () => {
  expect(withPlan({ 'alert.txt': Buffer.from('MALMÖ', 'latin1') })).toMatchObject({
    charts: [{ title: LEFT_OUT_TITLE }],
    problems: [expect.stringMatching(/^alert.txt: .*Windows-1252/)],
  });
});
