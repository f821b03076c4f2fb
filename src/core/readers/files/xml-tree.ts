import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';
import { checkSize, MAX_XML_DEPTH } from '@/core/readers/files/limits';

// By the attribute that declares each: xmlns, xmlns:lsya
type Namespaces = Record<string, string | undefined>;

export type XmlElement = {
  // Without its prefix
  name: string;
  namespace: string;
  namespacesInScope: Namespaces;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
};

// Real files stay far below this even at the size limit. Only tiny tags reach it, and each takes memory.
const MAX_ELEMENTS = 200_000;

// Figures that every waypoint has and nothing reads. They are checked but never built.
const NEVER_READ = new Set([
  'AircraftWeight',
  'AirDistance',
  'BurnOff',
  'CumulatedBurnOff',
  'InboundTrack',
  'IndicatedAirSpeed',
  'OutboundTrack',
  'RemainingAirDistance',
]);

// Up to half of a file, which the parser would step through a character at a time
const INDENT_BEFORE_TAG = /\n[ \t]+</g;

// Shared, because an empty table for each element would be most of a tree's memory.
const NO_ATTRIBUTES = {};

// saxes can resolve namespaces, but then does so for every tag, built or not.
function elementOf(tag: SaxesTagPlain, parent: XmlElement): XmlElement | null {
  const colon = tag.name.indexOf(':');
  const name = colon < 0 ? tag.name : tag.name.slice(colon + 1);
  if (NEVER_READ.has(name)) return null;

  let { namespacesInScope } = parent;
  const keys = Object.keys(tag.attributes);
  if (keys.some((key) => key.startsWith('xmlns'))) {
    namespacesInScope = Object.assign(Object.create(namespacesInScope), tag.attributes);
  }
  const prefix = colon < 0 ? '' : tag.name.slice(0, colon);
  const namespace = namespacesInScope[prefix ? `xmlns:${prefix}` : 'xmlns'] ?? prefix;
  const attributes = keys.length > 0 ? tag.attributes : NO_ATTRIBUTES;
  return { name, namespace, namespacesInScope, attributes, children: [], text: '' };
}

export function isXml(text: string): boolean {
  return text.trimStart().startsWith('<');
}

// Gives the root element.
export function parseXml(xml: string): XmlElement {
  checkSize('xml', xml.length);
  if (!isXml(xml)) throw new Refusal(xml.trim() ? 'The file is not XML.' : 'The file is empty.');

  const top: XmlElement = {
    name: '',
    namespace: '',
    namespacesInScope: {},
    attributes: {},
    children: [],
    text: '',
  };
  const parents: XmlElement[] = [];
  let current = top;
  let skippedDepth = 0;
  let elementCount = 0;

  const parser = new SaxesParser({ xmlns: false, position: false });
  const addText = (text: string): void => {
    if (skippedDepth === 0 && current.children.length === 0) current.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', (tag) => {
    if (parents.length + skippedDepth >= MAX_XML_DEPTH) {
      throw new Refusal(`The XML is nested deeper than the limit of ${MAX_XML_DEPTH} levels.`);
    }
    elementCount += 1;
    if (elementCount > MAX_ELEMENTS) {
      throw new Refusal(`The XML is over the limit of ${formatFigure(MAX_ELEMENTS)} elements.`);
    }
    const element = skippedDepth === 0 ? elementOf(tag, current) : null;
    if (element) {
      current.children.push(element);
      parents.push(current);
      current = element;
    } else {
      if (skippedDepth === 0) parser.off('text');
      skippedDepth += 1;
    }
  });
  parser.on('closetag', () => {
    if (skippedDepth === 1) parser.on('text', addText);
    if (skippedDepth > 0) skippedDepth -= 1;
    else current = parents.pop() ?? top;
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY'))
      throw new Refusal('The XML has entity definitions, which are not allowed.');
  });
  parser.on('error', ({ message }) => {
    throw new Refusal(`The XML is damaged or cut short at line ${parser.line}: ${message}`);
  });
  // A blank line before the XML declaration is an error to the parser and invisible to a person.
  parser.write(xml.trimStart().replace(INDENT_BEFORE_TAG, '\n<')).close();
  return top.children[0] ?? top;
}
