import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { compact, difference, minBy, uniqBy } from 'es-toolkit';

import { alertOfSigmet } from '@/core/aviation/notices/hazard';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { isInForce, type NoticeGroups, type RankedNotice } from '@/core/aviation/notices/rank-notices';
import { isScheduledIn } from '@/core/aviation/notices/schedule';
import { firmEndOf } from '@/core/aviation/notices/validity';
import { minutesAfter, minutesBetween, type Instant, type TimeWindow } from '@/core/aviation/time';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { forecastFor, validityOf } from '@/core/aviation/weather/forecast';
import type { Minima } from '@/core/aviation/weather/minima';
import { readTaf } from '@/core/aviation/weather/taf-groups';
import { periodsIn } from '@/core/aviation/weather/taf-periods';
import { checkTaf } from '@/core/aviation/weather/weather-check';
import { isKeyAirfield } from '@/core/review/airfield-use';
import { closuresOfAllRunways } from '@/core/review/closed-runways';
import { coverageState } from '@/core/review/coverage';
import { shiftWindow } from '@/core/review/flight-times';
import { alertOfNotice, midSentence } from '@/core/review/levels';
import { mattersAt } from '@/core/review/notice-findings';
import type { AirfieldReview, BriefingLink, Finding, FirReview, Review } from '@/core/review/review-types';
import { forecastRemarks } from '@/core/review/weather-findings';

const LOOKS_AHEAD_MINUTES = 6 * 60;
const SCHEDULE_STEP_MINUTES = 5;

// The words are worked out only for the one that is shown.
type Onset = { delayMinutes: number; roleLabel: string; link: BriefingLink; describe: () => string };

export type HoldsUntil = {
  // What a longer delay meets first
  kind: 'warning' | 'noData' | 'nothingFound';
  // The last off-block time that does not meet it. Null when the data does not cover even the present times.
  offBlockUtc: Instant | null;
  // "Off-block after 04:30Z: ENGM runways closed until 05:30Z"
  title: string;
  detail: string;
  link: BriefingLink | null;
};

// The first further delay that would add a warning to Needs attention, by the review's own minima and times.
// Null once the flight has left. It is no verdict on the flight, which may have warnings already.
export function holdsUntil({ times, minima, airfields, firs }: Review): HoldsUntil | null {
  if (times.hasLeft) return null;
  const warning = firstOf([
    ...airfields.flatMap((review) => [...airfieldOnsets(review), ...forecastOnsets(review, minima)]),
    ...firs.flatMap(firOnsets),
  ]);
  const gap = firstOf(airfields.filter(isKeyAirfield).flatMap(dataGaps));
  const lastBefore = ({ delayMinutes }: Onset): Instant => minutesAfter(times.offBlockUtc, delayMinutes - 1);
  const titleOf = (onset: Onset): string =>
    `${onset.delayMinutes > 0 ? `Off-block after ${formatTime(lastBefore(onset))}` : 'A delay can’t be judged'}: ${onset.describe()}`;

  if (warning && (!gap || warning.delayMinutes <= gap.delayMinutes)) {
    const detail = `${warning.roleLabel} · first new warning`;
    return {
      kind: 'warning',
      offBlockUtc: lastBefore(warning),
      title: titleOf(warning),
      detail,
      link: warning.link,
    };
  }
  if (gap) {
    return {
      kind: 'noData',
      offBlockUtc: gap.delayMinutes > 0 ? lastBefore(gap) : null,
      title: titleOf(gap),
      // One missing forecast must not hide a closure that is known.
      detail: warning ? titleOf(warning) : gap.roleLabel,
      link: gap.link,
    };
  }
  const offBlockUtc = minutesAfter(times.offBlockUtc, LOOKS_AHEAD_MINUTES);
  return {
    kind: 'nothingFound',
    offBlockUtc,
    title: `No new warning found for off-block up to ${formatTime(offBlockUtc)}`,
    detail: 'Later reports and notices may bring one',
    link: null,
  };
}

function firstOf(onsets: Onset[]): Onset | undefined {
  const inReach = onsets.filter(({ delayMinutes }) => delayMinutes <= LOOKS_AHEAD_MINUTES);
  return minBy(inReach, ({ delayMinutes }) => delayMinutes);
}

function dataGaps({ airfield: { icao }, roleLabel, window, taf, coverage }: AirfieldReview): Onset[] {
  const gap = (delayMinutes: number, words: string, link: BriefingLink): Onset[] => [
    { delayMinutes, roleLabel, link, describe: () => `${icao} ${words}` },
  ];
  if (coverageState(coverage.NOTAM) === 'notReceived')
    return gap(0, 'NOTAM not received', { page: 'airfield', place: icao });
  const link = { page: 'weather', place: icao, itemId: roleLabel } as const;
  const validity = taf && validityOf(taf);
  if (!validity || validity.toUtc < window.toUtc || validity.fromUtc > window.toUtc)
    return gap(0, 'has no TAF for all of our time', link);
  return gap(
    minutesBetween(window.toUtc, validity.toUtc) + 1,
    `TAF runs out at ${formatTime(validity.toUtc)}`,
    link,
  );
}

