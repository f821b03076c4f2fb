import { compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';

import type { PilotProgress } from '@/core/api/ops-day-calls';
import type { Alert } from '@/core/aviation/alert';
import type { FeedKind } from '@/core/aviation/briefing/briefing-schema';
import { formatCount } from '@/core/aviation/figures';
import { minutesAfter, type Instant } from '@/core/aviation/time';
import { formatAge } from '@/core/aviation/time-format';
import { describeFlag } from '@/core/records/report/report-wording';
import { hasLanded, isOnStand } from '@/core/records/trip/trip-log';
import { feedName } from '@/core/review/coverage';
import { formatTimeFrom } from '@/core/review/review-wording';

import type { Day, FlightWarning, JudgedFlight } from './judge-day';

const SIGN_BEFORE_MINUTES = 30;
const OVERDUE_AFTER_MINUTES = 30;
const CLOSE_WITHIN_MINUTES = 60;

export type Topic = 'crew' | 'briefing' | 'progress';

// Something that dispatch should look at. Those with one title are shown together, and within it those with one note.
type Problem = { topic: Topic; level: Alert; title: string; note: string };
export type DayException = Problem & { flight: JudgedFlight | null };

function naming(pilots: PilotProgress[], level: Alert, title: string): Problem[] {
  return pilots.length > 0
    ? [{ topic: 'crew', level, title, note: pilots.map(({ name }) => name).join(', ') }]
    : [];
}

function crewProblems(flight: JudgedFlight, now: Instant): Problem[] {
  const { crew, signOffs, estimates, changesSinceSignOff } = flight;
  if (crew.length === 0) return [{ topic: 'crew', level: 'warning', title: 'No crew', note: '' }];
  const unsigned = crew.filter(({ signedUtc }) => !signedUtc);
  const isDue = now >= minutesAfter(estimates.offBlockUtc, -SIGN_BEFORE_MINUTES);
  const outdated = changesSinceSignOff.filter(({ changes }) => changes.length > 0);
  const [first, ...others] = uniq(outdated.flatMap(({ changes }) => changes.map(({ title }) => title)));
  const changed = `${outdated.map(({ pilotName }) => pilotName).join(', ')} · ${first}${others.length > 0 ? `, and ${others.length} more` : ''}`;
  return [
    ...naming(isDue ? unsigned : [], 'warning', `Not signed ${SIGN_BEFORE_MINUTES} min before departure`),
    ...naming(
      crew.filter(({ canSignIn }) => !canSignIn),
      'warning',
      'Pilot can’t sign in',
    ),
    ...naming(
      unsigned.filter(({ id }) => signOffs.some(({ pilotId }) => pilotId === id)),
      'caution',
      'Signed for an old plan',
    ),
    ...(first
      ? [{ topic: 'crew', level: 'caution', title: 'Data changed since sign-off', note: changed } as const]
      : []),
  ];
}

const FETCHING_NOTES = [
  'Left without it',
  'Signed without it',
  'Not fetched',
  'Fetched by some',
  'Fetched',
] as const;

function fetchingNote(
  { fetchedByIds }: FlightWarning,
  { crew, times }: JudgedFlight,
): (typeof FETCHING_NOTES)[number] {
  if (fetchedByIds.length > 0) return fetchedByIds.length < crew.length ? 'Fetched by some' : 'Fetched';
  if (!isOnStand(times)) return 'Left without it';
  return crew.some(({ signedUtc }) => signedUtc) ? 'Signed without it' : 'Not fetched';
}

// Notices before weather, and within each warning the crews who least know of it first
function warningExceptions(flights: JudgedFlight[]): DayException[] {
  const hits = flights.flatMap((flight) =>
    flight.warnings.map((warning) => ({ ...warning, flight, note: fetchingNote(warning, flight) })),
  );
  return sortBy(hits, [
    ({ link }) => Number(link.page === 'weather'),
    ({ note }) => FETCHING_NOTES.indexOf(note),
  ]).map(({ title, note, flight }) => ({ topic: 'briefing', level: 'warning', title, note, flight }));
}

function overdueProblems({ times, estimates, crew }: JudgedFlight, now: Instant): Problem[] {
  function after(dueUtc: Instant, minutes: number, level: Alert, title: string, event: string): Problem[] {
    return now > minutesAfter(dueUtc, minutes)
      ? [{ topic: 'progress', level, title, note: `${event} ${formatTimeFrom(dueUtc, now)}` }]
      : [];
  }
  if (crew.length === 0) return [];
  if (isOnStand(times))
    return after(estimates.offBlockUtc, OVERDUE_AFTER_MINUTES, 'caution', 'No off-block recorded', 'Due');
  if (!hasLanded(times))
    return after(estimates.landingUtc, OVERDUE_AFTER_MINUTES, 'warning', 'Overdue to land', 'Due');
  return after(
    times.onBlockUtc ?? estimates.landingUtc,
    CLOSE_WITHIN_MINUTES,
    'caution',
    'Overdue to close',
    'Arrived',
  );
}

function flagProblems({ flags, uncountedPilots, massUnit }: JudgedFlight): Problem[] {
  const lowFuel =
    flags.find(({ kind }) => kind === 'lowArrivalFuel') ??
    flags.findLast(({ kind, level }) => kind === 'lowFuel' && level === 'warning') ??
    flags.findLast(({ kind }) => kind === 'lowFuel');
  const emergency = flags.findLast(({ kind, level }) => kind === 'event' && level === 'warning');
  const diversion = flags.find(({ kind }) => kind === 'diverted');
  const uncounted = flags.filter(
    (flag) => flag.kind === 'skippedEntry' || (flag.kind === 'listedEntry' && !flag.listed.isCounted),
  );
  const whyUncounted =
    uncountedPilots.length > 0
      ? `${uncountedPilots.join(', ')} recorded on it after being taken off. If they flew it, assign them again`
      : `${formatCount(uncounted.length, 'entry', 'entries')}, listed in its report`;
  const problems: (Omit<Problem, 'topic'> | false | undefined)[] = [
    emergency && { level: 'warning', title: 'Reported by the crew', note: describeFlag(emergency, massUnit) },
    lowFuel && {
      level: lowFuel.level === 'warning' ? 'warning' : 'caution',
      title: 'Low fuel',
      note: describeFlag(lowFuel, massUnit),
    },
    diversion && { level: 'caution', title: 'Diversion', note: describeFlag(diversion, massUnit) },
    flags.some(({ kind }) => kind === 'leftUnsigned') && {
      level: 'caution',
      title: 'Left unsigned',
      note: '',
    },
    uncounted.length > 0 && { level: 'caution', title: 'Entries that don’t count', note: whyUncounted },
  ];
  return compact(problems).map((problem) => ({ ...problem, topic: 'progress' }));
}

function problemsOf(flight: JudgedFlight, now: Instant): Problem[] {
  const isWaiting = flight.state !== 'closed' && isOnStand(flight.times);
  if (isWaiting && flight.isCancelled) return [];
  return [
    ...(isWaiting ? crewProblems(flight, now) : []),
    ...(flight.state === 'closed' ? [] : overdueProblems(flight, now)),
    ...flagProblems(flight),
  ];
}

// Reports come at set times. Of notices, only complete sets do.
const SILENT_AFTER_MINUTES: Partial<Record<FeedKind, number>> = { METAR: 90, TAF: 7 * 60 };
const SET_SILENT_AFTER_MINUTES = 6 * 60;

function stoppedFeeds({ coverage, now }: Day): Problem[] {
  const fed = coverage.flatMap(({ place, kind, publishedUtc, isComplete, hasExpired }) => {
    const minutes = SILENT_AFTER_MINUTES[kind] ?? ((isComplete || hasExpired) && SET_SILENT_AFTER_MINUTES);
    return publishedUtc && minutes
      ? { place, kind, publishedUtc, isSilent: now > minutesAfter(publishedUtc, minutes) }
      : [];
  });
  return Object.entries(groupBy(fed, ({ kind }) => feedName(kind))).flatMap(([name, places]): Problem[] => {
    const silent = sortBy(
      places.filter(({ isSilent }) => isSilent),
      ['publishedUtc', 'place'],
    );
    const latest = silent.at(-1);
    if (!latest) return [];
    const note = `Last published ${formatAge(latest.publishedUtc, now)}`;
    if (silent.length === places.length)
      return [{ topic: 'briefing', level: 'warning', title: `${name} feed has stopped`, note }];
    const where = uniq(silent.map(({ place }) => place)).join(', ');
    return [
      {
        topic: 'briefing',
        level: 'caution',
        title: `${name} feed has stopped for some places`,
        note: `${note} for ${where}`,
      },
    ];
  });
}

// The one list that `status` and the board both show, warnings first
export function exceptionsOf(day: Day): DayException[] {
  const unreadable = day.unreadable.map((note): Problem => ({
    topic: 'briefing',
    level: 'warning',
    title: 'Could not be read, so not judged',
    note,
  }));
  const all = [
    ...[...unreadable, ...stoppedFeeds(day)].map((problem) => ({ ...problem, flight: null })),
    ...day.flights.flatMap((flight) =>
      problemsOf(flight, day.now).map((problem) => ({ ...problem, flight })),
    ),
    ...warningExceptions(day.flights),
  ];
  return sortBy(all, [({ level }) => Number(level !== 'warning')]);
}

export type ExceptionGroup = Omit<Problem, 'note'> & { lines: { note: string; flights: JudgedFlight[] }[] };

export function groupExceptions(exceptions: DayException[]): ExceptionGroup[] {
  return uniqBy(exceptions, ({ title }) => title).map(({ topic, level, title }) => {
    const alike = exceptions.filter((exception) => exception.title === title);
    const lines = uniq(alike.map(({ note }) => note)).map((note) => ({
      note,
      flights: uniq(alike.flatMap((exception) => (exception.note === note && exception.flight) || [])),
    }));
    return { topic, level, title, lines };
  });
}
