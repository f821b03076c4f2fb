import { uniq } from 'es-toolkit';

import type { FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { PART_LABELS, PART_NAMES, type PartName, type PartStatuses } from '@/core/aviation/briefing/parts';
import { minutesBetween, type Instant } from '@/core/aviation/time';
import { formatAge, formatTime } from '@/core/aviation/time-format';
import { isOldMetar } from '@/core/aviation/weather/judgement';
import { coverageState } from '@/core/review/coverage';
import type { BriefingLink, Finding, PlaceCoverage, Review } from '@/core/review/review-types';
import { describeOverdue } from '@/core/review/review-wording';

// No SIGMET lasts longer, so after this a silent feed says nothing about now.
const SILENT_AFTER_HOURS = 6;
// The forecasts and closures are judged for an hour either side.
const LATE_AFTER_MINUTES = 60;

const PAGE_OF_PART: Record<PartName, BriefingLink['page']> = {
  weather: 'weather',
  notices: 'weather',
  area: 'area',
  sigmets: 'area',
  charts: 'charts',
  opsNotices: 'opsNotices',
  minima: 'minima',
};

const PART_OF_KIND: Record<FeedKind, PartName> = {
  METAR: 'weather',
  TAF: 'weather',
  NOTAM: 'notices',
  SNOWTAM: 'notices',
  FIR_NOTAM: 'area',
  ASHTAM: 'area',
  SIGMET: 'sigmets',
};

// What the briefing does not know: parts and places that are missing, stale or old
export function gapFindings(review: Review, parts: PartStatuses, now: Instant): Finding[] {
  if (Object.values(PART_OF_KIND).every((name) => parts[name].fetchedUtc === null)) {
    return [gap('Briefing not received', 'Press Update data', 'weather')];
  }
  const coverages = [...review.airfields, ...review.firs]
    .flatMap(({ coverage }): PlaceCoverage[] => Object.values(coverage))
    .filter(({ kind }) => parts[PART_OF_KIND[kind]].fetchedUtc !== null);
  const missing = coverages.filter((entry) => coverageState(entry) === 'notReceived');
  const silent = coverages.filter((entry) => coverageState(entry) !== 'notReceived' && isSilent(entry, now));
  const noFirs = gap('No FIRs known for this route', 'FIR notices and SIGMETs are not checked', 'area');

  return [
    ...PART_NAMES.flatMap((name) => partGaps(name, parts, now)),
    ...lateGaps(review, now),
    ...placeGaps(missing, 'not received'),
    ...oldMetarGaps(review, now),
    ...placeGaps(silent, `last published over ${SILENT_AFTER_HOURS} h ago`),
    ...(review.firs.length === 0 ? [noFirs] : []),
  ];
}

function gap(title: string, detail: string, page: BriefingLink['page'], place?: string): Finding {
  return { key: title, level: 'unknown', title, detail, link: { page, place }, concerns: 'data' };
}

function partGaps(name: PartName, parts: PartStatuses, now: Instant): Finding[] {
  const { fetchedUtc, isStale } = parts[name];
  if (fetchedUtc !== null && !isStale) return [];
  const finding = fetchedUtc
    ? gap(
        `${PART_LABELS[name]} not updated`,
        `This copy is from ${formatAge(fetchedUtc, now)}`,
        PAGE_OF_PART[name],
      )
    : gap(`${PART_LABELS[name]} not received`, 'Press Update data', PAGE_OF_PART[name]);
  return [{ ...finding, level: 'caution' }];
}

// One line for each kind, naming its places
function placeGaps(entries: PlaceCoverage[], problem: string): Finding[] {
  return uniq(entries.map(({ kind }) => kind)).map((kind) => {
    const places = uniq(entries.filter((entry) => entry.kind === kind).map(({ place }) => place));
    const part = PART_OF_KIND[kind];
    const page = part === 'notices' ? 'airfield' : PAGE_OF_PART[part];
    return gap(`${kind.replace('_', ' ')} ${problem}`, places.join(', '), page, places[0]);
  });
}

// Weather reports are left out because they carry their own times.
function isSilent({ kind, publishedUtc }: PlaceCoverage, now: Instant): boolean {
  if (PART_OF_KIND[kind] === 'weather' || publishedUtc === null) return false;
  return minutesBetween(publishedUtc, now) > SILENT_AFTER_HOURS * 60;
}

function oldMetarGaps({ airfields }: Review, now: Instant): Finding[] {
  const places = uniq(airfields.flatMap(({ metar }) => (metar && isOldMetar(metar, now) ? metar.icao : [])));
  return places.length > 0 ? [gap('METAR out of date', places.join(', '), 'weather', places[0])] : [];
}

function lateGaps({ times }: Review, now: Instant): Finding[] {
  if (times.basis === 'overdue') return [gap('Departure time has passed', describeOverdue(times), 'weather')];
  if (times.basis === 'takeoff' || minutesBetween(times.takeoffUtc, now) <= LATE_AFTER_MINUTES) return [];
  const title = `Judged for takeoff at ${formatTime(times.takeoffUtc)}, which has passed`;
  return [gap(title, 'Record the actual times', 'weather')];
}
