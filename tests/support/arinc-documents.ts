import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { readFile } from '@/core/readers/folder/read-file';

import { planSpec } from '../../dev/demo/plan-spec';
import { headersXml } from '../../dev/demo/plan-xml';

const READ_AT = '2027-01-15T09:00:00.000Z';

export const GIF = strToU8('GIF89a\0\0;');
export const PDF = strToU8('%PDF-1.7\n%%EOF\n');

type Members = Record<string, string | Uint8Array>;

const bytesOf = (file: string | Uint8Array) => (typeof file === 'string' ? strToU8(file) : file);

export const contentOf = (file: string | Uint8Array) => readFile(bytesOf(file), READ_AT);

export const zipOf = (members: Members) => zipSync(mapValues(members, bytesOf), { mtime: READ_AT });

// A flight folder is a zip inside a zip.
export const folderOf = (members: Members) => zipOf({ 'F.lst': '<hashfilelist/>', 'F.dat': zipOf(members) });

// Fails when nothing matches, so that no test passes on a fixture that it never changed.
export function edited(xml: string, ...edits: [string | RegExp, string][]) {
  return edits.reduce((text, [pattern, replacement]) => {
    const result = text.replace(pattern, replacement);
    if (result === text) throw new Error(`Nothing matches ${pattern}`);
    return result;
  }, xml);
}

// Matches the first element of that name, with all that it holds.
export const wholeElement = (name: string) => new RegExp(`<${name}[ >].*?</${name}>`, 's');

export const massLine = (name: string, kg: number, inner = '') =>
  `<${name}><EstimatedWeight><Value unit="kg">${kg}</Value></EstimatedWeight>${inner}</${name}>`;

export const airport = (icao: string, airportFunction = '', tag = 'Airport') =>
  `<${tag} airportFunction="${airportFunction}"><AirportICAOCode>${icao}</AirportICAOCode></${tag}>`;

export const airspaces = (...firs: string[]) =>
  `<Airspaces>${firs.map((fir) => `<Airspace airspaceICAOCode="${fir}"/>`).join('')}</Airspaces>`;

export const paragraphs = (name: string, ...lines: string[]) =>
  `<${name}>${lines.map((line) => `<Paragraph><Text>${line}</Text></Paragraph>`).join('')}</${name}>`;

// About the same flight as planXml()
export const documentXml = (root: string, body: string) =>
  `<${root} xmlns="http://aeec.aviation-ia.net/633">${headersXml(planSpec({}))}${body}</${root}>`;

export const observation = (icao: string, ...lines: string[]) =>
  `<WeatherBulletin>${airport(icao)}<Observation observationTime="2027-01-15T08:50:00">${paragraphs('ObservationText', ...lines)}</Observation></WeatherBulletin>`;

export const weatherXml = (...bulletins: string[]) =>
  documentXml('AirportWeather', `<WeatherBulletins>${bulletins.join('')}</WeatherBulletins>`);

export function notam({
  number = 'series="A" serial="41" year="27"',
  end = '2027-01-20T18:00:00',
  text = 'RWY 10/28 CLSD',
  keys = `<Airports>${airport('LPFR')}</Airports>`,
  fir = 'LPPC',
  items = '<ItemA>LPFR</ItemA>' as string | null,
  more = '',
} = {}) {
  const information =
    items === null
      ? ''
      : `<ICAONOTAMInformation fIR="${fir}" qcode1="MR" qcode2="LC">${items}</ICAONOTAMInformation>`;
  return `<NOTAM ${number} startValidTime="2027-01-14T06:00:00" endValidTime="${end}">${paragraphs('NOTAMText', text)}<Keys>${keys}</Keys>${information}${more}</NOTAM>`;
}

export const notamsXml = (...notams: string[]) =>
  documentXml('NOTAMBriefing', `<NOTAMs>${notams.join('')}</NOTAMs>`);

export const areaBulletin = (text: string, firs: string[], type = 'SIGMET') =>
  `<RegionWeather type="${type}" startValidTime="2027-01-15T08:00:00Z" endValidTime="2027-01-15T12:00:00Z">${paragraphs('RegionWeatherText', text)}<Location>${airspaces(...firs)}</Location></RegionWeather>`;

export const areaWeatherXml = (...bulletins: string[]) =>
  documentXml('RegionWeatherBriefing', `<RegionWeathers>${bulletins.join('')}</RegionWeathers>`);