// A forecast can only get worse when the window reaches the start of another period.
function forecastOnsets(review: AirfieldReview, minima: Minima[]): Onset[] {
  const { airfield, roleLabel, taf, limits } = review;
  if (!taf) return [];
  const ahead = {
    fromUtc: review.window.toUtc,
    toUtc: minutesAfter(review.window.toUtc, LOOKS_AHEAD_MINUTES),
  };
  const starts = periodsIn(readTaf(taf), ahead).filter(({ fromUtc }) => fromUtc > ahead.fromUtc);

  for (const { fromUtc } of starts) {
    const delayMinutes = minutesToReach(review.window, fromUtc);
    const window = shiftWindow(review.window, delayMinutes);
    const later = {
      window,
      forecast: forecastFor(taf, window, minima),
      tafCheck: checkTaf(taf, window, limits),
    };
    if (difference(warningsIn(later), warningsIn(review)).length === 0) continue;
    const words = forecastRemarks(later).flatMap((remark) =>
      remark.level === 'warning' ? remark.words : [],
    );
    const describe = (): string => `${airfield.icao} ${words.join(', ')} from ${formatTime(fromUtc)}`;
    return [
      {
        delayMinutes,
        roleLabel,
        describe,
        link: { page: 'weather', place: airfield.icao, itemId: roleLabel },
      },
    ];
  }
  return [];
}

function warningsIn({ forecast, tafCheck }: Pick<AirfieldReview, 'forecast' | 'tafCheck'>): string[] {
  const names = tafCheck.alerts.filter(({ level }) => level === 'warning').map(({ name }) => name);
  return forecast.colour === 'red' ? [...names, 'minima'] : names;
}

function minutesToReach({ toUtc }: TimeWindow, instant: Instant): number {
  return differenceInMinutes(instant, toUtc, { roundingMethod: 'ceil' });
}

function airfieldOnsets(review: AirfieldReview): Onset[] {
  const {
    airfield: { icao },
    roleLabel,
    ranksAs,
    notices,
    window,
  } = review;
  const first = firstNewNotice(notices, window, ranksAs);
  if (!first) return [];
  const { ranked, delayMinutes } = first;

  function describe(): string {
    const later = shiftWindow(window, delayMinutes);
    const closures = closuresOfAllRunways({
      ...review,
      window: { fromUtc: later.toUtc, toUtc: later.toUtc },
    });
    return closures.length > 1 && closures.includes(ranked)
      ? `${icao} runways closed${describeEnd(closures, later.toUtc)}`
      : `${icao} ${midSentence(ranked.label)}${describeEnd([ranked], later.toUtc)}`;
  }
  return [
    { delayMinutes, roleLabel, describe, link: { page: 'airfield', place: icao, itemId: ranked.notice.id } },
  ];
}

function firOnsets({ fir, window, notices, sigmets }: FirReview): Onset[] {
  const onset = (delayMinutes: number, itemId: string, describe: () => string): Onset => ({
    delayMinutes,
    roleLabel: 'FIR',
    describe,
    link: { page: 'area', place: fir, itemId },
  });
  const bySigmet = sigmets
    .filter(
      ({ sigmet, isClear }) =>
        !isClear && sigmet.validFrom > window.toUtc && alertOfSigmet(sigmet) === 'warning',
    )
    .map(({ sigmet: { id, hazard, validFrom } }) =>
      onset(
        minutesToReach(window, validFrom),
        id,
        () => `${fir} ${midSentence(hazard)} from ${formatTime(validFrom)}`,
      ),
    );
  const first = firstNewNotice(notices, window, 'area');
  if (!first) return bySigmet;
  const { ranked, delayMinutes } = first;
  const describe = (): string =>
    `${fir} ${midSentence(ranked.label)}${describeEnd([ranked], minutesAfter(window.toUtc, delayMinutes))}`;
  return [onset(delayMinutes, ranked.notice.id, describe), ...bySigmet];
}

// Found by halving, since a window that is stretched only ever gains notices.
function firstNewNotice(
  { inForce, notInForce }: NoticeGroups,
  window: TimeWindow,
  concerns: Finding['concerns'],
): { ranked: RankedNotice; delayMinutes: number } | null {
  function metWithin(minutes: number, candidates: RankedNotice[]): RankedNotice[] {
    const stretched = { ...window, toUtc: minutesAfter(window.toUtc, minutes) };
    return candidates.filter(({ notice }) => isInForce(notice, stretched));
  }
  const warnings = [...inForce, ...notInForce].filter(
    (ranked) =>
      alertOfNotice(ranked) === 'warning' && mattersAt(ranked, concerns) && !isInForce(ranked.notice, window),
  );
  let met = metWithin(LOOKS_AHEAD_MINUTES, warnings);
  let [tooShort, enough] = [0, LOOKS_AHEAD_MINUTES];
  while (met.length > 0 && enough - tooShort > 1) {
    const middle = Math.floor((tooShort + enough) / 2);
    const metSooner = metWithin(middle, met);
    if (metSooner.length === 0) tooShort = middle;
    else [enough, met] = [middle, metSooner];
  }
  return met[0] ? { ranked: met[0], delayMinutes: enough } : null;
}

// " until 05:30Z", when the first of them lifts. Empty when none has a firm end.
function describeEnd(closures: RankedNotice[], from: Instant): string {
  const notices = uniqBy(
    closures.map(({ notice }) => notice),
    (notice) => `${notice.schedule} ${firmEndOf(notice)}`,
  );
  const [end] = compact(notices.flatMap((notice) => [firmEndOf(notice), endOfHours(notice, from)])).sort();
  if (!end) return '';
  return ` until ${minutesBetween(from, end) < minutesInDay ? formatTime(end) : formatDayAndTime(end)}`;
}

function endOfHours({ schedule }: Notice, from: Instant): Instant | null {
  if (schedule === null) return null;
  for (let minutes = 0; minutes < minutesInDay; minutes += SCHEDULE_STEP_MINUTES) {
    const instant = minutesAfter(from, minutes);
    if (!isScheduledIn(schedule, { fromUtc: instant, toUtc: instant })) return instant;
  }
  return null;
}
