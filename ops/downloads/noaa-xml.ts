import { SaxesParser } from 'saxes';

import { Refusal } from '@/core/aviation/refusal';
import { MAX_XML_DEPTH } from '@/core/readers/files/limits';

import { checkRecordCount, noaaRecord, type Download, type DownloadRecord } from './download';

const NOAA_ROOT = /^\s*(?:<\?xml[^>]*>\s*)?(?:<!--[^>]*-->\s*)*<response[\s>]/;

// response > data > METAR > raw_text
const RECORD_DEPTH = 3;

// Read as a stream, since the whole world's forecasts are too large for a tree. Null for any other text.
export function readNoaaXml(xml: string): Download | null {
  if (!NOAA_ROOT.test(xml) || xml.includes('M633Header')) return null;
  const records: DownloadRecord[] = [];
  const path: string[] = [];
  let fields: Record<string, string> = {};
  let text = '';

  const parser = new SaxesParser();
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name }) => {
    if (path.push(name) > MAX_XML_DEPTH) parser.fail('it is nested too deeply.');
    if (path.length === RECORD_DEPTH) fields = {};
    text = '';
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'error') throw new Refusal(`The download holds an error: ${text.trim()}`);
    if (path.length === RECORD_DEPTH + 1) fields[name] = text.trim();
    if (path.length === RECORD_DEPTH && path[1] === 'data')
      checkRecordCount(records.push(noaaRecord(fields)));
    path.pop();
  });
  parser.on('error', ({ message }) => {
    throw new Refusal(`The weather XML is damaged or cut short at line ${message}`);
  });
  parser.write(xml.trimStart()).close();
  return { records };
}
