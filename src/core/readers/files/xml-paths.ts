import type { XmlElement } from '@/core/readers/files/xml-tree';

export type MaybeElement = XmlElement | undefined;

// A producer's own additions, which are in another namespace, are passed over.
function isNamed(child: XmlElement, name: string, parent: XmlElement): boolean {
  return child.name === name && child.namespace === parent.namespace;
}

// Follows direct children only, because the same names recur deeper down with other meanings.
export function all(from: MaybeElement, path: string): XmlElement[] {
  let found = from ? [from] : [];
  for (const name of path.split('/')) {
    found = found.flatMap((parent) => parent.children.filter((child) => isNamed(child, name, parent)));
  }
  return found;
}

export function first(from: MaybeElement, path: string): MaybeElement {
  return path
    .split('/')
    .reduce((parent, name) => parent?.children.find((child) => isNamed(child, name, parent)), from);
}

// Blank counts as absent.
export function textAt(from: MaybeElement, path: string): string | null {
  return first(from, path)?.text.trim() || null;
}

export function attribute(element: MaybeElement, name: string): string | null {
  return element?.attributes[name]?.trim() || null;
}

// Free text is split into paragraphs, each of which becomes a line.
export function paragraphsOf(element: MaybeElement): string {
  return all(element, 'Paragraph/Text')
    .map(({ text }) => text.trim())
    .join('\n')
    .trim();
}

// The ARINC 633 documents in a file: its root, or whatever an envelope wraps.
export function documentsIn(element: XmlElement): XmlElement[] {
  const header = element.children.find(
    ({ name }) => name === 'M633Header' || name === 'M633SupplementaryHeader',
  );
  const wrapped = header && element.name === 'FlightPlan' ? [] : element.children.flatMap(documentsIn);
  // An envelope may put the document's own element in its namespace, so the header's is the one to follow.
  return header && wrapped.length === 0 ? [{ ...element, namespace: header.namespace }] : wrapped;
}
