import { attempt, countBy } from 'es-toolkit';
import { strToU8 } from 'fflate';

import type { ChartKind } from '@/core/aviation/briefing/briefing-schema';
import { LEFT_OUT_TITLE } from '@/core/aviation/briefing/charts';
import type { Instant } from '@/core/aviation/time';
import { formatTime } from '@/core/aviation/time-format';
import type { Member } from '@/core/readers/files/unpack-folder';
import { all, attribute, first } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf } from '@/core/readers/files/xml-values';
import { readChartTitle } from '@/core/readers/folder/chart-titles';
import { elementsNamed } from '@/core/readers/folder/elements-named';
import type { ChartFile } from '@/core/readers/folder/file-content';

// `title` is set where the content says more than the table of contents.
export type Attachment = Member & Pick<ChartFile, 'format'> & { title?: string };

// Holds no XML, so that a folder never has more than one tree in memory.
export type TableOfContents = {
  madeUtc: Instant | null;
  // By file name, in lower case
  listings: Map<string, { title: string | null; topics: string }>;
};

// A member that the pilot does not get, or gets only part of
type LeftOut = { name: string; isDamaged: boolean };

function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function readTableOfContents(root: XmlElement): TableOfContents {
  const listings: TableOfContents['listings'] = new Map();
  for (const listing of elementsNamed(root, 'Document')) {
    const topics = all(listing, 'Topic').map((topic) => attribute(topic, 'name'));
    const file = fileNameOf(attribute(listing, 'file') ?? '').toLowerCase();
    listings.set(file, { title: attribute(listing, 'title'), topics: topics.join(' ') });
  }
  const [, madeUtc] = attempt(() => instantOf(attribute(first(root, 'M633Header'), 'timestamp')));
  return { madeUtc, listings };
}

function chartKindOf(topics: string): ChartKind {
  if (/sig.?wx|significant/i.test(topics)) return 'sigWx';
  return /upper.?(wind|air)/i.test(topics) ? 'upperWind' : 'document';
}

// The table of contents gives titles and topics. A file that it misses goes by its own name.
function describeMember(
  name: string,
  contents: TableOfContents | undefined,
): Pick<ChartFile, 'kind' | 'validUtc'> & { title: string } {
  const listing = contents?.listings.get(fileNameOf(name).toLowerCase());
  const topics = listing?.topics || name;
  const given = listing?.title ?? fileNameOf(name).replace(/\.\w+$/, '');
  return { ...readChartTitle(given, topics, contents?.madeUtc ?? null), kind: chartKindOf(topics) };
}

// Charts of one title are told apart by their time, or else by a number.
export function describeCharts(
  attachments: Attachment[],
  contents: TableOfContents | undefined,
): ChartFile[] {
  const charts = attachments.map(({ name, ...file }) => ({ ...describeMember(name, contents), ...file }));
  const counts = countBy(charts, ({ title }) => title);
  const titles = new Set<string>();
  return charts.map((chart) => {
    const time = counts[chart.title] !== 1 && chart.validUtc;
    const given = time ? `${chart.title} ${formatTime(time)}` : chart.title;
    let title = given;
    for (let copy = 2; titles.has(title); copy += 1) title = `${given} (${copy})`;
    titles.add(title);
    return { ...chart, title };
  });
}

// A document like the others, so that it reaches the phone and the PDF with them.
export function listLeftOut(leftOut: LeftOut[], contents: TableOfContents | undefined): ChartFile {
  const members = leftOut.map(({ name, isDamaged }) => ({ ...describeMember(name, contents), isDamaged }));
  const text = [
    ...members.map(
      ({ title, isDamaged }) =>
        `${title}\n  ${isDamaged ? 'Damaged, in whole or in part' : 'In a form that Chocks cannot show'}`,
    ),
    'Ask operations for any that you need.',
  ].join('\n\n');
  const damagedTitles = members.filter(({ isDamaged }) => isDamaged).map(({ title }) => title);
  return { title: LEFT_OUT_TITLE, kind: 'document', format: 'txt', bytes: strToU8(text), damagedTitles };
}
