import { utc } from '@date-fns/utc';
import { isSameDay } from 'date-fns';
import { compact } from 'es-toolkit';

import type { Defect } from '@/core/aviation/plan/detail-schemas';
import { formatDistance } from '@/core/aviation/plan/leg-wording';
import { defectName } from '@/core/aviation/plan/plan-wording';
import {
  CLEAR_BEYOND_NM,
  type Proximity,
  type RelativeLevel,
  type WhyNotClear,
} from '@/core/aviation/route/proximity';
import type { Instant, TimeWindow } from '@/core/aviation/time';
import { formatDayAndTime, formatPeriod, formatSpan, formatTime } from '@/core/aviation/time-format';
import type { Judgement, OwnMinima } from '@/core/aviation/weather/judgement';
import { shiftWindow } from '@/core/review/flight-times';
import { midSentence } from '@/core/review/levels';
import type { FlightTimes } from '@/core/review/review-types';

// "by your lower minima, company red"
export function describeOwnMinima({ are, companyLabel }: OwnMinima): string {
  return `by your ${are} minima, company ${midSentence(companyLabel)}`;
}

// "1,200 m · by your lower minima, company amber"
export function describeReason({ reason, ownMinima }: Judgement): string {
  return ownMinima ? `${reason} · ${describeOwnMinima(ownMinima)}` : reason;
}

// "10:15Z", or "8 Jan 10:15Z" when that is not the day of `now`
export function formatTimeFrom(instant: Instant, now: Instant): string {
  return isSameDay(instant, now, { in: utc }) ? formatTime(instant) : formatDayAndTime(instant);
}

// "12:15Z to 14:15Z", "23:30Z to 8 Jan 01:30Z"
export function describeWindow({ fromUtc, toUtc }: TimeWindow, now: Instant): string {
  return `${formatTimeFrom(fromUtc, now)} to ${formatTimeFrom(toUtc, fromUtc)}`;
}

export function describeOverdue({ offBlockUtc, shiftMinutes }: FlightTimes): string {
  return `Judged for off-block at ${formatTime(offBlockUtc)}, ${formatSpan(shiftMinutes)} late`;
}

// "MEL 49-10-01: APU BLEED INOP"
export function describeDefect(defect: Defect): string {
  return compact([defectName(defect), defect.title?.replace(/\s+/g, ' ')]).join(': ');
}

const LEVEL_WORDS: Record<RelativeLevel, string> = {
  at: 'at our level',
  below: 'below our level',
  above: 'above our level',
  unknown: 'perhaps at our level',
};

const WHY_NOT_CLEAR: Record<WhyNotClear, string> = {
  near: '',
  approaching: `, and may move within ${CLEAR_BEYOND_NM} NM`,
  movementUnknown: ', but its movement is not known',
  positionMissing: ', but the plan leaves out some positions',
};

export function describeProximity(proximity: Proximity, { shiftMinutes }: FlightTimes): string {
  switch (proximity.kind) {
    case 'areaUnknown':
      return 'Area not read, so it may be anywhere in the FIR';
    case 'routeUnknown':
      return 'The plan gives too few positions to place it';
    case 'onDiversion':
      return `On the way to ${proximity.icao}`;
    case 'onRoute': {
      const { from, to, level } = proximity;
      const period =
        from.etoUtc &&
        to.etoUtc &&
        formatPeriod(shiftWindow({ fromUtc: from.etoUtc, toUtc: to.etoUtc }, shiftMinutes));
      return compact([`On our route from ${from.ident} to ${to.ident}`, period, LEVEL_WORDS[level]]).join(
        ', ',
      );
    }
    case 'away': {
      const { distanceNm, icao, whyNotClear } = proximity;
      const distance = `${formatDistance(distanceNm)} from ${icao ? `the way to ${icao}` : 'our route'}`;
      return whyNotClear ? distance + WHY_NOT_CLEAR[whyNotClear] : `Clear: ${distance}`;
    }
  }
}
