import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { z } from 'zod';

import { noticeSchema, sigmetSchema } from '@/core/aviation/notices/notice-schema';
import { airfieldSchema, planDocumentSchema } from '@/core/aviation/plan/plan-schema';
import { weatherReportSchema } from '@/core/aviation/weather/weather-schema';
import { readPlanFile } from '@/core/readers/plan/read-plan-file';

import { planXml } from '../../../../dev/demo/plan-xml';
import {
  areaBulletin,
  areaWeatherXml,
  contentOf,
  documentXml,
  folderOf,
  notam,
  notamsXml,
  observation,
  weatherXml,
} from '../../../support/arinc-documents';

const SEEDED = { seed: 633, numRuns: 150 };

const DOCUMENTS = {
  plan: planXml({ unit: 'lb', takeoffAlternate: 'EGPF', enroute: ['LPPR'] }).trim(),
  weather: weatherXml(observation('LPFR', 'SA 150850 27008KT 4000 BR BKN006 12/11 Q1018=')),
  notams: notamsXml(
    notam({ items: '<ItemA>LPFR</ItemA><ItemC>2701201800EST</ItemC><ItemD>0600-1800</ItemD>' }),
  ),
  sigmets: areaWeatherXml(areaBulletin('SEV TURB FCST FL300/380', ['LPPC'])),
  airspaces: documentXml(
    'AirspaceData',
    '<Airspace airspaceICAOCode="EGPX"><Entry cumulatedFlightTime="PT0S"/></Airspace>',
  ),
};
const FOLDER = folderOf(DOCUMENTS);

const soundContentSchema = z.object({
  plan: z.object({ document: planDocumentSchema }).nullable(),
  airfields: z.array(airfieldSchema),
  weather: z.array(weatherReportSchema),
  notices: z.array(noticeSchema),
  sigmets: z.array(sigmetSchema),
});
const expectSound = (file) => expect(soundContentSchema.safeParse(contentOf(file)).error).toBeUndefined();

const cut = (bytes: Uint8Array) =>
  fc.integer({ min: 1, max: bytes.length - 1 }).map((length) => bytes.slice(0, length));

const withBytesChanged = (bytes: Uint8Array) =>
  fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }).map((changes) => {
    const changed = bytes.slice();
    for (const [index, byte] of changes) changed[index] = byte;
    return changed;
  });

// Keeps the XML well formed, so the damage reaches the code behind the parser.
const VALUE = /(?<=>)[^<\s][^<]*|(?<==")[^"]*/g;
const ODD_VALUES = [
  '',
  '0',
  '-1',
  '1e999',
  '99999999',
  'NaN',
  '__proto__',
  'P',
  '-P99D',
  '9999-12-31T23:59:59-12:00',
  '0000-01-01T00:00+01:00',
  '2027-13-45T25:61',
];
const withValuesChanged = (xml: string) =>
  fc
    .array(fc.tuple(fc.nat(xml.match(VALUE).length - 1), fc.constantFrom(...ODD_VALUES)), {
      minLength: 1,
      maxLength: 3,
    })
    .map((changes) => {
      const replacements = new Map(changes);
      let index = 0;
      return xml.replace(VALUE, (value) => replacements.get(index++) ?? value);
    });

describe.each(Object.entries(DOCUMENTS))('the %s document', (_, xml) => {
  test('is a problem wherever it is cut', () => {
    fc.assert(
      fc.property(cut(strToU8(xml)), (bytes) => expect(contentOf(bytes).problems).toHaveLength(1)),
      SEEDED,
    );
  });

  test('gives only sound items when bytes change', () => {
    fc.assert(fc.property(withBytesChanged(strToU8(xml)), expectSound), SEEDED);
  });

  test('gives only sound items when values are odd', () => {
    fc.assert(fc.property(withValuesChanged(xml), expectSound), SEEDED);
  });
});

describe('a flight folder', () => {
  test('is refused wherever it is cut', () => {
    fc.assert(
      fc.property(cut(FOLDER), (bytes) =>
        expect(() => readPlanFile(bytes)).toThrow('Invalid flight plan file'),
      ),
      SEEDED,
    );
  });

  test('gives the very same plan or a problem when bytes change', () => {
    const isSameOrRefused = (bytes) => {
      const { plan, problems } = contentOf(bytes);
      return plan ? plan.xml === DOCUMENTS.plan : problems.length > 0;
    };
    fc.assert(fc.property(withBytesChanged(FOLDER), isSameOrRefused), SEEDED);
  });
});
