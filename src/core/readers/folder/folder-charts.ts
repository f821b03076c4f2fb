import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import type { Member } from '@/core/readers/files/unpack-folder';
import { all, attribute, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import type { ChartFile } from '@/core/readers/folder/file-content';

export type Attachment = Member & Pick<ChartFile, 'format'>;

function listedIn(folder: MaybeElement): XmlElement[] {
  return [...all(folder, 'Document'), ...all(folder, 'SubFolder').flatMap(listedIn)];
}

function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function chartKindOf(topics: string): ChartKind {
  if (/sig.?wx|significant/i.test(topics)) return 'sigWx';
  return /upper.?(wind|air)/i.test(topics) ? 'upperWind' : 'document';
}

// The folder's table of contents gives titles and topics. A file that it misses goes by its own name.
export function describeCharts(attachments: Attachment[], contents: MaybeElement): ChartFile[] {
  const listings = new Map(
    listedIn(contents).map((listing) => [
      fileNameOf(attribute(listing, 'file') ?? '').toLowerCase(),
      listing,
    ]),
  );
  const titles = new Set<string>();
  return attachments.map(({ name, format, bytes }) => {
    const listing = listings.get(fileNameOf(name).toLowerCase());
    const topics = all(listing, 'Topic').map((topic) => attribute(topic, 'name'));
    const given = attribute(listing, 'title') ?? fileNameOf(name).replace(/\.\w+$/, '');
    let title = given;
    for (let copy = 2; titles.has(title); copy += 1) title = `${given} (${copy})`;
    titles.add(title);
    return { title, kind: chartKindOf(topics.join(' ') || name), format, bytes };
  });
}
