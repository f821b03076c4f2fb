import { gzipSync } from 'node:zlib';

import { hasEveryPage } from '../../ops/downloads/download';
import { readDownload } from '../../ops/downloads/read-download';
import { FAA_NOTAM, METAR, NOW, read, SIGMET, TAF } from '../core/readers/messages/messages';

const download = (file) =>
  readDownload(Buffer.from(typeof file === 'string' || file.buffer ? file : JSON.stringify(file)), NOW);
const xmlOf = (records, errors = '') =>
  `<?xml version="1.0"?><response><errors>${errors}</errors><data>${records}</data></response>`;
const faaItem = (notam, ...notamTranslation) => ({
  properties: { coreNOTAMData: { notam, notamTranslation } },
});

const CSV = `raw_text,station_id,sky_cover,sky_cover\n"${METAR}",ZZZA,BKN,\n`;
const XML = xmlOf(
  `<TAF><raw_text><![CDATA[${TAF}]]></raw_text><forecast><wx_string>FG</wx_string></forecast></TAF>`,
);
const DOMESTIC = faaItem({ number: '01/023' }, { formattedText: 'Q) PHZH/QMRLC' }, { simpleText: FAA_NOTAM });

test.each([
  ['CSV', CSV, METAR],
  ['CSV under the lines of an older server', `No errors\nNo warnings\n4 ms\n1 results\n${CSV}`, METAR],
  ['CSV saved by a spreadsheet', `\ufeff${CSV.replaceAll(',', ';').replaceAll('\n', '\r\n')};;;\r\n`, METAR],
  ['CSV with its headings in words', CSV.replace('raw_text,station_id', 'Raw Text,Station ID'), METAR],
  ['XML', XML, TAF],
  ['XML in gzip', gzipSync(XML), TAF],
  ['XML over the limit for a plan', XML.padEnd(6 * 1024 * 1024), TAF],
  ['text in gzip', gzipSync(SIGMET), SIGMET],
  ['a JSON list', [{ rawOb: METAR, rawTaf: TAF, visib: '10+' }], `${METAR}\n${TAF}`],
  ['JSON whose forecast has no keyword', [{ rawTAF: TAF.slice(4) }], TAF],
  ['GeoJSON', { features: [{ properties: { rawSigmet: SIGMET } }] }, SIGMET],
  ['the FAA’s API', { totalCount: 1, totalPages: 1, items: [DOMESTIC] }, FAA_NOTAM],
  ['the FAA’s search', { notamList: [{ icaoMessage: ' ', traditionalMessage: FAA_NOTAM }] }, FAA_NOTAM],
])('%s gives what its raw message gives', (_, file, text) => {
  expect(download(file)).toMatchObject(read(text));
});

test('an old report is dated by its record', () => {
  const [report] = download([{ rawOb: METAR, obsTime: Date.parse('2026-06-10T12:20Z') / 1000 }]).weather;
  expect(report.obsTimeUtc).toBe('2026-06-10T12:20:00.000Z');
});

test('an FAA notice with no whole message is put together from its items', () => {
  const notam = {
    number: 'M0007/27',
    icaoLocation: 'PHOG',
    effectiveStart: '2027-01-10T09:00:00.000Z',
    effectiveEnd: 'PERM',
    text: 'APRON CLSD',
  };
  expect(download({ items: [faaItem(notam)] }).notices).toMatchObject([
    { number: 'M0007/27', location: 'PHOG', validFrom: notam.effectiveStart, validTo: null },
  ]);
});

test('a record with no raw message is listed, and the rest are read', () => {
  expect(download([{ icaoId: 'ZZZB' }, { rawOb: METAR }])).toMatchObject({
    weather: [{ icao: 'ZZZA' }],
    problems: ['Record 1: it holds no raw message'],
  });
});

test.each([
  ['CSV is damaged or cut short', CSV.slice(0, -30)],
  ['CSV is cut short', CSV.replaceAll('"', '').slice(0, -30)],
  ['weather XML is damaged or cut short', XML.slice(0, -30)],
  ['gzip file is damaged or cut short', gzipSync(XML).subarray(0, -30)],
  ['JSON is damaged or cut short', '[{"rawOb": "METAR'],
  ['over the limit of 20 MB', gzipSync(Buffer.alloc(21 * 1024 * 1024))],
  ['holds an error: Too many requests', xmlOf('', '<error>Too many requests</error>')],
  ['holds no message', xmlOf('')],
  ['holds no message', []],
])('a failed download is refused with "%s"', (message, file) => {
  expect(() => download(file)).toThrow(message);
});

test.each([
  [[1], false],
  [[2], false],
  [[1, 1], false],
  [[1, 2, 1], false],
  [[2, 1], true],
])('pages %j of two are the whole answer: %s', (numbers, isWhole) => {
  const pages = numbers.map(
    (pageNum) => download({ pageNum, pageSize: 1, totalCount: 2, totalPages: 2, items: [DOMESTIC] }).page,
  );
  expect(hasEveryPage(pages)).toBe(isWhole);
});
