import { attempt } from 'es-toolkit';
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

// Shared, because an empty table for each element would be most of a tree's memory.
const NO_ATTRIBUTES = {};

// saxes can resolve namespaces, but slowly.
function elementOf(tag: SaxesTagPlain, parent: XmlElement): XmlElement {
  let attributes = NO_ATTRIBUTES;
  let declaresNamespace = false;
  for (const key in tag.attributes) {
    attributes = tag.attributes;
    declaresNamespace ||= key.startsWith('xmlns');
  }
  const namespacesInScope: Namespaces = declaresNamespace
    ? Object.assign(Object.create(parent.namespacesInScope), attributes)
    : parent.namespacesInScope;

  const colon = tag.name.indexOf(':');
  const name = colon < 0 ? tag.name : tag.name.slice(colon + 1);
  const prefix = colon < 0 ? '' : tag.name.slice(0, colon);
  const namespace = namespacesInScope[prefix ? `xmlns:${prefix}` : 'xmlns'] ?? prefix;
  return { name, namespace, namespacesInScope, attributes, children: [], text: '' };
}

// Line breaks and indents are up to half of a file, and the parser steps through each character.
// In CDATA, what looks like layout may be text.
function withoutLayout(xml: string): string {
  return xml.includes('![CDATA[') ? xml : xml.replace(/>[\r\n][\r\n \t]*</g, '><');
}

// Parses damaged XML with its layout, which alone can tell the line.
function damagedLineOf(xml: string): number {
  const parser = new SaxesParser();
  attempt(() => parser.write(xml).close());
  return parser.line;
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

  let elementCount = 0;

  const parser = new SaxesParser({ xmlns: false, position: false });
  const addText = (text: string): void => {
    if (current.children.length === 0) current.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', (tag) => {
    if (parents.length >= MAX_XML_DEPTH) {
      throw new Refusal(`The XML is nested deeper than the limit of ${MAX_XML_DEPTH} levels.`);
    }
    elementCount += 1;
    if (elementCount > MAX_ELEMENTS) {
      throw new Refusal(`The XML is over the limit of ${formatFigure(MAX_ELEMENTS)} elements.`);
    }
    const element = elementOf(tag, current);
    current.children.push(element);
    parents.push(current);
    current = element;
  });
  parser.on('closetag', () => {
    current = parents.pop() ?? top;
  });
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY'))
      throw new Refusal('The XML has entity definitions, which are not allowed.');
  });
  parser.on('error', ({ message }) => {
    throw new Refusal(
      `The XML is damaged or cut short at line ${damagedLineOf(xml.trimStart())}: ${message}`,
    );
  });
  // A blank line before the XML declaration is an error to the parser and invisible to a person.
  parser.write(withoutLayout(xml.trimStart())).close();
  return top.children[0] ?? top;
}
