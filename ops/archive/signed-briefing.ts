import { dropRightWhile, partition, uniq, zipWith } from 'es-toolkit';

import { itemsOf, type FlightRecord, type SignedParts } from '@/core/api/ops-archive-calls';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { PART_LABELS, PART_NAMES } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { formatFullInstant } from '@/core/aviation/time-format';
import { caution, paragraph, section, table, type Column } from '@/core/documents/blocks';
import type { AttachedChart, BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { briefingChapters, briefingFrontHtml } from '@/core/documents/briefing/briefing-html';
import { markup, type Markup } from '@/core/documents/markup';
import { mastheadOf, titleOf, type Naming } from '@/core/documents/naming';
import { pageHtml } from '@/core/documents/page';
import { decodeText } from '@/core/readers/files/bytes';
import { readableEntries, type Entry, type EntryOf } from '@/core/records/entries/entry-schema';
import { compareEntries } from '@/core/records/entries/merge';
import { isNoticeInForce, minimaInUse } from '@/core/records/entries/personal';
import { countEntries } from '@/core/records/flight/counting';
import { hasLeft } from '@/core/records/flight/flight-state';
import { fuelOrderOf } from '@/core/records/flight/recalculations';
import { mainRevisionId } from '@/core/records/flight/revisions';
import { describeOldOrder } from '@/core/records/report/trip-wording';
import { judgeFlight, partStatuses } from '@/core/review/judge-flight';
import { readSnapshot } from '@/core/review/snapshot';

import type { OpsSession } from '../session';
import { numberedName, type SaveFile } from './archive-folder';

// What the archive has of one sign-off. `gaps` are sentences on what was not kept.
export type ArchivedSignOff = { signOff: EntryOf<'signOff'>; path: string; gaps: string[] };

type Archiving = { ops: OpsSession; record: FlightRecord; signOff: EntryOf<'signOff'>; save: SaveFile };

// `path` is null when the file is no longer kept.
type SavedChart = { title: string; path: string | null; bytes: Buffer };

const FORMAT_1_GAP =
  'Signed with an earlier version of Chocks, which kept the weather, the charts and a list of the notices. It did not keep the text of the NOTAMs, SIGMETs and ops notices.';

const NO_FETCH_GAP =
  'The time of the update was not kept, so ages count from the sign-off, and an empty list reads "not received" even where none was in force.';

// The phone's documents are laid out for paper, so a browser shows each as a sheet.
export function onSheet(html: string): string {
  const style =
    '@media screen { html { background: #8884; } body { background: #fff; margin: 24px auto; max-width: 210mm; padding: 14mm; } a { color: inherit; } }';
  return html.replace('</style>', `${style}</style>`);
}

async function saveCharts(
  { ops, record, save }: Archiving,
  charts: Pick<ChartDoc, 'title' | 'version'>[],
): Promise<SavedChart[]> {
  const saved: SavedChart[] = [];
  for (const [index, { title, version }] of charts.entries()) {
    const file = await ops.call('readKeptChart', { flightId: record.flight.id, version });
    const path = file && `charts/${numberedName(index, title)}.${file.format}`;
    const bytes = Buffer.from(file?.base64 ?? '', 'base64');
    if (path) await save(path, bytes);
    saved.push({ title, path, bytes });
  }
  return saved;
}

function chartGaps(charts: SavedChart[]): string[] {
  return charts
    .filter(({ path }) => !path)
    .map(({ title }) => `The file of the chart "${title}" was not kept.`);
}

function linksSection(heading: string, files: { title: string; path: string | null }[]): Markup {
  return section(
    heading,
    files.map(({ title, path }) => paragraph(path ? markup`<a href="${path}">${title}</a>` : title)),
  );
}

function namingOf({ record, signOff }: Archiving): Naming {
  return { kind: 'Briefing', flightKey: record.flight, madeUtc: signOff.madeUtc };
}

async function saveFormat1(archiving: Archiving): Promise<string[]> {
  const { signOff, save } = archiving;
  const { weather, items } = readSnapshot(signOff.itemsJson ?? '');
  const [chartItems, others] = partition(
    items,
    ({ kind, version }) => kind === 'chart' && idSchema.safeParse(version).success,
  );
  const charts = await saveCharts(
    archiving,
    chartItems.map(({ label, version }) => ({ title: label, version })),
  );
  const gaps = [FORMAT_1_GAP, ...chartGaps(charts)];
  const columns = ['Kind', 'Place', 'Id', 'Subject'].map((title): Column => ({ title, kind: 'text' }));
  const naming = namingOf(archiving);
  const html = pageHtml(titleOf(naming), [
    mastheadOf(naming),
    paragraph(`Signed ${formatFullInstant(signOff.madeUtc)} by ${signOff.name}, ${signOff.crewRole}`),
    gaps.map(caution),
    section(
      'Weather',
      weather.map(({ raw }) => markup`<pre class="item">${raw}</pre>`),
    ),
    section(
      'Notices and minima',
      table(
        columns,
        others.map(({ kind, place, id, label }) => [kind, place, id, label]),
      ),
    ),
    linksSection(PART_LABELS.charts, charts),
  ]);
  await save('index.html', onSheet(html));
  await save('briefing.json', JSON.stringify({ weather, items }, null, 2));
  return gaps;
}

// A recalculation that the other pilot had made, and this phone had not yet heard of, was not signed for.
function entriesAtSigning({ flight, uploads }: FlightRecord, signOff: EntryOf<'signOff'>): Entry[] {
  const entries = readableEntries(uploads.map(({ entry }) => entry));
  const recalc = entries.find(({ id }) => id === signOff.recalcId);
  const earlier = entries.filter((entry) =>
    entry.kind === 'recalc' && entry.revisionId === signOff.revisionId
      ? recalc && compareEntries(entry, recalc) <= 0
      : compareEntries(entry, signOff) <= 0,
  );
  return countEntries({ ...flight, removals: [] }, earlier).counted;
}

function oldOrderCautions(
  { flight, revisions }: FlightRecord,
  revision: PlanRevision,
  entries: Entry[],
): string[] {
  const untilSigned = dropRightWhile(
    flight.revisions,
    ({ revisionId }) => revisionId !== revision.revisionId,
  );
  const order = fuelOrderOf({ flight: { ...flight, revisions: untilSigned }, revisions, entries }, null);
  return order && !order.isForCurrentPlan && !hasLeft(entries)
    ? [describeOldOrder(order.blockFuelKg, revision.plan.massUnit)]
    : [];
}

function asSigned(
  record: FlightRecord,
  signOff: EntryOf<'signOff'>,
  revision: PlanRevision,
  signed: SignedParts,
): BriefingPdfData {
  const now = signOff.madeUtc;
  const entries = entriesAtSigning(record, signOff);
  const items = itemsOf(signed.parts);
  const { parts: served, fetches } = signed;
  const firs = [
    ...(fetches.area?.coverage ?? []).map(({ place }) => place),
    ...revision.firs,
    ...(served.area ?? []).map(({ location }) => location),
    ...items.sigmets.map(({ fir }) => fir),
  ];
  const coverage = PART_NAMES.flatMap((name) => fetches[name]?.coverage ?? []);
  const briefing = { ...items, airfields: revision.airfields, firs: uniq(firs), coverage };
  const minima = minimaInUse(served.minima ?? [], signed.minimaEntries);
  const parts = partStatuses((name) => ({
    fetchedUtc: served[name] && (fetches[name]?.fetchedUtc ?? now),
    isStale: signOff.staleParts.includes(name),
  }));
  return {
    ...judgeFlight(
      { revision, entries, briefing, minima },
      parts,
      now,
      oldOrderCautions(record, revision, entries),
    ),
    hasChangedSinceSignOff: false,
    revision,
    revisions: record.revisions,
    entries,
    parts,
    charts: items.charts,
    // Sign off is refused while one is unread.
    opsNotices: [
      ...signed.flightNotices,
      ...(served.opsNotices ?? []).filter((notice) => isNoticeInForce(notice, now)),
    ].map((notice) => ({ ...notice, isRead: true })),
    isCancelled: false,
    pilotName: signOff.ownerName,
    now,
  };
}

async function saveRebuilt(archiving: Archiving): Promise<string[]> {
  const { ops, record, signOff, save } = archiving;
  const signed = await ops.call('readSignedParts', { flightId: record.flight.id, signOffId: signOff.id });
  await save(
    'briefing.json',
    JSON.stringify({ ...signed.parts, flightNotices: signed.flightNotices }, null, 2),
  );
  const charts = await saveCharts(archiving, signed.parts.charts ?? []);
  const lostParts = PART_NAMES.filter((name) => !signed.parts[name] && !signOff.missingParts.includes(name));
  const gaps = [
    ...lostParts.map((name) => `The signed version of ${PART_LABELS[name]} was not kept.`),
    ...(signed.parts.notices && !signed.fetches.notices ? [NO_FETCH_GAP] : []),
    ...chartGaps(charts),
  ];
  const naming = namingOf(archiving);

  const revision = record.revisions.find(
    ({ revisionId }) => revisionId === mainRevisionId(record.flight, signOff.revisionId),
  );
  if (!revision) {
    const all = [
      'The ground has not received the plan that was signed, so the briefing is only in briefing.json.',
      ...gaps,
    ];
    await save(
      'index.html',
      onSheet(
        pageHtml(titleOf(naming), [
          mastheadOf(naming),
          all.map(caution),
          linksSection(PART_LABELS.charts, charts),
        ]),
      ),
    );
    return all;
  }

  const data = asSigned(record, signOff, revision, signed);
  const attached = zipWith(data.charts, charts, (chart, { path, bytes }): AttachedChart => {
    if (!path) return { ...chart, whyLeftOut: 'its file was not kept' };
    return { ...chart, text: chart.format === 'txt' ? decodeText(bytes) : path };
  });
  const chapters = briefingChapters(data, attached).map((chapter, index) => ({
    ...chapter,
    path: `${numberedName(index, chapter.title)}.html`,
  }));
  for (const { path, html } of chapters) await save(path, onSheet(html));
  const contents = markup`${linksSection('Contents', [...chapters, ...charts])}${gaps.map(caution)}`;
  await save('index.html', onSheet(briefingFrontHtml(data, contents, naming)));
  return gaps;
}

// Writes the briefing and the charts as one pilot signed them, and gives what was not kept.
export function saveSignedBriefing(archiving: Archiving): Promise<string[]> {
  return archiving.signOff.partVersions ? saveRebuilt(archiving) : saveFormat1(archiving);
}
