import { strFromU8 } from 'fflate';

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
