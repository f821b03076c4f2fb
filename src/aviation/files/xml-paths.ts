import type { XmlElement } from '@/aviation/files/xml-tree';

export type MaybeElement = XmlElement | undefined;

// Follows direct children only, because the same names recur deeper down with other meanings.
// A producer's own additions, which are in another namespace, are passed over.
export function all(from: MaybeElement, path: string): XmlElement[] {
  let found = from ? [from] : [];
  for (const name of path.split('/')) {
    found = found.flatMap(({ children, namespace }) =>
      children.filter((child) => child.name === name && child.namespace === namespace),
    );
  }
  return found;
}

export function first(from: MaybeElement, path: string): MaybeElement {
  return all(from, path)[0];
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
  // An envelope may put the document's own element in its namespace, so the header's is the one to follow.
  return header ? [{ ...element, namespace: header.namespace }] : element.children.flatMap(documentsIn);
}
