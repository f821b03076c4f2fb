import type { XmlElement } from '@/core/readers/files/xml-tree';

// At any depth, so that a message which a producer puts in an unusual place is not lost.
export function elementsNamed(from: XmlElement, name: string): XmlElement[] {
  return from.children.flatMap((child) => (child.name === name ? child : elementsNamed(child, name)));
}
