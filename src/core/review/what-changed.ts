import { compact, sortBy, upperFirst } from 'es-toolkit';

import type { PartName } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import type { BriefingLink, Change, Changes, Review } from '@/core/review/review-types';
import { readSnapshot } from '@/core/review/snapshot';
import { CHANGE_LEVELS, type SnapshotItem } from '@/core/review/snapshot-items';
import { weatherChanges } from '@/core/review/weather-changes';

type Difference = { kind: Change['kind']; item: SnapshotItem; old?: SnapshotItem };

const KIND_ORDER: Change['kind'][] = ['new', 'changed', 'withdrawn', 'ended'];

const ITEM_KINDS: Record<SnapshotItem['kind'], { name: string; page: BriefingLink['page']; part: PartName }> =
  {
    NOTAM: { name: 'NOTAM', page: 'weather', part: 'notices' },
    SNOWTAM: { name: 'SNOWTAM', page: 'weather', part: 'notices' },
    FIR_NOTAM: { name: 'NOTAM', page: 'area', part: 'area' },
    ASHTAM: { name: 'ASHTAM', page: 'area', part: 'area' },
    SIGMET: { name: 'SIGMET', page: 'area', part: 'sigmets' },
    chart: { name: 'Charts and docs', page: 'charts', part: 'charts' },
    opsNotice: { name: 'Ops notice', page: 'opsNotices', part: 'opsNotices' },
    minima: { name: 'Company minima', page: 'minima', part: 'minima' },
  };

// `review` is that of the later briefing. `now` only tells what ran out from what was withdrawn.
export function compareSnapshots(
  before: string,
  after: string,
  review: Review,
  now: Instant,
  missingParts: PartName[] = [],
): Changes {
  const [earlier, later] = [readSnapshot(before), readSnapshot(after)];
  // A part that the later briefing lacks, as on a new phone, has not been withdrawn.
  const earlierWeather = missingParts.includes('weather') ? [] : earlier.weather;
  const earlierItems = earlier.items.filter(({ kind }) => !missingParts.includes(ITEM_KINDS[kind].part));
  const notInForce = new Set(
    [...review.airfields, ...review.firs].flatMap(({ notices }) =>
      notices.notInForce.map(({ notice }) => notice.id),
    ),
  );
  const outcomes = [
    ...weatherChanges(earlierWeather, later.weather, review),
    ...differences(earlierItems, later.items, now).map(
      (difference) => difference && describe(difference, review, notInForce.has(difference.item.id)),
    ),
  ];
  const items = sortBy(compact(outcomes), [
    ({ level }) => CHANGE_LEVELS.indexOf(level),
    ({ kind }) => KIND_ORDER.indexOf(kind),
  ]);
  return {
    items,
    unchangedCount: outcomes.length - items.length,
    hasChanged: items.some(({ kind }) => kind !== 'ended'),
  };
}

// Null for each item that is the same. A replacement and what it replaces make one difference.
function differences(before: SnapshotItem[], after: SnapshotItem[], now: Instant): (Difference | null)[] {
  const earlier = new Map([
    ...before.filter(({ lineage }) => lineage).map((item) => [item.kind + item.lineage, item] as const),
    ...before.map((item) => [item.kind + item.id, item] as const),
  ]);
  const gone = new Set(before);
  const present = after.map((item): Difference | null => {
    const old = earlier.get(item.kind + item.id) ?? earlier.get(item.kind + item.lineage);
    if (!old) return { kind: 'new', item };
    gone.delete(old);
    return old.version === item.version ? null : { kind: 'changed', item, old };
  });
  const absent = sortBy([...gone], [({ level }) => CHANGE_LEVELS.indexOf(level)]).map((item): Difference => ({
    kind: item.endUtc !== null && item.endUtc <= now ? 'ended' : 'withdrawn',
    item,
  }));
  return [...present, ...absent];
}

function describe({ kind, item, old }: Difference, review: Review, isNotInForce: boolean): Change {
  const isGone = kind === 'withdrawn' || kind === 'ended';
  const details = [
    `${item.place} ${ITEM_KINDS[item.kind].name}`.trim(),
    old && old.label !== item.label && `was ${old.label}`,
    isNotInForce && 'not in force around our time',
  ];
  return {
    key: `${item.kind} ${item.id}`,
    kind,
    level: isGone || isNotInForce ? 'info' : item.level,
    title: `${upperFirst(kind)}: ${item.label}`,
    detail: compact(details).join(' · '),
    link: { ...pageOf(item, review), ...(isGone ? {} : { itemId: item.id }) },
  };
}

function pageOf({ kind, place }: SnapshotItem, { airfields, firs }: Review): BriefingLink {
  const { page } = ITEM_KINDS[kind];
  const use = airfields.find(({ airfield }) => airfield.icao === place || airfield.iata === place);
  // A few FIRs share their code with an airfield.
  if (firs.some(({ fir }) => fir === place) && (page === 'area' || !use)) return { page: 'area', place };
  return use ? { page: 'airfield', place: use.airfield.icao } : { page };
}
