import hash from '@emotion/hash';
import { str as crc32 } from 'crc-32';
import { SaxesParser, type SaxesTagPlain } from 'saxes';

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function singleSpaced(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function attributesOf({ attributes }: SaxesTagPlain): string[] {
  return Object.entries(attributes)
    .filter(([name]) => !name.startsWith('xmlns'))
    .map(([name, value]) => `${withoutPrefix(name)}=${singleSpaced(value)}`)
    .sort();
}

// Tells one plan from another by all that its XML says, read by us or not. The envelope, the encoding, the
// layout and M633Header, which changes each time that a plan is sent, make no difference.
// Fingerprints are stored, so a change here must raise READER_VERSION.
export function fingerprintOf(xml: string): string {
  const path: string[] = [];
  const parts: string[] = [];
  let text = '';

  function addTag(tag: string): void {
    if (path.includes('FlightPlan') && !path.includes('M633Header')) parts.push(singleSpaced(text), tag);
    text = '';
  }

  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', (tag) => {
    path.push(withoutPrefix(tag.name));
    addTag(`<${path.at(-1)} ${attributesOf(tag).join(' ')}>`);
  });
  parser.on('closetag', () => {
    addTag('</>');
    path.pop();
  });
  parser.write(xml.trimStart()).close();

  // Each hash has only 32 bits, and a changed plan must never pass for the last one.
  const plan = parts.join('');
  return hash(plan) + (crc32(plan) >>> 0).toString(36);
}
